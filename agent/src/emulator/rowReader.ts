import {
  appendSpan,
  Attribute,
  type CellStyle,
  DEFAULT_COLOR,
  DEFAULT_STYLE,
  isSameStyle,
  RGB_COLOR_OFFSET,
  type Row,
  type Span,
} from '@roamtab/protocol';
import type { IBufferCell, IBufferLine } from '@xterm/headless';
import type { XtermInternals } from './xtermInternals';

const ATTRIBUTES_VISIBLE_ON_BLANK =
  Attribute.underline | Attribute.strikethrough | Attribute.inverse;
const UNSENDABLE_CHARACTER_PATTERN = /[\x00-\x1f\p{Surrogate}]/gu;

function readStyle(cell: IBufferCell, internals: XtermInternals): CellStyle {
  if (cell.isAttributeDefault()) {
    return DEFAULT_STYLE;
  }
  return {
    foreground: cell.isFgDefault()
      ? DEFAULT_COLOR
      : cell.getFgColor() + (cell.isFgRGB() ? RGB_COLOR_OFFSET : 0),
    background: cell.isBgDefault()
      ? DEFAULT_COLOR
      : cell.getBgColor() + (cell.isBgRGB() ? RGB_COLOR_OFFSET : 0),
    attributes:
      (cell.isBold() ? Attribute.bold : 0) |
      (cell.isDim() ? Attribute.dim : 0) |
      (cell.isItalic() ? Attribute.italic : 0) |
      (internals.isUnderlined(cell) ? Attribute.underline : 0) |
      (cell.isStrikethrough() ? Attribute.strikethrough : 0) |
      (cell.isInverse() ? Attribute.inverse : 0) |
      (cell.isInvisible() ? Attribute.invisible : 0),
    link: internals.getLink(cell),
  };
}

function isUndecorated(style: CellStyle): boolean {
  return (style.attributes & ATTRIBUTES_VISIBLE_ON_BLANK) === 0 && style.link === null;
}

/** A blank shows only its background, so it takes the style that needs no new span. */
function normalizeBlankStyle(style: CellStyle, precedingStyle: CellStyle): CellStyle {
  if (!isUndecorated(style)) {
    return style;
  }
  return isUndecorated(precedingStyle) && precedingStyle.background === style.background
    ? precedingStyle
    : { ...DEFAULT_STYLE, background: style.background };
}

/** Editing can leave half of a wide cell in the last column, which reads as a blank. */
export function readCellText(cell: IBufferCell, isLastColumn: boolean): string {
  if (isLastColumn && cell.getWidth() === 2) {
    return ' ';
  }
  const text = cell.getChars();
  if (text.length === 1 && text >= ' ' && text < '\ud800') {
    return text;
  }
  return text.replace(UNSENDABLE_CHARACTER_PATTERN, '\ufffd') || ' ';
}

function trimTrailingBlanks(spans: Span[]): void {
  for (let last = spans.at(-1); last; last = spans.at(-1)) {
    if (last.isCluster || last.style.background !== DEFAULT_COLOR || !isUndecorated(last.style)) {
      return;
    }
    let length = last.text.length;
    while (last.text[length - 1] === ' ') {
      length -= 1;
    }
    if (length > 0) {
      spans[spans.length - 1] = { ...last, text: last.text.slice(0, length) };
      return;
    }
    spans.pop();
  }
}

export function readRow(line: IBufferLine, cols: number, internals: XtermInternals): Row {
  const spans: Span[] = [];
  const columnCount = Math.min(cols, line.length);
  let cell: IBufferCell | undefined;
  let style = DEFAULT_STYLE;
  let column = 0;
  while (column < columnCount) {
    cell = line.getCell(column, cell)!;
    const text = readCellText(cell, column === columnCount - 1);
    const cellWidth = cell.getWidth() === 2 && text !== ' ' ? 2 : 1;
    const cellStyle = readStyle(cell, internals);
    if (text === ' ') {
      style = normalizeBlankStyle(cellStyle, style);
    } else if (!isSameStyle(cellStyle, style)) {
      style = cellStyle;
    }
    const isCluster = text.length > (text.codePointAt(0)! > 0xffff ? 2 : 1);
    const followingText =
      cellWidth === 1 && !isCluster
        ? internals.readFollowingText(line, column, columnCount, text === ' ')
        : '';
    appendSpan(spans, { text: text + followingText, cellWidth, isCluster, style });
    column += cellWidth + followingText.length;
  }
  trimTrailingBlanks(spans);
  return { spans, isWrapped: line.isWrapped };
}
