import { BLANK_ROW, type Row } from '@roamtab/protocol';

import type { LineBuffer } from '../text/lineBuffer';
import { readRowText } from '../text/rowText';
import { getDisplayCell, type DisplayLine, type DisplayWindow } from './displayWindow';
import { rewrapRows, type WrappedLine } from './rewrap';

/** A longer logical line is rewrapped in pieces, so that one row never costs thousands. */
const MAX_BLOCK_ROW_COUNT = 32;
/** A longer move skips the rows in between, counting each as one display line. */
const MAX_WALK_ROW_COUNT = 500;

/**
 * Ties a buffer row to a display index. Lines are numbered outwards from it, so nothing far away is
 * measured, and text near it stays still when other rows load, change or are trimmed.
 */
export interface Anchor {
  readonly lineIndex: number;
  readonly displayIndex: number;
}

/** By first row. An entry keeps its lines' identity, which keys their pictures. */
const wrappedBlocks = new WeakMap<Row, { rows: Row[]; cols: number; lines: WrappedLine[] }>();

/** Maps buffer rows to display lines: one each, or rewrapped at `wrapCols` if that is not null. */
export class DisplayLayout {
  private readonly cols: number;

  constructor(
    private readonly buffer: LineBuffer,
    private readonly wrapCols: number | null,
  ) {
    this.cols = wrapCols ?? buffer.cols;
  }

  /** The anchor of the block that holds `lineIndex`. */
  seekLine(anchor: Anchor, lineIndex: number): Anchor {
    return this.seekAnchor(anchor, 'lineIndex', lineIndex);
  }

  /** The anchor of the block that holds `displayIndex`, or of the nearest block. */
  seekDisplayLine(anchor: Anchor, displayIndex: number): Anchor {
    return this.seekAnchor(anchor, 'displayIndex', displayIndex);
  }

  /** Whole blocks that cover the display lines from `startIndex` up to `endIndex`. Never empty. */
  readWindow(anchor: Anchor, startIndex: number, endIndex: number): DisplayWindow {
    const first = this.seekDisplayLine(anchor, startIndex);
    const lines: DisplayLine[] = [];
    let lineIndex = first.lineIndex;
    do {
      const block = this.readBlock(lineIndex);
      lines.push(...block);
      lineIndex = block[0]!.endLineIndex;
    } while (lineIndex < this.buffer.endIndex && first.displayIndex + lines.length < endIndex);
    return { cols: this.cols, startIndex: first.displayIndex, lines };
  }

  private seekAnchor(anchor: Anchor, key: keyof Anchor, target: number): Anchor {
    const distance = target - anchor[key];
    let current = this.alignToBlock(anchor, Math.abs(distance) > MAX_WALK_ROW_COUNT ? distance : 0);
    while (current[key] > target && current.lineIndex > this.buffer.startIndex) {
      const lineIndex = this.findBlockStart(current.lineIndex - 1);
      current = {
        lineIndex,
        displayIndex: current.displayIndex - this.readBlock(lineIndex).length,
      };
    }
    for (;;) {
      const block = this.readBlock(current.lineIndex);
      const next = {
        lineIndex: block[0]!.endLineIndex,
        displayIndex: current.displayIndex + block.length,
      };
      if (next[key] > target || next.lineIndex >= this.buffer.endIndex) {
        return current;
      }
      current = next;
    }
  }

  /** Moves `anchor` by `rowCount`, then into the buffer and to the start of its block. */
  private alignToBlock(anchor: Anchor, rowCount: number): Anchor {
    const { startIndex, endIndex } = this.buffer;
    const rowIndex = Math.min(Math.max(anchor.lineIndex + rowCount, startIndex), endIndex - 1);
    const lineIndex = this.findBlockStart(rowIndex);
    const block = { cols: this.cols, startIndex: 0, lines: this.readBlock(lineIndex) };
    const offset = getDisplayCell(block, { lineIndex: rowIndex, col: 0 }).displayIndex;
    return { lineIndex, displayIndex: anchor.displayIndex + rowIndex - anchor.lineIndex - offset };
  }

  private continuesPreviousRow(lineIndex: number): boolean {
    return Boolean(this.buffer.getRow(lineIndex)?.isWrapped && this.buffer.getRow(lineIndex - 1));
  }

  private isBlockStart(lineIndex: number): boolean {
    if (this.wrapCols === null || !this.continuesPreviousRow(lineIndex)) {
      return true;
    }
    if (lineIndex % MAX_BLOCK_ROW_COUNT !== 0) {
      return false;
    }
    for (let distance = 1; distance < MAX_BLOCK_ROW_COUNT; distance++) {
      if (!this.continuesPreviousRow(lineIndex - distance)) {
        return false;
      }
    }
    return true;
  }

  private findBlockStart(lineIndex: number): number {
    return this.isBlockStart(lineIndex) ? lineIndex : this.findBlockStart(lineIndex - 1);
  }

  private readBlock(startLineIndex: number): DisplayLine[] {
    const row = this.buffer.getRow(startLineIndex) ?? BLANK_ROW;
    const rows = [row];
    while (!this.isBlockStart(startLineIndex + rows.length)) {
      rows.push(this.buffer.getRow(startLineIndex + rows.length)!);
    }
    const endLineIndex = startLineIndex + rows.length;
    const needsRewrap =
      this.wrapCols !== null && (rows.length > 1 || readRowText(row).colCount > this.cols);
    const lines = needsRewrap ? this.rewrapBlock(rows, startLineIndex) : [];
    if (lines.length > 0) {
      return lines.map(line => ({
        row: line.row,
        segments: line.segments,
        startLineIndex,
        endLineIndex,
      }));
    }
    const segments = [{ rowOffset: 0, sourceCol: 0, col: 0, colCount: this.cols }];
    return [{ row, segments, startLineIndex, endLineIndex }];
  }

  private rewrapBlock(rows: Row[], startIndex: number): WrappedLine[] {
    const cached = wrappedBlocks.get(rows[0]!);
    const isCurrent =
      cached?.cols === this.cols &&
      cached.rows.length === rows.length &&
      cached.rows.every((row, index) => row === rows[index]);
    if (isCurrent) {
      return cached.lines;
    }
    const lines = rewrapRows(this.buffer, startIndex, startIndex + rows.length, this.cols);
    wrappedBlocks.set(rows[0]!, { rows, cols: this.cols, lines });
    return lines;
  }
}
