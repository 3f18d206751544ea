const MIN_WINDOW_BYTE_COUNT = 8 * 1024;
// Android closes a socket that has more than 16 MiB queued.
const MAX_WINDOW_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_CHUNK_BYTE_COUNT = 64 * 1024;
const CHUNKS_PER_WINDOW = 8;
/** How long a keystroke may wait behind upload chunks. */
const TARGET_QUEUE_DELAY_MS = 80;

/**
 * Sizes the unacknowledged bytes to what the link delivered in one round trip plus the target delay.
 * That fills a link of any rate, and keeps its queue short enough to type through.
 */
export class SendWindow {
  private readonly recentAcks: { atMs: number; byteCount: number }[] = [];
  private recentByteCount = 0;

  constructor(private readonly roundTripMs: number) {}

  get byteCount(): number {
    return Math.min(Math.max(this.recentByteCount, MIN_WINDOW_BYTE_COUNT), MAX_WINDOW_BYTE_COUNT);
  }

  get chunkByteCount(): number {
    return Math.min(Math.floor(this.byteCount / CHUNKS_PER_WINDOW), MAX_CHUNK_BYTE_COUNT);
  }

  /** `byteCount` is the newly acknowledged amount. */
  recordAck(byteCount: number, nowMs: number): void {
    this.recentAcks.push({ atMs: nowMs, byteCount });
    this.recentByteCount += byteCount;
    const cutoffMs = nowMs - this.roundTripMs - TARGET_QUEUE_DELAY_MS;
    while (this.recentAcks[0] && this.recentAcks[0].atMs < cutoffMs) {
      this.recentByteCount -= this.recentAcks[0].byteCount;
      this.recentAcks.shift();
    }
  }
}
