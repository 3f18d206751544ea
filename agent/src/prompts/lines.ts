import { Attribute, DEFAULT_COLOR, type CellStyle } from '@roamtab/protocol';

import type { Line } from './screenText';

/** Borders and padding keep a program's text up to this far from the right edge. */
const MAX_RIGHT_MARGIN = 8;

/** The line on which a chat tool or a REPL takes text. */
export const INPUT_LINE_PATTERN = /^\s*[>❯›](?:\s|$)/;
/** Prompt libraries put their question mark first: `? Project name`. */
export const LIBRARY_QUESTION_PATTERN = /^\? (?=\S)/;
/** A tool's own sign that it is working. */
export const BUSY_HINT_PATTERN = /\besc (?:to )?interrupt/i;

export function hasText(line: Line): boolean {
  return line.text !== '' && !line.isRule;
}

/** True if the first word of `next` would not have fitted on `line`. */
export function isHardWrapped(line: Line, next: Line, cols: number): boolean {
  const firstWord = next.text.trimStart().split(' ', 1)[0] ?? '';
  return line.endColumn + 1 + firstWord.length > cols - MAX_RIGHT_MARGIN;
}

/** The texts of the lines that have any, without their common indentation. */
export function getDedentedTexts(lines: Line[]): string[] {
  const textLines = lines.filter(hasText);
  const indent = Math.min(...textLines.map(line => line.indent));
  return textLines.map(line => line.text.slice(indent));
}

export function hasAttribute(style: CellStyle | undefined, attribute: number): boolean {
  return ((style?.attributes ?? 0) & attribute) !== 0;
}

/** Equal for cells that are filled alike. */
function getFillKey(style: CellStyle | undefined): string {
  return hasAttribute(style, Attribute.inverse)
    ? `inverse ${style?.foreground}`
    : `${style?.background ?? DEFAULT_COLOR}`;
}

/** Equal for cells that are drawn alike. */
export function getStyleKey(style: CellStyle | undefined): string {
  return `${style?.foreground} ${style?.background} ${style?.attributes}`;
}

/**
 * The index of the one filled option, given the style of each and that of the cells around them.
 * Null unless all other options are filled alike.
 */
export function findHighlightedIndex(
  styles: (CellStyle | undefined)[],
  surroundingStyle: CellStyle | undefined,
): number | null {
  const keys = styles.map(getFillKey);
  const indexes = keys.flatMap((key, index) => (key === getFillKey(surroundingStyle) ? [] : index));
  return indexes.length === 1 ? (indexes[0] ?? null) : null;
}
