import type { SkRect } from '@shopify/react-native-skia';

/** A cell's size and the thickness of a light line, in whole device pixels. */
export interface CellBox {
  readonly width: number;
  readonly height: number;
  readonly stroke: number;
}

/** A character as geometry in a `CellBox`. Unlike a glyph, it reaches the cell's edges exactly. */
export interface CellShape {
  readonly rects?: readonly SkRect[];
  /** SVG path data. */
  readonly filledPath?: string;
  readonly strokedPath?: string;
  readonly opacity?: number;
}

export function createRect(left: number, top: number, right: number, bottom: number): SkRect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}
