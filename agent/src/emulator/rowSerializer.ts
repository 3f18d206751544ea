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

const SGR_BY_ATTRIBUTE = [
  [Attribute.bold, 1],
  [Attribute.dim, 2],
  [Attribute.italic, 3],
  [Attribute.underline, 4],
  [Attribute.inverse, 7],
  [Attribute.invisible, 8],
  [Attribute.strikethrough, 9],
] as const;

/** `baseCode` is 30 for the foreground and 40 for the background. */
function getColorParams(color: number, baseCode: number): number[] {
  if (color === DEFAULT_COLOR) {
    return [];
  }
  if (color < 16) {
    return [baseCode + (color < 8 ? color : 60 + color - 8)];
  }
  if (color < RGB_COLOR_OFFSET) {
    return [baseCode + 8, 5, color];
  }
  const rgb = color - RGB_COLOR_OFFSET;
  return [baseCode + 8, 2, rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];
}

export function serializeStyleChange(previous: CellStyle, style: CellStyle): string {
  if (isSameStyle(previous, style)) {
    return '';
  }
  const params = [
    0,
    ...SGR_BY_ATTRIBUTE.filter(([flag]) => style.attributes & flag).map(([, code]) => code),
    ...getColorParams(style.foreground, 30),
    ...getColorParams(style.background, 40),
  ];
  const link = style.link === previous.link ? '' : `\x1b]8;;${style.link ?? ''}\x1b\\`;
  return `\x1b[${params.join(';')}m${link}`;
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

/** Prints `rows` from the cursor down. Soft wraps stay soft, so that the window can reflow them. */
export function serializeRows(rows: readonly Row[], cols: number): string {
  return rows
    .map((row, index) => {
      const isContinuation = index > 0 && row.isWrapped;
      const isContinued = rows[index + 1]?.isWrapped ?? false;
      // Wrapping with a blank first keeps the row's background colour out of the new line.
      const lineStart = isContinuation ? ' \r' : index > 0 ? '\r\n' : '';
      return lineStart + serializeRow(row, isContinued ? cols : 0);
    })
    .join('');
}
