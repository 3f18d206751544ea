import type { InputMessage } from '@roamtab/protocol';

import { RequestError } from '../requestError';

const MAX_INPUT_ID_COUNT = 1000;

/** Decides whether a phone's input may be written: never twice, and never after a lost one. */
export class InputLedger {
  /** Shared by all peers, because a phone that reconnects gets a new peer id. */
  private readonly inputIds = new Set<string>();
  private readonly nextIndexes = new Map<number, number>();

  /** Calls `write` unless the input is a repeat. If `write` throws, the input counts as lost. */
  accept(peerId: number, input: InputMessage, write: () => void): void {
    const { inputId, inputIndex, isRunStart } = input;
    const expectedIndex = this.nextIndexes.get(peerId) ?? 0;
    // No index matches until this input has been written.
    if (inputIndex != null) {
      this.nextIndexes.set(peerId, NaN);
      if (!isRunStart && inputIndex !== expectedIndex) {
        throw new RequestError('input_gap', 'Some earlier input was lost. Check the screen.');
      }
    }
    if (inputId == null || !this.inputIds.has(inputId)) {
      write();
    }
    if (inputIndex != null) {
      this.nextIndexes.set(peerId, inputIndex + 1);
    }
    if (inputId != null) {
      this.addInputId(inputId);
    }
  }

  removePeer(peerId: number): void {
    this.nextIndexes.delete(peerId);
  }

  private addInputId(inputId: string): void {
    this.inputIds.add(inputId);
    const [oldestId] = this.inputIds;
    if (oldestId !== undefined && this.inputIds.size > MAX_INPUT_ID_COUNT) {
      this.inputIds.delete(oldestId);
    }
  }
}
