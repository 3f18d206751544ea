import { appendSpan, BLANK_ROW, DEFAULT_STYLE, type Row, type Span } from '@roamtab/protocol';

import type { LineBuffer } from '../text/lineBuffer';
import { getWrapPaddingCount } from '../text/logicalLine';
import { getRowCells, readRowText, type Cell } from '../text/rowText';
import type { Segment } from './displayWindow';

/** Characters whose long runs are rules or padding, which can shrink without losing text. */
const FILLER_CHARACTERS = ' ─━═╌┄▀▄▁▔-=_';
const MIN_FILLER_RUN_LENGTH = 6;
const SHRUNK_RUN_LENGTH = 2;
/** Indentation and a list marker. Continuation lines align with the text after them. */
const HANGING_PREFIX = /^ *(?:(?:[-*+•●⏺✦■⎿└>›❯│]|\d+[.)]) +)?/;

export interface WrappedLine {
  readonly row: Row;
  readonly segments: readonly Segment[];
}

interface BlockCell extends Cell {
  readonly rowOffset: number;
}

function readBlockCells(buffer: LineBuffer, startIndex: number, endIndex: number): BlockCell[] {
  const cells: BlockCell[] = [];
  for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
    const row = buffer.getRow(lineIndex) ?? BLANK_ROW;
    const rowOffset = lineIndex - startIndex;
    // Object spread would make this loop several times slower in Hermes.
    for (const { text, col, width, isCluster, style } of getRowCells(row)) {
      cells.push({ text, col, width, isCluster, style, rowOffset });
    }
    const { colCount } = readRowText(row);
    const paddedColCount = colCount + getWrapPaddingCount(buffer, lineIndex);
    for (let col = colCount; col < paddedColCount; col++) {
      cells.push({ text: ' ', col, width: 1, isCluster: false, style: DEFAULT_STYLE, rowOffset });
    }
  }
  return cells;
}

/** Shortens rules and padding, longest first, until `cells` fit `cols` or none is left. */
function shrinkFillerRuns(cells: BlockCell[], cols: number): BlockCell[] {
  const runs: { endIndex: number; length: number }[] = [];
  let length = 0;
  cells.forEach(({ text }, index) => {
    length = text === cells[index - 1]?.text ? length + 1 : 1;
    const isIndentation = text === ' ' && length === index + 1 && length < cols / 2;
    const isLongRun = text !== cells[index + 1]?.text && length >= MIN_FILLER_RUN_LENGTH;
    if (isLongRun && FILLER_CHARACTERS.includes(text) && !isIndentation) {
      runs.push({ endIndex: index + 1, length });
    }
  });
  if (runs.length === 0) {
    return cells;
  }
  let excessColCount = cells.reduce((colCount, cell) => colCount + cell.width, 0) - cols;
  const isRemoved = new Uint8Array(cells.length);
  for (const run of runs.sort((first, second) => second.length - first.length)) {
    const removedCount = Math.max(0, Math.min(excessColCount, run.length - SHRUNK_RUN_LENGTH));
    isRemoved.fill(1, run.endIndex - removedCount, run.endIndex);
    excessColCount -= removedCount;
  }
  return cells.filter((_, index) => !isRemoved[index]);
}

/** Ends the line after its last whole word, or at the edge if that would leave it half empty. */
function findLineEnd(cells: BlockCell[], startIndex: number, cols: number): number {
  let colCount = 0;
  let breakIndex = startIndex;
  for (let index = startIndex; index < cells.length; index++) {
    const cell = cells[index]!;
    const isBreak = cell.text === ' ' || cell.width === 2 || cells[index - 1]?.text === ' ';
    if (isBreak && colCount >= cols / 2) {
      breakIndex = index;
    }
    colCount += cell.width;
    if (colCount > cols && index > startIndex) {
      return breakIndex > startIndex ? breakIndex : index;
    }
  }
  return cells.length;
}

function continuesRun(previous: BlockCell, cell: BlockCell | undefined): boolean {
  return (
    cell?.style === previous.style &&
    cell.width === previous.width &&
    !cell.isCluster &&
    !previous.isCluster &&
    cell.rowOffset === previous.rowOffset &&
    cell.col === previous.col + previous.width
  );
}

/** Each run of like, adjacent cells becomes one span and one segment. */
function createLine(cells: BlockCell[], indent: number): WrappedLine {
  const spans: Span[] = [];
  const segments: Segment[] = [];
  if (indent > 0) {
    spans.push({ text: ' '.repeat(indent), cellWidth: 1, isCluster: false, style: DEFAULT_STYLE });
  }
  let col = indent;
  for (let index = 0; index < cells.length; index++) {
    const { width, isCluster, style, rowOffset, col: sourceCol } = cells[index]!;
    let { text } = cells[index]!;
    let colCount = width;
    while (continuesRun(cells[index]!, cells[index + 1])) {
      text += cells[++index]!.text;
      colCount += width;
    }
    appendSpan(spans, { text, cellWidth: width, isCluster, style });
    segments.push({ rowOffset, sourceCol, col, colCount });
    col += colCount;
  }
  return { row: { spans, isWrapped: false }, segments };
}

/** Joins the rows from `startIndex` up to `endIndex` and wraps them at `cols`. Empty if they are. */
export function rewrapRows(
  buffer: LineBuffer,
  startIndex: number,
  endIndex: number,
  cols: number,
): WrappedLine[] {
  const cells = shrinkFillerRuns(readBlockCells(buffer, startIndex, endIndex), cols);
  const leadingText = cells
    .slice(0, Math.floor(cols / 3))
    .map(cell => cell.text)
    .join('');
  const hangingIndent = HANGING_PREFIX.exec(leadingText)![0].length;
  const lines: WrappedLine[] = [];
  for (let index = 0; index < cells.length;) {
    const indent = lines.length > 0 ? hangingIndent : 0;
    const lineEndIndex = findLineEnd(cells, index, cols - indent);
    lines.push(createLine(cells.slice(index, lineEndIndex), indent));
    index = lineEndIndex;
    while (cells[index]?.text === ' ') {
      index++;
    }
  }
  return lines;
}
