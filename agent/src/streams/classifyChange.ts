import { getRowText, type Screen } from '@roamtab/protocol';
import type { ChangeKind } from './framePacer';

function countLetters(texts: readonly string[]): number {
  return texts.reduce((sum, text) => sum + text.replace(/\P{L}+/gu, '').length, 0);
}

/** Tells text that grows or scrolls at a readable rate from a spinner or a flood. */
export function classifyChange(previous: Screen, screen: Screen): ChangeKind {
  if (screen === previous) {
    return 'none';
  }
  const previousTexts = previous.rows.map(getRowText);
  const texts = screen.rows.map(getRowText);
  const previousTextSet = new Set(previousTexts);
  const newRowCount = texts.filter(text => !previousTextSet.has(text)).length;
  if (newRowCount > screen.rows.length / 3) {
    return 'redraw';
  }
  const hasScrolled = screen.historyEndIndex !== previous.historyEndIndex;
  return hasScrolled || countLetters(texts) !== countLetters(previousTexts) ? 'text' : 'redraw';
}

/** True if the visible cursor has advanced in its row, and no other row has changed. */
export function isEcho(previous: Screen, screen: Screen): boolean {
  return (
    screen.isCursorVisible &&
    screen.cursorRow === previous.cursorRow &&
    screen.cursorCol > previous.cursorCol &&
    screen.rows.every((row, index) => index === screen.cursorRow || row === previous.rows[index])
  );
}
