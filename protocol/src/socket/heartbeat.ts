import { Timer } from '../timer';

const PING_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 10_000;

/** Pings periodically and reports a peer that stops answering. A half-open socket fires no event of its own. */
export class Heartbeat {
  private readonly pingTimer = new Timer(() => this.probe(REPLY_TIMEOUT_MS));
  private readonly replyTimer: Timer;

  constructor(
    private readonly sendPing: () => void,
    onTimeout: () => void,
  ) {
    this.replyTimer = new Timer(() => {
      this.stop();
      onTimeout();
    });
  }

  start(): void {
    this.replyTimer.cancel();
    this.pingTimer.start(PING_INTERVAL_MS);
  }

  /** Pings now. Any sign of life within `timeoutMs` counts as the reply. */
  probe(timeoutMs: number): void {
    this.replyTimer.start(timeoutMs);
    this.pingTimer.start(PING_INTERVAL_MS);
    this.sendPing();
  }

  recordActivity(): void {
    this.replyTimer.cancel();
  }

  stop(): void {
    this.pingTimer.cancel();
    this.replyTimer.cancel();
  }
}
