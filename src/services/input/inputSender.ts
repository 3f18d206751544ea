import { type InputMessage, RequestError } from '@roamtab/protocol';
import uuid from 'react-native-uuid';
import type { RelayClient } from '../relay/relayClient';

export const MAX_INPUT_LENGTH = 1_048_576;

export type TerminalKey =
  | 'escape'
  | 'tab'
  | 'shift_tab'
  | 'interrupt'
  | 'up'
  | 'down'
  | 'left'
  | 'right'
  | 'newline'
  | 'enter'
  | 'backspace'
  | 'home'
  | 'end'
  | 'page_up'
  | 'page_down';

export type Input = Pick<InputMessage, 'kind' | 'data' | 'inputId'>;

/** Numbers each tab's inputs, so that the agent can refuse those that follow a lost one. */
export class InputSender {
  /** Lets the agent order this phone's inputs across its sockets. */
  private readonly senderId = uuid.v4();
  private readonly nextIndexByTabId = new Map<string, number>();
  /** Tabs for which the agent knows the previous index. */
  private readonly tabIdsInRun = new Set<string>();

  constructor(private readonly relay: RelayClient) {
    relay.on('connection', ({ status }) => {
      if (status !== 'live') {
        this.tabIdsInRun.clear();
      }
    });
    relay.on('message', message => {
      // A closed stream can mean that the agent reconnected and forgot this phone.
      const isGap = message.type === 'error' && message.code === 'input_gap';
      if (isGap || message.type === 'stream_closed') {
        this.tabIdsInRun.clear();
      }
    });
  }

  /** For keystrokes, whose echo is their acknowledgement. Returns false if not connected. */
  sendKeystroke(tabId: string, input: Input): boolean {
    return this.relay.isLive && this.relay.sendMessage(this.createMessage(tabId, input));
  }

  /** Resolves once the agent has taken all `inputs`. Rejects with `RequestError`. */
  async sendAcknowledgedInputs(tabId: string, ...inputs: Input[]): Promise<void> {
    const length = inputs.reduce((sum, input) => sum + input.data.length, 0);
    if (length > MAX_INPUT_LENGTH) {
      throw new RequestError(
        'input_too_long',
        `The input has ${length} characters; the limit is ${MAX_INPUT_LENGTH}.`,
      );
    }
    // Sent together, so that no keystroke comes between them.
    await Promise.all(
      inputs.map(input => this.relay.sendRequest(this.createMessage(tabId, input))),
    );
  }

  /** Starts a new run, for a tab that the user has just opened. */
  startRun(tabId: string): void {
    this.tabIdsInRun.delete(tabId);
  }

  private createMessage(tabId: string, input: Input): InputMessage {
    const inputIndex = this.nextIndexByTabId.get(tabId) ?? 0;
    const runStart = this.tabIdsInRun.has(tabId)
      ? {}
      : { isRunStart: true, senderId: this.senderId };
    this.nextIndexByTabId.set(tabId, inputIndex + 1);
    if (this.relay.isLive) {
      this.tabIdsInRun.add(tabId);
    }
    return { type: 'input', tabId, ...input, inputIndex, ...runStart };
  }
}
