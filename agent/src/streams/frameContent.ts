import { getRowText, type Screen } from '@roamtab/protocol';
import type { FrameContent } from './framePacer';

/** A timer that gains a digit or a row of dots that grows is not yet text. */
const MIN_NEW_CHARACTER_COUNT = 4;

function countCharacters(texts: readonly string[]): number {
  return texts.reduce((sum, text) => sum + text.replace(/[^\p{L}\p{N}]/gu, '').length, 0);
}

/** Tells text that grows or scrolls at a readable rate from a spinner or a flood. */
export function classifyChange(previous: Screen, screen: Screen): FrameContent {
  const previousTexts = previous.rows.map(getRowText);
  const texts = screen.rows.map(getRowText);
  const previousTextSet = new Set(previousTexts);
  const newRowCount = texts.filter(text => !previousTextSet.has(text)).length;
  if (newRowCount > screen.rows.length / 3) {
    return 'churn';
  }
  const hasScrolled = screen.historyEndIndex !== previous.historyEndIndex;
  const newCharacterCount = Math.abs(countCharacters(texts) - countCharacters(previousTexts));
  return hasScrolled || newCharacterCount >= MIN_NEW_CHARACTER_COUNT ? 'text' : 'churn';
}
