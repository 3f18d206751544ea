import {
  Attribute,
  type CellStyle,
  DEFAULT_COLOR,
  DEFAULT_STYLE,
  getSpanColumnCount,
  isSameStyle,
  RGB_COLOR_OFFSET,
  type Row,
} from '@roamtab/protocol';

const ATTRIBUTE_CODES = [
  { flag: Attribute.bold, code: 1 },
  { flag: Attribute.dim, code: 2 },
  { flag: Attribute.italic, code: 3 },
  { flag: Attribute.underline, code: 4 },
  { flag: Attribute.inverse, code: 7 },
  { flag: Attribute.invisible, code: 8 },
  { flag: Attribute.strikethrough, code: 9 },
] as const;

/** `baseCode` is 30 for the foreground and 40 for the background. Each parameter follows a semicolon. */
function formatColorParams(color: number, baseCode: number): string {
  if (color === DEFAULT_COLOR) {
    return '';
  }
  if (color < 16) {
    return `;${baseCode + (color < 8 ? color : 60 + color - 8)}`;
  }
  if (color < RGB_COLOR_OFFSET) {
    return `;${baseCode + 8};5;${color}`;
  }
  const rgb = color - RGB_COLOR_OFFSET;
  return `;${baseCode + 8};2;${rgb >> 16};${(rgb >> 8) & 0xff};${rgb & 0xff}`;
}

export function serializeStyleChange(previous: CellStyle, style: CellStyle): string {
  if (isSameStyle(previous, style)) {
    return '';
  }
  let params = '0';
  for (const { flag, code } of ATTRIBUTE_CODES) {
    params += style.attributes & flag ? `;${code}` : '';
  }
  params += formatColorParams(style.foreground, 30) + formatColorParams(style.background, 40);
  const link = style.link === previous.link ? '' : `\x1b]8;;${style.link ?? ''}\x1b\\`;
  return `\x1b[${params}m${link}`;
}

/** Prints `row` from the default style and returns to it. Blanks pad it to `minColumnCount`. */
export function serializeRow(row: Row, minColumnCount: number): string {
  let output = '';
  let style = DEFAULT_STYLE;
  let columnCount = 0;
  for (const span of row.spans) {
    output += serializeStyleChange(style, span.style) + span.text;
    style = span.style;
    columnCount += getSpanColumnCount(span);
  }
  const padding = ' '.repeat(Math.max(minColumnCount - columnCount, 0));
  return output + serializeStyleChange(style, DEFAULT_STYLE) + padding;
}
