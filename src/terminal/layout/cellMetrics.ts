/** Advance of DejaVu Sans Mono, in em. */
const CELL_WIDTH_EM = 1233 / 2048;
const CELL_HEIGHT_EM = 1.3;
/** Distance from the middle of a cell down to the baseline, in em. */
const BASELINE_OFFSET_EM = 0.35;

export interface GridSize {
  readonly cols: number;
  readonly rows: number;
}

export interface ViewSize {
  readonly width: number;
  readonly height: number;
}

/** Lengths are in dp. Vertical ones are whole device pixels, so every row rasterizes alike. */
export interface CellMetrics {
  readonly fontSize: number;
  readonly pixelRatio: number;
  readonly width: number;
  readonly height: number;
  readonly baseline: number;
  /** Thickness of an underline or a light box-drawing line. */
  readonly strokeWidth: number;
}

export function getCellMetrics(fontSize: number, pixelRatio: number): CellMetrics {
  const roundToPixel = (length: number): number =>
    Math.max(1, Math.round(length * pixelRatio)) / pixelRatio;
  const height = roundToPixel(fontSize * CELL_HEIGHT_EM);
  return {
    fontSize,
    pixelRatio,
    width: fontSize * CELL_WIDTH_EM,
    height,
    baseline: roundToPixel(height / 2 + fontSize * BASELINE_OFFSET_EM),
    strokeWidth: roundToPixel(fontSize / 14),
  };
}

/** The left edge of `col`, on a device pixel, so that adjacent cells neither overlap nor leave a seam. */
export function getColX(col: number, { width, pixelRatio }: CellMetrics): number {
  return Math.round(col * width * pixelRatio) / pixelRatio;
}

export function getGridSize(view: ViewSize, metrics: CellMetrics): GridSize {
  return {
    cols: Math.max(2, Math.floor(view.width / metrics.width)),
    rows: Math.max(1, Math.floor(view.height / metrics.height)),
  };
}

export function getFontSizeToFitCols(cols: number, width: number): number {
  return width / cols / CELL_WIDTH_EM;
}

export function getFontSizeToFitRows(rows: number, height: number, pixelRatio: number): number {
  const cellHeight = Math.max(1, Math.floor((height * pixelRatio) / rows)) / pixelRatio;
  return cellHeight / CELL_HEIGHT_EM;
}
