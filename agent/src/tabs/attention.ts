import { Timer } from '@roamtab/protocol';

/** A dialog with a countdown is a new prompt every second, while the tab never stops waiting. */
const REPEAT_INTERVAL_MS = 60_000;

/** Announces each prompt once, as soon as the desktop is idle. */
export class Attention {
  private promptId: string | null = null;
  private isAnnounced = false;
  private repeatAtMs = 0;
  private readonly idleTimer = new Timer(() => this.scheduleAnnouncement());

  constructor(
    private readonly getDesktopActiveMs: () => number,
    private readonly announce: (promptId: string) => void,
  ) {}

  /** The current prompt's id, if it has been announced. */
  get announcedPromptId(): string | null {
    return this.isAnnounced ? this.promptId : null;
  }

  setPromptId(promptId: string | null): void {
    this.isAnnounced &&= promptId === this.promptId;
    this.promptId = promptId;
    if (promptId === null) {
      this.repeatAtMs = 0;
    }
    this.scheduleAnnouncement();
  }

  dispose(): void {
    this.setPromptId(null);
  }

  /** Call when the desktop may have become idle early. */
  scheduleAnnouncement(): void {
    this.idleTimer.cancelTimer();
    if (this.promptId === null || this.isAnnounced) {
      return;
    }
    const delayMs = Math.max(this.getDesktopActiveMs(), this.repeatAtMs - performance.now());
    if (delayMs > 0) {
      this.idleTimer.startTimer(delayMs);
    } else {
      this.isAnnounced = true;
      this.repeatAtMs = performance.now() + REPEAT_INTERVAL_MS;
      this.announce(this.promptId);
    }
  }
}
