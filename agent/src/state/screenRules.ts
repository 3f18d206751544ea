import { Attribute } from '@roamtab/protocol';

import { BUSY_HINT_PATTERN, hasAttribute, hasText } from '../prompts/lines';
import { hasQuestionEnd, readOpenQuestion } from '../prompts/openQuestion';
import type { ScreenText } from '../prompts/screenText';

const BUSY_HINT_LINE_COUNT = 3;
/** A REPL's `> `, or a debugger's `(Pdb) `. */
const COMMAND_PROMPT_PATTERN = /(?:> |^\(\w+\) )$/;
const PAUSE_PATTERN = /press \W?(?:enter|return|any key)\W? to continue[ .…]*$/i;

/** Line editors and full-screen tools turn bracketed paste on while they take text. */
function isEditorIdle({ lines }: ScreenText): boolean {
  const lastLines = lines.filter(line => line.text !== '').slice(-BUSY_HINT_LINE_COUNT);
  return lastLines.length > 0 && !lastLines.some(line => BUSY_HINT_PATTERN.test(line.text));
}

function isLinePrompt(text: ScreenText): boolean {
  const { screen, textBeforeCursor } = text;
  return (
    !screen.isAlternate &&
    (COMMAND_PROMPT_PATTERN.test(textBeforeCursor) ||
      hasQuestionEnd(textBeforeCursor) ||
      readOpenQuestion(text) !== null)
  );
}

/** A pager leaves the cursor on the last line, after a colon or an inverse label. */
function isPagerPrompt(text: ScreenText): boolean {
  const { screen } = text;
  const line = text.lines[text.cursorLineIndex];
  if (!line || !screen.isCursorVisible || line !== text.lines.findLast(hasText)) {
    return false;
  }
  const isInverse = line.styles
    .slice(0, line.text.length)
    .every(style => hasAttribute(style, Attribute.inverse));
  // `less +F` shows "Waiting for data... (interrupt to abort)" while it follows a file.
  return text.isCursorAtLineEnd && (line.text === ':' || (isInverse && !/\.{3}/.test(line.text)));
}

/** A list whose options cannot be read, or a pause. A server's "press h for help" is neither. */
function hasKeyRequest({ lines, textBeforeCursor }: ScreenText): boolean {
  const lastText = lines.findLast(hasText)?.text ?? '';
  const isListHint = /↑[ /]?↓/.test(lastText) && /\benter\b|[⏎↵]/i.test(lastText);
  return isListHint || PAUSE_PATTERN.test(textBeforeCursor);
}

/** True if a screen that has stopped changing looks like one that waits for the user. */
export function isWaitingScreen(text: ScreenText): boolean {
  return text.screen.isBracketedPaste
    ? isEditorIdle(text)
    : isLinePrompt(text) || isPagerPrompt(text) || hasKeyRequest(text);
}
