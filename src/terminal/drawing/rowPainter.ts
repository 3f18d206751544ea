import { Attribute, getSpanCells, type Row, type Span } from '@roamtab/protocol';
import type { SkCanvas, SkColor, SkPaint } from '@shopify/react-native-skia';

import { getColX, type CellMetrics } from '../layout/cellMetrics';
import { getCellColors, toSkiaColor } from './cellColors';
import { ClusterPainter } from './clusterPainter';
import { GlyphPainter } from './glyphPainter';
import { hasShapeCharacter, isStretchable, ShapePainter } from './shapePainter';
import type { SkiaApi, TerminalTypefaces } from './typefaces';

const STRIKETHROUGH_HEIGHT_EM = 0.3;

/** The part of a cell that a fill covers. */
export type CellBand = 'cell' | 'underline' | 'strikethrough';

/** Draws one row with its top left corner at the canvas's origin. */
export class RowPainter {
  private readonly glyphs: GlyphPainter;
  private readonly clusters: ClusterPainter;
  private readonly shapes: ShapePainter;
  private readonly textPaint: SkPaint;
  private readonly fillPaint: SkPaint;
  private readonly bands: Record<CellBand, { y: number; height: number }>;

  constructor(
    skia: SkiaApi,
    typefaces: TerminalTypefaces,
    private readonly metrics: CellMetrics,
  ) {
    this.glyphs = new GlyphPainter(skia, typefaces, metrics);
    this.clusters = new ClusterPainter(skia, typefaces, metrics);
    this.shapes = new ShapePainter(skia, metrics);
    this.textPaint = skia.Paint();
    this.fillPaint = skia.Paint();
    this.fillPaint.setAntiAlias(false);
    const { baseline, fontSize, height, strokeWidth } = metrics;
    this.bands = {
      cell: { y: 0, height },
      underline: { y: baseline + strokeWidth, height: strokeWidth },
      strikethrough: { y: baseline - fontSize * STRIKETHROUGH_HEIGHT_EM, height: strokeWidth },
    };
  }

  drawRow(canvas: SkCanvas, row: Row, startCol = 0): void {
    let col = startCol;
    const runs = row.spans.map(span => {
      const cells = getSpanCells(span);
      const { foreground, background } = getCellColors(span.style);
      const endCol = col + cells.length * span.cellWidth;
      const run = { span, cells, col, endCol, foreground, background };
      col = endCol;
      return run;
    });
    // Backgrounds come first, or one would cut off the italic glyph that leans into it.
    for (const run of runs) {
      if (run.background !== null) {
        this.fillCells(canvas, run.col, run.endCol, 'cell', toSkiaColor(run.background));
      }
    }
    for (const run of runs) {
      const { attributes } = run.span.style;
      if (attributes & Attribute.invisible) {
        continue;
      }
      this.drawCells(canvas, run.span, run.cells, run.col, run.foreground);
      for (const band of ['underline', 'strikethrough'] as const) {
        if (attributes & Attribute[band]) {
          this.fillCells(canvas, run.col, run.endCol, band, toSkiaColor(run.foreground));
        }
      }
    }
  }

  fillCells(
    canvas: SkCanvas,
    startCol: number,
    endCol: number,
    band: CellBand,
    color: SkColor,
  ): void {
    const x = getColX(startCol, this.metrics);
    const width = getColX(endCol, this.metrics) - x;
    this.fillPaint.setColor(color);
    canvas.drawRect({ x, width, ...this.bands[band] }, this.fillPaint);
  }

  dispose(): void {
    [this.glyphs, this.clusters, this.shapes, this.textPaint, this.fillPaint].forEach(resource =>
      resource.dispose(),
    );
  }

  private drawCells(
    canvas: SkCanvas,
    span: Span,
    cells: string[],
    startCol: number,
    color: number,
  ): void {
    const { cellWidth: colCount, style } = span;
    const { attributes } = style;
    const drawCluster = (text: string, index: number): void =>
      this.clusters.drawCluster(
        canvas,
        { text, colCount, attributes, color },
        startCol + index * colCount,
      );
    if (span.isCluster || colCount === 2) {
      cells.forEach(drawCluster);
      return;
    }
    const skiaColor = toSkiaColor(color);
    const textCells = hasShapeCharacter(span.text)
      ? this.drawShapes(canvas, cells, startCol, skiaColor)
      : cells;
    this.textPaint.setColor(skiaColor);
    for (const index of this.glyphs.drawText(
      canvas,
      textCells,
      startCol,
      attributes,
      this.textPaint,
    )) {
      if (!this.glyphs.drawSymbol(canvas, cells[index]!, startCol + index, this.textPaint)) {
        drawCluster(cells[index]!, index);
      }
    }
  }

  /** Returns `cells` with a space for each character that it drew. */
  private drawShapes(
    canvas: SkCanvas,
    cells: string[],
    startCol: number,
    color: SkColor,
  ): string[] {
    let runStartIndex = 0;
    return cells.map((character, index) => {
      if (character !== cells[index - 1] || !isStretchable(character)) {
        runStartIndex = index;
      }
      if (!hasShapeCharacter(character)) {
        return character;
      }
      if (character !== cells[index + 1] || !isStretchable(character)) {
        this.shapes.drawShape(
          canvas,
          character,
          startCol + runStartIndex,
          startCol + index + 1,
          color,
        );
      }
      return ' ';
    });
  }
}
