import type { BodyWriter } from './bodyWriter';
import { Opcode, STYLE_TABLE_SIZE } from './format';
import { type CellStyle, DEFAULT_STYLE } from './model';
import type { Columns, Segment } from './rowDiff';
import { isSameStyle } from './rows';

export interface RowPatch {
  readonly columns: Columns;
  readonly segments: readonly Segment[];
  readonly baseColumnCount: number;
  readonly isWrappedToggled: boolean;
}

function getStyleKey({ foreground, background, attributes, link }: CellStyle): string {
  return `${foreground},${background},${attributes},${link ?? ''}`;
}

/** Encodes the rows of one stream, whose frames share a style table. */
export class RowEncoder {
  private readonly styleKeys = [getStyleKey(DEFAULT_STYLE)];
  private readonly styleIndexByKey = new Map([[getStyleKey(DEFAULT_STYLE), 0]]);
  private definedStyleCount = 1;

  writeRow(writer: BodyWriter, patch: RowPatch): void {
    const { columns, segments, baseColumnCount } = patch;
    let style = DEFAULT_STYLE;
    let cellWidth = 1;
    if (patch.isWrappedToggled) {
      writer.writeOpcode(Opcode.toggleWrapped);
    }
    for (const { start, end, isCopied } of segments) {
      if (isCopied && end === columns.length && end === baseColumnCount) {
        writer.writeOpcode(Opcode.copyRestAndEndRow);
        return;
      }
      if (isCopied) {
        writer.writeOpcode(Opcode.copyColumns);
        writer.writeNumber(end - start);
        continue;
      }
      for (let column = start; column < end; column += cellWidth) {
        const cell = columns[column]!;
        if (!isSameStyle(cell.style, style)) {
          style = cell.style;
          this.writeStyle(writer, style);
        }
        if (cell.width !== cellWidth) {
          cellWidth = cell.width;
          writer.writeOpcode(Opcode.toggleWide);
        }
        if (cell.isCluster) {
          writer.writeOpcode(Opcode.cluster);
          writer.writeSizedText(cell.text);
        } else {
          writer.writeText(cell.text);
        }
      }
    }
    writer.writeOpcode(Opcode.endRow);
  }

  private writeStyle(writer: BodyWriter, style: CellStyle): void {
    const key = getStyleKey(style);
    const knownIndex = this.styleIndexByKey.get(key);
    if (knownIndex !== undefined) {
      writer.writeOpcode(Opcode.selectStyle);
      writer.writeNumber(knownIndex);
      return;
    }
    const index = this.definedStyleCount % STYLE_TABLE_SIZE;
    const replacedKey = this.styleKeys[index];
    if (replacedKey !== undefined) {
      this.styleIndexByKey.delete(replacedKey);
    }
    this.styleKeys[index] = key;
    this.styleIndexByKey.set(key, index);
    this.definedStyleCount += 1;

    writer.writeOpcode(Opcode.defineStyle);
    writer.writeNumber(style.foreground + 1);
    writer.writeNumber(style.background + 1);
    writer.writeNumber(style.attributes);
    writer.writeSizedText(style.link ?? '');
  }
}
