import { type HistoryPage, isSameRow, type Screen } from '@roamtab/protocol';
import type { Emulator } from '../emulator';
import { classifyChange, isEcho } from './classifyChange';
import { FramePacer } from './framePacer';

/** Covers the screens in flight when a connection drops. Screens share their unchanged rows. */
const RETAINED_SCREEN_COUNT = 16;

export interface ScreenViewer {
  showScreen(screen: Screen): void;
  handleTabClosed(): void;
}

/** Publishes the screens of one tab to its viewers. Without a viewer it does no work. */
export class ScreenPublisher {
  private readonly viewers = new Set<ScreenViewer>();
  private readonly retainedScreens = new Map<number, Screen>();
  private readonly pacer = new FramePacer({
    getChangeKind: () => classifyChange(this.publishedScreen!, this.emulator.getScreen()),
    isEcho: () => isEcho(this.publishedScreen!, this.emulator.getScreen()),
    publishFrame: () => this.publishScreen(),
  });
  private publishedScreen: Screen | null = null;

  constructor(private readonly emulator: Emulator) {}

  /** Call when user input is written to the PTY, so that its echo is sent at once. */
  recordInput(): void {
    this.pacer.recordInput();
  }

  /** Shows the current screen to `viewer` at once. */
  addViewer(viewer: ScreenViewer): void {
    if (this.viewers.size === 0) {
      this.emulator.on('change', this.handleChange);
      this.publishedScreen = this.emulator.getScreen();
    }
    this.viewers.add(viewer);
    viewer.showScreen(this.emulator.getScreen());
  }

  removeViewer(viewer: ScreenViewer): void {
    this.viewers.delete(viewer);
    if (this.viewers.size === 0) {
      this.emulator.off('change', this.handleChange);
      this.pacer.cancelFrame();
    }
  }

  /** Keeps a screen that was sent, so that a later stream can resume from it. */
  retainScreen(screen: Screen): void {
    this.retainedScreens.set(screen.seq, screen);
    if (this.retainedScreens.size > RETAINED_SCREEN_COUNT) {
      this.retainedScreens.delete(this.retainedScreens.keys().next().value!);
    }
  }

  findScreen(seq: number): Screen | null {
    return this.retainedScreens.get(seq) ?? null;
  }

  getHistoryPage(startIndex: number, lineCount: number): HistoryPage {
    return this.emulator.getHistoryPage(startIndex, lineCount);
  }

  /** Counts the top rows of `previous` that are, unchanged, in the scrollback of `screen`. */
  countScrolledRows(previous: Screen, screen: Screen): number {
    const lineCount = screen.historyEndIndex - previous.historyEndIndex;
    if (lineCount <= 0 || previous.isAlternate || previous.historyEpoch !== screen.historyEpoch) {
      return 0;
    }
    const { epoch, startIndex, rows } = this.getHistoryPage(
      previous.historyEndIndex,
      Math.min(lineCount, previous.rows.length),
    );
    if (epoch !== screen.historyEpoch || startIndex !== previous.historyEndIndex) {
      return 0;
    }
    const changedIndex = rows.findIndex((row, index) => !isSameRow(row, previous.rows[index]!));
    return changedIndex === -1 ? rows.length : changedIndex;
  }

  /** Sends the last screen and ends every stream. Call it before the emulator is disposed. */
  dispose(): void {
    if (this.viewers.size > 0) {
      this.publishScreen();
    }
    this.viewers.forEach(viewer => viewer.handleTabClosed());
  }

  private readonly handleChange = (): void => {
    this.pacer.recordChange(this.emulator.getModes().isSynchronizedOutput);
  };

  private publishScreen(): void {
    const screen = this.emulator.getScreen();
    if (screen !== this.publishedScreen) {
      this.publishedScreen = screen;
      this.viewers.forEach(viewer => viewer.showScreen(screen));
    }
  }
}
