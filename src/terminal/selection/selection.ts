import { findLinkAt } from '../links/findLinks';
import {
  comparePositions,
  type CellPosition,
  type CellRange,
  type LineBuffer,
} from '../text/lineBuffer';
import {
  findLogicalLineStart,
  getTextOffset,
  getTextRange,
  readLinePart,
  readLogicalLine,
} from '../text/logicalLine';
import { getColAfterOffset, getColAtOffset, getOffsetAtCol } from '../text/rowText';

/** Paths, flags and hashes select whole, so only spaces, quotes, brackets and borders end a word. */
const WORD_SEPARATOR =
  /[\s"'`()[\]{}<>,;|\u2018-\u201f\u2500-\u259f\u3000-\u303f\uff01-\uff0f\uff1a-\uff1f]/;
const SENTENCE_PUNCTUATION = /[.:!?]/;

/** The whole character at `position`, which for a wide one is two columns. */
export function getCharacterRange(buffer: LineBuffer, { lineIndex, col }: CellPosition): CellRange {
  const { rowText } = readLinePart(buffer, lineIndex);
  const offset = getOffsetAtCol(rowText, col);
  return {
    start: { lineIndex, col: getColAtOffset(rowText, offset) },
    end: { lineIndex, col: getColAfterOffset(rowText, offset) },
  };
}

/** The link or word at `position`, or else the character there. */
export function getWordRange(buffer: LineBuffer, position: CellPosition): CellRange {
  const linkRanges = findLinkAt(buffer, position)?.ranges;
  if (linkRanges) {
    return linkRanges.reduce(joinRanges);
  }
  const line = readLogicalLine(buffer, findLogicalLineStart(buffer, position.lineIndex));
  const isInWord = (offset: number): boolean => !WORD_SEPARATOR.test(line.text[offset] ?? ' ');
  const pressedOffset = getTextOffset(line, position);
  if (!isInWord(pressedOffset)) {
    return getCharacterRange(buffer, position);
  }
  let startOffset = pressedOffset;
  let endOffset = pressedOffset + 1;
  while (isInWord(startOffset - 1)) {
    startOffset--;
  }
  while (isInWord(endOffset)) {
    endOffset++;
  }
  while (endOffset > pressedOffset + 1 && SENTENCE_PUNCTUATION.test(line.text[endOffset - 1]!)) {
    endOffset--;
  }
  return getTextRange(line, startOffset, endOffset);
}

/** The smallest range that holds both. */
export function joinRanges(first: CellRange, second: CellRange): CellRange {
  return {
    start: comparePositions(first.start, second.start) <= 0 ? first.start : second.start,
    end: comparePositions(first.end, second.end) >= 0 ? first.end : second.end,
  };
}

/** Soft-wrapped rows are joined, and each line loses its trailing spaces. */
export function getRangeText(buffer: LineBuffer, { start, end }: CellRange): string {
  const lineTexts: string[] = [];
  let lineIndex = Math.max(start.lineIndex, buffer.startIndex);
  while (lineIndex <= end.lineIndex) {
    const line = readLogicalLine(buffer, lineIndex, end.lineIndex + 1);
    const startOffset = lineIndex === start.lineIndex ? getTextOffset(line, start) : 0;
    lineIndex += line.parts.length;
    const endOffset = lineIndex > end.lineIndex ? getTextOffset(line, end) : undefined;
    lineTexts.push(line.text.slice(startOffset, endOffset).trimEnd());
  }
  return lineTexts.join('\n');
}
