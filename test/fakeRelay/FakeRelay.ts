import {
  decodeFrame,
  encodeFrame,
  type Frame,
  FrameKind,
  type PhoneMessage,
  type RelayToPhoneMessage,
  type SocketHandlers,
  type SocketOpener,
  zPhoneMessage,
  zRelayToPhoneMessage,
} from '@roamtab/protocol';
import { deflateSync } from 'node:zlib';

export const FAKE_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

type MessageOfType<Type> = Extract<PhoneMessage, { type: Type }>;

/**
 * A fake of the relay's socket. It answers `hello` and `ping`, and otherwise sends only what a test
 * scripts. Messages in both directions are validated against the generated schemas.
 */
export class FakeRelay {
  readonly receivedMessages: PhoneMessage[] = [];
  readonly receivedFrames: Frame[] = [];
  isReachable = true;
  shouldAcknowledgeHello = true;
  private client: SocketHandlers | null = null;

  readonly openSocket: SocketOpener = (_url, client) => {
    void Promise.resolve().then(() => {
      if (this.isReachable) {
        this.client = client;
        client.onOpen();
      } else {
        client.onClose(1006);
      }
    });
    return {
      send: data => this.receiveData(data),
      close: () => {
        if (this.client === client) {
          this.client = null;
        }
      },
    };
  };

  getMessages<Type extends PhoneMessage['type']>(type: Type): MessageOfType<Type>[] {
    return this.receivedMessages.filter(message => message.type === type) as MessageOfType<Type>[];
  }

  getLastMessage<Type extends PhoneMessage['type']>(type: Type): MessageOfType<Type> {
    const message = this.getMessages(type).at(-1);
    if (!message) {
      throw new Error(`The phone has sent no "${type}" message.`);
    }
    return message;
  }

  sendMessage(message: RelayToPhoneMessage): void {
    const json = JSON.stringify(zRelayToPhoneMessage.parse(message));
    if (message.type === 'computers' || message.type === 'tabs') {
      this.sendFrame({ kind: FrameKind.list, streamId: 0, frameIndex: 0, body: deflateSync(json) });
    } else {
      this.sendUnvalidated(json);
    }
  }

  sendFrame(frame: Frame): void {
    this.sendUnvalidated(encodeFrame(frame));
  }

  sendUnvalidated(data: string | Uint8Array): void {
    this.client?.onMessage(data);
  }

  dropSocket(code = 1006): void {
    const { client } = this;
    this.client = null;
    client?.onClose(code);
  }

  private receiveData(data: string | Uint8Array): void {
    if (typeof data !== 'string') {
      this.receivedFrames.push(decodeFrame(data)!);
      return;
    }
    const message = JSON.parse(data);
    zPhoneMessage.parse(message);
    this.receivedMessages.push(message);
    if (message.type === 'hello' && this.shouldAcknowledgeHello) {
      this.sendMessage({ type: 'hello_ack', accountId: FAKE_ACCOUNT_ID });
    } else if (message.type === 'ping') {
      this.sendMessage({ type: 'pong' });
    }
  }
}
