import { terminalPalette } from '../../theme/terminalPalette';
import type { Highlight } from '../drawing/gridRenderer';
import {
  getDisplaySpans,
  getLineIndexRange,
  type DisplayCell,
  type DisplayWindow,
} from '../layout/displayWindow';
import type { Link } from '../links/findLinks';
import { findFirstIndex } from '../text/binarySearch';
import type { CellRange } from '../text/lineBuffer';

/** What the user has selected or found. */
export interface Marks {
  readonly selection: CellRange | null;
  /** In reading order. */
  readonly matches: readonly CellRange[];
  readonly currentMatch: CellRange | null;
}

export const NO_MARKS: Marks = { selection: null, matches: [], currentMatch: null };

export function getHighlights(
  window: DisplayWindow,
  links: readonly Link[],
  marks: Marks,
  cursor: DisplayCell | null,
): Highlight[] {
  const { selection, matches, currentMatch } = marks;
  const [startIndex, endIndex] = getLineIndexRange(window);
  const windowMatches = matches.slice(
    findFirstIndex(matches, match => match.end.lineIndex >= startIndex),
    findFirstIndex(matches, match => match.start.lineIndex >= endIndex),
  );
  const createHighlight = (
    ranges: readonly (CellRange | null)[],
    band: Highlight['band'],
    color: string,
  ): Highlight => ({
    spans: ranges.flatMap(range => (range ? getDisplaySpans(window, range) : [])),
    band,
    color,
  });
  const cursorSpans =
    cursor && window.lines[cursor.displayIndex - window.startIndex]
      ? [{ displayIndex: cursor.displayIndex, startCol: cursor.col, endCol: cursor.col + 1 }]
      : [];
  return [
    { spans: cursorSpans, band: 'solid', color: terminalPalette.cursor },
    createHighlight(
      links.flatMap(link => link.ranges),
      'underline',
      terminalPalette.linkUnderline,
    ),
    createHighlight(
      windowMatches.filter(match => match !== currentMatch),
      'cell',
      terminalPalette.searchMatch,
    ),
    createHighlight([currentMatch], 'solid', terminalPalette.currentSearchMatch),
    createHighlight([selection], 'cell', terminalPalette.selection),
  ];
}
