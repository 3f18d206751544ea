import {
  EXTENDED_BACKGROUND_FLAG,
  NARROW_CONTENT,
  type PrivateCore,
  WIDTH_SHIFT,
  WORDS_PER_CELL,
} from './xtermPrivateApi';

/** The result of `charProperties` for ASCII. ASCII never joins a cell after this one, or after 0. */
const ASCII_PROPERTIES = 2;

/**
 * Stores ASCII text that fits its row and meets no wide cell, several times as fast as xterm's
 * general `print`. Returns false, having changed nothing, for any other text.
 */
function printAscii(
  core: PrivateCore,
  codePoints: Uint32Array,
  start: number,
  end: number,
): boolean {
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

export function installAsciiFastPath(core: PrivateCore): void {
  core._inputHandler._parser.setPrintHandler((codePoints, start, end) => {
    if (!printAscii(core, codePoints, start, end)) {
      core._inputHandler.print(codePoints, start, end);
    }
  });
}
