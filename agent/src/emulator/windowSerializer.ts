import { DEFAULT_STYLE } from '@roamtab/protocol';
import type { IBuffer, Terminal } from '@xterm/headless';
import type { ModeTracker } from './modeTracker';
import { readRow, readStyle } from './rowReader';
import { serializeRow, serializeStyleChange } from './rowSerializer';
import { WINDOW_RESET_SEQUENCE } from './windowReset';
import type { CursorPosition, XtermInternals } from './xtermInternals';

const MOUSE_TRACKING_MODES = { none: null, x10: 9, vt200: 1000, drag: 1002, any: 1003 };
const MOUSE_ENCODING_MODES = { DEFAULT: null, SGR: 1006, SGR_PIXELS: 1016 };
/** In two parts, because tmux moves a screen that is erased at once into its scrollback. */
const HOME_AND_ERASE = '\x1b[1;2H\x1b[J\x1b[H\x1b[K';

export interface SerializeOptions {
  /** True for a window that shows something else; false to redraw one that shows this tab. */
  includesScrollback: boolean;
  /** For a redraw: how many lines entered the scrollback while the window received no output. */
  missedLineCount?: number;
}

function moveCursor({ row, col }: CursorPosition): string {
  return `\x1b[${row + 1};${col + 1}H`;
}

function serializeKittyStack([baseFlags, ...pushedFlags]: readonly number[]): string {
  return (baseFlags ? `\x1b[=${baseFlags}u` : '') + pushedFlags.map(f => `\x1b[>${f}u`).join('');
}

/** Produces the output that brings a window of the same size into the emulator's state. */
export class WindowSerializer {
  constructor(
    private readonly terminal: Terminal,
    private readonly internals: XtermInternals,
    private readonly modeTracker: ModeTracker,
  ) {}

  serializeState({ includesScrollback, missedLineCount = 0 }: SerializeOptions): string {
    const { buffer, rows } = this.terminal;
    const { kittyStacks } = this.modeTracker;
    const parts = [
      WINDOW_RESET_SEQUENCE,
      // The line feeds move what the window showed into its own scrollback.
      includesScrollback ? '\n'.repeat(rows) : '',
      HOME_AND_ERASE,
      this.serializeLines(buffer.normal, includesScrollback ? Infinity : missedLineCount),
      serializeKittyStack(kittyStacks.normal),
    ];
    if (buffer.active.type === 'alternate') {
      parts.push(
        moveCursor(this.internals.getSavedCursor('normal')),
        `\x1b[?1049h${HOME_AND_ERASE}`,
        this.serializeLines(buffer.alternate, 0),
        serializeKittyStack(kittyStacks.alternate),
      );
    }
    const style = readStyle(this.internals.getCurrentAttributes(), this.internals);
    parts.push(
      `${moveCursor(this.internals.getSavedCursor('active'))}\x1b7`,
      this.serializeCursor(),
      this.serializeModes(),
      serializeStyleChange(DEFAULT_STYLE, style),
    );
    return parts.join('');
  }

  /** Prints lines from the cursor down. Soft wraps stay soft, so that the window can reflow them. */
  private serializeLines(buffer: IBuffer, scrollbackLineCount: number): string {
    const { cols, rows } = this.terminal;
    const startIndex = Math.max(buffer.baseY - scrollbackLineCount, 0);
    const endIndex = buffer.baseY + rows;
    const parts: string[] = [];
    for (let index = startIndex; index < endIndex; index += 1) {
      const isLast = index === endIndex - 1;
      const isContinued = !isLast && buffer.getLine(index + 1)!.isWrapped;
      const row = readRow(buffer.getLine(index)!, cols, this.internals);
      // Wrapping with a blank first keeps the next row's background colour out of the new line.
      const lineEnd = isContinued ? ' \r' : '\r\n';
      parts.push(serializeRow(row, isContinued ? cols : 0), isLast ? '' : lineEnd);
    }
    return parts.join('');
  }

  /** The scroll region and origin mode come first, because each moves the cursor. */
  private serializeCursor(): string {
    const { rows, cols, modes } = this.terminal;
    const buffer = this.terminal.buffer.active;
    const { top, bottom } = this.internals.getScrollRegion();
    const region = top > 0 || bottom < rows - 1 ? `\x1b[${top + 1};${bottom + 1}r` : '';
    const prefix = region + (modes.originMode ? '\x1b[?6h' : '');
    const row = Math.max(buffer.cursorY - (modes.originMode ? top : 0), 0);
    if (buffer.cursorX < cols) {
      return prefix + moveCursor({ row, col: buffer.cursorX });
    }
    // Only printing in the last column leaves a wrap pending.
    const cursorRow = readRow(buffer.getLine(buffer.baseY + buffer.cursorY)!, cols, this.internals);
    return prefix + moveCursor({ row, col: 0 }) + serializeRow(cursorRow, cols);
  }

  private serializeModes(): string {
    const { modes } = this.terminal;
    const { cursorStyle, modifyOtherKeysLevel } = this.modeTracker;
    const privateModes = [
      modes.applicationCursorKeysMode && 1,
      modes.reverseWraparoundMode && 45,
      modes.sendFocusMode && 1004,
      modes.bracketedPasteMode && 2004,
      MOUSE_TRACKING_MODES[modes.mouseTrackingMode],
      MOUSE_ENCODING_MODES[this.internals.getMouseEncoding()],
    ];
    return [
      ...privateModes.map(mode => mode && `\x1b[?${mode}h`),
      !modes.wraparoundMode && '\x1b[?7l',
      !this.internals.isCursorVisible() && '\x1b[?25l',
      modes.applicationKeypadMode && '\x1b=',
      this.internals.isLineDrawing() && '\x1b(0',
      modes.insertMode && '\x1b[4h',
      cursorStyle > 0 && `\x1b[${cursorStyle} q`,
      modifyOtherKeysLevel > 0 && `\x1b[>4;${modifyOtherKeysLevel}m`,
    ]
      .filter(Boolean)
      .join('');
  }
}
