import type { IBuffer, Terminal } from '@xterm/headless';
import { serializeLine, serializeStyle, serializeTrimmedLine } from './lineSerializer';
import type { ModeTracker } from './modeTracker';
import { WINDOW_RESET_SEQUENCE } from './windowReset';
import type { CursorPosition, XtermInternals } from './xtermInternals';

const MOUSE_TRACKING_MODES = { none: null, x10: 9, vt200: 1000, drag: 1002, any: 1003 };
const MOUSE_ENCODING_MODES = { DEFAULT: null, SGR: 1006, SGR_PIXELS: 1016 };
/** In two parts, because tmux moves a screen that is erased at once into its scrollback. */
export const HOME_AND_ERASE = '\x1b[1;2H\x1b[J\x1b[H\x1b[K';

export interface SerializeOptions {
  /** True for a window that shows something else; false to redraw one that shows this tab. */
  includesScrollback: boolean;
  /** For a redraw: how many lines entered the scrollback while the window received no output. */
  missedLineCount?: number;
}

export function moveCursor({ row, col }: CursorPosition): string {
  return `\x1b[${row + 1};${col + 1}H`;
}

function joinSequences(sequences: (string | false | 0 | null)[]): string {
  return sequences.filter(Boolean).join('');
}

function serializeKittyStack([baseFlags, ...pushedFlags]: readonly number[]): string {
  return (
    (baseFlags ? `\x1b[=${baseFlags}u` : '') + pushedFlags.map(flags => `\x1b[>${flags}u`).join('')
  );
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
    parts.push(
      `${moveCursor(this.internals.getSavedCursor('active'))}\x1b7`,
      this.serializeCursor(),
      this.serializeInputModes(),
      this.serializeOutputModes(),
      serializeStyle(this.internals.getCurrentAttributes(), this.internals),
    );
    return parts.join('');
  }

  /** The modes that decide what a window sends, except the kitty flags, which each screen stacks. */
  serializeInputModes(): string {
    const { modes } = this.terminal;
    const { modifyOtherKeysLevel } = this.modeTracker;
    const privateModes = [
      modes.applicationCursorKeysMode && 1,
      modes.sendFocusMode && 1004,
      modes.bracketedPasteMode && 2004,
      MOUSE_TRACKING_MODES[modes.mouseTrackingMode],
      MOUSE_ENCODING_MODES[this.internals.getMouseEncoding()],
    ];
    return joinSequences([
      ...privateModes.map(mode => mode && `\x1b[?${mode}h`),
      modes.applicationKeypadMode && '\x1b=',
      modifyOtherKeysLevel > 0 && `\x1b[>4;${modifyOtherKeysLevel}m`,
    ]);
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
      const line = buffer.getLine(index)!;
      // Wrapping with a blank first keeps the next row's background colour out of the new line.
      parts.push(
        isContinued
          ? `${serializeLine(line, cols, this.internals)} \r`
          : serializeTrimmedLine(line, cols, this.internals) + (isLast ? '' : '\r\n'),
      );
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
    const cursorLine = buffer.getLine(buffer.baseY + buffer.cursorY)!;
    return prefix + moveCursor({ row, col: 0 }) + serializeLine(cursorLine, cols, this.internals);
  }

  private serializeOutputModes(): string {
    const { modes } = this.terminal;
    const { cursorStyle } = this.modeTracker;
    return joinSequences([
      modes.reverseWraparoundMode && '\x1b[?45h',
      !modes.wraparoundMode && '\x1b[?7l',
      !this.internals.isCursorVisible() && '\x1b[?25l',
      this.internals.isLineDrawing() && '\x1b(0',
      modes.insertMode && '\x1b[4h',
      cursorStyle > 0 && `\x1b[${cursorStyle} q`,
    ]);
  }
}
