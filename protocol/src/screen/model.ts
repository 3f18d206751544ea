/** The terminal's default foreground or background. */
export const DEFAULT_COLOR = -1;
/** A colour below this is a palette index; from it on, `color - RGB_COLOR_OFFSET` is 0xRRGGBB. */
export const RGB_COLOR_OFFSET = 256;

export const MAX_HISTORY_LINE_COUNT = 5000;
export const MAX_HISTORY_PAGE_LINE_COUNT = 500;
export const MAX_COLUMN_COUNT = 1000;
export const MAX_ROW_COUNT = 500;
/** In UTF-16 units. The longest emoji sequence has 15. */
export const MAX_CLUSTER_LENGTH = 32;
/** The limit of OSC 8 in VTE and iTerm2. */
export const MAX_LINK_LENGTH = 2083;

export const Attribute = {
  bold: 1,
  dim: 2,
  italic: 4,
  underline: 8,
  strikethrough: 16,
  inverse: 32,
  invisible: 64,
} as const;

export interface CellStyle {
  readonly foreground: number;
  readonly background: number;
  /** A bit set of `Attribute` values. */
  readonly attributes: number;
  /** The OSC 8 target, unvalidated. */
  readonly link: string | null;
}

export const DEFAULT_STYLE: CellStyle = {
  foreground: DEFAULT_COLOR,
  background: DEFAULT_COLOR,
  attributes: 0,
  link: null,
};

/** Adjacent cells of one style and width. The agent decides widths, so the phone needs no Unicode tables. */
export interface Span {
  readonly text: string;
  readonly cellWidth: 1 | 2;
  /** True if all of `text` is one cell. Otherwise each code point is a cell. */
  readonly isCluster: boolean;
  readonly style: CellStyle;
}

/** An unchanged row keeps its object identity from screen to screen, so it can key a cache. */
export interface Row {
  /** Contiguous from column 0. Trailing blank cells of the default style are omitted. */
  readonly spans: readonly Span[];
  /** True if this row continues the previous one after a soft wrap. */
  readonly isWrapped: boolean;
}

export interface Screen {
  /** Counts a tab's screens. */
  readonly seq: number;
  readonly cols: number;
  readonly rows: readonly Row[];
  readonly cursorRow: number;
  readonly cursorCol: number;
  readonly isCursorVisible: boolean;
  readonly isAlternate: boolean;
  readonly isBracketedPaste: boolean;
  /** Changes when a resize or a clear invalidates line indexes. */
  readonly historyEpoch: number;
  /** Absolute index of the oldest scrollback line. */
  readonly historyStartIndex: number;
  /** Absolute index of `rows[0]`. Scrollback is the lines from `historyStartIndex` up to this one. */
  readonly historyEndIndex: number;
}

export interface HistoryPage {
  readonly epoch: number;
  readonly startIndex: number;
  readonly rows: readonly Row[];
}

export function getSpanCells(span: Span): string[] {
  return span.isCluster ? [span.text] : Array.from(span.text);
}

export function getRowText(row: Row): string {
  return row.spans.map(span => span.text).join('');
}
