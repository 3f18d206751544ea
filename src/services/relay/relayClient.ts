import {
  type ConnectionState,
  decodeFrame,
  encodeFrame,
  type Frame,
  FrameKind,
  incrementUint16,
  type PhoneMessage,
  type PhoneRequest,
  PROTOCOL_VERSION,
  ReconnectingSocket,
  type ReconnectingSocketOptions,
  type RelayToPhoneMessage,
  RequestError,
  type SocketData,
} from '@roamtab/protocol';
import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../deviceServices';
import { MessageInflater } from './messageInflater';
import { parseMessage } from './parseMessage';
import { PendingRequests } from './pendingRequests';

const OFFLINE_TIMEOUT_MS = 5 * 60_000;
// Longer than the heartbeat's interval, so only a suspended app has been silent for this long.
const SUSPENSION_SILENCE_MS = 15_000;

interface RelayEvents {
  /** `hello` has been sent on a new socket. */
  open(): void;
  connection(state: ConnectionState): void;
  message(message: RelayToPhoneMessage): void;
  frame(frame: Frame): void;
}

interface ReplyTypes {
  open_tab: 'tab_opened';
  close_tab: 'done';
  list_directory: 'directory_listing';
  resize: 'done';
  input: 'done';
  answer: 'done';
  upload_begin: 'done';
  upload_end: 'upload_saved';
}

type RequestWithReply = Extract<PhoneRequest, { type: keyof ReplyTypes }>;
type Reply<Request extends RequestWithReply> = Extract<
  RelayToPhoneMessage,
  { type: ReplyTypes[Request['type']] }
>;

export type RelayClientOptions = Pick<
  ReconnectingSocketOptions,
  'relayUrl' | 'session' | 'openSocket'
>;

export function createNotConnectedError(): RequestError {
  return new RequestError('not_connected', 'The socket to the relay is not live.');
}

/** The phone's socket: validated messages, frames, and requests with replies. */
export class RelayClient {
  /** Sent in `hello`. */
  deviceName: string | undefined;
  private readonly events = createNanoEvents<RelayEvents>();
  private readonly pendingRequests = new PendingRequests();
  private readonly socket: ReconnectingSocket;
  private messageInflater = new MessageInflater();
  private lastStreamId = 0;
  private lastReceivedAtMs = 0;

  constructor(options: RelayClientOptions) {
    this.socket = new ReconnectingSocket({
      ...options,
      offlineTimeoutMs: OFFLINE_TIMEOUT_MS,
      onOpen: () => {
        this.messageInflater = new MessageInflater();
        const { deviceName } = this;
        const hello: PhoneMessage = {
          type: 'hello',
          protocolVersion: PROTOCOL_VERSION,
          deviceName,
          shouldCompressMessages: true,
        };
        this.sendMessage(hello);
        this.events.emit('open');
      },
      onMessage: data => this.handleData(data),
      onStateChange: state => {
        if (state.status !== 'live') {
          this.pendingRequests.rejectAll(createNotConnectedError());
        }
        this.events.emit('connection', state);
      },
    });
  }

  /** True from `hello` on, which is one round trip before `isLive`. */
  get isOpen(): boolean {
    return this.socket.isOpen;
  }

  get isLive(): boolean {
    return this.socket.state.status === 'live';
  }

  on<Name extends keyof RelayEvents>(name: Name, listener: RelayEvents[Name]): Unsubscribe {
    return this.events.on(name, listener);
  }

  /** Connects now, or checks a connection that looks live. */
  openConnection(): void {
    // Suspension kills a socket without a close event; replacing it is quicker than probing it.
    if (this.isLive && Date.now() - this.lastReceivedAtMs > SUSPENSION_SILENCE_MS) {
      this.socket.stopConnecting();
    }
    this.socket.startConnecting();
  }

  closeConnection(): void {
    this.socket.stopConnecting();
  }

  handleNetworkLoss(): void {
    this.socket.dropConnection();
  }

  allocateStreamId(): number {
    this.lastStreamId = incrementUint16(this.lastStreamId);
    return this.lastStreamId;
  }

  /** Returns false if the socket is not open. Nothing is queued. */
  sendMessage(message: PhoneMessage): boolean {
    return this.socket.sendData(JSON.stringify(message));
  }

  sendFrame(frame: Frame): boolean {
    return this.isLive && this.socket.sendData(encodeFrame(frame));
  }

  /** Rejects with `RequestError`. */
  async sendRequest<Request extends RequestWithReply>(request: Request): Promise<Reply<Request>> {
    if (!this.isLive) {
      throw createNotConnectedError();
    }
    const { requestId, reply } = this.pendingRequests.addRequest();
    this.sendMessage({ ...request, requestId });
    return (await reply) as Reply<Request>;
  }

  private handleData(data: SocketData): void {
    this.lastReceivedAtMs = Date.now();
    this.socket.postponePing();
    if (typeof data === 'string') {
      this.handleMessage(parseMessage(data));
      return;
    }
    const frame = decodeFrame(data);
    if (frame?.kind === FrameKind.list) {
      this.handleMessage(parseMessage(frame.body));
    } else if (frame?.kind === FrameKind.message) {
      this.handleCompressedMessage(frame.body);
    } else if (frame) {
      this.events.emit('frame', frame);
    }
  }

  private handleCompressedMessage(body: Uint8Array): void {
    const json = this.messageInflater.inflateMessage(body);
    if (json === null) {
      this.socket.dropConnection();
    } else {
      this.handleMessage(parseMessage(json));
    }
  }

  private handleMessage(message: RelayToPhoneMessage | null): void {
    if (!message) {
      return;
    }
    if (message.type === 'hello_ack') {
      this.socket.acknowledgeHello();
    } else if (message.type === 'notification_offer') {
      this.sendMessage({ type: 'notification_claim', notificationId: message.notificationId });
    }
    this.pendingRequests.settleRequest(message);
    this.events.emit('message', message);
  }
}
