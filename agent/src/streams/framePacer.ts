/** Output that has paused for this long is taken to be a complete update. */
const SETTLE_MS = 2;
/** An urgent frame waits no longer than this for the output to pause. */
const MAX_URGENT_DELAY_MS = 20;
/** A reaction to input often comes in parts: the echo, the output, the next prompt. */
const URGENT_FRAMES_PER_INPUT = 3;
const INPUT_RESPONSE_TIMEOUT_MS = 250;
/** Key repeat and typing bursts are merged into frames this far apart. */
const INPUT_BURST_INTERVAL_MS = 50;
/** A change that comes this long after the last frame is urgent. */
const IDLE_MS = 250;
/** Output that has run for `MIN_FLOOD_MS` without a pause of `FLOOD_END_PAUSE_MS` is a flood. */
const MIN_FLOOD_MS = 250;
const FLOOD_END_PAUSE_MS = 10;
const TEXT_INTERVAL_MS = 100;
/** Leaves time before `MAX_HOLD_MS` for a synchronized update to end. */
const REDRAW_HOLD_MS = 185;
/** Timers fire late, so this stays below the promised 200 ms. */
const MAX_HOLD_MS = 195;
const SYNCHRONIZED_OUTPUT_TIMEOUT_MS = 150;

/** `text` grows or scrolls at a readable rate; `redraw` is a spinner, an animation or a flood. */
export type ChangeKind = 'none' | 'text' | 'redraw';

export interface FrameSource {
  /** Compares the current screen with the last published one. */
  getChangeKind(): ChangeKind;
  /** True if the current screen differs from the last published one as by typed text. */
  isEcho(): boolean;
  publishFrame(): void;
}

/** Decides when the screen of one tab is published. It has no timer while nothing is pending. */
export class FramePacer {
  private timer: NodeJS.Timeout | undefined;
  private timerDueMs = Infinity;
  private pendingSinceMs: number | null = null;
  private lastChangeMs = -Infinity;
  private continuousSinceMs = -Infinity;
  private lastFrameMs = -Infinity;
  private lastInputMs = -Infinity;
  private synchronizedSinceMs: number | null = null;
  /** When a pending change that is not urgent is next examined for text. */
  private textCheckMs = -Infinity;
  private urgentFrameCount = 0;
  private isInputBurst = false;
  private isEchoExpected = false;

  constructor(private readonly source: FrameSource) {}

  recordInput(): void {
    const nowMs = performance.now();
    this.isInputBurst = nowMs - this.lastInputMs < INPUT_BURST_INTERVAL_MS;
    this.isEchoExpected = !this.isInputBurst;
    this.lastInputMs = nowMs;
    this.urgentFrameCount = URGENT_FRAMES_PER_INPUT;
  }

  recordChange(isSynchronizedOutput: boolean): void {
    const nowMs = performance.now();
    this.pendingSinceMs ??= nowMs;
    if (nowMs - this.lastChangeMs >= FLOOD_END_PAUSE_MS) {
      this.continuousSinceMs = nowMs;
    }
    this.lastChangeMs = nowMs;
    this.synchronizedSinceMs = isSynchronizedOutput ? (this.synchronizedSinceMs ?? nowMs) : null;
    const isEcho = this.isEchoExpected && !isSynchronizedOutput && this.source.isEcho();
    this.isEchoExpected = false;
    if (isEcho) {
      // An echo is complete, so it need not wait for the output to pause.
      this.cancelFrame();
      this.finishChange('text', nowMs);
    } else {
      this.scheduleCheck(this.getDueMs(this.pendingSinceMs));
    }
  }

  cancelFrame(): void {
    clearTimeout(this.timer);
    this.timerDueMs = Infinity;
    this.pendingSinceMs = null;
  }

  private getDueMs(pendingSinceMs: number): number {
    const dueMs =
      this.getUrgentDueMs(pendingSinceMs) ??
      Math.min(this.textCheckMs, this.getRedrawDueMs(pendingSinceMs));
    const synchronizedUntilMs =
      (this.synchronizedSinceMs ?? -Infinity) + SYNCHRONIZED_OUTPUT_TIMEOUT_MS;
    return Math.min(Math.max(dueMs, synchronizedUntilMs), pendingSinceMs + MAX_HOLD_MS);
  }

  /** The last screen of a flood is the one that the user waits for, so it is not held. */
  private getRedrawDueMs(pendingSinceMs: number): number {
    const isFlood = this.lastChangeMs - this.continuousSinceMs >= MIN_FLOOD_MS;
    const floodEndMs = isFlood ? this.lastChangeMs + FLOOD_END_PAUSE_MS : Infinity;
    return Math.min(pendingSinceMs + REDRAW_HOLD_MS, floodEndMs);
  }

  /** Returns null unless the pending change follows input or idle time. */
  private getUrgentDueMs(pendingSinceMs: number): number | null {
    const responseMs = this.lastChangeMs - this.lastInputMs;
    const isResponse =
      this.urgentFrameCount > 0 && responseMs >= 0 && responseMs < INPUT_RESPONSE_TIMEOUT_MS;
    if (isResponse && this.isInputBurst) {
      return this.lastFrameMs + INPUT_BURST_INTERVAL_MS;
    }
    if (!isResponse && pendingSinceMs - this.lastFrameMs < IDLE_MS) {
      return null;
    }
    const urgentSinceMs = isResponse ? Math.max(pendingSinceMs, this.lastInputMs) : pendingSinceMs;
    return Math.min(this.lastChangeMs + SETTLE_MS, urgentSinceMs + MAX_URGENT_DELAY_MS);
  }

  /** A timer that is already set to fire earlier is left alone, so a flood sets few timers. */
  private scheduleCheck(dueMs: number): void {
    if (dueMs < this.timerDueMs) {
      clearTimeout(this.timer);
      this.timerDueMs = dueMs;
      this.timer = setTimeout(() => this.checkChange(), Math.max(dueMs - performance.now(), 0));
    }
  }

  private checkChange(): void {
    // A timer can fire up to a millisecond early.
    const nowMs = Math.max(this.timerDueMs, performance.now());
    const pendingSinceMs = this.pendingSinceMs!;
    this.timerDueMs = Infinity;
    if (this.getDueMs(pendingSinceMs) <= nowMs) {
      const kind = this.source.getChangeKind();
      const isHeld =
        kind === 'redraw' &&
        this.getUrgentDueMs(pendingSinceMs) === null &&
        nowMs < this.getRedrawDueMs(pendingSinceMs);
      if (!isHeld) {
        this.finishChange(kind, nowMs);
        return;
      }
      this.textCheckMs = nowMs + TEXT_INTERVAL_MS / 2;
    }
    this.scheduleCheck(this.getDueMs(pendingSinceMs));
  }

  private finishChange(kind: ChangeKind, nowMs: number): void {
    this.pendingSinceMs = null;
    if (kind !== 'none') {
      this.lastFrameMs = nowMs;
      this.textCheckMs = nowMs + TEXT_INTERVAL_MS;
      this.urgentFrameCount = Math.max(this.urgentFrameCount - 1, 0);
      this.source.publishFrame();
    }
  }
}
