import { MAX_BODY_BYTE_COUNT } from './format';
import { DEFAULT_STYLE, type Row, type Span } from './model';
import { appendSpan } from './rows';

const MAX_BYTES_PER_UTF16_UNIT = 3;
/** Bounds the opcodes and numbers of a span, with a style definition, and those of a row. */
const MAX_OVERHEAD_BYTE_COUNT = 24;
const MAX_HEADER_BYTE_COUNT = 100;

function getMaxByteCount(row: Row): number {
  return row.spans.reduce(
    (sum, { text, style }) =>
      sum +
      MAX_OVERHEAD_BYTE_COUNT +
      (text.length + (style.link?.length ?? 0)) * MAX_BYTES_PER_UTF16_UNIT,
    MAX_OVERHEAD_BYTE_COUNT,
  );
}

function convertToPlainRow(row: Row): Row {
  const spans: Span[] = [];
  for (const span of row.spans) {
    const text = span.isCluster ? String.fromCodePoint(span.text.codePointAt(0)!) : span.text;
    appendSpan(spans, { text, cellWidth: span.cellWidth, isCluster: false, style: DEFAULT_STYLE });
  }
  return { spans, isWrapped: row.isWrapped };
}

/**
 * Returns `rows`, or their plain text if they might exceed `MAX_BODY_BYTE_COUNT`. Plain text fits at
 * the largest grid size. An oversized frame would close the socket, again after every reconnect.
 */
export function fitRowsInBody(rows: readonly Row[]): readonly Row[] {
  const maxByteCount = rows.reduce((sum, row) => sum + getMaxByteCount(row), MAX_HEADER_BYTE_COUNT);
  return maxByteCount <= MAX_BODY_BYTE_COUNT ? rows : rows.map(convertToPlainRow);
}
