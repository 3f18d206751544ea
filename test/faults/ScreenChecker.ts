import type { Screen } from '@roamtab/protocol';
import type { ScreenStream } from '../../src/services/screen/screenStream';
import { findInvalidRow, findRowMismatch, GRID_SIZE, readTick } from './screenModel';

const CHECKED_HISTORY_LINE_COUNT = 150;

/** Compares every screen that the phone shows with the model, not only the last one. */
export class ScreenChecker {
  screenCount = 0;
  /** The first mismatch. */
  violation: string | null = null;
  private lastTick = 0;

  constructor(private readonly stream: ScreenStream) {
    stream.store.subscribe(({ screen }, previous) => {
      if (screen && screen !== previous.screen) {
        this.checkScreen(screen);
      }
    });
  }

  /** True once the phone shows `tick` as current, and has fetched the scrollback above it. */
  hasConverged(tick: number): boolean {
    const { screen, isCurrent } = this.stream.store.getState();
    if (!screen || !isCurrent || readTick(screen) !== tick) {
      return false;
    }
    const startIndex = screen.historyEndIndex - CHECKED_HISTORY_LINE_COUNT;
    this.stream.requestHistory(startIndex, screen.historyEndIndex);
    const rows = Array.from({ length: CHECKED_HISTORY_LINE_COUNT }, (_, offset) =>
      this.stream.getHistoryRow(startIndex + offset),
    );
    if (!rows.every(row => row !== undefined)) {
      return false;
    }
    this.violation ??= findRowMismatch(rows, -rows.length, tick);
    return true;
  }

  private checkScreen(screen: Screen): void {
    const tick = readTick(screen);
    // The shell's text is on the screen until it has scrolled off.
    if (Math.max(tick ?? 0, this.lastTick) < 2 * GRID_SIZE.rows) {
      return;
    }
    if (tick === null) {
      this.violation ??= findInvalidRow(screen.rows);
      return;
    }
    if (tick < this.lastTick) {
      this.violation ??= `The screen went back from tick ${this.lastTick} to tick ${tick}`;
    }
    this.violation ??= findRowMismatch(screen.rows.slice(0, -1), 0, tick);
    this.lastTick = tick;
    this.screenCount += 1;
  }
}
