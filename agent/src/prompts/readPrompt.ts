import { readDialog } from './dialog';
import { BUSY_HINT_PATTERN, hasText, INPUT_LINE_PATTERN } from './lines';
import { findPointerMenu, findRadioMenu } from './listMenu';
import { findNumberedMenu } from './numberedMenu';
import { findRowMenu } from './rowMenu';
import type { Menu, ScreenPrompt } from './screenPrompt';
import type { ScreenText } from './screenText';
import { readTypedPrompt } from './typedPrompt';

const MENU_FINDERS = [findNumberedMenu, findRowMenu, findRadioMenu, findPointerMenu];
const MAX_FOOTER_LINE_COUNT = 5;
const KEY_HINT_PATTERN = /\b(?:enter|esc|arrows?)\b|\bconfirm|[↑↓⇆⏎↵]/i;
/** The top of an input box, which may hold a title. The lines below it are a draft. */
const INPUT_BOX_EDGE_PATTERN = /^╭?[─▄]{3}/;
/** In a list of check boxes, Enter submits the list instead of choosing the selected option. */
const CHECK_BOX_PATTERN = /^(?:\[[ x✓✔*]\]|[◻◼☐☑☒◯◉])/i;

/** True if the visible cursor shows that the user is typing into or below these lines. */
function isCursorEditing(text: ScreenText, menu: Menu): boolean {
  return (
    text.screen.isCursorVisible &&
    text.cursorLineIndex >= menu.firstLineIndex &&
    /\p{L}/u.test(text.textBeforeCursor) &&
    !KEY_HINT_PATTERN.test(text.textBeforeCursor)
  );
}

/** Tells a menu that waits from a list in ordinary output, a draft, or a menu already answered. */
function readMenuPrompt(text: ScreenText, menu: Menu): ScreenPrompt | null {
  const firstLine = text.lines[menu.firstLineIndex];
  const footer = text.lines.slice(menu.lastLineIndex + 1).filter(hasText);
  if (
    !firstLine ||
    footer.length > MAX_FOOTER_LINE_COUNT ||
    footer.some(line => INPUT_LINE_PATTERN.test(line.text) || BUSY_HINT_PATTERN.test(line.text)) ||
    menu.options.some(label => CHECK_BOX_PATTERN.test(label)) ||
    INPUT_BOX_EDGE_PATTERN.test(text.lines[menu.firstLineIndex - 1]?.text ?? '') ||
    isCursorEditing(text, menu)
  ) {
    return null;
  }
  const hintLines = menu.control.axis === 'horizontal' ? [firstLine, ...footer] : footer;
  const hasKeyHint = hintLines.some(line => KEY_HINT_PATTERN.test(line.text));
  if (footer.length > 0 && !hasKeyHint && firstLine.borderColumn === null) {
    return null;
  }
  const dialog = readDialog(text, firstLine);
  if (!dialog || !(hasKeyHint || menu.isSelectionStyled || /[?？]$/.test(dialog.question))) {
    return null;
  }
  return { ...dialog, options: menu.options, control: menu.control, rowIndex: firstLine.rowIndex };
}

/** The question that the screen ends with, or null unless its options are certain. */
export function readPrompt(text: ScreenText): ScreenPrompt | null {
  const typedPrompt = readTypedPrompt(text);
  if (typedPrompt) {
    return typedPrompt;
  }
  for (const findMenu of MENU_FINDERS) {
    const menu = findMenu(text);
    const prompt = menu && readMenuPrompt(text, menu);
    if (prompt) {
      return prompt;
    }
  }
  return null;
}
