import { INPUT_LINE_PATTERN, LIBRARY_QUESTION_PATTERN } from './lines';
import type { ScreenText } from './screenText';

/** A default may follow, as in npm's `package name: (app) `. */
const QUESTION_END_PATTERN = /(?:[?:\]] |[？：] ?|[?:] \([^()]*\) )$/;
/** Ends in a bracket as `Continue [Y/n] ` does: `40% [Connecting] `, `[==>  ] ` or `[12/80] `. */
const PROGRESS_PATTERN = /^[^?]*(?:\d%.*\]|\[[\s=#>.*-]{3,}\]|\[ *\d+\/\d+\]) $/;
/** Bounds the patterns' work on a line that fills the screen. */
const MAX_TAIL_LENGTH = 300;
/** A chat tool's `? for shortcuts` is this close below the edge of its input box. */
const MAX_HINT_DISTANCE = 3;

export function hasQuestionEnd(text: string): boolean {
  const tail = text.slice(-MAX_TAIL_LENGTH);
  return QUESTION_END_PATTERN.test(tail) && !PROGRESS_PATTERN.test(tail);
}

/** The question on the cursor's line, such as `Password:`, or null if that line asks nothing. */
export function readOpenQuestion(text: ScreenText): string | null {
  const { screen, lines, cursorLineIndex, textBeforeCursor } = text;
  const lineText = lines[cursorLineIndex]?.text ?? '';
  if (screen.isAlternate || INPUT_LINE_PATTERN.test(lineText) || !/\p{L}/u.test(lineText)) {
    return null;
  }
  // These libraries leave the cursor anywhere on the line, such as before a default.
  if (LIBRARY_QUESTION_PATTERN.test(lineText)) {
    const isHint = lines
      .slice(0, cursorLineIndex)
      .slice(-MAX_HINT_DISTANCE)
      .some(line => line.isRule);
    return isHint ? null : lineText.replace(LIBRARY_QUESTION_PATTERN, '');
  }
  return text.isCursorAtLineEnd && hasQuestionEnd(textBeforeCursor)
    ? textBeforeCursor.trim()
    : null;
}
