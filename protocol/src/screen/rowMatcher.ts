import { getRowText, type Row } from './model';
import { type Columns, countSentColumns, diffColumns, getColumns } from './rowDiff';
import type { RowPatch } from './rowEncoder';
import { BLANK_ROW, isSameRow } from './rows';

export interface RowMatch {
  /** The base of row `index` is row `index + rowOffset` of the previous screen. */
  readonly rowOffset: number;
  /** Null if the row equals its base. */
  readonly patch: RowPatch | null;
}

/** What changing the row offset costs, expressed in sent columns. */
const OFFSET_CHANGE_COST = 8;

/** Finds, for each row of a screen, the row of the previous screen that it is cheapest to build on. */
export class RowMatcher {
  private readonly columnsByRow = new Map<Row, Columns>();
  private indexesByText: Map<string, number[]> | undefined;

  constructor(private readonly previousRows: readonly Row[]) {}

  matchRow(row: Row, index: number, currentOffset: number): RowMatch {
    if (isSameRow(row, this.getBaseRow(index + currentOffset))) {
      return { rowOffset: currentOffset, patch: null };
    }
    if (isSameRow(row, this.getBaseRow(index)) && index < this.previousRows.length) {
      return { rowOffset: 0, patch: null };
    }
    const textOffset = this.findOffsetOfText(row, index, currentOffset);
    if (textOffset !== null && isSameRow(row, this.getBaseRow(index + textOffset))) {
      return { rowOffset: textOffset, patch: null };
    }

    const columns = getColumns(row);
    let best: (RowMatch & { cost: number }) | undefined;
    for (const rowOffset of new Set([currentOffset, 0, textOffset ?? 0])) {
      const patch = this.createPatch(this.getBaseRow(index + rowOffset), row, columns);
      const cost =
        countSentColumns(patch.segments) + (rowOffset === currentOffset ? 0 : OFFSET_CHANGE_COST);
      if (!best || cost < best.cost) {
        best = { rowOffset, patch, cost };
      }
    }
    return best!;
  }

  private getBaseRow(index: number): Row {
    return this.previousRows[index] ?? BLANK_ROW;
  }

  /** Returns the offset, nearest to `currentOffset`, of a previous row with the same non-empty text. */
  private findOffsetOfText(row: Row, index: number, currentOffset: number): number | null {
    this.indexesByText ??= this.indexPreviousRows();
    const offsets = (this.indexesByText.get(getRowText(row)) ?? []).map(match => match - index);
    offsets.sort(
      (first, second) => Math.abs(first - currentOffset) - Math.abs(second - currentOffset),
    );
    return offsets[0] ?? null;
  }

  private indexPreviousRows(): Map<string, number[]> {
    const indexesByText = new Map<string, number[]>();
    this.previousRows.forEach((row, index) => {
      const text = getRowText(row);
      if (text !== '') {
        const indexes = indexesByText.get(text) ?? [];
        indexes.push(index);
        indexesByText.set(text, indexes);
      }
    });
    return indexesByText;
  }

  private createPatch(base: Row, row: Row, columns: Columns): RowPatch {
    const baseColumns = this.columnsByRow.get(base) ?? getColumns(base);
    this.columnsByRow.set(base, baseColumns);
    return {
      columns,
      segments: diffColumns(baseColumns, columns),
      baseColumnCount: baseColumns.length,
      isWrappedToggled: base.isWrapped !== row.isWrapped,
    };
  }
}
