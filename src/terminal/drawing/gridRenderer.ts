import { Attribute, RGB_COLOR_OFFSET, type CellStyle, type Row } from '@roamtab/protocol';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { terminalPalette } from '../../theme/terminalPalette';
import type { CellMetrics } from '../layout/cellMetrics';
import type { DisplayCell, DisplaySpan, DisplayWindow } from '../layout/displayWindow';
import { getRowCells, readRowText } from '../text/rowText';
import { parseHexColor } from './cellColors';
import { recordPicture } from './recordPicture';
import { ResourceCache } from './resourceCache';
import { RowPainter, type CellBand } from './rowPainter';
import type { SkiaApi, TerminalTypefaces } from './typefaces';

/** Above the tallest window: a tablet's view of a scaled grid, with its overscan. */
const CACHED_ROW_COUNT = 600;

const CURSOR_STYLE: CellStyle = {
  foreground: RGB_COLOR_OFFSET + parseHexColor(terminalPalette.background),
  background: RGB_COLOR_OFFSET + parseHexColor(terminalPalette.cursor),
  attributes: 0,
  link: null,
};

export interface Highlight {
  readonly spans: readonly DisplaySpan[];
  readonly band: CellBand;
  /** A CSS colour. */
  readonly color: string;
}

/** Composes a window of rows at one font size. Only rows that it has not seen are recorded anew. */
export class GridRenderer {
  private readonly painter: RowPainter;
  private readonly rowPictures = new ResourceCache<Row, SkPicture>(CACHED_ROW_COUNT);

  constructor(
    private readonly skia: SkiaApi,
    typefaces: TerminalTypefaces,
    readonly metrics: CellMetrics,
  ) {
    this.painter = new RowPainter(skia, typefaces, metrics);
  }

  /** The picture's origin is the top left corner of the window's first line. The caller disposes it. */
  recordWindow(
    window: DisplayWindow,
    cursor: DisplayCell | null,
    highlights: readonly Highlight[],
  ): SkPicture {
    const { width, height } = this.metrics;
    const bounds = { x: 0, y: 0, width: window.cols * width, height: window.lines.length * height };
    return recordPicture(this.skia, bounds, canvas => {
      const drawOnLine = (displayIndex: number, draw: () => void): void => {
        canvas.save();
        canvas.translate(0, (displayIndex - window.startIndex) * height);
        draw();
        canvas.restore();
      };
      canvas.save();
      for (const { row } of window.lines) {
        if (row.spans.length > 0) {
          canvas.drawPicture(this.rowPictures.getOrCreate(row, () => this.recordRow(row)));
        }
        canvas.translate(0, height);
      }
      canvas.restore();
      const cursorLine = cursor && window.lines[cursor.displayIndex - window.startIndex];
      if (cursor && cursorLine) {
        drawOnLine(cursor.displayIndex, () => this.drawCursor(canvas, cursorLine.row, cursor.col));
      }
      for (const { spans, band, color } of highlights) {
        const skiaColor = this.skia.Color(color);
        for (const { displayIndex, startCol, endCol } of spans) {
          drawOnLine(displayIndex, () =>
            this.painter.fillCells(canvas, startCol, endCol, band, skiaColor),
          );
        }
      }
    });
  }

  dispose(): void {
    this.rowPictures.dispose();
    this.painter.dispose();
  }

  private recordRow(row: Row): SkPicture {
    const { width, height } = this.metrics;
    const bounds = { x: 0, y: 0, width: (readRowText(row).colCount + 1) * width, height };
    return recordPicture(this.skia, bounds, canvas => this.painter.drawRow(canvas, row));
  }

  private drawCursor(canvas: SkCanvas, row: Row, col: number): void {
    const cell = getRowCells(row).find(candidate => col < candidate.col + candidate.width);
    const attributes = (cell?.style.attributes ?? 0) & ~(Attribute.inverse | Attribute.dim);
    const span = {
      text: cell?.text ?? ' ',
      cellWidth: cell?.width ?? 1,
      isCluster: cell?.isCluster ?? false,
      style: { ...CURSOR_STYLE, attributes },
    };
    this.painter.drawRow(canvas, { spans: [span], isWrapped: false }, cell?.col ?? col);
  }
}
