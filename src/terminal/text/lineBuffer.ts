import type { Row, Screen } from '@roamtab/protocol';

/** Scrollback and screen as one sequence of rows, addressed by absolute line index. */
export interface LineBuffer {
  readonly cols: number;
  readonly startIndex: number;
  /** Exclusive. */
  readonly endIndex: number;
  /** Undefined outside the buffer, and for scrollback that is not fetched yet. */
  getRow(lineIndex: number): Row | undefined;
}

export interface CellPosition {
  readonly lineIndex: number;
  readonly col: number;
}

/** Cells in reading order. `end` is exclusive. */
export interface CellRange {
  readonly start: CellPosition;
  readonly end: CellPosition;
}

export function createLineBuffer(
  screen: Screen,
  getHistoryRow: (lineIndex: number) => Row | undefined,
): LineBuffer {
  const screenStartIndex = screen.historyEndIndex;
  const startIndex = screen.historyStartIndex;
  return {
    cols: screen.cols,
    startIndex,
    endIndex: screenStartIndex + screen.rows.length,
    getRow: lineIndex => {
      if (lineIndex >= screenStartIndex) {
        return screen.rows[lineIndex - screenStartIndex];
      }
      return lineIndex >= startIndex ? getHistoryRow(lineIndex) : undefined;
    },
  };
}

export function comparePositions(first: CellPosition, second: CellPosition): number {
  return first.lineIndex - second.lineIndex || first.col - second.col;
}

export function containsPosition(range: CellRange, position: CellPosition): boolean {
  return comparePositions(range.start, position) <= 0 && comparePositions(position, range.end) < 0;
}

export function hasAllRows(buffer: LineBuffer, startIndex: number, endIndex: number): boolean {
  const lastIndex = Math.min(endIndex, buffer.endIndex) - 1;
  for (let index = Math.max(startIndex, buffer.startIndex); index <= lastIndex; index++) {
    if (!buffer.getRow(index)) {
      return false;
    }
  }
  return true;
}
