import { Timer } from '@roamtab/protocol';

import type { PtyInput } from '../platform/shell/shellProcess';

const MIN_RETRY_DELAY_MS = 1;
const MAX_RETRY_DELAY_MS = 100;
/** Bounds the time for which a fast reader's paste occupies the event loop. */
const MAX_BYTES_PER_TURN = 64 * 1024;
/** A write this large can fill the kernel's buffer, which then takes no ^C. */
const LARGE_WRITE_BYTE_COUNT = 1000;

export const PASTE_START = '\x1b[200~';
export const PASTE_END = '\x1b[201~';

interface PendingWrite {
  bytes: Buffer;
  onWritten?: () => void;
}

/** What ends the paste that a program is in the middle of, given the input that it has not read. */
function getPasteTerminator(unreadInput: string): string {
  const restOfMarker = /^(?:\[201|201|01|1)?~/.exec(unreadInput)?.[0];
  const nextMarker = /\x1b\[20[01]~/.exec(unreadInput)?.[0];
  return nextMarker === PASTE_END ? PASTE_END : (restOfMarker ?? '');
}

/** Writes to a PTY in order, at the pace of the program that reads it. */
export class WriteQueue {
  private writes: PendingWrite[] = [];
  private pendingByteCount = 0;
  private hasLargeWrite = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private readonly retryTimer = new Timer(() => this.flushWrites());

  constructor(private readonly pty: PtyInput) {}

  get byteCount(): number {
    return this.pendingByteCount;
  }

  /** `onWritten` is also called if the write is discarded. */
  enqueueWrite(data: string | Uint8Array, onWritten?: () => void): void {
    const bytes = Buffer.from(data);
    this.hasLargeWrite ||= bytes.length >= LARGE_WRITE_BYTE_COUNT;
    this.writes.push({ bytes, onWritten });
    this.pendingByteCount += bytes.length;
    if (this.writes.length === 1) {
      this.flushWrites();
    }
  }

  /** Discards what the program has not read. A paste that has begun is still terminated. */
  discardUnreadInput(): void {
    const discarded = this.writes;
    const drained = this.hasLargeWrite ? [this.pty.drainInput()] : [];
    const unreadInput = Buffer.concat([...drained, ...discarded.map(write => write.bytes)]);
    const terminator = getPasteTerminator(unreadInput.toString('latin1'));
    this.hasLargeWrite = false;
    this.dispose();
    if (terminator) {
      this.enqueueWrite(terminator);
    }
    discarded.forEach(write => write.onWritten?.());
  }

  dispose(): void {
    this.retryTimer.cancelTimer();
    this.writes = [];
    this.pendingByteCount = 0;
  }

  private flushWrites(): void {
    const completed: PendingWrite[] = [];
    let writtenByteCount = 0;
    for (const write of this.writes) {
      const byteCount = this.pty.tryWrite(write.bytes.subarray(0, MAX_BYTES_PER_TURN));
      write.bytes = write.bytes.subarray(byteCount);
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
      this.retryTimer.startTimer(this.retryDelayMs);
    }
    completed.forEach(write => write.onWritten?.());
  }
}
