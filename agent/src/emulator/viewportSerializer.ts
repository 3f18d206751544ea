import type { Terminal } from '@xterm/headless';
import type { GridSize } from '../platform/shell/shellProcess';
import { serializeLine, serializeTrimmedLine } from './lineSerializer';
import { HOME_AND_ERASE, moveCursor } from './windowSerializer';
import type { XtermInternals } from './xtermInternals';

/** Draws the emulator's text in a window of another size, which is in its default output modes. */
export class ViewportSerializer {
  constructor(
    private readonly terminal: Terminal,
    private readonly internals: XtermInternals,
  ) {}

  /** First adds the last `scrollbackLineCount` lines of the scrollback to the window's own. */
  serializeViewport(windowSize: GridSize, scrollbackLineCount: number): string {
    const scrollback = this.serializeScrollback(scrollbackLineCount, windowSize.rows);
    return `\x1b[?2026h\x1b[?25l${scrollback}${this.serializeScreen(windowSize)}\x1b[?2026l`;
  }

  /** Soft wraps are joined, so that the window wraps each line at its own width. */
  private serializeScrollback(lineCount: number, windowRowCount: number): string {
    const { cols, buffer } = this.terminal;
    const endIndex = buffer.normal.baseY;
    let output = '';
    for (let index = Math.max(endIndex - lineCount, 0); index < endIndex; index += 1) {
      const line = buffer.normal.getLine(index)!;
      output +=
        index + 1 < endIndex && buffer.normal.getLine(index + 1)!.isWrapped
          ? serializeLine(line, cols, this.internals)
          : `${serializeTrimmedLine(line, cols, this.internals)}\r\n`;
    }
    // The line feeds scroll the printed lines, and no others, off the window's screen.
    return output && HOME_AND_ERASE + output + '\n'.repeat(windowRowCount - 1);
  }

  /** A smaller window shows the leftmost columns, and the topmost rows that include the cursor's. */
  private serializeScreen(windowSize: GridSize): string {
    const { cols, rows } = this.terminal;
    const buffer = this.terminal.buffer.active;
    const columnCount = Math.min(cols, windowSize.cols);
    const topRow = Math.max(buffer.cursorY - windowSize.rows + 1, 0);
    let output = '';
    for (let row = 0; row < windowSize.rows; row += 1) {
      const line = topRow + row < rows && buffer.getLine(buffer.baseY + topRow + row);
      const text = line ? serializeTrimmedLine(line, columnCount, this.internals) : '';
      output += `${moveCursor({ row, col: 0 })}\x1b[2K${text}`;
    }
    const cursor = { row: buffer.cursorY - topRow, col: Math.min(buffer.cursorX, cols - 1) };
    const isCursorShown = this.internals.isCursorVisible() && cursor.col < columnCount;
    return output + moveCursor(cursor) + (isCursorShown ? '\x1b[?25h' : '');
  }
}
