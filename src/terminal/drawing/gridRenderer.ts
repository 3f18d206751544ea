import { Attribute, parseHexColor, RGB_COLOR_OFFSET, type Row } from '@roamtab/protocol';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { terminalPalette } from '../../theme/terminalPalette';
import type { CellMetrics } from '../layout/cellMetrics';
import type { DisplaySpan, DisplayWindow } from '../layout/displayWindow';
import { getRowCells, readRowText } from '../text/rowText';
import { recordPicture } from './recordPicture';
import { ResourceCache } from './resourceCache';
import { RowPainter, type CellBand } from './rowPainter';
import type { SkiaApi, TerminalTypefaces } from './typefaces';

/** Above the tallest window: a tablet's view of a scaled grid, with its overscan. */
const CACHED_ROW_COUNT = 600;

export interface Highlight {
  readonly spans: readonly DisplaySpan[];
  /** `solid` repaints the cells as dark text on an opaque colour. A band is laid over them. */
  readonly band: CellBand | 'solid';
  /** #RRGGBB or #RRGGBBAA. */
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
  recordWindow(window: DisplayWindow, highlights: readonly Highlight[]): SkPicture {
    const { width, height } = this.metrics;
    const bounds = { x: 0, y: 0, width: window.cols * width, height: window.lines.length * height };
    return recordPicture(this.skia, bounds, canvas => {
      canvas.save();
      for (const { row } of window.lines) {
        if (row.spans.length > 0) {
          canvas.drawPicture(this.rowPictures.getOrCreate(row, () => this.recordRow(row)));
        }
        canvas.translate(0, height);
      }
      canvas.restore();
      for (const { spans, band, color } of highlights) {
        for (const span of spans) {
          const index = span.displayIndex - window.startIndex;
          canvas.save();
          canvas.translate(0, index * height);
          if (band === 'solid') {
            this.repaintCells(canvas, window.lines[index]!.row, span, color);
          } else {
            this.painter.fillCells(
              canvas,
              span.startCol,
              span.endCol,
              band,
              this.skia.Color(color),
            );
          }
          canvas.restore();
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

  private repaintCells(
    canvas: SkCanvas,
    row: Row,
    { startCol, endCol }: DisplaySpan,
    color: string,
  ): void {
    this.painter.fillCells(canvas, startCol, endCol, 'cell', this.skia.Color(color));
    const foreground = RGB_COLOR_OFFSET + parseHexColor(terminalPalette.background);
    const background = RGB_COLOR_OFFSET + parseHexColor(color);
    const cells = getRowCells(row).filter(
      ({ col, width }) => col + width > startCol && col < endCol,
    );
    const spans = cells.map(({ text, width, isCluster, style }) => {
      const attributes = style.attributes & ~(Attribute.inverse | Attribute.dim);
      return {
        text,
        cellWidth: width,
        isCluster,
        style: { ...style, foreground, background, attributes },
      };
    });
    this.painter.drawRow(canvas, { spans, isWrapped: false }, cells[0]?.col);
  }
}
