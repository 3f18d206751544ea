import { type CellStyle, getSpanCells, type Row } from './model';
import { isSameStyle } from './rows';

export interface Cell {
  readonly text: string;
  readonly width: 1 | 2;
  readonly isCluster: boolean;
  readonly style: CellStyle;
}

/** One entry per column; the second column of a wide cell is null. */
export type Columns = readonly (Cell | null)[];

/** Columns from `start` up to `end` that are either copied from the base row or sent. */
export interface Segment {
  readonly start: number;
  readonly end: number;
  readonly isCopied: boolean;
}

/** A shorter run is often equal by chance, and copying it splits words that deflate would match whole. */
const MIN_COPIED_COLUMN_COUNT = 12;

export function getColumns(row: Row): Columns {
  const columns: (Cell | null)[] = [];
  for (const span of row.spans) {
    for (const text of getSpanCells(span)) {
      columns.push({ text, width: span.cellWidth, isCluster: span.isCluster, style: span.style });
      if (span.cellWidth === 2) {
        columns.push(null);
      }
    }
  }
  return columns;
}

function isSameCell(cell: Cell, other: Cell | null | undefined): boolean {
  return (
    cell.text === other?.text &&
    cell.width === other.width &&
    cell.isCluster === other.isCluster &&
    isSameStyle(cell.style, other.style)
  );
}

/** Splits `columns` into the runs that equal `baseColumns` and the runs between them. */
export function diffColumns(baseColumns: Columns, columns: Columns): Segment[] {
  const segments: Segment[] = [];
  let sentStart = 0;
  let start = 0;
  while (start < columns.length) {
    let end = start;
    while (end < columns.length && isSameCell(columns[end]!, baseColumns[end])) {
      end += columns[end]!.width;
    }
    if (end - start >= MIN_COPIED_COLUMN_COUNT) {
      if (start > sentStart) {
        segments.push({ start: sentStart, end: start, isCopied: false });
      }
      segments.push({ start, end, isCopied: true });
      sentStart = end;
    }
    start = end + (columns[end]?.width ?? 0);
  }
  if (sentStart < columns.length) {
    segments.push({ start: sentStart, end: columns.length, isCopied: false });
  }
  return segments;
}

export function countSentColumns(segments: readonly Segment[]): number {
  return segments.reduce((sum, { start, end, isCopied }) => sum + (isCopied ? 0 : end - start), 0);
}
