import { isTokenExpired } from '../auth/accessToken';
import { buildSocketUrl } from '../auth/relayUrl';
import type { TokenSession } from '../auth/tokenSession';
import type { AuthenticateMessage } from '../generated/types.gen';
import { Timer } from '../timer';
import {
  type ConnectionEvent,
  type ConnectionState,
  getBackoffDelayMs,
  IDLE_CONNECTION,
  reduceConnection,
} from './connectionState';
import { Heartbeat } from './heartbeat';

export const PROTOCOL_VERSION = 1;
export const CloseCode = { invalidToken: 4401, revoked: 4403, versionMismatch: 4426 } as const;

const CONNECT_TIMEOUT_MS = 10_000;
const STABLE_CONNECTION_MS = 10_000;
const PROBE_TIMEOUT_MS = 3000;
const PING_MESSAGE = JSON.stringify({ type: 'ping' });

export type SocketData = string | Uint8Array;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: SocketData): void;
  /** Also reports a failure to connect. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: SocketData): void;
  close(): void;
}

export type SocketOpener = (url: string, handlers: SocketHandlers) => Socket;

export interface ReconnectingSocketOptions {
  relayUrl: string;
  session: Pick<TokenSession, 'accessToken' | 'refreshTokens'>;
  openSocket: SocketOpener;
  /** How long to retry before the state becomes `offline`. Null retries for ever. */
  offlineTimeoutMs: number | null;
  /** The owner sends `hello` here, and calls `acknowledgeHello` when `hello_ack` arrives. */
  onOpen(): void;
  onMessage(data: SocketData): void;
  onStateChange(state: ConnectionState): void;
}

/** Keeps one socket to the relay. It queues nothing: `sendData` fails while there is no connection. */
export class ReconnectingSocket {
  private currentState = IDLE_CONNECTION;
  private socket: Socket | null = null;
  private isSocketOpen = false;
  /** The last token that the relay was given, and whether it came straight from a refresh. */
  private sentToken = { accessToken: '', isFresh: false };
  private readonly retryTimer = new Timer(() => this.openConnection());
  private readonly connectTimer = new Timer(() => this.dropConnection());
  private readonly stableTimer = new Timer(() => this.dispatchEvent('stabilized'));
  private readonly offlineTimer = new Timer(() => this.haltConnection('timed_out'));
  private readonly heartbeat = new Heartbeat(
    () => this.sendData(PING_MESSAGE),
    () => this.dropConnection(),
  );

  constructor(private readonly options: ReconnectingSocketOptions) {}

  get state(): ConnectionState {
    return this.currentState;
  }

  get isOpen(): boolean {
    return this.isSocketOpen;
  }

  /** Connects at once, and resets the backoff. A live connection is probed instead. */
  startConnecting(): void {
    // A suspended app's timers fire on its return, and would end this attempt as `offline` at once.
    this.offlineTimer.cancelTimer();
    switch (this.state.status) {
      case 'live':
        this.heartbeat.probePeer(PROBE_TIMEOUT_MS);
        break;
      case 'reconnecting':
        // The first attempt after a wake often fails, and must not be followed by a 30 s delay.
        this.dispatchEvent('backoff_reset');
        this.openConnection();
        break;
      case 'idle':
      case 'offline':
      case 'incompatible':
        this.dispatchEvent('started');
        this.openConnection();
        break;
    }
  }

  stopConnecting(): void {
    this.haltConnection('stopped');
  }

  acknowledgeHello(): void {
    this.connectTimer.cancelTimer();
    this.offlineTimer.cancelTimer();
    this.stableTimer.startTimer(STABLE_CONNECTION_MS);
    this.heartbeat.startPinging();
    this.dispatchEvent('acknowledged');
  }

  /** Only for a phone: the relay drops an agent that sends nothing, whatever it receives. */
  postponePing(): void {
    this.heartbeat.postponePing();
  }

  /** Abandons the current socket, if there is one, and reconnects after the backoff. */
  dropConnection(): void {
    if (this.socket) {
      this.scheduleRetry();
    }
  }

  /** Returns false if `data` was not sent. */
  sendData(data: SocketData): boolean {
    if (this.isSocketOpen) {
      this.socket?.send(data);
    }
    return this.isSocketOpen;
  }

