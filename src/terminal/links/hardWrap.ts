import type { CellStyle, Row } from '@roamtab/protocol';

import type { LineBuffer } from '../text/lineBuffer';
import { getColAtOffset, readRowText } from '../text/rowText';

/** Programs that wrap text themselves keep up to this many columns of padding and border. */
const MAX_MARGIN_COL_COUNT = 4;
const MARGIN_CHARACTERS = ' │┃║▌▐';

const NEW_ITEM = /^([("'<[]?https?:\/\/|([-*+>$#%]|\d+[.)])$)/i;
const SHELL_PROMPT = /^[\w.-]+@[\w.-]+(:.*)?[$#%>]?$|[$#>]$/;
const CAPITALIZED_WORD = /^[A-Z][a-z]*[.,:!]?$/;
const PLAIN_WORD = /^[a-z']+[.,:!]?$/i;

/** Where a token that a program broke over two rows ends in the first and resumes in the second. */
export interface HardWrap {
  readonly endOffset: number;
  readonly nextStartOffset: number;
}

function getStyleAtOffset(row: Row, offset: number): CellStyle | undefined {
  let endOffset = 0;
  return row.spans.find(span => (endOffset += span.text.length) > offset)?.style;
}

function findContentStart(text: string): number {
  let offset = 0;
  while (offset < text.length && MARGIN_CHARACTERS.includes(text[offset]!)) {
    offset++;
  }
  return offset;
}

function findContentEnd(text: string): number {
  let offset = text.length;
  while (offset > 0 && MARGIN_CHARACTERS.includes(text[offset - 1]!)) {
    offset--;
  }
  return offset;
}

/** `isAtEdge` says that the previous row was full, which is stronger evidence than a margin. */
function isContinuation(content: string, isAtEdge: boolean): boolean {
  const token = content.split(' ', 1)[0]!;
  if (token === '' || NEW_ITEM.test(token) || SHELL_PROMPT.test(token)) {
    return false;
  }
  const isProse = !isAtEdge && token !== content && PLAIN_WORD.test(token);
  return !isProse && !CAPITALIZED_WORD.test(token);
}

/** Null unless the row at `lineIndex` runs to the right edge and the next row resumes its last token. */
export function findHardWrap(buffer: LineBuffer, lineIndex: number): HardWrap | null {
  const row = buffer.getRow(lineIndex);
  const nextRow = buffer.getRow(lineIndex + 1);
  if (!row || !nextRow || nextRow.isWrapped) {
    return null;
  }
  const rowText = readRowText(row);
  const endOffset = findContentEnd(rowText.text);
  const marginColCount = buffer.cols - getColAtOffset(rowText, endOffset);
  if (endOffset === 0 || marginColCount > MAX_MARGIN_COL_COUNT) {
    return null;
  }
  const nextText = readRowText(nextRow).text;
  const nextStartOffset = findContentStart(nextText);
  const nextContent = nextText.slice(nextStartOffset, findContentEnd(nextText));
  const style = getStyleAtOffset(row, endOffset - 1);
  const nextStyle = getStyleAtOffset(nextRow, nextStartOffset);
  const isSameStyle =
    style?.foreground === nextStyle?.foreground && style?.attributes === nextStyle?.attributes;
  return isSameStyle && isContinuation(nextContent, marginColCount === 0)
    ? { endOffset, nextStartOffset }
    : null;
}
