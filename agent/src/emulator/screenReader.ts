import {
  fitRowsInBody,
  type HistoryPage,
  isSameRow,
  isSameScreen,
  MAX_HISTORY_LINE_COUNT,
  type Row,
  type Screen,
} from '@roamtab/protocol';
import type { Terminal } from '@xterm/headless';
import { readRow } from './rowReader';
import type { XtermInternals } from './xtermInternals';

interface CachedRow {
  readonly words: Uint32Array;
  readonly row: Row;
}

function isSameWords(first: Uint32Array, second: Uint32Array): boolean {
  return first.length === second.length && first.every((word, index) => word === second[index]);
}

/** Reads xterm's buffers as immutable screens and history pages. */
export class ScreenReader {
  private screen: Screen | null = null;
  private isStale = true;
  private historyEpoch = 0;
  /** The visible lines at the last capture, keyed by their live cell storage. */
  private rowCache = new Map<Uint32Array, CachedRow>();

  constructor(
    private readonly terminal: Terminal,
    private readonly internals: XtermInternals,
  ) {
    terminal.onResize(() => {
      this.rowCache.clear();
      this.startHistoryEpoch();
    });
    terminal.parser.registerEscHandler({ final: 'c' }, () => this.startHistoryEpoch());
    for (const prefix of [undefined, '?']) {
      terminal.parser.registerCsiHandler(
        { prefix, final: 'J' },
        ([mode]) => mode === 3 && this.startHistoryEpoch(),
      );
    }
  }

  markStale(): void {
    this.isStale = true;
  }

  getScreen(): Screen {
    if (this.isStale || !this.screen) {
      const screen = this.captureScreen();
      this.screen = this.screen && isSameScreen(this.screen, screen) ? this.screen : screen;
      this.isStale = false;
    }
    return this.screen;
  }

  getHistoryPage(startIndex: number, lineCount: number): HistoryPage {
    const { normal } = this.terminal.buffer;
    const { start, end } = this.getHistoryRange();
    const pageStart = Math.min(Math.max(startIndex, start), end);
    const pageEnd = Math.min(startIndex + lineCount, end);
    const rows: Row[] = [];
    for (let index = pageStart; index < pageEnd; index += 1) {
      const line = normal.getLine(index - this.internals.trimmedLineCount)!;
      rows.push(readRow(line, this.terminal.cols, this.internals));
    }
    return { epoch: this.historyEpoch, startIndex: pageStart, rows: fitRowsInBody(rows) };
  }

  /** Returns false, so that as a parser handler it lets xterm's own handler run. */
  private startHistoryEpoch(): false {
    this.historyEpoch += 1;
    return false;
  }

  private getHistoryRange(): { start: number; end: number } {
    const { baseY } = this.terminal.buffer.normal;
    const end = this.internals.trimmedLineCount + baseY;
    return { start: end - Math.min(baseY, MAX_HISTORY_LINE_COUNT), end };
  }

  private captureScreen(): Screen {
    const { cols, rows, modes } = this.terminal;
    const buffer = this.terminal.buffer.active;
    const isAlternate = buffer.type === 'alternate';
    const history = this.getHistoryRange();
    return {
      seq: (this.screen?.seq ?? 0) + 1,
      cols,
      rows: fitRowsInBody(this.captureRows()),
      cursorRow: Math.max(Math.min(buffer.cursorY, rows - 1), 0),
      // While a wrap is pending, xterm's cursor is one past the last column.
      cursorCol: Math.max(Math.min(buffer.cursorX, cols - 1), 0),
      isCursorVisible: this.internals.isCursorVisible(),
      isAlternate,
      isBracketedPaste: modes.bracketedPasteMode,
      historyEpoch: this.historyEpoch,
      historyStartIndex: isAlternate ? history.end : history.start,
      historyEndIndex: history.end,
    };
  }

  private captureRows(): Row[] {
    const buffer = this.terminal.buffer.active;
    const previousCache = this.rowCache;
    this.rowCache = new Map();
    return Array.from({ length: this.terminal.rows }, (_, index) => {
      const line = buffer.getLine(buffer.baseY + index)!;
      const words = this.internals.getCellWords(line);
      const cached = words && previousCache.get(words);
      if (cached && cached.row.isWrapped === line.isWrapped && isSameWords(cached.words, words)) {
        this.rowCache.set(words, cached);
        return cached.row;
      }
      const newRow = readRow(line, this.terminal.cols, this.internals);
      const previousRow = this.screen?.rows[index];
      const row = previousRow && isSameRow(previousRow, newRow) ? previousRow : newRow;
      if (words) {
        this.rowCache.set(words, { words: words.slice(), row });
      }
      return row;
    });
  }
}
