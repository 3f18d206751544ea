import { Timer } from '../timer';

const PING_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 10_000;

/** Pings periodically and reports a peer that stops answering. A half-open socket fires no event of its own. */
export class Heartbeat {
  private readonly pingTimer = new Timer(() => this.pingPeer());
  private readonly replyTimer: Timer;

  constructor(
    private readonly sendPing: () => void,
    onTimeout: () => void,
  ) {
    this.replyTimer = new Timer(() => {
      this.stopPinging();
      onTimeout();
    });
  }

  startPinging(): void {
    this.replyTimer.cancelTimer();
    this.pingTimer.startTimer(PING_INTERVAL_MS);
  }

  /** Pings now. Any sign of life within `timeoutMs` counts as the reply. */
  probePeer(timeoutMs: number): void {
    this.replyTimer.startTimer(timeoutMs);
    this.pingPeer();
  }

  recordActivity(): void {
    this.replyTimer.cancelTimer();
  }

  /** Restarts the interval of a running heartbeat: data that arrives makes a ping needless. */
  postponePing(): void {
    if (this.pingTimer.isRunning) {
      this.pingTimer.startTimer(PING_INTERVAL_MS);
    }
  }

  stopPinging(): void {
    this.pingTimer.cancelTimer();
    this.replyTimer.cancelTimer();
  }

  private pingPeer(): void {
    if (!this.replyTimer.isRunning) {
      this.replyTimer.startTimer(REPLY_TIMEOUT_MS);
    }
    this.pingTimer.startTimer(PING_INTERVAL_MS);
    this.sendPing();
  }
}
