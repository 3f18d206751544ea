import type { PaintStyle, SkCanvas, SkColor, SkPaint } from '@shopify/react-native-skia';

import { getColX, type CellMetrics } from '../layout/cellMetrics';
import { getBlockShape, getBrailleShape } from './shapes/blockElements';
import { getBoxDrawingShape } from './shapes/boxDrawing';
import type { CellBox, CellShape } from './shapes/cellShape';
import { getPowerlineShape } from './shapes/powerline';
import type { SkiaApi } from './typefaces';

// Importing the enum's value would load Skia's native module.
const STROKE_STYLE = 1 as PaintStyle.Stroke;

const SHAPE_CHARACTER = /[\u23bf\u2500-\u259f\u2800-\u28ff\ue0a0\ue0b0-\ue0bf]/;
/** These are uniform from left to right, so a run of them is drawn as one wide cell. */
const STRETCHABLE_CHARACTERS = '─━═▀▁▂▃▄▅▆▇█▔░▒▓';

export function hasShapeCharacter(text: string): boolean {
  return SHAPE_CHARACTER.test(text);
}

export function isStretchable(character: string): boolean {
  return STRETCHABLE_CHARACTERS.includes(character);
}

function getCellShape(character: string, box: CellBox): CellShape | null {
  return (
    getBoxDrawingShape(character, box) ??
    getBlockShape(character, box) ??
    getBrailleShape(character, box) ??
    getPowerlineShape(character, box)
  );
}

/** Draws box, block, braille and powerline characters as geometry, so that they join without gaps. */
export class ShapePainter {
  private readonly rectPaint: SkPaint;
  private readonly fillPaint: SkPaint;
  private readonly strokePaint: SkPaint;
  private readonly strokePx: number;

  constructor(
    private readonly skia: SkiaApi,
    private readonly metrics: CellMetrics,
  ) {
    this.strokePx = Math.round(metrics.strokeWidth * metrics.pixelRatio);
    this.rectPaint = skia.Paint();
    // Antialiased edges would show as seams while a pinch scales the picture.
    this.rectPaint.setAntiAlias(false);
    this.fillPaint = skia.Paint();
    this.strokePaint = skia.Paint();
    this.strokePaint.setStyle(STROKE_STYLE);
    this.strokePaint.setStrokeWidth(this.strokePx);
  }

  drawShape(
    canvas: SkCanvas,
    character: string,
    startCol: number,
    endCol: number,
    color: SkColor,
  ): void {
    const { pixelRatio, height } = this.metrics;
    const x = getColX(startCol, this.metrics);
    const shape = getCellShape(character, {
      width: Math.round((getColX(endCol, this.metrics) - x) * pixelRatio),
      height: Math.round(height * pixelRatio),
      stroke: this.strokePx,
    });
    canvas.save();
    canvas.translate(x, 0);
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    this.rectPaint.setColor(color);
    this.rectPaint.setAlphaf(shape?.opacity ?? 1);
    shape?.rects?.forEach(rect => canvas.drawRect(rect, this.rectPaint));
    this.drawPath(canvas, shape?.filledPath, this.fillPaint, color);
    this.drawPath(canvas, shape?.strokedPath, this.strokePaint, color);
    canvas.restore();
  }

  dispose(): void {
    [this.rectPaint, this.fillPaint, this.strokePaint].forEach(paint => paint.dispose());
  }

  private drawPath(
    canvas: SkCanvas,
    pathData: string | undefined,
    paint: SkPaint,
    color: SkColor,
  ): void {
    const path = pathData ? this.skia.Path.MakeFromSVGString(pathData) : null;
    if (path) {
      paint.setColor(color);
      canvas.drawPath(path, paint);
      path.dispose();
    }
  }
}
