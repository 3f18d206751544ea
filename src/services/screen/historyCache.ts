import {
  type HistoryMessage,
  type HistoryPage,
  MAX_HISTORY_PAGE_LINE_COUNT,
  type Row,
  type Screen,
} from '@roamtab/protocol';

/** Requests start at a multiple of this, so that a slow scroll does not fetch line by line. */
const PAGE_ALIGNMENT_LINE_COUNT = 100;

export type HistoryRange = Pick<HistoryMessage, 'epoch' | 'startIndex' | 'lineCount'>;

/** The fetched part of one tab's scrollback, by absolute line index. */
export class HistoryCache {
  private readonly rows = new Map<number, Row>();
  private epoch = 0;
  private startIndex = 0;
  private endIndex = 0;

  getRow(index: number): Row | undefined {
    return this.rows.get(index);
  }

  /** Drops the lines that `screen` no longer has in its scrollback. */
  setBounds({ historyEpoch, historyStartIndex, historyEndIndex }: Screen): void {
    if (historyEpoch !== this.epoch) {
      this.rows.clear();
    }
    for (let index = this.startIndex; index < Math.min(historyStartIndex, this.endIndex); index++) {
      this.rows.delete(index);
    }
    this.epoch = historyEpoch;
    this.startIndex = historyStartIndex;
    this.endIndex = historyEndIndex;
  }

  addPage(page: HistoryPage): void {
    if (page.epoch !== this.epoch) {
      return;
    }
    page.rows.forEach((row, offset) => {
      const index = page.startIndex + offset;
      if (index >= this.startIndex && index < this.endIndex && !this.rows.has(index)) {
        this.rows.set(index, row);
      }
    });
  }

  /** Returns the newest run of missing lines in the range, as one page, or null if none is missing. */
  findMissingRange(startIndex: number, endIndex: number): HistoryRange | null {
    if (startIndex >= endIndex) {
      return null;
    }
    const alignedIndex = startIndex - (startIndex % PAGE_ALIGNMENT_LINE_COUNT);
    const lowestIndex = Math.max(alignedIndex, this.startIndex);
    let runEndIndex = Math.min(endIndex, this.endIndex);
    while (runEndIndex > lowestIndex && this.rows.has(runEndIndex - 1)) {
      runEndIndex--;
    }
    const limitIndex = Math.max(lowestIndex, runEndIndex - MAX_HISTORY_PAGE_LINE_COUNT);
    let runStartIndex = runEndIndex;
    while (runStartIndex > limitIndex && !this.rows.has(runStartIndex - 1)) {
      runStartIndex--;
    }
    const lineCount = runEndIndex - runStartIndex;
    return lineCount > 0 ? { epoch: this.epoch, startIndex: runStartIndex, lineCount } : null;
  }
}
