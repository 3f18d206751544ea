import type { Screen } from '@roamtab/protocol';

import type { Emulator, SerializeOptions } from '../emulator';
import type { RowOffsetConverter } from '../emulator/resizeTerminal';
import { WINDOW_RESET_SEQUENCE } from '../emulator/windowReset';
import type { GridSize } from '../platform/shell/shellProcess';

/** Bounds the work for one frame during a flood. */
const MAX_SCROLLED_LINE_COUNT = 500;

/** The lines that entered the scrollback between two screens; 0 if it was reflowed or cleared. */
export function countScrolledLines(previous: Screen | undefined, screen: Screen): number {
  return previous?.historyEpoch === screen.historyEpoch
    ? Math.max(screen.historyEndIndex - previous.historyEndIndex, 0)
    : 0;
}

/**
 * Serializes frames for a window whose size differs from the tab's. There, the program's own output
 * would wrap, scroll and move the cursor at the wrong cells.
 */
export class WindowMirror {
  private shownScreen: Screen;
  private shownModes: string | null = null;
  /** The rows in the tab's scrollback that the window's lacks; negative if the window's has more. */
  private pendingRowCount = 0;

  constructor(private readonly emulator: Emulator) {
    this.shownScreen = emulator.getScreen();
  }

  get missedRowCount(): number {
    return Math.max(this.pendingRowCount, 0);
  }

  /** Displaced rows wait for the next scroll, since the resize back returns them to the screen. */
  recordResize(convertRowOffset: RowOffsetConverter): void {
    this.pendingRowCount = convertRowOffset(this.pendingRowCount);
    this.shownScreen = this.emulator.getScreen();
  }

  serializeFrame(windowSize: GridSize, { includesScrollback }: SerializeOptions): string {
    const screen = this.emulator.getScreen();
    const modes = this.emulator.serializeInputModes();
    // Only after a change, since a terminal reports its focus each time that mode is turned on.
    const modeOutput =
      includesScrollback || modes !== this.shownModes ? WINDOW_RESET_SEQUENCE + modes : '';
    const scrolledLineCount = countScrolledLines(this.shownScreen, screen);
    this.pendingRowCount += scrolledLineCount;
    let lineCount = 0;
    if (includesScrollback) {
      lineCount = Infinity;
      this.pendingRowCount = 0;
    } else if (scrolledLineCount > 0 && this.pendingRowCount > 0) {
      lineCount = Math.min(this.pendingRowCount, MAX_SCROLLED_LINE_COUNT);
      this.pendingRowCount = 0;
    }
    this.shownScreen = screen;
    this.shownModes = modes;
    return modeOutput + this.emulator.serializeViewport(windowSize, lineCount);
  }
}
