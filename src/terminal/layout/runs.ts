import { DEFAULT_STYLE, getSpanColumnCount, sliceSpan, type Span } from '@roamtab/protocol';

import type { LineBuffer } from '../text/lineBuffer';
import { getWrapPaddingCount } from '../text/logicalLine';

// Control characters, which no cell holds.
export const WIDE_CELL_START = '\x01';
export const WIDE_CELL_END = '\x02';
const MULTI_UNIT_CELL = '\x03';

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** A span, or a slice of one, with its position in the buffer. */
export interface Run {
  readonly span: Span;
  /** Its row's distance from the first row that was read. */
  readonly rowOffset: number;
  readonly sourceCol: number;
  readonly colCount: number;
}

export function createBlankSpan(colCount: number): Span {
  return { text: ' '.repeat(colCount), cellWidth: 1, isCluster: false, style: DEFAULT_STYLE };
}

/** The rows from `startIndex` up to `endIndex`, with the blank cells that a soft wrap omits. */
export function readRuns(buffer: LineBuffer, startIndex: number, endIndex: number): Run[] {
  const runs: Run[] = [];
  for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
    const spans = buffer.getRow(lineIndex)?.spans ?? [];
    const paddingCount = getWrapPaddingCount(buffer, lineIndex);
    let sourceCol = 0;
    for (const span of paddingCount > 0 ? [...spans, createBlankSpan(paddingCount)] : spans) {
      const colCount = getSpanColumnCount(span);
      runs.push({ span, rowOffset: lineIndex - startIndex, sourceCol, colCount });
      sourceCol += colCount;
    }
  }
  return runs;
}

function getRunColumnText({ span, colCount }: Run): string {
  if (span.cellWidth === 2) {
    return (WIDE_CELL_START + WIDE_CELL_END).repeat(colCount / 2);
  }
  if (span.isCluster) {
    return MULTI_UNIT_CELL;
  }
  return span.text.length === colCount
    ? span.text
    : span.text.replace(SURROGATE_PAIR, MULTI_UNIT_CELL);
}

/** One UTF-16 code unit for each column, so that string offsets are columns. */
export function getColumnText(runs: readonly Run[]): string {
  return runs.map(getRunColumnText).join('');
}

/** `startCol` and `endCol` are offsets in the column text. Neither may split a wide cell. */
export function sliceRuns(runs: readonly Run[], startCol: number, endCol: number): Run[] {
  const slices: Run[] = [];
  let runCol = 0;
  for (const run of runs) {
    const { span, rowOffset, sourceCol, colCount } = run;
    const start = Math.max(0, startCol - runCol);
    const end = Math.min(colCount, endCol - runCol);
    if (end - start === colCount) {
      slices.push(run);
    } else if (start < end) {
      slices.push({
        span: sliceSpan(span, start / span.cellWidth, end / span.cellWidth),
        rowOffset,
        sourceCol: sourceCol + start,
        colCount: end - start,
      });
    }
    runCol += colCount;
    if (runCol >= endCol) {
      break;
    }
  }
  return slices;
}
