import { randomUUID } from 'node:crypto';
import {
  type Computer,
  decodeFrame,
  FrameKind,
  HttpClient,
  type Socket,
  type SocketData,
  type SocketHandlers,
  TokenSession,
} from '@roamtab/protocol';
import { openWebSocket } from '../../agent/src/relay/openWebSocket';
import { FakeTokenStorage } from '../../dev/fakes/FakeTokenStorage';
import { InputSender } from '../../src/services/input/inputSender';
import { RelayClient } from '../../src/services/relay/relayClient';
import { ScreenStream } from '../../src/services/screen/screenStream';
import { GRID_SIZE } from './screenModel';

export type MessageKind = 'frame' | 'input';

function isScreenFrame(data: SocketData): boolean {
  const kind = typeof data === 'string' ? null : decodeFrame(data)?.kind;
  return kind === FrameKind.snapshot || kind === FrameKind.delta;
}

function isInputMessage(data: SocketData): boolean {
  return typeof data === 'string' && JSON.parse(data).type === 'input';
}

/** The app's services without its screens, for an account with one computer. */
export class HeadlessPhone {
  readonly session: TokenSession;
  readonly relay: RelayClient;
  readonly input: InputSender;
  computer: Computer | undefined;
  isSignedOut = false;
  refreshCount = 0;
  /** Messages of these kinds vanish from the open socket, as when pub/sub loses them. */
  readonly droppedKinds = new Set<MessageKind>();
  readonly dropCounts = { frame: 0, input: 0 };

  constructor(relayUrl: string) {
    this.session = new TokenSession({
      http: new HttpClient(relayUrl),
      storage: new FakeTokenStorage(),
      createRotationId: () => {
        this.refreshCount += 1;
        return randomUUID();
      },
      onRefused: () => (this.isSignedOut = true),
    });
    this.relay = new RelayClient({ relayUrl, session: this.session, openSocket: this.openSocket });
    this.input = new InputSender(this.relay);
    this.relay.on('message', message => {
      this.isSignedOut ||= message.type === 'revoked';
      if (message.type === 'computers') {
        [this.computer] = message.computers;
      }
    });
  }

  get isComputerOnline(): boolean {
    return this.computer?.online ?? false;
  }

  /** Streams the tab while its computer is online, as `useScreenStream` does. */
  viewTab(tabId: string): ScreenStream {
    const stream = new ScreenStream(this.relay, tabId);
    stream.setSize(GRID_SIZE);
    let isStreaming = false;
    const updateStream = (): void => {
      if (this.isComputerOnline && !isStreaming) {
        this.input.startRun(tabId);
        stream.openStream();
      } else if (!this.isComputerOnline && isStreaming) {
        stream.closeStream();
      }
      isStreaming = this.isComputerOnline;
    };
    this.relay.on('message', updateStream);
    updateStream();
    return stream;
  }

  private readonly openSocket = (url: string, handlers: SocketHandlers): Socket => {
    const socket = openWebSocket(url, {
      ...handlers,
      onMessage: data => (isScreenFrame(data) && this.tryDrop('frame')) || handlers.onMessage(data),
    });
    return {
      ...socket,
      send: data => (isInputMessage(data) && this.tryDrop('input')) || socket.send(data),
    };
  };

  private tryDrop(kind: MessageKind): boolean {
    const isDropped = this.droppedKinds.has(kind);
    this.dropCounts[kind] += Number(isDropped);
    return isDropped;
  }
}
