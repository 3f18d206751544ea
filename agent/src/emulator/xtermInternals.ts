// Every use of the private API of @xterm/headless 6.0 is in this file.
import { MAX_CLUSTER_LENGTH } from '@roamtab/protocol';
import type { IBufferCell, IBufferLine, IDisposable, Terminal } from '@xterm/headless';
import { LinkTable } from './linkTable';

const WORDS_PER_CELL = 3;
const COMBINED_CONTENT_FLAG = 0x200000;
const WIDTH_SHIFT = 22;
const NARROW_CONTENT = 1 << WIDTH_SHIFT;
const SPACE = 0x20;
const FIRST_SURROGATE = 0xd800;
const UNDERLINE_FOREGROUND_FLAG = 0x10000000;
const EXTENDED_BACKGROUND_FLAG = 0x10000000;
const UNDERLINE_SHAPE_SHIFT = 26;
const COLOR_MODE_MASK = 0x3000000;
const COLOR_VALUE_MASK = 0xffffff;

/** Control sequences that xterm runs once per count, which may be 2^31: IL, DL, SU, SD, CHT, CBT, REP. */
const REPEATED_SEQUENCE_FINALS = ['L', 'M', 'S', 'T', 'I', 'Z', 'b'];
const MAX_REPEAT_COUNT = 1000;

const MAX_CLUSTER_CODE_POINT_COUNT = MAX_CLUSTER_LENGTH / 2;
/** In the result of `charProperties`: the character joins the preceding cell. */
const JOIN_FLAG = 1;
/** The result of `charProperties` for ASCII. ASCII never joins a cell after this one, or after 0. */
const ASCII_PROPERTIES = 2;

interface PrivateAttributes {
  fg: number;
  bg: number;
  extended: { urlId: number; _ext: number };
}

type PrintHandler = (codePoints: Uint32Array, start: number, end: number) => void;

interface PrivateLine {
  _data: Uint32Array;
}

interface PrivateBuffer {
  lines: {
    get(index: number): PrivateLine;
    onTrim(listener: (lineCount: number) => void): IDisposable;
  };
  x: number;
  y: number;
  scrollTop: number;
  scrollBottom: number;
  savedX: number;
  savedY: number;
  ybase: number;
}

interface PrivateCore {
  buffers: {
    active: PrivateBuffer;
    normal: PrivateBuffer;
    onBufferActivate(listener: () => void): IDisposable;
  };
  cols: number;
  coreService: { isCursorHidden: boolean; modes: { insertMode: boolean } };
  coreMouseService: { activeEncoding: 'DEFAULT' | 'SGR' | 'SGR_PIXELS' };
  registerCsiHandler(
    id: { final: string },
    handler: (params: { params: Int32Array }) => boolean,
  ): IDisposable;
  unicodeService: { charProperties(codePoint: number, preceding: number): number };
  _charsetService: { charset?: Record<string, string> };
  _inputHandler: {
    parse(data: string): void;
    _curAttrData: PrivateAttributes;
    print: PrintHandler;
    _parser: {
      precedingJoinState: number;
      setPrintHandler(handler: PrintHandler): void;
      reset(): void;
    };
  };
  _oscLinkService: {
    registerLink(link: { uri: string }): number;
    addLineToLink(): void;
  };
}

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

function getWords(line: IBufferLine): Uint32Array {
  return (line as unknown as { _line: PrivateLine })._line._data;
}

export class XtermInternals {
  /** How many lines have been dropped from the top of the normal buffer. */
  trimmedLineCount = 0;

  private readonly core: PrivateCore;
  private readonly links = new LinkTable();

  constructor(terminal: Terminal) {
    this.core = (terminal as unknown as { _core: PrivateCore })._core;
    this.countTrimmedLines();
    this.limitRepeatCounts();
    this.limitClusterLength();
    this.fixEraseAboveLastCell(terminal);
    this.core._inputHandler._parser.setPrintHandler((codePoints, start, end) => {
      if (!this.printAscii(codePoints, start, end)) {
        this.core._inputHandler.print(codePoints, start, end);
      }
    });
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

  /**
   * Stores ASCII text that fits its row and meets no wide cell, several times as fast as xterm's
   * general `print`. Returns false, having changed nothing, for any other text.
   */
  private printAscii(codePoints: Uint32Array, start: number, end: number): boolean {
    const { core } = this;
    const { _curAttrData: attributes, _parser: parser } = core._inputHandler;
    const buffer = core.buffers.active;
    const endColumn = buffer.x + end - start;
    if (
      endColumn > core.cols ||
      (parser.precedingJoinState | ASCII_PROPERTIES) !== ASCII_PROPERTIES ||
      attributes.bg & EXTENDED_BACKGROUND_FLAG ||
      core.coreService.modes.insertMode ||
      core._charsetService.charset
    ) {
      return false;
    }
    for (let index = start; index < end; index += 1) {
      if (codePoints[index]! > 0x7e) {
        return false;
      }
    }
    const words = buffer.lines.get(buffer.ybase + buffer.y)._data;
    const isNarrowCell = (column: number): boolean =>
      column < 0 || column >= core.cols || words[column * WORDS_PER_CELL]! >> WIDTH_SHIFT === 1;
    if (!isNarrowCell(buffer.x - 1) || !isNarrowCell(endColumn)) {
      return false;
    }
    const { fg, bg } = attributes;
    for (let index = start, offset = buffer.x * WORDS_PER_CELL; index < end; index += 1) {
      words[offset++] = codePoints[index]! | NARROW_CONTENT;
      words[offset++] = fg;
      words[offset++] = bg;
    }
    buffer.x = endColumn;
    parser.precedingJoinState = ASCII_PROPERTIES;
    return true;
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

  /** xterm throws on ED 1 in the last cell of a new screen, where ED 2 erases the same cells. */
  private fixEraseAboveLastCell(terminal: Terminal): void {
    this.core.registerCsiHandler({ final: 'J' }, ({ params }) => {
      const { cursorX, cursorY } = terminal.buffer.active;
      if (params[0] === 1 && cursorY === terminal.rows - 1 && cursorX >= terminal.cols - 1) {
        params[0] = 2;
      }
      return false;
    });
  }

  /** xterm would append any number of combining marks to one cell. */
  private limitClusterLength(): void {
    const { unicodeService } = this.core;
    const getProperties = unicodeService.charProperties.bind(unicodeService);
    let codePointCount = 0;
    unicodeService.charProperties = (codePoint, preceding) => {
      const isFull = codePointCount >= MAX_CLUSTER_CODE_POINT_COUNT;
      const properties = getProperties(codePoint, isFull ? 0 : preceding);
      codePointCount = properties & JOIN_FLAG ? codePointCount + 1 : 1;
      return properties;
    };
  }

  private limitRepeatCounts(): void {
    for (const final of REPEATED_SEQUENCE_FINALS) {
      this.core.registerCsiHandler({ final }, ({ params }) => {
        params[0] = Math.min(params[0]!, MAX_REPEAT_COUNT);
        return false;
      });
    }
  }
}
