import type { Screen } from '@roamtab/protocol';

import {
  getCellMetrics,
  getFontSizeToFitCols,
  getFontSizeToFitRows,
  getGridSize,
  type ViewSize,
} from './cellMetrics';

export interface ViewOptions extends ViewSize {
  readonly pixelRatio: number;
  /** The user's setting. */
  readonly fontSize: number;
  readonly isWrapToFit: boolean;
}

export interface ScreenFit {
  readonly fontSize: number;
  /** Null unless the rows are rewrapped. */
  readonly wrapCols: number | null;
  /** The font size that shows an oversized screen whole. Null if it needs no scaling. */
  readonly scaledFontSize: number | null;
}

/** `zoomFontSize` is where the user's last pinch ended, or null. */
export function fitScreen(
  screen: Screen,
  view: ViewOptions,
  zoomFontSize: number | null,
): ScreenFit {
  const { cols, rows } = getGridSize(view, getCellMetrics(view.fontSize, view.pixelRatio));
  const isTooWide = screen.cols > cols;
  if (isTooWide && view.isWrapToFit && !screen.isAlternate) {
    return { fontSize: view.fontSize, wrapCols: cols, scaledFontSize: null };
  }
  // The normal screen scrolls, so only a full-screen program has to fit in height.
  const isTooTall = screen.isAlternate && screen.rows.length > rows;
  if (!isTooWide && !isTooTall) {
    return { fontSize: view.fontSize, wrapCols: null, scaledFontSize: null };
  }
  const scaledFontSize = Math.min(
    isTooWide ? getFontSizeToFitCols(screen.cols, view.width) : Infinity,
    isTooTall ? getFontSizeToFitRows(screen.rows.length, view.height, view.pixelRatio) : Infinity,
  );
  return { fontSize: Math.max(scaledFontSize, zoomFontSize ?? 0), wrapCols: null, scaledFontSize };
}
