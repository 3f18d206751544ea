import type { Screen } from '@roamtab/protocol';

import type { CellMetrics, ViewSize } from '../layout/cellMetrics';
import {
  getDisplayCell,
  getDisplaySpans,
  type DisplayCell,
  type DisplayWindow,
} from '../layout/displayWindow';
import type { CellRange } from '../text/lineBuffer';
import { readRowText } from '../text/rowText';

/** What the UI thread needs to scroll and zoom a picture on its own. Indexes are display indexes. */
export interface SceneLayout {
  readonly view: ViewSize;
  readonly metrics: CellMetrics;
  readonly cols: number;
  /** The picture's first line. */
  readonly windowStartIndex: number;
  readonly bufferStartIndex: number;
  readonly screenStartIndex: number;
  readonly screenEndIndex: number;
  /** After the last line that has text or the cursor. */
  readonly contentEndIndex: number;
  readonly cursor: DisplayCell | null;
  readonly isAlternate: boolean;
  /** The font size that shows an oversized screen whole. Null if it needs no scaling. */
  readonly scaledFontSize: number | null;
  /** The selection's outer edges. Each is null while it lies outside the picture. */
  readonly selectionStart: DisplayCell | null;
  readonly selectionEnd: DisplayCell | null;
}

export function locateScreen(
  window: DisplayWindow,
  screen: Screen,
): Pick<
  SceneLayout,
  'bufferStartIndex' | 'screenStartIndex' | 'screenEndIndex' | 'contentEndIndex' | 'cursor'
> {
  const getDisplayIndex = (lineIndex: number): number =>
    getDisplayCell(window, { lineIndex, col: 0 }).displayIndex;
  let usedRowCount = screen.rows.length;
  while (
    usedRowCount > screen.cursorRow + 1 &&
    readRowText(screen.rows[usedRowCount - 1]!).text === ''
  ) {
    usedRowCount--;
  }
  const cursorPosition = {
    lineIndex: screen.historyEndIndex + screen.cursorRow,
    col: screen.cursorCol,
  };
  return {
    bufferStartIndex: getDisplayIndex(screen.historyStartIndex),
    screenStartIndex: getDisplayIndex(screen.historyEndIndex),
    screenEndIndex: getDisplayIndex(screen.historyEndIndex + screen.rows.length),
    contentEndIndex: getDisplayIndex(screen.historyEndIndex + usedRowCount),
    cursor: screen.isCursorVisible ? getDisplayCell(window, cursorPosition) : null,
  };
}

export function locateSelection(
  window: DisplayWindow,
  selection: CellRange | null,
): Pick<SceneLayout, 'selectionStart' | 'selectionEnd'> {
  const spans = selection ? getDisplaySpans(window, selection) : [];
  const first = spans[0];
  const last = spans[spans.length - 1];
  // A selection that goes on past the window has its edge in the overscan, where no handle shows.
  return {
    selectionStart: first ? { displayIndex: first.displayIndex, col: first.startCol } : null,
    selectionEnd: last ? { displayIndex: last.displayIndex, col: last.endCol } : null,
  };
}
