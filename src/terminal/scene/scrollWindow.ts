import type { Screen } from '@roamtab/protocol';

import type { Anchor, DisplayLayout } from '../layout/displayLayout';
import type { DisplayWindow } from '../layout/displayWindow';

/** Lines laid out on each side of the view, which the UI thread scrolls through unaided. */
const OVERSCAN_LINE_COUNT = 60;

/** Chooses the display lines to lay out, and keeps their numbering steady as the buffer changes. */
export class ScrollWindow {
  private anchor: Anchor = { lineIndex: 0, displayIndex: 0 };
  private screen: Screen | null = null;
  private readTop: number | null = null;
  /** The display index at the view's top edge. Null while the view follows the live screen. */
  top: number | null = null;

  /** True once the view has used up a third of the overscan, or has left or rejoined the live screen. */
  get isStale(): boolean {
    return this.top === null || this.readTop === null
      ? this.top !== this.readTop
      : Math.abs(this.top - this.readTop) > OVERSCAN_LINE_COUNT / 3;
  }

  readWindow(layout: DisplayLayout, screen: Screen, viewLineCount: number): DisplayWindow {
    this.followEpoch(screen);
    this.readTop = this.top;
    if (this.top === null) {
      this.anchor = layout.seekLine(this.anchor, screen.historyEndIndex);
      const fillLineCount = Math.max(0, viewLineCount - screen.rows.length);
      const startIndex = this.anchor.displayIndex - fillLineCount - OVERSCAN_LINE_COUNT / 2;
      return layout.readWindow(this.anchor, startIndex, Infinity);
    }
    this.anchor = layout.seekDisplayLine(this.anchor, this.top);
    // The view cannot be above the buffer's start, even if trimming has moved that past `top`.
    const top = Math.max(this.top, this.anchor.displayIndex);
    return layout.readWindow(
      this.anchor,
      top - OVERSCAN_LINE_COUNT,
      top + viewLineCount + OVERSCAN_LINE_COUNT,
    );
  }

  /** Centres the next window on the row at `lineIndex`. */
  moveToLine(layout: DisplayLayout, lineIndex: number, viewLineCount: number): void {
    this.anchor = layout.seekLine(this.anchor, lineIndex);
    this.top = this.anchor.displayIndex - Math.floor(viewLineCount / 2);
  }

  /** A resize renumbers the rows. The same fraction of the scrollback is the nearest to the same text. */
  private followEpoch(screen: Screen): void {
    const previous = this.screen;
    this.screen = screen;
    if (previous && previous.historyEpoch !== screen.historyEpoch) {
      const getLength = ({ historyStartIndex, historyEndIndex }: Screen): number =>
        historyEndIndex - historyStartIndex;
      const fraction =
        (this.anchor.lineIndex - previous.historyStartIndex) / Math.max(1, getLength(previous));
      const lineIndex =
        screen.historyStartIndex + Math.round(Math.min(1, fraction) * getLength(screen));
      this.anchor = { lineIndex, displayIndex: this.anchor.displayIndex };
    }
  }
}
