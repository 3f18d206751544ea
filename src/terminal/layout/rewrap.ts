import { appendSpan, type Row, type Span } from '@roamtab/protocol';

import type { LineBuffer } from '../text/lineBuffer';
import type { Segment } from './displayWindow';
import {
  createBlankSpan,
  getColumnText,
  readRuns,
  sliceRuns,
  WIDE_CELL_END,
  WIDE_CELL_START,
  type Run,
} from './runs';

/** Six or more of one character of a rule or of padding, which can shrink without losing text. */
const FILLER = /([ ─━═╌┄▀▄▁▔=_-])\1{5,}/g;
const MIN_FILLER_LENGTH = 2;
/** Indentation and a list marker. Continuation lines align with the text after them. */
const HANGING_PREFIX = /^ *(?:(?:[-*+•●⏺✦■⎿└>›❯│]|\d+[.)]) +)?/;

export interface WrappedLine {
  readonly row: Row;
  readonly segments: readonly Segment[];
}

/** Shortens rules and padding, longest first, until `runs` fit `cols` or none is left. */
function shrinkFillers(runs: Run[], cols: number): Run[] {
  const text = getColumnText(runs);
  const isIndentation = (match: RegExpExecArray): boolean =>
    match.index === 0 && match[1] === ' ' && match[0].length < cols / 2;
  const fillers = [...text.matchAll(FILLER)]
    .filter(match => !isIndentation(match))
    .map(match => ({ startCol: match.index, length: match[0].length, keptLength: 0 }));
  let excessColCount = Math.max(0, text.length - cols);
  for (const filler of [...fillers].sort((first, second) => second.length - first.length)) {
    filler.keptLength = Math.max(MIN_FILLER_LENGTH, filler.length - excessColCount);
    excessColCount -= filler.length - filler.keptLength;
  }
  const keptRuns: Run[] = [];
  let col = 0;
  for (const { startCol, length, keptLength } of fillers) {
    keptRuns.push(...sliceRuns(runs, col, startCol + keptLength));
    col = startCol + length;
  }
  return keptRuns.concat(sliceRuns(runs, col, text.length));
}

/** Ends the line after its last whole word, or at the edge if that would leave it half empty. */
function findLineEnd(text: string, startCol: number, cols: number): number {
  const edgeCol = startCol + cols;
  if (edgeCol >= text.length) {
    return text.length;
  }
  for (let col = edgeCol; col >= startCol + cols / 2; col--) {
    if (text[col] === ' ' || text[col] === WIDE_CELL_START || text[col - 1] === ' ') {
      return col;
    }
  }
  return text[edgeCol] === WIDE_CELL_END ? edgeCol - 1 : edgeCol;
}

function createLine(runs: Run[], indent: number): WrappedLine {
  const spans: Span[] = indent > 0 ? [createBlankSpan(indent)] : [];
  const segments: Segment[] = [];
  let col = indent;
  for (const { span, rowOffset, sourceCol, colCount } of runs) {
    appendSpan(spans, span);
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
  const runs = shrinkFillers(readRuns(buffer, startIndex, endIndex), cols);
  const text = getColumnText(runs);
  const hangingIndent = HANGING_PREFIX.exec(text.slice(0, Math.floor(cols / 3)))![0].length;
  const lines: WrappedLine[] = [];
  for (let col = 0; col < text.length;) {
    const indent = lines.length > 0 ? hangingIndent : 0;
    const endCol = findLineEnd(text, col, cols - indent);
    lines.push(createLine(sliceRuns(runs, col, endCol), indent));
    col = endCol;
    while (text[col] === ' ') {
      col++;
    }
  }
  return lines;
}
