import { BLANK_ROW } from '@roamtab/protocol';

import { findFirstIndex } from './binarySearch';
import type { CellPosition, CellRange, LineBuffer } from './lineBuffer';
import {
  getColAfterOffset,
  getColAtOffset,
  getOffsetAtCol,
  readRowText,
  type RowText,
} from './rowText';

/** The slice of one row that belongs to a logical line. */
export interface LinePart {
  readonly lineIndex: number;
  readonly rowText: RowText;
  /** Offset of `text` in the row's text. */
  readonly rowOffset: number;
  readonly text: string;
}

/** Consecutive rows read as one string. */
export interface LogicalLine {
  readonly text: string;
  readonly parts: readonly LinePart[];
  /** Offset of each part in `text`. */
  readonly partOffsets: readonly number[];
}

/** The blank cells that a soft-wrapped row omits at its end, which are spaces in the joined text. */
export function getWrapPaddingCount(buffer: LineBuffer, lineIndex: number): number {
  const row = buffer.getRow(lineIndex);
  const nextRow = buffer.getRow(lineIndex + 1);
  if (!row || !nextRow?.isWrapped) {
    return 0;
  }
  // A wide character that did not fit leaves the last cell unused.
  const unusedColCount = nextRow.spans[0]?.cellWidth === 2 ? 1 : 0;
  return Math.max(0, buffer.cols - readRowText(row).colCount - unusedColCount);
}

export function readLinePart(buffer: LineBuffer, lineIndex: number): LinePart {
  const rowText = readRowText(buffer.getRow(lineIndex) ?? BLANK_ROW);
  const text = rowText.text + ' '.repeat(getWrapPaddingCount(buffer, lineIndex));
  return { lineIndex, rowText, rowOffset: 0, text };
}

export function joinLineParts(parts: readonly LinePart[]): LogicalLine {
  const partOffsets: number[] = [];
  let text = '';
  for (const part of parts) {
    partOffsets.push(text.length);
    text += part.text;
  }
  return { text, parts, partOffsets };
}

/** Reads the row at `startIndex` and the rows that continue it, stopping before `endIndex`. */
export function readLogicalLine(
  buffer: LineBuffer,
  startIndex: number,
  endIndex = buffer.endIndex,
): LogicalLine {
  const parts = [readLinePart(buffer, startIndex)];
  for (let index = startIndex + 1; index < endIndex && buffer.getRow(index)?.isWrapped; index++) {
    parts.push(readLinePart(buffer, index));
  }
  return joinLineParts(parts);
}

export function findLogicalLineStart(buffer: LineBuffer, lineIndex: number): number {
  let startIndex = lineIndex;
  while (buffer.getRow(startIndex)?.isWrapped && buffer.getRow(startIndex - 1)) {
    startIndex--;
  }
  return startIndex;
}

function locateOffset(line: LogicalLine, offset: number): { part: LinePart; rowOffset: number } {
  const partIndex = findFirstIndex(line.partOffsets, partOffset => partOffset > offset) - 1;
  const part = line.parts[partIndex]!;
  return { part, rowOffset: part.rowOffset + offset - line.partOffsets[partIndex]! };
}

/** The cells of a non-empty slice of `line.text`. */
export function getTextRange(line: LogicalLine, startOffset: number, endOffset: number): CellRange {
  const first = locateOffset(line, startOffset);
  const last = locateOffset(line, endOffset - 1);
  return {
    start: {
      lineIndex: first.part.lineIndex,
      col: getColAtOffset(first.part.rowText, first.rowOffset),
    },
    end: {
      lineIndex: last.part.lineIndex,
      col: getColAfterOffset(last.part.rowText, last.rowOffset),
    },
  };
}

/** `position` must be in one of the line's rows. Past a row's text, it maps to the row's end. */
export function getTextOffset(line: LogicalLine, position: CellPosition): number {
  const partIndex = position.lineIndex - line.parts[0]!.lineIndex;
  const part = line.parts[partIndex]!;
  const partOffset = getOffsetAtCol(part.rowText, position.col) - part.rowOffset;
  return line.partOffsets[partIndex]! + Math.min(partOffset, part.text.length);
}
