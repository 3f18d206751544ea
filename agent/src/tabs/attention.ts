import { Timer } from '@roamtab/protocol';

/** Announces each prompt once, as soon as the desktop is idle. */
export class Attention {
  private promptId: string | null = null;
  private isAnnounced = false;
  private readonly idleTimer = new Timer(() => this.refresh());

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
    this.refresh();
  }

  dispose(): void {
    this.setPromptId(null);
  }

  /** Call when the desktop may have become idle early. */
  refresh(): void {
    this.idleTimer.cancel();
    if (this.promptId === null || this.isAnnounced) {
      return;
    }
    const activeMs = this.getDesktopActiveMs();
    if (activeMs > 0) {
      this.idleTimer.start(activeMs);
    } else {
      this.isAnnounced = true;
      this.announce(this.promptId);
    }
  }
}
