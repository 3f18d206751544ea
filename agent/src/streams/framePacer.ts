/** Output that has paused for this long is taken to be a complete update. */
const SETTLE_MS = 2;
/** An urgent frame waits no longer than this for the output to pause. */
const MAX_URGENT_DELAY_MS = 20;
/** A reaction to input often comes in parts: the echo, the output, the next prompt. */
const URGENT_FRAMES_PER_INPUT = 3;
const INPUT_RESPONSE_TIMEOUT_MS = 250;
/** Key repeat and typing bursts are merged into frames this far apart. */
const INPUT_BURST_INTERVAL_MS = 50;
/** A change that comes this long after the last frame is sent at once. */
const IDLE_MS = 250;
const STREAMING_INTERVAL_MS = 100;
/** Text counts as streaming for this long after the last frame that added some. */
const STREAMING_TIMEOUT_MS = 300;
/** Leaves time before `MAX_HOLD_MS` for a synchronized update to end. */
const REDRAW_HOLD_MS = 185;
/** Timers fire late, so this stays below the promised 200 ms. */
const MAX_HOLD_MS = 195;
const SYNCHRONIZED_OUTPUT_TIMEOUT_MS = 150;

/** `text` grows or scrolls at a readable rate; `redraw` is a spinner, an animation or a flood. */
export type FrameContent = 'unchanged' | 'text' | 'redraw';

/** Decides when the screen of one tab is published. It has no timer while nothing is pending. */
export class FramePacer {
  private timer: NodeJS.Timeout | undefined;
  private timerDueMs = Infinity;
  private pendingSinceMs: number | null = null;
  private lastChangeMs = -Infinity;
  private lastFrameMs = -Infinity;
  private lastInputMs = -Infinity;
  private synchronizedSinceMs: number | null = null;
  private lastTextFrameMs = -Infinity;
  private urgentFrameCount = 0;
  private isAfterIdle = false;
  private isInputBurst = false;

  constructor(private readonly publishFrame: () => FrameContent) {}

  noteInput(): void {
    const nowMs = performance.now();
    this.isInputBurst = nowMs - this.lastInputMs < INPUT_BURST_INTERVAL_MS;
    this.lastInputMs = nowMs;
    this.urgentFrameCount = URGENT_FRAMES_PER_INPUT;
  }

  noteChange(isSynchronizedOutput: boolean): void {
    const nowMs = performance.now();
    if (this.pendingSinceMs === null) {
      this.pendingSinceMs = nowMs;
      this.isAfterIdle = nowMs - this.lastFrameMs >= IDLE_MS;
    }
    this.lastChangeMs = nowMs;
    this.synchronizedSinceMs = isSynchronizedOutput ? (this.synchronizedSinceMs ?? nowMs) : null;
    this.scheduleFrame(this.getDueMs(this.pendingSinceMs));
  }

  cancelFrame(): void {
    clearTimeout(this.timer);
    this.timerDueMs = Infinity;
    this.pendingSinceMs = null;
  }

  private getDueMs(pendingSinceMs: number): number {
    const synchronizedUntilMs =
      (this.synchronizedSinceMs ?? -Infinity) + SYNCHRONIZED_OUTPUT_TIMEOUT_MS;
    const dueMs = Math.max(this.getUnsynchronizedDueMs(pendingSinceMs), synchronizedUntilMs);
    return Math.min(dueMs, pendingSinceMs + MAX_HOLD_MS);
  }

  private getUnsynchronizedDueMs(pendingSinceMs: number): number {
    const isResponse =
      this.urgentFrameCount > 0 &&
      this.lastChangeMs >= this.lastInputMs &&
      this.lastChangeMs - this.lastInputMs < INPUT_RESPONSE_TIMEOUT_MS;
    if (isResponse && this.isInputBurst) {
      return this.lastFrameMs + INPUT_BURST_INTERVAL_MS;
    }
    if (isResponse || this.isAfterIdle) {
      const urgentSinceMs = isResponse
        ? Math.max(pendingSinceMs, this.lastInputMs)
        : pendingSinceMs;
      return Math.min(this.lastChangeMs + SETTLE_MS, urgentSinceMs + MAX_URGENT_DELAY_MS);
    }
    return pendingSinceMs - this.lastTextFrameMs < STREAMING_TIMEOUT_MS
      ? this.lastFrameMs + STREAMING_INTERVAL_MS
      : pendingSinceMs + REDRAW_HOLD_MS;
  }

  /** A timer that is already set to fire earlier is left alone, so a flood sets few timers. */
  private scheduleFrame(dueMs: number): void {
    if (dueMs < this.timerDueMs) {
      clearTimeout(this.timer);
      this.timerDueMs = dueMs;
      this.timer = setTimeout(() => this.handleTimeout(), Math.max(dueMs - performance.now(), 0));
    }
  }

  private handleTimeout(): void {
    const firedDueMs = Math.max(this.timerDueMs, performance.now());
    this.timerDueMs = Infinity;
    const dueMs = this.getDueMs(this.pendingSinceMs!);
    if (dueMs > firedDueMs) {
      this.scheduleFrame(dueMs);
      return;
    }
    this.pendingSinceMs = null;
    const content = this.publishFrame();
    if (content !== 'unchanged') {
      this.lastFrameMs = performance.now();
      this.lastTextFrameMs = content === 'text' ? this.lastFrameMs : this.lastTextFrameMs;
      this.urgentFrameCount = Math.max(this.urgentFrameCount - 1, 0);
    }
  }
}
