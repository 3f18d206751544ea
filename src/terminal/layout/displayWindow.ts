import type { Row } from '@roamtab/protocol';

import { findFirstIndex } from '../text/binarySearch';
import type { CellPosition, CellRange } from '../text/lineBuffer';

/** Adjacent cells of a display line that come from one row of the buffer. */
export interface Segment {
  /** That row's distance from `DisplayLine.startLineIndex`. */
  readonly rowOffset: number;
  readonly sourceCol: number;
  readonly col: number;
  readonly colCount: number;
}

/** One line on the phone: a row of the buffer, or a piece of a rewrapped block of rows. */
export interface DisplayLine {
  readonly row: Row;
  /** Never empty. */
  readonly segments: readonly Segment[];
  readonly startLineIndex: number;
  /** Exclusive end of the block. */
  readonly endLineIndex: number;
}

/** The display lines around the scroll position. A display index numbers them. */
export interface DisplayWindow {
  readonly cols: number;
  readonly startIndex: number;
  readonly lines: readonly DisplayLine[];
}

export interface DisplayCell {
  readonly displayIndex: number;
  readonly col: number;
}

export interface DisplaySpan {
  readonly displayIndex: number;
  readonly startCol: number;
  readonly endCol: number;
}

/** The buffer rows that `window` shows. The end is exclusive. */
export function getLineIndexRange({
  lines,
}: DisplayWindow): [startIndex: number, endIndex: number] {
  return [lines[0]!.startLineIndex, lines[lines.length - 1]!.endLineIndex];
}

/** Outside `window`, where wrapping is unknown, each row counts as one display line. */
export function getDisplayCell(window: DisplayWindow, position: CellPosition): DisplayCell {
  const { lines, startIndex } = window;
  const [startLineIndex, endLineIndex] = getLineIndexRange(window);
  if (position.lineIndex < startLineIndex) {
    return { displayIndex: startIndex + position.lineIndex - startLineIndex, col: position.col };
  }
  if (position.lineIndex >= endLineIndex) {
    const displayIndex = startIndex + lines.length + position.lineIndex - endLineIndex;
    return { displayIndex, col: position.col };
  }
  const startsAfter = (line: DisplayLine, segment: Segment): boolean =>
    (line.startLineIndex + segment.rowOffset - position.lineIndex ||
      segment.sourceCol - position.col) > 0;
  const index = Math.max(
    0,
    findFirstIndex(lines, line => startsAfter(line, line.segments[0]!)) - 1,
  );
  const line = lines[index]!;
  const segmentIndex = findFirstIndex(line.segments, segment => startsAfter(line, segment)) - 1;
  const segment = line.segments[Math.max(0, segmentIndex)]!;
  const col = Math.min(window.cols - 1, segment.col + position.col - segment.sourceCol);
  return { displayIndex: startIndex + index, col };
}

/** The buffer cell nearest to `cell`. */
export function getCellPosition(window: DisplayWindow, cell: DisplayCell): CellPosition {
  const index = Math.min(
    Math.max(cell.displayIndex - window.startIndex, 0),
    window.lines.length - 1,
  );
  const { segments, startLineIndex } = window.lines[index]!;
  const segment = segments[Math.max(0, findFirstIndex(segments, ({ col }) => col > cell.col) - 1)]!;
  const colOffset = Math.min(Math.max(cell.col - segment.col, 0), segment.colCount - 1);
  return { lineIndex: startLineIndex + segment.rowOffset, col: segment.sourceCol + colOffset };
}

export function getDisplaySpans(window: DisplayWindow, { start, end }: CellRange): DisplaySpan[] {
  const spans: DisplaySpan[] = [];
  let index = findFirstIndex(window.lines, line => line.endLineIndex > start.lineIndex);
  for (let line; (line = window.lines[index]) && line.startLineIndex <= end.lineIndex; index++) {
    let startCol = Infinity;
    let endCol = -Infinity;
    for (const { rowOffset, sourceCol, col, colCount } of line.segments) {
      const lineIndex = line.startLineIndex + rowOffset;
      const first = Math.max(0, lineIndex === start.lineIndex ? start.col - sourceCol : 0);
      const last = Math.min(colCount, lineIndex === end.lineIndex ? end.col - sourceCol : colCount);
      if (lineIndex >= start.lineIndex && lineIndex <= end.lineIndex && first < last) {
        startCol = Math.min(startCol, col + first);
        endCol = Math.max(endCol, col + last);
      }
    }
    if (startCol < endCol) {
      spans.push({ displayIndex: window.startIndex + index, startCol, endCol });
    }
  }
  return spans;
}
