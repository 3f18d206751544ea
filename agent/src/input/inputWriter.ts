import { Timer } from '@roamtab/protocol';

import type { PtyInput } from '../platform/shell/shellProcess';
import { RequestError } from '../requestError';
import { ENTER, INTERRUPT } from './encodeInput';
import { WriteQueue } from './writeQueue';

/** Codex and Gemini take a CR that closely follows text as part of a paste. */
export const ENTER_DELAY_MS = 300;
/** Twice the largest input message. */
export const MAX_PENDING_BYTE_COUNT = 8 * 1024 * 1024;
const MAX_HELD_INPUT_COUNT = 10_000;
/** A program that sends queries and reads no replies gets no more of them beyond this. */
const MAX_REPLY_BACKLOG_BYTE_COUNT = 64 * 1024;

interface PhoneInput {
  data: string;
  isText: boolean;
}

/** Merges the input of phones, windows and the emulator into one PTY. */
export class InputWriter {
  private readonly queue: WriteQueue;
  /** Starts with an Enter, and holds the phone input behind it. */
  private heldInputs: PhoneInput[] = [];
  private heldByteCount = 0;
  private unwrittenTextCount = 0;
  private replyByteCount = 0;
  private readonly enterTimer = new Timer(() => this.releaseHeldInputs());

  constructor(pty: PtyInput) {
    this.queue = new WriteQueue(pty);
  }

  writeFromPhone(data: string, isText: boolean): void {
    if (data === INTERRUPT) {
      this.discardPendingInput();
    }
    this.checkCapacity(data);
    this.heldInputs.push({ data, isText });
    this.heldByteCount += Buffer.byteLength(data);
    this.releaseHeldInputs();
  }

  /** Is written before a held Enter. Resolves once the PTY has accepted all of `data`. */
  writeNow(data: string | Uint8Array): Promise<void> {
    if (data.length === 1 && Buffer.from(data).toString() === INTERRUPT) {
      this.discardPendingInput();
    }
    this.checkCapacity(data);
    return new Promise(resolve => this.queue.enqueueWrite(data, resolve));
  }

  writeReply(data: string): void {
    if (this.replyByteCount < MAX_REPLY_BACKLOG_BYTE_COUNT) {
      this.replyByteCount += data.length;
      this.queue.enqueueWrite(data, () => (this.replyByteCount -= data.length));
    }
  }

  dispose(): void {
    this.enterTimer.cancelTimer();
    this.queue.dispose();
  }

  private checkCapacity(data: string | Uint8Array): void {
    const byteCount = this.queue.byteCount + this.heldByteCount + Buffer.byteLength(data);
    if (byteCount > MAX_PENDING_BYTE_COUNT || this.heldInputs.length >= MAX_HELD_INPUT_COUNT) {
      throw new RequestError('input_overflow', 'The program is not reading its input.');
    }
  }

  private discardPendingInput(): void {
    this.heldInputs = [];
    this.heldByteCount = 0;
    this.queue.discardUnreadInput();
    this.enterTimer.cancelTimer();
  }

  private releaseHeldInputs(): void {
    for (let input = this.heldInputs[0]; input; input = this.heldInputs[0]) {
      if (input.data === ENTER && (this.unwrittenTextCount > 0 || this.enterTimer.isRunning)) {
        return;
      }
      this.heldInputs.shift();
      this.heldByteCount -= Buffer.byteLength(input.data);
      if (input.isText) {
        this.writeText(input.data);
      } else {
        this.queue.enqueueWrite(input.data);
      }
    }
  }

  private writeText(data: string): void {
    this.unwrittenTextCount += 1;
    this.queue.enqueueWrite(data, () => {
      this.unwrittenTextCount -= 1;
      this.enterTimer.startTimer(ENTER_DELAY_MS);
    });
  }
}
