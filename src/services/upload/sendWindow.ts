import clamp from 'lodash/clamp';

const MIN_WINDOW_BYTE_COUNT = 6 * 1024;
// Android closes a socket that has more than 16 MiB queued.
const MAX_WINDOW_BYTE_COUNT = 4 * 1024 * 1024;
/** The headers of a chunk of this size add about 3%. */
const MIN_CHUNK_BYTE_COUNT = 1024;
const MAX_CHUNK_BYTE_COUNT = 64 * 1024;
/** The queue can exceed its target by two chunks, so each is a small part of the window. */
const CHUNKS_PER_WINDOW = 16;
/** How long a keystroke may wait behind upload chunks. */
const TARGET_QUEUE_DELAY_MS = 60;

/**
 * Sizes the unacknowledged bytes to what the link delivered in one round trip plus the target delay.
 * That fills a link of any rate, and keeps its queue short enough to type through.
 */
export class SendWindow {
  /** Of all files that this window has served. */
  sentByteCount = 0;
  /** Set by the transfer that is sending, which may be waiting for the previous file's acks. */
  onAck = (): void => {};
  private readonly unackedChunks: { endOffset: number; sentAtMs: number }[] = [];
  private readonly recentAcks: { atMs: number; byteCount: number }[] = [];
  private ackedByteCount = 0;
  private recentByteCount = 0;
  /** The lowest sample, because the others include queueing or a radio's wake-up. */
  private roundTripMs = Infinity;

  get isOpen(): boolean {
    return this.sentByteCount - this.ackedByteCount < this.byteCount;
  }

  get byteCount(): number {
    return clamp(this.recentByteCount, MIN_WINDOW_BYTE_COUNT, MAX_WINDOW_BYTE_COUNT);
  }

  get chunkByteCount(): number {
    const byteCount = Math.floor(this.byteCount / CHUNKS_PER_WINDOW);
    return clamp(byteCount, MIN_CHUNK_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT);
  }

  recordChunk(byteCount: number, nowMs: number): void {
    this.sentByteCount += byteCount;
    this.unackedChunks.push({ endOffset: this.sentByteCount, sentAtMs: nowMs });
  }

  /** `ackedByteCount` counts from the first chunk, like `sentByteCount`. */
  recordAck(ackedByteCount: number, nowMs: number): void {
    if (ackedByteCount <= this.ackedByteCount) {
      return;
    }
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
    this.onAck();
  }
}
