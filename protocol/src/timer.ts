/** A one-shot timer that can be restarted and cancelled. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly callback: () => void) {}

  get isRunning(): boolean {
    return this.handle !== null;
  }

  startTimer(delayMs: number): void {
    this.cancelTimer();
    this.handle = setTimeout(() => {
      this.handle = null;
      this.callback();
    }, delayMs);
  }

  cancelTimer(): void {
    if (this.handle !== null) {
      clearTimeout(this.handle);
      this.handle = null;
    }
  }
}
