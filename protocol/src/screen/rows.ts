import type { CellStyle, Row, Span } from './model';

export const BLANK_ROW: Row = { spans: [], isWrapped: false };

const SURROGATE_PATTERN = /[\ud800-\udfff]/;

export function isSameStyle(first: CellStyle, second: CellStyle): boolean {
  return (
    first === second ||
    (first.foreground === second.foreground &&
      first.background === second.background &&
      first.attributes === second.attributes &&
      first.link === second.link)
  );
}

function isSameSpan(first: Span, second: Span): boolean {
  return (
    first.text === second.text &&
    first.cellWidth === second.cellWidth &&
    first.isCluster === second.isCluster &&
    isSameStyle(first.style, second.style)
  );
}

export function isSameRow(first: Row, second: Row): boolean {
  return (
    first === second ||
    (first.isWrapped === second.isWrapped &&
      first.spans.length === second.spans.length &&
      first.spans.every((span, index) => isSameSpan(span, second.spans[index]!)))
  );
}

export function getSpanColumnCount(span: Span): number {
  if (span.isCluster) {
    return span.cellWidth;
  }
  const cellCount = SURROGATE_PATTERN.test(span.text)
    ? Array.from(span.text).length
    : span.text.length;
  return cellCount * span.cellWidth;
}

/** Returns the cells of a span that is not a cluster from `startIndex` up to `endIndex`. */
export function sliceSpan(span: Span, startIndex: number, endIndex: number): Span {
  const text = SURROGATE_PATTERN.test(span.text)
    ? Array.from(span.text).slice(startIndex, endIndex).join('')
    : span.text.slice(startIndex, endIndex);
  return { text, cellWidth: span.cellWidth, isCluster: false, style: span.style };
}

/** Appends `span`, merged with the last span where possible, so that equal rows have equal spans. */
export function appendSpan(spans: Span[], span: Span): void {
  const last = spans.length > 0 ? spans[spans.length - 1] : undefined;
  if (
    last &&
    !last.isCluster &&
    !span.isCluster &&
    last.cellWidth === span.cellWidth &&
    isSameStyle(last.style, span.style)
  ) {
    const { cellWidth, style } = last;
    spans[spans.length - 1] = { text: last.text + span.text, cellWidth, isCluster: false, style };
  } else {
    spans.push(span);
  }
}
