import { type BodyReader, checkRange } from './bodyReader';
import { FIRST_TEXT_CHAR_CODE, Opcode, ScreenDecodeError, STYLE_TABLE_SIZE } from './format';
import {
  type CellStyle,
  DEFAULT_STYLE,
  MAX_CLUSTER_LENGTH,
  MAX_LINK_LENGTH,
  RGB_COLOR_OFFSET,
  type Row,
  type Span,
} from './model';
import { appendSpan, getSpanColumnCount, sliceSpan } from './rows';

const MAX_COLOR = RGB_COLOR_OFFSET + 0xffffff;

/** Appends the cells of `base` from `startColumn` up to `endColumn`. Returns the column reached. */
function copyColumns(spans: Span[], base: Row, startColumn: number, endColumn: number): number {
  let spanEnd = 0;
  for (let index = 0; index < base.spans.length && spanEnd < endColumn; index += 1) {
    const span = base.spans[index]!;
    const spanStart = spanEnd;
    spanEnd += getSpanColumnCount(span);
    if (spanStart >= startColumn && spanEnd <= endColumn) {
      appendSpan(spans, span);
    } else if (spanEnd > startColumn) {
      const startIndex = Math.max(startColumn - spanStart, 0) / span.cellWidth;
      const endIndex = (Math.min(endColumn, spanEnd) - spanStart) / span.cellWidth;
      if (!Number.isInteger(startIndex) || !Number.isInteger(endIndex)) {
        throw new ScreenDecodeError(`Columns ${startColumn} to ${endColumn} split a wide cell`);
      }
      appendSpan(spans, sliceSpan(span, startIndex, endIndex));
    }
  }
  return Math.max(startColumn, Math.min(spanEnd, endColumn));
}

/** Decodes the rows of one stream, whose frames share a style table. */
export class RowDecoder {
  private readonly styles: CellStyle[] = [DEFAULT_STYLE];
  private definedStyleCount = 1;

  readRow(reader: BodyReader, base: Row, maxColumnCount: number): Row {
    const spans: Span[] = [];
    let isWrapped = base.isWrapped;
    let style = DEFAULT_STYLE;
    let cellWidth: 1 | 2 = 1;
    let column = 0;
    for (;;) {
      checkRange('row width', column, 0, maxColumnCount);
      if (reader.peekCharCode() >= FIRST_TEXT_CHAR_CODE) {
        const span: Span = { text: reader.readText(), cellWidth, isCluster: false, style };
        column += getSpanColumnCount(span);
        appendSpan(spans, span);
        continue;
      }
      const opcode = reader.readCharCode();
      switch (opcode) {
        case Opcode.selectStyle:
          style = this.styles[checkRange('style', reader.readNumber(), 0, this.styles.length - 1)]!;
          break;
        case Opcode.defineStyle:
          style = this.readStyleDefinition(reader);
          break;
        case Opcode.endRow:
          return { spans, isWrapped };
        case Opcode.copyColumns: {
          const endColumn = column + checkRange('copy', reader.readNumber(), 1, maxColumnCount);
          column = copyColumns(spans, base, column, endColumn);
          checkRange('end of copied columns', column, endColumn, endColumn);
          break;
        }
        case Opcode.copyRestAndEndRow:
          checkRange('row width', copyColumns(spans, base, column, Infinity), 0, maxColumnCount);
          return { spans, isWrapped };
        case Opcode.toggleWide:
          cellWidth = cellWidth === 1 ? 2 : 1;
          break;
        case Opcode.cluster: {
          const text = reader.readSizedText(1, MAX_CLUSTER_LENGTH);
          spans.push({ text, cellWidth, isCluster: true, style });
          column += cellWidth;
          break;
        }
        case Opcode.toggleWrapped:
          isWrapped = !isWrapped;
          break;
        default:
          throw new ScreenDecodeError(`Opcode ${opcode} is not valid in a row`);
      }
    }
  }

  private readStyleDefinition(reader: BodyReader): CellStyle {
    const style: CellStyle = {
      foreground: checkRange('foreground', reader.readNumber() - 1, -1, MAX_COLOR),
      background: checkRange('background', reader.readNumber() - 1, -1, MAX_COLOR),
      attributes: checkRange('attributes', reader.readNumber(), 0, 0xff),
      link: reader.readSizedText(0, MAX_LINK_LENGTH) || null,
    };
    this.styles[this.definedStyleCount % STYLE_TABLE_SIZE] = style;
    this.definedStyleCount += 1;
    return style;
  }
}
