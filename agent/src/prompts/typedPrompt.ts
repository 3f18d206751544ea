import { LEADING_SYMBOL_PATTERN, MAX_UNFRAMED_LINE_COUNT, readDialog } from './dialog';
import { getDedentedTexts, hasText, INPUT_LINE_PATTERN, LIBRARY_QUESTION_PATTERN } from './lines';
import { findNumberedList, type NumberedList } from './numberedMenu';
import type { Dialog, ScreenPrompt } from './screenPrompt';
import type { Line, ScreenText } from './screenText';

const MAX_HINT_LENGTH = 120;
/** Matches text without brackets: yes and no in either order, other choices, and a default. */
const YES_NO_PATTERN =
  /(?<![\w/])(?:(yes|y) *(?:[/,|]|or) *no?|no? *\/ *(yes|y))\b ?(?:[/,|][^/,|]{1,24})*[?:>\s]*(?:(?:yes|no|y|n) +:? *)?$/i;
/** Tells an open question from one whose reply has been typed. */
const UNANSWERED_PATTERN = /(?:[\])?:>？：]|\/no?)\s*$/i;
const CHOICE_PATTERN =
  /^#\? $|\b(?:answer|choice|choose|select|option|number|pick|which|1-\d).*[?:>\])] ?$/i;
/** With `-i`, these POSIX utilities ask for a confirmation without naming its replies. */
const UTILITY_CONFIRMATION_PATTERN = /^(?:\/\S*\/)?(?:rm|cp|mv|ln): .*(?:\? |？ ?)$/;
/** A shell's prompt symbol, followed by the command that was typed there. */
const COMMAND_LINE_PATTERN = /(?<!\d)[$%#❯] \S.*[^?:？：]$/;
/** A question, an optional hint in brackets, and the reply that was typed after it. */
const ANSWERED_QUESTION_PATTERN = /[?？] ?(?:[[(]\S+[\])]:? )?\w+$/;

/** The word that a question such as `Continue? [y/N]` takes for yes, or null for other text. */
function findYesReply(question: string): string | null {
  if (UTILITY_CONFIRMATION_PATTERN.test(question)) {
    return 'y';
  }
  const hint = question
    .slice(-MAX_HINT_LENGTH)
    .replace(/\((\w)\)(?=\w)/g, '$1')
    // zsh lists its keys without separators, `[yn]`, and git has a slash among them, `[y,n,/,?]`.
    .replace(/\[(?:yn|ny)[a-z]{0,4}\]|\[y,n(?:,\S)+\]/, '[y/n]')
    .replace(/[()[\]]/g, ' ');
  const match = UNANSWERED_PATTERN.test(question) ? YES_NO_PATTERN.exec(hint) : null;
  // npm shows only the default: `Ok to proceed? (y)`.
  const word = match?.[1] ?? match?.[2] ?? /\? \((y|yes)\) $/.exec(question)?.[1];
  return word?.toLowerCase() ?? null;
}

function readYesNoPrompt(text: ScreenText, line: Line): ScreenPrompt | null {
  const yesReply = findYesReply(text.textBeforeCursor);
  if (yesReply === null) {
    return null;
  }
  const question = text.textBeforeCursor.trim().replace(LEADING_SYMBOL_PATTERN, '');
  const linesAbove = text.readLinesAbove(line).filter(hasText);
  const contextLines = getDedentedTexts(linesAbove.slice(-MAX_UNFRAMED_LINE_COUNT));
  return {
    question,
    // Nothing shows where the subject begins, so the user must know that there is more above.
    contextLines: linesAbove.length > contextLines.length ? ['…', ...contextLines] : contextLines,
    fullText: [...contextLines, question].join('\n'),
    options: ['Yes', 'No'],
    control: { kind: 'typed', replies: yesReply === 'yes' ? ['yes', 'no'] : ['y', 'n'] },
    rowIndex: line.rowIndex,
  };
}

/** As the shell's `select` prints it. */
function isListAboveRequest(text: ScreenText, list: NumberedList): boolean {
  return (
    CHOICE_PATTERN.test(text.textBeforeCursor.slice(-MAX_HINT_LENGTH)) &&
    list.lastLineIndex < text.cursorLineIndex &&
    !text.lines.slice(list.lastLineIndex + 1, text.cursorLineIndex).some(hasText)
  );
}

/** As a prompt library prints it, with the cursor back on the question and nothing typed yet. */
function isListBelowQuestion(text: ScreenText, list: NumberedList): boolean {
  return (
    LIBRARY_QUESTION_PATTERN.test(text.textBeforeCursor) &&
    text.textBeforeCursor.endsWith(' ') &&
    list.firstLineIndex === text.cursorLineIndex + 1 &&
    !list.items.some(item => item.hasMarker) &&
    !text.lines.slice(list.lastLineIndex + 1).some(hasText)
  );
}

/** A list without a heading follows the command that printed it, or an answered question. */
function isListHeading({ question, fullText }: Dialog): boolean {
  const lastLine = fullText.slice(fullText.lastIndexOf('\n') + 1);
  return [question, lastLine].every(
    line => !COMMAND_LINE_PATTERN.test(line) && !ANSWERED_QUESTION_PATTERN.test(line),
  );
}

/** A numbered list next to the line on which its number is typed. */
function readChoicePrompt(text: ScreenText, line: Line): ScreenPrompt | null {
  const list = findNumberedList(text);
  if (
    !list ||
    !(isListAboveRequest(text, list) || isListBelowQuestion(text, list)) ||
    // The list has several columns.
    list.items.some(item => /\s\d+\) /.test(item.label))
  ) {
    return null;
  }
  const inputLabel = text.textBeforeCursor.trim();
  const dialog = readDialog(text, list.items[0]?.line ?? line);
  const hasHeading = dialog !== null && isListHeading(dialog);
  return {
    question: hasHeading ? dialog.question : inputLabel,
    contextLines: hasHeading ? dialog.contextLines : (dialog?.fullText.split('\n') ?? []),
    fullText: `${dialog?.fullText ?? ''}\n${inputLabel}`,
    options: list.items.map(item => item.label),
    control: { kind: 'typed', replies: list.items.map((_item, index) => String(index + 1)) },
    rowIndex: line.rowIndex,
  };
}

/** A question at the cursor whose possible replies are known. */
export function readTypedPrompt(text: ScreenText): ScreenPrompt | null {
  const { screen, lines, cursorLineIndex } = text;
  const line = lines[cursorLineIndex];
  const isDraft = screen.isBracketedPaste && INPUT_LINE_PATTERN.test(line?.text ?? '');
  if (!line || screen.isAlternate || !text.isCursorAtLineEnd || isDraft) {
    return null;
  }
  return readYesNoPrompt(text, line) ?? readChoicePrompt(text, line);
}
