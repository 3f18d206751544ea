import {
  getRowText,
  getSpanCells,
  getSpanColumnCount,
  type CellStyle,
  type Row,
  type Span,
} from '@roamtab/protocol';

export interface Cell {
  readonly text: string;
  readonly col: number;
  readonly width: 1 | 2;
  readonly isCluster: boolean;
  readonly style: CellStyle;
}

/** A row's text, with the mapping between its UTF-16 offsets and its columns. */
export interface RowText {
  readonly text: string;
  readonly colCount: number;
  /** The column of each offset. Null if offsets equal columns, as they do in most rows. */
  readonly offsetCols: readonly number[] | null;
}

const rowTexts = new WeakMap<Row, RowText>();

export function getRowCells(row: Row): Cell[] {
  const cells: Cell[] = [];
  let col = 0;
  for (const span of row.spans) {
    const { cellWidth: width, isCluster, style } = span;
    for (const text of getSpanCells(span)) {
      cells.push({ text, col, width, isCluster, style });
      col += width;
    }
  }
  return cells;
}

function hasOneUnitPerCol(span: Span): boolean {
  return span.cellWidth === 1 && getSpanColumnCount(span) === span.text.length;
}

function createRowText(row: Row): RowText {
  const text = getRowText(row);
  if (row.spans.every(hasOneUnitPerCol)) {
    return { text, colCount: text.length, offsetCols: null };
  }
  const offsetCols: number[] = [];
  let colCount = 0;
  for (const cell of getRowCells(row)) {
    for (let unitIndex = 0; unitIndex < cell.text.length; unitIndex++) {
      offsetCols.push(cell.col);
    }
    colCount += cell.width;
  }
  return { text, colCount, offsetCols };
}

export function readRowText(row: Row): RowText {
  let rowText = rowTexts.get(row);
  if (!rowText) {
    rowText = createRowText(row);
    rowTexts.set(row, rowText);
  }
  return rowText;
}

/** Offsets past the text count as blank cells. */
export function getColAtOffset({ text, colCount, offsetCols }: RowText, offset: number): number {
  if (offset >= text.length) {
    return colCount + offset - text.length;
  }
  return offsetCols?.[offset] ?? offset;
}

/** The column after the cell that holds the code unit at `offset`. */
export function getColAfterOffset(rowText: RowText, offset: number): number {
  const col = getColAtOffset(rowText, offset);
  let nextOffset = offset + 1;
  while (getColAtOffset(rowText, nextOffset) === col) {
    nextOffset++;
  }
  return getColAtOffset(rowText, nextOffset);
}

/** The offset of the cell that covers `col`. */
export function getOffsetAtCol({ text, colCount, offsetCols }: RowText, col: number): number {
  if (col >= colCount) {
    return text.length + col - colCount;
  }
  if (!offsetCols) {
    return col;
  }
  const offset = offsetCols.indexOf(col);
  return offset >= 0 ? offset : offsetCols.indexOf(col - 1);
}
