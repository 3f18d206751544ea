import type { IBufferCell, IBufferLine, IDisposable, Terminal } from '@xterm/headless';
import { LinkTable } from './linkTable';
import { installAsciiFastPath } from './xtermAsciiFastPath';
import { patchXterm } from './xtermPatches';
import {
  COMBINED_CONTENT_FLAG,
  EXTENDED_BACKGROUND_FLAG,
  getCore,
  getWords,
  NARROW_CONTENT,
  type PrivateAttributes,
  type PrivateCore,
  WORDS_PER_CELL,
} from './xtermPrivateApi';

const SPACE = 0x20;
const FIRST_SURROGATE = 0xd800;
const UNDERLINE_FOREGROUND_FLAG = 0x10000000;
const UNDERLINE_SHAPE_SHIFT = 26;
const COLOR_MODE_MASK = 0x3000000;
const COLOR_VALUE_MASK = 0xffffff;

export interface CursorPosition {
  readonly row: number;
  readonly col: number;
}

interface Underline {
  /** The subparameter of SGR 4, such as 3 for curly. */
  shape: number;
  /** 0xRRGGBB if `isRgb`, else a palette index; null for the colour of the text. */
  color: number | null;
  isRgb: boolean;
}

/** Reads the terminal state that xterm's public API omits, or provides too slowly. */
export class XtermInternals {
  /** How many lines have been dropped from the top of the normal buffer. */
  trimmedLineCount = 0;

  private readonly core: PrivateCore;
  private readonly links = new LinkTable();

  constructor(terminal: Terminal) {
    this.core = getCore(terminal);
    this.countTrimmedLines();
    patchXterm(terminal);
    installAsciiFastPath(this.core);
    // xterm keeps a marker per printed link, without limit, and updates all of them on each scroll.
    this.core._oscLinkService.registerLink = ({ uri }) => this.links.addLink(uri);
    this.core._oscLinkService.addLineToLink = () => {};
  }

  /**
   * Parses at once, where the public `write` queues behind a timer. If xterm throws, the rest of
   * `data` is skipped: no output may end the process that holds every tab.
   */
  parseOutput(data: string): void {
    try {
      this.core._inputHandler.parse(data);
    } catch {
      this.core._inputHandler._parser.reset();
    }
  }

  isCursorVisible(): boolean {
    return !this.core.coreService.isCursorHidden;
  }

  /** A full reset in xterm leaves the cursor hidden, unlike in other terminals. */
  showCursor(): void {
    this.core.coreService.isCursorHidden = false;
  }

  getMouseEncoding(): PrivateCore['coreMouseService']['activeEncoding'] {
    return this.core.coreMouseService.activeEncoding;
  }

  /** True while the DEC special graphics set, which curses draws boxes with, is selected. */
  isLineDrawing(): boolean {
    return this.core._charsetService.charset?.q === '─';
  }

  /** Zero-based and inclusive. */
  getScrollRegion(): { top: number; bottom: number } {
    const { scrollTop, scrollBottom } = this.core.buffers.active;
    return { top: scrollTop, bottom: scrollBottom };
  }

  getSavedCursor(bufferName: 'active' | 'normal'): CursorPosition {
    const { savedX, savedY, ybase } = this.core.buffers[bufferName];
    return { row: Math.max(savedY - ybase, 0), col: savedX };
  }

  /** Returns a value that has the attribute getters of a cell, for the text printed next. */
  getCurrentAttributes(): IBufferCell {
    return this.core._inputHandler._curAttrData as unknown as IBufferCell;
  }

  getLink(cell: IBufferCell): string | null {
    const { bg, extended } = cell as unknown as PrivateAttributes;
    return bg & EXTENDED_BACKGROUND_FLAG ? this.links.getLink(extended.urlId) : null;
  }

  /** The public getter also reports every link as underlined. */
  isUnderlined(cell: IBufferCell): boolean {
    return ((cell as unknown as PrivateAttributes).fg & UNDERLINE_FOREGROUND_FLAG) !== 0;
  }

  getUnderline(cell: IBufferCell): Underline {
    const { bg, extended } = cell as unknown as PrivateAttributes;
    const bits = bg & EXTENDED_BACKGROUND_FLAG ? extended._ext : 0;
    const color = bits & COLOR_VALUE_MASK;
    const isRgb = (bits & COLOR_MODE_MASK) === COLOR_MODE_MASK;
    // SGR 59, which restores the default colour, sets every bit of the colour.
    const isDefault = (bits & COLOR_MODE_MASK) === 0 || (isRgb && color === COLOR_VALUE_MASK);
    return { shape: (bits >> UNDERLINE_SHAPE_SHIFT) & 7, color: isDefault ? null : color, isRgb };
  }

  /** The first `columnCount` columns of `line`, less the blanks without attributes at their end. */
  countUsedColumns(line: IBufferLine, columnCount: number): number {
    const words = getWords(line);
    let offset = columnCount * WORDS_PER_CELL;
    while (
      offset > 0 &&
      (words[offset - 3]! | SPACE) === (NARROW_CONTENT | SPACE) &&
      (words[offset - 2]! | words[offset - 1]!) === 0
    ) {
      offset -= WORDS_PER_CELL;
    }
    return offset / WORDS_PER_CELL;
  }

  /**
   * Returns the line's live cell storage. Its identity follows the line as it scrolls, and equal
   * contents mean equal cells. Returns null if the line has clusters or links, which are stored apart.
   */
  getCellWords(line: IBufferLine): Uint32Array | null {
    const words = getWords(line);
    for (let index = 0; index < words.length; index += WORDS_PER_CELL) {
      if (words[index]! & COMBINED_CONTENT_FLAG || words[index + 2]! & EXTENDED_BACKGROUND_FLAG) {
        return null;
      }
    }
    return words;
  }

  /**
   * Returns the text of the cells after `column` that share its attributes and hold one narrow
   * UTF-16 unit each, or with `isBlankOnly` a blank. Far faster than reading them one by one.
   */
  readFollowingText(
    line: IBufferLine,
    column: number,
    endColumn: number,
    isBlankOnly: boolean,
  ): string {
    const words = getWords(line);
    const fg = words[column * WORDS_PER_CELL + 1]!;
    const bg = words[column * WORDS_PER_CELL + 2]!;
    const maxCode = isBlankOnly ? SPACE : FIRST_SURROGATE - 1;
    const codes: number[] = [];
    const endOffset = bg & EXTENDED_BACKGROUND_FLAG ? 0 : endColumn * WORDS_PER_CELL;
    for (let offset = (column + 1) * WORDS_PER_CELL; offset < endOffset; offset += WORDS_PER_CELL) {
      const code = words[offset]! ^ NARROW_CONTENT || SPACE;
      if (code < SPACE || code > maxCode || words[offset + 1] !== fg || words[offset + 2] !== bg) {
        break;
      }
      codes.push(code);
    }
    return String.fromCharCode(...codes);
  }

  private countTrimmedLines(): void {
    const { buffers } = this.core;
    const subscribeToTrim = (): IDisposable =>
      buffers.normal.lines.onTrim(lineCount => {
        this.trimmedLineCount += lineCount;
      });
    let subscription = subscribeToTrim();
    // A full reset replaces the normal buffer.
    buffers.onBufferActivate(() => {
      subscription.dispose();
      subscription = subscribeToTrim();
    });
  }
}
