import { BodyWriter } from './bodyWriter';
import { Opcode } from './format';
import { EMPTY_SCREEN, getChangedFields, writeHeader } from './header';
import type { HistoryPage, Row, Screen } from './model';
import { RowEncoder } from './rowEncoder';
import { RowMatcher } from './rowMatcher';
import { isSameRow } from './rows';

/** True if the screens differ in nothing but `seq`. */
export function isSameScreen(first: Screen, second: Screen): boolean {
  return (
    getChangedFields(first, second) === 0 &&
    first.rows.every((row, index) => isSameRow(row, second.rows[index]!))
  );
}

/** Encodes the bodies of one stream. Each must be sent, in order, as UTF-8. */
export class ScreenEncoder {
  private readonly rowEncoder = new RowEncoder();

  encodeSnapshot(screen: Screen): string {
    return this.encodeDelta(EMPTY_SCREEN, screen, 0);
  }

  /** `scrolledRowCount` is how many top rows of `previous` entered the scrollback unchanged. */
  encodeDelta(previous: Screen, screen: Screen, scrolledRowCount: number): string {
    const writer = new BodyWriter();
    writeHeader(writer, previous, screen, scrolledRowCount);
    this.writeRows(writer, previous.rows, screen.rows);
    return writer.body;
  }

  encodeHistoryPage(page: HistoryPage): string {
    const writer = new BodyWriter();
    writer.writeNumber(page.epoch);
    writer.writeNumber(page.startIndex);
    writer.writeNumber(page.rows.length);
    this.writeRows(writer, [], page.rows);
    return writer.body;
  }

  private writeRows(writer: BodyWriter, previousRows: readonly Row[], rows: readonly Row[]): void {
    const matcher = new RowMatcher(previousRows);
    let currentOffset = 0;
    // Rows that are kept after the last instruction need none.
    let keptCount = 0;
    rows.forEach((row, index) => {
      const { rowOffset, patch } = matcher.matchRow(row, index, currentOffset);
      if (keptCount > 0 && (patch || rowOffset !== currentOffset)) {
        writer.writeOpcode(Opcode.keepRows);
        writer.writeNumber(keptCount);
        keptCount = 0;
      }
      if (rowOffset !== currentOffset) {
        writer.writeOpcode(Opcode.setRowOffset);
        writer.writeSignedNumber(rowOffset);
        currentOffset = rowOffset;
      }
      if (patch) {
        this.rowEncoder.writeRow(writer, patch);
      } else {
        keptCount += 1;
      }
    });
  }
}
