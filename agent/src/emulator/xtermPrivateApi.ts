// The private API of @xterm/headless 6.0. Only the xterm*.ts files of this directory use it.
import type { IBufferLine, IDisposable, Terminal } from '@xterm/headless';

export const WORDS_PER_CELL = 3;
export const COMBINED_CONTENT_FLAG = 0x200000;
export const WIDTH_SHIFT = 22;
export const NARROW_CONTENT = 1 << WIDTH_SHIFT;
export const EXTENDED_BACKGROUND_FLAG = 0x10000000;

export interface PrivateAttributes {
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

export interface PrivateCore {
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

export function getCore(terminal: Terminal): PrivateCore {
  return (terminal as unknown as { _core: PrivateCore })._core;
}

/** A cell is three words: its content, its foreground and its background, each with flags. */
export function getWords(line: IBufferLine): Uint32Array {
  return (line as unknown as { _line: PrivateLine })._line._data;
}
