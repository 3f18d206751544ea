import type { InputMessage } from '@roamtab/protocol';
import QuickLRU from 'quick-lru';

import { RequestError } from '../requestError';

const MAX_INPUT_ID_COUNT = 1000;
/** Each launch of the app is a new sender. */
const MAX_SENDER_COUNT = 100;

interface Run {
  senderId: string | undefined;
  nextIndex: number;
}

/**
 * Decides whether a phone's input may be written: never twice, never after a lost one, and never
 * after a later one.
 */
export class InputLedger {
  // These two are shared by all peers, because a phone that reconnects gets a new peer id.
  private readonly inputIds = new QuickLRU<string, true>({ maxSize: MAX_INPUT_ID_COUNT });
  private readonly lastIndexBySenderId = new QuickLRU<string, number>({
    maxSize: MAX_SENDER_COUNT,
  });
  private readonly runByPeerId = new Map<number, Run>();

  /** Calls `write` unless the input is a repeat. If `write` throws, the input counts as lost. */
  acceptInput(peerId: number, input: InputMessage, write: () => void): void {
    const { inputId, inputIndex } = input;
    if (inputIndex == null) {
      this.writeOnce(inputId, write);
      return;
    }
    const run = input.isRunStart
      ? { senderId: input.senderId, nextIndex: inputIndex }
      : (this.runByPeerId.get(peerId) ?? { senderId: undefined, nextIndex: 0 });
    // No index matches until this input has been written.
    this.runByPeerId.set(peerId, { ...run, nextIndex: NaN });
    if (inputIndex !== run.nextIndex || this.isOutOfOrder(run)) {
      throw new RequestError('input_gap', 'Some earlier input was lost. Check the screen.');
    }
    this.writeOnce(inputId, write);
    this.runByPeerId.set(peerId, { ...run, nextIndex: inputIndex + 1 });
    if (run.senderId != null) {
      this.lastIndexBySenderId.set(run.senderId, inputIndex);
    }
  }

  removePeer(peerId: number): void {
    this.runByPeerId.delete(peerId);
  }

  /** A phone's abandoned socket can deliver input after its next one has, through another relay process. */
  private isOutOfOrder({ senderId, nextIndex }: Run): boolean {
    return senderId != null && nextIndex <= (this.lastIndexBySenderId.get(senderId) ?? -1);
  }

  private writeOnce(inputId: string | undefined, write: () => void): void {
    if (inputId == null) {
      write();
    } else if (!this.inputIds.has(inputId)) {
      write();
      this.inputIds.set(inputId, true);
    }
  }
}
