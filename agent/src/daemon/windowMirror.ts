import type { Screen } from '@roamtab/protocol';

import type { Emulator, SerializeOptions } from '../emulator';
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

  constructor(private readonly emulator: Emulator) {
    this.shownScreen = emulator.getScreen();
  }

  serializeFrame(windowSize: GridSize, { includesScrollback }: SerializeOptions): string {
    const screen = this.emulator.getScreen();
    const modes = this.emulator.serializeInputModes();
    // Only after a change, since a terminal reports its focus each time that mode is turned on.
    const modeOutput =
      includesScrollback || modes !== this.shownModes ? WINDOW_RESET_SEQUENCE + modes : '';
    const lineCount = includesScrollback
      ? Infinity
      : Math.min(countScrolledLines(this.shownScreen, screen), MAX_SCROLLED_LINE_COUNT);
    this.shownScreen = screen;
    this.shownModes = modes;
    return modeOutput + this.emulator.serializeViewport(windowSize, lineCount);
  }
}