  private openConnection({ isTokenFresh = false } = {}): void {
    this.closeConnection();
    const { accessToken } = this.options.session;
    if (accessToken === null) {
      this.stopConnecting();
      return;
    }
    this.sentToken = { accessToken, isFresh: isTokenFresh };
    // The refresh and the handshake take three round trips each, so they run at the same time.
    const isRefreshing = !isTokenFresh && isTokenExpired(accessToken);
    const refreshResult = isRefreshing ? this.obtainFreshToken(accessToken) : null;
    const url = buildSocketUrl(this.options.relayUrl, accessToken, { isRefreshing });
    this.connectTimer.startTimer(CONNECT_TIMEOUT_MS);
    // A replaced socket can still fire events, so each handler checks that its socket is current.
    const socket = this.options.openSocket(url, {
      onOpen: () => {
        if (this.socket !== socket) {
          // Android ignores `close` during the handshake.
          socket.close();
        } else if (refreshResult) {
          void this.authenticateSocket(socket, refreshResult);
        } else {
          this.handleOpen();
        }
      },
      onMessage: data => {
        if (this.socket === socket) {
          this.heartbeat.recordActivity();
          this.options.onMessage(data);
        }
      },
      onClose: code => {
        if (this.socket === socket) {
          this.handleClose(code);
        }
      },
    });
    this.socket = socket;
  }

  private async authenticateSocket(
    socket: Socket,
    refreshResult: Promise<string | null>,
  ): Promise<void> {
    const accessToken = await refreshResult;
    if (this.socket !== socket) {
      return;
    }
    if (accessToken === null) {
      this.handleRefreshFailure();
      return;
    }
    this.sentToken = { accessToken, isFresh: true };
    const message: AuthenticateMessage = { type: 'authenticate', accessToken };
    socket.send(JSON.stringify(message));
    this.handleOpen();
  }

  private handleOpen(): void {
    this.isSocketOpen = true;
    this.options.onOpen();
  }

  private handleClose(code: number | undefined): void {
    const isTokenRejected = code === CloseCode.invalidToken || code === CloseCode.revoked;
    if (code === CloseCode.versionMismatch) {
      this.haltConnection('version_rejected');
    } else if (isTokenRejected && (!this.sentToken.isFresh || this.state.status === 'live')) {
      void this.refreshAndConnect();
    } else {
      this.scheduleRetry();
    }
  }

  private async refreshAndConnect(): Promise<void> {
    this.closeConnection();
    this.dispatchEvent('token_rejected');
    const stateDuringRefresh = this.state;
    const accessToken = await this.obtainFreshToken(this.sentToken.accessToken);
    if (this.state !== stateDuringRefresh) {
      return;
    }
    if (accessToken === null) {
      this.handleRefreshFailure();
    } else {
      this.dispatchEvent('token_refreshed');
      this.openConnection({ isTokenFresh: true });
    }
  }

  /** Resolves with the successor of `accessToken`, or with null if the refresh failed. */
  private obtainFreshToken(accessToken: string): Promise<string | null> {
    const { session } = this.options;
    return session.refreshTokens(accessToken).then(
      () => session.accessToken,
      () => null,
    );
  }

  private handleRefreshFailure(): void {
    if (this.options.session.accessToken === null) {
      this.stopConnecting();
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.closeConnection();
    const { offlineTimeoutMs } = this.options;
    if (offlineTimeoutMs !== null && !this.offlineTimer.isRunning) {
      this.offlineTimer.startTimer(offlineTimeoutMs);
    }
    this.retryTimer.startTimer(getBackoffDelayMs(this.state.attempt + 1));
    this.dispatchEvent('closed');
  }

  private haltConnection(event: ConnectionEvent): void {
    this.closeConnection();
    this.offlineTimer.cancelTimer();
    this.dispatchEvent(event);
  }

  private closeConnection(): void {
    const { socket } = this;
    this.socket = null;
    this.isSocketOpen = false;
    this.retryTimer.cancelTimer();
    this.connectTimer.cancelTimer();
    this.stableTimer.cancelTimer();
    this.heartbeat.stopPinging();
    socket?.close();
  }

  private dispatchEvent(event: ConnectionEvent): void {
    this.currentState = reduceConnection(this.currentState, event);
    this.options.onStateChange(this.currentState);
  }
}
