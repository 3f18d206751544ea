import type { IBuffer, Terminal } from '@xterm/headless';
import type { GridSize } from '../platform/shell/shellProcess';

/**
 * Converts a line's offset before a resize to its offset after it. An offset counts rows upwards
 * from the screen's top row, so it is negative on the screen and positive in the scrollback.
 */
export type RowOffsetConverter = (rowOffset: number) => number;

/** The offset of each line's first row, from the cursor's line upwards. A reflow keeps this order. */
function getLineOffsets(buffer: IBuffer): number[] {
  const offsets: number[] = [];
  for (let index = buffer.baseY + buffer.cursorY; index >= 0; index -= 1) {
    if (!buffer.getLine(index)?.isWrapped) {
      offsets.push(buffer.baseY - index);
    }
  }
  return offsets;
}

export function resizeTerminal(terminal: Terminal, { cols, rows }: GridSize): RowOffsetConverter {
  const buffer = terminal.buffer.normal;
  const previousOffsets = getLineOffsets(buffer);
  terminal.resize(cols, rows);
  const offsets = getLineOffsets(buffer);
  const oldestRowOffset = buffer.baseY;
  return rowOffset =>
    offsets[previousOffsets.findIndex(offset => offset >= rowOffset)] ?? oldestRowOffset;
}
