import { Timer } from '@roamtab/protocol';

const MIN_RETRY_DELAY_MS = 1;
const MAX_RETRY_DELAY_MS = 100;
/** Bounds the time for which a fast reader's paste occupies the event loop. */
const MAX_BYTES_PER_TURN = 64 * 1024;

export const PASTE_START = '\x1b[200~';
export const PASTE_END = '\x1b[201~';

interface PendingWrite {
  bytes: Buffer;
  isStarted: boolean;
  isPaste: boolean;
  onWritten?: () => void;
}

/** Writes to a PTY in order, at the pace of the program that reads it. */
export class WriteQueue {
  private writes: PendingWrite[] = [];
  private pendingByteCount = 0;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private readonly retryTimer = new Timer(() => this.flush());

  constructor(private readonly tryWrite: (bytes: Buffer) => number) {}

  get byteCount(): number {
    return this.pendingByteCount;
  }

  /** `onWritten` is also called if the write is discarded. */
  push(data: string | Uint8Array, onWritten?: () => void): void {
    const bytes = Buffer.from(data);
    const isPaste = bytes.toString('latin1', 0, PASTE_START.length) === PASTE_START;
    this.writes.push({ bytes, isStarted: false, isPaste, onWritten });
    this.pendingByteCount += bytes.length;
    if (this.writes.length === 1) {
      this.flush();
    }
  }

  /** Discards what the program has not read. A paste that has begun is still terminated. */
  discard(): void {
    const discarded = this.writes;
    const first = discarded[0];
    this.dispose();
    if (first?.isPaste && first.isStarted) {
      this.push(first.bytes.length > PASTE_END.length ? PASTE_END : first.bytes);
    }
    discarded.forEach(write => write.onWritten?.());
  }

  dispose(): void {
    this.retryTimer.cancel();
    this.writes = [];
    this.pendingByteCount = 0;
  }

  private flush(): void {
    const completed: PendingWrite[] = [];
    let writtenByteCount = 0;
    for (const write of this.writes) {
      const byteCount = this.tryWrite(write.bytes.subarray(0, MAX_BYTES_PER_TURN));
      write.bytes = write.bytes.subarray(byteCount);
      write.isStarted ||= byteCount > 0;
      writtenByteCount += byteCount;
      if (write.bytes.length > 0) {
        break;
      }
      completed.push(write);
    }
    this.writes.splice(0, completed.length);
    this.pendingByteCount -= writtenByteCount;
    this.retryDelayMs =
      writtenByteCount > 0
        ? MIN_RETRY_DELAY_MS
        : Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    if (this.writes.length > 0) {
      this.retryTimer.start(this.retryDelayMs);
    }
    completed.forEach(write => write.onWritten?.());
  }
}
