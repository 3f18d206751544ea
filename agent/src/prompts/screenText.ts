import { getSpanCells, type CellStyle, type Row, type Screen } from '@roamtab/protocol';

/** A line of text; on the normal screen, with its soft wraps joined. */
export interface Line {
  /** Box borders at either end are replaced with spaces, so that indentation is kept. */
  text: string;
  /** One for each UTF-16 unit, trailing blanks included. */
  styles: CellStyle[];
  indent: number;
  /** The width of `text`, in cells. */
  endColumn: number;
  /** The column of the left border, if there is one. */
  borderColumn: number | null;
  /** True for a horizontal rule, and for the top or bottom edge of a box. */
  isRule: boolean;
  /** The absolute index of its first row. */
  rowIndex: number;
}

/** A screen as the state detector and the prompt readers see it. */
export interface ScreenText {
  screen: Screen;
  lines: Line[];
  cursorLineIndex: number;
  textBeforeCursor: string;
  isCursorAtLineEnd: boolean;
  /** The lines above `line`, from the scrollback too, where a tall dialog begins. */
  readLinesAbove(line: Line): Line[];
}

interface Cells {
  text: string;
  styles: CellStyle[];
  /** For each column, the index in `text` of the cell that covers it. */
  offsets: number[];
}

const LEFT_BORDER_PATTERN = /^\s*[│┃║▌](?:\s{1,3}[│┃║](?=.*[│┃║]\s*[│┃║]\s*$))?/;
const RIGHT_BORDER_PATTERN = /(?:[│┃║]\s{1,3})?[│┃║]$/;
const RULE_PATTERN = /^[\s\u2500-\u259f]+$/;

const cellsByRow = new WeakMap<Row, Cells>();

function getCells(row: Row): Cells {
  let cells = cellsByRow.get(row);
  if (!cells) {
    cells = { text: '', styles: [], offsets: [] };
    for (const span of row.spans) {
      for (const cell of getSpanCells(span)) {
        for (let count = 0; count < span.cellWidth; count++) {
          cells.offsets.push(cells.text.length);
        }
        cells.text += cell;
        while (cells.styles.length < cells.text.length) {
          cells.styles.push(span.style);
        }
      }
    }
    cellsByRow.set(row, cells);
  }
  return cells;
}

/** The text of the first `columnCount` columns, with the blanks that a row omits. */
function sliceColumns({ text, offsets }: Cells, columnCount: number): string {
  const blankCount = Math.max(0, columnCount - offsets.length);
  return text.slice(0, offsets[columnCount]) + ' '.repeat(blankCount);
}

function createLine(rows: Row[], rowIndex: number, cols: number): Line {
  let rawText = '';
  const styles: CellStyle[] = [];
  let extraWidth = 0;
  for (const cells of rows.map(getCells)) {
    styles.length = rawText.length;
    cells.styles.forEach(style => styles.push(style));
    rawText += sliceColumns(cells, cols);
    extraWidth += cells.offsets.length - cells.text.length;
  }
  rawText = rawText.trimEnd();
  const border = LEFT_BORDER_PATTERN.exec(rawText)?.[0];
  const text = border
    ? (' '.repeat(border.length) + rawText.slice(border.length))
        .replace(RIGHT_BORDER_PATTERN, '')
        .trimEnd()
    : rawText;
  return {
    text,
    styles,
    indent: text.length - text.trimStart().length,
    endColumn: text.length + extraWidth,
    borderColumn: border ? border.search(/\S/) : null,
    isRule: RULE_PATTERN.test(text),
    rowIndex,
  };
}

function createLines(rows: readonly Row[], startIndex: number, screen: Screen): Line[] {
  const groups: { rows: Row[]; rowIndex: number }[] = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    // A full-screen program wraps by filling each row, whatever the row holds.
    if (group && row.isWrapped && !screen.isAlternate) {
      group.rows.push(row);
    } else {
      groups.push({ rows: [row], rowIndex: startIndex + index });
    }
  });
  return groups.map(group => createLine(group.rows, group.rowIndex, screen.cols));
}

export function createScreenText(
  screen: Screen,
  readHistoryRows: () => readonly Row[],
): ScreenText {
  const { rows, cols, cursorRow, cursorCol, historyEndIndex } = screen;
  const lines = createLines(rows, historyEndIndex, screen);
  const cursorLineIndex = lines.findLastIndex(line => line.rowIndex <= historyEndIndex + cursorRow);
  const firstRow = (lines[cursorLineIndex]?.rowIndex ?? historyEndIndex) - historyEndIndex;
  const textBeforeCursor = rows
    .slice(firstRow, cursorRow + 1)
    .map((row, index) =>
      sliceColumns(getCells(row), firstRow + index < cursorRow ? cols : cursorCol),
    )
    .join('');
  return {
    screen,
    lines,
    cursorLineIndex,
    textBeforeCursor,
    isCursorAtLineEnd: textBeforeCursor.length >= (lines[cursorLineIndex]?.text.length ?? 0),
    readLinesAbove: line => {
      const historyRows = screen.isAlternate ? [] : readHistoryRows();
      const rowsAbove = [...historyRows, ...rows.slice(0, line.rowIndex - historyEndIndex)];
      return createLines(rowsAbove, historyEndIndex - historyRows.length, screen);
    },
  };
}
