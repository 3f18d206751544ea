import { DEFAULT_COLOR } from '@roamtab/protocol';

import { getDedentedTexts, hasText, isHardWrapped } from './lines';
import type { Dialog } from './screenPrompt';
import type { Line, ScreenText } from './screenText';

/** How far text without a frame is taken to belong to a question. */
export const MAX_UNFRAMED_LINE_COUNT = 12;

const QUESTION_END_PATTERN = /\S\?(?=\s|$)|？/;
const SOLID_RULE_PATTERN = /^[─━═▀▄]+$/;
/** The symbol with which a prompt library or a dialog's title begins. */
export const LEADING_SYMBOL_PATTERN = /^[?◆◇△⚠]\s+/;

/** A prompt library's hint after its question: `(Use arrow keys)`, `› - Use arrow-keys.` or `…`. */
const TRAILING_HINT_PATTERN = /^(\? .*?) (?:\([^()]*\barrow[^()]*\)|› - .*|[›‣…])$/i;

/** The hint may disappear at the first key, which must not make it another question. */
function removeKeyHint(line: Line): Line {
  return { ...line, text: line.text.replace(TRAILING_HINT_PATTERN, '$1') };
}

function isQuestionLine(line: Line): boolean {
  return QUESTION_END_PATTERN.test(line.text) && !line.text.trimStart().startsWith('$ ');
}

function isFilled(line: Line | undefined): boolean {
  return (line?.styles[0]?.background ?? DEFAULT_COLOR) !== DEFAULT_COLOR;
}

/** The index of the first line within the border, panel or rule that the options are in. */
function findFrameStart(lines: Line[], optionLine: Line): number | null {
  const { borderColumn } = optionLine;
  if (borderColumn !== null) {
    const index = lines.findLastIndex(line => line.borderColumn !== borderColumn);
    const isTitle = LEADING_SYMBOL_PATTERN.test(lines[index]?.text.slice(borderColumn) ?? '');
    return isTitle ? index : index + 1;
  }
  if (isFilled(lines.at(-1))) {
    return lines.findLastIndex(line => !isFilled(line)) + 1;
  }
  const ruleIndex = lines.findLastIndex(line => SOLID_RULE_PATTERN.test(line.text));
  const body = lines.slice(ruleIndex + 1).filter(hasText);
  const isDialog = body.length <= MAX_UNFRAMED_LINE_COUNT || body.every(line => line.indent > 0);
  return ruleIndex !== -1 && isDialog ? ruleIndex + 1 : null;
}

/** Without a frame, a dialog begins after the two blank lines above its question. */
function findUnframedStart(lines: Line[]): number {
  const lastQuestionIndex = lines.findLastIndex(isQuestionLine);
  const questionIndex = lastQuestionIndex === -1 ? lines.length : lastQuestionIndex;
  const gapIndex = lines.findLastIndex(
    (line, index) => index < questionIndex && line.text === '' && lines[index - 1]?.text === '',
  );
  return Math.max(gapIndex + 1, questionIndex - MAX_UNFRAMED_LINE_COUNT);
}

function findQuestionIndex(lines: Line[], isFramed: boolean): number {
  const isWholeQuestion = (line: Line): boolean => isQuestionLine(line) && /[?？]$/.test(line.text);
  const lastIndex = lines.findLastIndex(hasText);
  const lastLine = lines[lastIndex];
  if (lastLine && (isFramed ? isWholeQuestion(lastLine) : isQuestionLine(lastLine))) {
    return lastIndex;
  }
  const indexes = isFramed
    ? [lines.findIndex(isWholeQuestion), lines.findIndex(isQuestionLine), lines.findIndex(hasText)]
    : [lines.findLastIndex(isWholeQuestion), lastIndex];
  return indexes.find(index => index !== -1) ?? -1;
}

/** Splits a dialog's lines into the question, with its wrapped parts joined, and the rest. */
function splitDialog(lines: Line[], isFramed: boolean, cols: number): Dialog | null {
  const endIndex = findQuestionIndex(lines, isFramed);
  const endLine = lines[endIndex];
  if (!endLine) {
    return null;
  }
  const startIndex = lines.findLastIndex((line, index) => {
    const previous = lines[index - 1];
    const isContinuation =
      previous !== undefined &&
      hasText(previous) &&
      (previous.indent === line.indent || LEADING_SYMBOL_PATTERN.test(previous.text)) &&
      isHardWrapped(previous, line, cols);
    return index <= endIndex && !isContinuation;
  });
  const match = /[?？]$/.test(endLine.text) ? null : QUESTION_END_PATTERN.exec(endLine.text);
  const endColumn = match ? match.index + match[0].length : endLine.text.length;
  const remainder = endLine.text.slice(endColumn).trim();
  const remainderLine = { ...endLine, text: remainder && ' '.repeat(endLine.indent) + remainder };
  const questionParts = lines.slice(startIndex, endIndex).map(line => line.text);
  return {
    question: [...questionParts, endLine.text.slice(0, endColumn)]
      .map(part => part.trim())
      .join(' ')
      .replace(LEADING_SYMBOL_PATTERN, ''),
    contextLines: getDedentedTexts([
      ...lines.slice(0, startIndex),
      remainderLine,
      ...lines.slice(endIndex + 1),
    ]),
    fullText: getDedentedTexts(lines).join('\n'),
  };
}

/** The question and the command or change above the options that begin on `optionLine`. */
export function readDialog(text: ScreenText, optionLine: Line): Dialog | null {
  const lines = text.readLinesAbove(optionLine).map(removeKeyHint);
  const frameStartIndex = findFrameStart(lines, optionLine);
  const dialog = splitDialog(
    lines.slice(frameStartIndex ?? findUnframedStart(lines)),
    frameStartIndex !== null,
    text.screen.cols,
  );
  // The frame begins above the lines that can be read, so the user must know that text is missing.
  const isCropped = frameStartIndex === 0 && lines[0] !== undefined && hasText(lines[0]);
  return dialog && isCropped ? { ...dialog, contextLines: ['…', ...dialog.contextLines] } : dialog;
}
