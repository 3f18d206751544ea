import { findHighlightedIndex, getStyleKey, hasText, isHardWrapped } from './lines';
import { DESCRIPTION_SEPARATOR, type Menu } from './screenPrompt';
import type { Line, ScreenText } from './screenText';

const ITEM_PATTERN = /^(\s*(?:(?:([❯›>▸▶►→●◉])|○)\s*)?)(\d{1,2})[.)]\s+(?=\S)/;

export interface NumberedItem {
  label: string;
  hasMarker: boolean;
  line: Line;
  labelColumn: number;
}

export interface NumberedList {
  items: NumberedItem[];
  firstLineIndex: number;
  lastLineIndex: number;
}

/** Joins the lines below an item's first: wrapped parts of its label, or a description. */
function joinLabel(lines: Line[], labelColumn: number, cols: number): string {
  return lines
    .map((line, index) => {
      const previous = lines[index - 1];
      if (!previous) {
        return line.text.slice(labelColumn);
      }
      return (isHardWrapped(previous, line, cols) ? ' ' : DESCRIPTION_SEPARATOR) + line.text.trim();
    })
    .join('')
    .replace(/ {2,}/g, ' ');
}

/** The last list on the screen that counts from 1 to at least 2, with nothing else in between. */
export function findNumberedList({ lines, screen }: ScreenText): NumberedList | null {
  const lastItemIndex = lines.findLastIndex(line => ITEM_PATTERN.test(line.text));
  const lastMatch = ITEM_PATTERN.exec(lines[lastItemIndex]?.text ?? '');
  if (!lastMatch || Number(lastMatch[3]) < 2) {
    return null;
  }
  const numberColumn = lastMatch[1]?.length ?? 0;
  const endIndex = lines.findIndex(
    (line, index) => index > lastItemIndex && !(hasText(line) && line.indent > numberColumn),
  );
  const lastLineIndex = (endIndex === -1 ? lines.length : endIndex) - 1;

  const items: NumberedItem[] = [];
  let itemLines: Line[] = [];
  let expectedNumber = Number(lastMatch[3]);
  for (let index = lastLineIndex; index >= 0; index--) {
    const line = lines[index];
    if (!line || !hasText(line)) {
      continue;
    }
    itemLines.unshift(line);
    const match = ITEM_PATTERN.exec(line.text);
    if (match ? Number(match[3]) !== expectedNumber : line.indent < numberColumn) {
      return null;
    }
    if (match) {
      const labelColumn = match[0].length;
      const label = joinLabel(itemLines, labelColumn, screen.cols);
      items.unshift({ label, hasMarker: match[2] !== undefined, line, labelColumn });
      itemLines = [];
      expectedNumber -= 1;
      if (expectedNumber === 0) {
        return { items, firstLineIndex: index, lastLineIndex };
      }
    }
  }
  return null;
}

/** A numbered list in which exactly one item has a marker or a highlight. */
export function findNumberedMenu(text: ScreenText): Menu | null {
  const list = findNumberedList(text);
  if (!list) {
    return null;
  }
  const { items, firstLineIndex, lastLineIndex } = list;
  const styles = items.map(item => item.line.styles[item.labelColumn]);
  const markedIndexes = items.flatMap((item, index) => (item.hasMarker ? index : []));
  const selectedIndex =
    markedIndexes[0] ?? findHighlightedIndex(styles, text.lines[firstLineIndex - 1]?.styles[0]);
  if (selectedIndex === null || markedIndexes.length > 1) {
    return null;
  }
  return {
    options: items.map(item => item.label),
    control: { kind: 'selection', axis: 'vertical', selectedIndex },
    firstLineIndex,
    lastLineIndex,
    isSelectionStyled: new Set(styles.map(getStyleKey)).size > 1,
  };
}
