import { type BodyReader, checkRange } from './bodyReader';
import type { BodyWriter } from './bodyWriter';
import { HeaderField, ModeFlag } from './format';
import { MAX_COLUMN_COUNT, MAX_HISTORY_LINE_COUNT, MAX_ROW_COUNT, type Screen } from './model';

/** A snapshot is a delta from this screen. */
export const EMPTY_SCREEN: Screen = {
  seq: 0,
  cols: 0,
  rows: [],
  cursorRow: 0,
  cursorCol: 0,
  isCursorVisible: false,
  isAlternate: false,
  isBracketedPaste: false,
  historyEpoch: 0,
  historyStartIndex: 0,
  historyEndIndex: 0,
};

export interface Header extends Omit<Screen, 'rows'> {
  readonly rowCount: number;
  /** How many of the previous screen's top rows entered the scrollback unchanged. */
  readonly scrolledRowCount: number;
}

function getModeFlags(screen: Screen): number {
  return (
    (screen.isCursorVisible ? ModeFlag.cursorVisible : 0) |
    (screen.isAlternate ? ModeFlag.alternate : 0) |
    (screen.isBracketedPaste ? ModeFlag.bracketedPaste : 0)
  );
}

/** Returns the `HeaderField` bits, apart from `seq`, in which the screens differ. */
export function getChangedFields(previous: Screen, screen: Screen): number {
  const isResized = screen.cols !== previous.cols || screen.rows.length !== previous.rows.length;
  return (
    (screen.cursorCol !== previous.cursorCol ? HeaderField.cursorCol : 0) |
    (screen.cursorRow !== previous.cursorRow ? HeaderField.cursorRow : 0) |
    (screen.historyEndIndex !== previous.historyEndIndex ? HeaderField.historyEnd : 0) |
    (screen.historyStartIndex !== previous.historyStartIndex ? HeaderField.historyStart : 0) |
    (getModeFlags(screen) !== getModeFlags(previous) ? HeaderField.modes : 0) |
    (isResized ? HeaderField.size : 0) |
    (screen.historyEpoch !== previous.historyEpoch ? HeaderField.historyEpoch : 0)
  );
}

/** Most fields are differences, because those repeat from frame to frame and so compress. */
export function writeHeader(
  writer: BodyWriter,
  previous: Screen,
  screen: Screen,
  scrolledRowCount: number,
): void {
  const fields =
    getChangedFields(previous, screen) | (screen.seq !== previous.seq + 1 ? HeaderField.seq : 0);
  const writeDifference = (field: number, difference: number): void => {
    if (fields & field) {
      writer.writeSignedNumber(difference);
    }
  };
  writer.writeNumber(fields);
  writeDifference(HeaderField.seq, screen.seq - previous.seq);
  writeDifference(HeaderField.size, screen.cols - previous.cols);
  writeDifference(HeaderField.size, screen.rows.length - previous.rows.length);
  writeDifference(HeaderField.cursorCol, screen.cursorCol - previous.cursorCol);
  writeDifference(HeaderField.cursorRow, screen.cursorRow - previous.cursorRow);
  writeDifference(HeaderField.modes, getModeFlags(screen) - getModeFlags(previous));
  writeDifference(HeaderField.historyEpoch, screen.historyEpoch - previous.historyEpoch);
  writeDifference(HeaderField.historyStart, screen.historyStartIndex - previous.historyStartIndex);
  writeDifference(HeaderField.historyEnd, screen.historyEndIndex - previous.historyEndIndex);
  writeDifference(HeaderField.historyEnd, scrolledRowCount);
}

export function readHeader(reader: BodyReader, previous: Screen): Header {
  const fields = reader.readNumber();
  const readDifference = (field: number): number =>
    fields & field ? reader.readSignedNumber() : 0;
  const seq = previous.seq + (fields & HeaderField.seq ? reader.readSignedNumber() : 1);
  const cols = previous.cols + readDifference(HeaderField.size);
  const rowCount = previous.rows.length + readDifference(HeaderField.size);
  const cursorCol = previous.cursorCol + readDifference(HeaderField.cursorCol);
  const cursorRow = previous.cursorRow + readDifference(HeaderField.cursorRow);
  const modeFlags = getModeFlags(previous) + readDifference(HeaderField.modes);
  const historyEpoch = previous.historyEpoch + readDifference(HeaderField.historyEpoch);
  const historyStartIndex = previous.historyStartIndex + readDifference(HeaderField.historyStart);
  const historyEndIndex = previous.historyEndIndex + readDifference(HeaderField.historyEnd);
  const scrolledRowCount = readDifference(HeaderField.historyEnd);
  checkRange('history length', historyEndIndex - historyStartIndex, 0, MAX_HISTORY_LINE_COUNT);
  return {
    seq: checkRange('seq', seq, 0, Number.MAX_SAFE_INTEGER),
    cols: checkRange('cols', cols, 1, MAX_COLUMN_COUNT),
    rowCount: checkRange('rowCount', rowCount, 1, MAX_ROW_COUNT),
    cursorRow: checkRange('cursorRow', cursorRow, 0, rowCount - 1),
    cursorCol: checkRange('cursorCol', cursorCol, 0, cols - 1),
    isCursorVisible: (modeFlags & ModeFlag.cursorVisible) !== 0,
    isAlternate: (modeFlags & ModeFlag.alternate) !== 0,
    isBracketedPaste: (modeFlags & ModeFlag.bracketedPaste) !== 0,
    historyEpoch: checkRange('historyEpoch', historyEpoch, 0, Number.MAX_SAFE_INTEGER),
    historyStartIndex: checkRange('historyStartIndex', historyStartIndex, 0, historyEndIndex),
    historyEndIndex,
    scrolledRowCount: checkRange('scrolledRowCount', scrolledRowCount, 0, previous.rows.length),
  };
}
