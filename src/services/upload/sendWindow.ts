const MIN_WINDOW_BYTE_COUNT = 8 * 1024;
// Android closes a socket that has more than 16 MiB queued.
const MAX_WINDOW_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_CHUNK_BYTE_COUNT = 64 * 1024;
const CHUNKS_PER_WINDOW = 8;
/** How long a keystroke may wait behind upload chunks. */
const TARGET_QUEUE_DELAY_MS = 60;

/**
 * Sizes the unacknowledged bytes to what the link delivered in one round trip plus the target delay.
 * That fills a link of any rate, and keeps its queue short enough to type through.
 */
export class SendWindow {
  private readonly unackedChunks: { endOffset: number; sentAtMs: number }[] = [];
  private readonly recentAcks: { atMs: number; byteCount: number }[] = [];
  private sentByteCount = 0;
  private ackedByteCount = 0;
  private recentByteCount = 0;

  /** `roundTripMs` is a first sample, which may include a radio's wake-up. The lowest one counts. */
  constructor(private roundTripMs: number) {}

  get isOpen(): boolean {
    return this.sentByteCount - this.ackedByteCount < this.byteCount;
  }

  get byteCount(): number {
    return Math.min(Math.max(this.recentByteCount, MIN_WINDOW_BYTE_COUNT), MAX_WINDOW_BYTE_COUNT);
  }

  get chunkByteCount(): number {
    return Math.min(Math.floor(this.byteCount / CHUNKS_PER_WINDOW), MAX_CHUNK_BYTE_COUNT);
  }

  recordChunk(byteCount: number, nowMs: number): void {
    this.sentByteCount += byteCount;
    this.unackedChunks.push({ endOffset: this.sentByteCount, sentAtMs: nowMs });
  }

  /** `ackedByteCount` counts from the start of the file. */
  recordAck(ackedByteCount: number, nowMs: number): void {
    while (this.unackedChunks[0] && this.unackedChunks[0].endOffset <= ackedByteCount) {
      this.roundTripMs = Math.min(this.roundTripMs, nowMs - this.unackedChunks[0].sentAtMs);
      this.unackedChunks.shift();
    }
    const byteCount = ackedByteCount - this.ackedByteCount;
    this.ackedByteCount = ackedByteCount;
    this.recentAcks.push({ atMs: nowMs, byteCount });
    this.recentByteCount += byteCount;
    const cutoffMs = nowMs - this.roundTripMs - TARGET_QUEUE_DELAY_MS;
    while (this.recentAcks[0] && this.recentAcks[0].atMs < cutoffMs) {
      this.recentByteCount -= this.recentAcks[0].byteCount;
      this.recentAcks.shift();
    }
  }
}
