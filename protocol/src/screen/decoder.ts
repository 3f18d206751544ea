import { FrameKind } from '../frame';
import { BodyReader, checkRange } from './bodyReader';
import { Opcode, ScreenDecodeError } from './format';
import { EMPTY_SCREEN, readHeader } from './header';
import {
  type HistoryPage,
  MAX_COLUMN_COUNT,
  MAX_HISTORY_PAGE_LINE_COUNT,
  type Row,
  type Screen,
} from './model';
import { RowDecoder } from './rowDecoder';
import { BLANK_ROW, getSpanColumnCount } from './rows';

export type DecodedFrame =
  | {
      readonly type: 'screen';
      readonly screen: Screen;
      /** Rows of the previous screen that are now scrollback, so they need not be fetched. */
      readonly scrolledPage: HistoryPage | null;
    }
  | { readonly type: 'history'; readonly page: HistoryPage };

/** Decodes the inflated bodies of one stream, in order. It is unusable after it has thrown. */
export class ScreenDecoder {
  private readonly rowDecoder = new RowDecoder();

  /** `screen` is the one whose `seq` was sent in `resume`, if any. */
  constructor(private screen: Screen | null) {}

  /** @throws ScreenDecodeError if the body is malformed or exceeds a limit. */
  decodeBody(kind: FrameKind, body: Uint8Array): DecodedFrame {
    const reader = new BodyReader(body);
    if (kind === FrameKind.history) {
      return { type: 'history', page: this.readHistoryPage(reader) };
    }
    if (kind === FrameKind.snapshot) {
      return this.readScreen(reader, EMPTY_SCREEN);
    }
    if (kind === FrameKind.delta && this.screen) {
      return this.readScreen(reader, this.screen);
    }
    throw new ScreenDecodeError(`Frame kind ${kind} is not valid at this point of the stream`);
  }

  private readScreen(reader: BodyReader, previous: Screen): DecodedFrame {
    const { rowCount, scrolledRowCount, ...fields } = readHeader(reader, previous);
    const rows = this.readRows(reader, previous.rows, rowCount, fields.cols);
    if (fields.cols < previous.cols) {
      for (const { spans } of rows) {
        const columnCount = spans.reduce((sum, span) => sum + getSpanColumnCount(span), 0);
        checkRange('row width', columnCount, 0, fields.cols);
      }
    }
    this.screen = { ...fields, rows };
    const scrolledPage = {
      epoch: previous.historyEpoch,
      startIndex: previous.historyEndIndex,
      rows: previous.rows.slice(0, scrolledRowCount),
    };
    return {
      type: 'screen',
      screen: this.screen,
      scrolledPage: scrolledRowCount > 0 ? scrolledPage : null,
    };
  }

  private readHistoryPage(reader: BodyReader): HistoryPage {
    const epoch = reader.readNumber();
    const startIndex = reader.readNumber();
    const rowCount = checkRange('rowCount', reader.readNumber(), 0, MAX_HISTORY_PAGE_LINE_COUNT);
    return { epoch, startIndex, rows: this.readRows(reader, [], rowCount, MAX_COLUMN_COUNT) };
  }

  private readRows(
    reader: BodyReader,
    previousRows: readonly Row[],
    rowCount: number,
    cols: number,
  ): Row[] {
    const rows: Row[] = [];
    let rowOffset = 0;
    const getBaseRow = (): Row => previousRows[rows.length + rowOffset] ?? BLANK_ROW;
    const keepRows = (keptCount: number): void => {
      for (let index = 0; index < keptCount; index += 1) {
        rows.push(getBaseRow());
      }
    };
    while (!reader.isAtEnd()) {
      checkRange('row index', rows.length, 0, rowCount - 1);
      const opcode = reader.peekCharCode();
      if (opcode === Opcode.keepRows) {
        reader.readCharCode();
        keepRows(checkRange('kept row count', reader.readNumber(), 1, rowCount - rows.length));
      } else if (opcode === Opcode.setRowOffset) {
        reader.readCharCode();
        rowOffset = reader.readSignedNumber();
      } else {
        rows.push(this.rowDecoder.readRow(reader, getBaseRow(), cols));
      }
    }
    keepRows(rowCount - rows.length);
    return rows;
  }
}
