import type { DisplayCell } from '../layout/displayWindow';
import type { SceneLayout } from './sceneLayout';

// These functions are worklets: the UI thread calls them on every frame of a gesture.

/** Positions closer than this, in lines, count as the same. */
const LINE_TOLERANCE = 0.01;

export interface ViewportInput {
  /** The display index at the top edge, with a fraction. Null follows the live screen. */
  readonly scrollTop: number | null;
  readonly scrollLeft: number;
  /** The font size under the fingers during a pinch, else null. */
  readonly pinchFontSize: number | null;
  readonly coveredTop: number;
  readonly coveredBottom: number;
}

/** The part of the scene on the screen. Vertical positions are display indexes; lengths are dp. */
export interface Viewport {
  readonly top: number;
  readonly minTop: number;
  readonly maxTop: number;
  readonly liveTop: number;
  readonly left: number;
  readonly maxLeft: number;
  readonly scale: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  /** Lines from the top edge down to what the keyboard covers. */
  readonly lineCount: number;
  readonly isLive: boolean;
  readonly isAboveLive: boolean;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getViewport(layout: SceneLayout, input: ViewportInput): Viewport {
  'worklet';
  const { view, metrics, cursor } = layout;
  const scale = (input.pinchFontSize ?? metrics.fontSize) / metrics.fontSize;
  const cellWidth = metrics.width * scale;
  const cellHeight = metrics.height * scale;
  const lineCount = Math.max(1, (view.height - input.coveredBottom) / cellHeight);
  // Scrollback fills the space above a screen that is shorter than the view.
  const fullLineCount = Math.floor(view.height / cellHeight + LINE_TOLERANCE);
  const filledTop = Math.min(layout.screenStartIndex, layout.screenEndIndex - fullLineCount);
  const restingTop = Math.max(layout.bufferStartIndex, filledTop);
  const minTop = layout.bufferStartIndex - input.coveredTop / cellHeight;
  const maxTop = Math.max(restingTop, layout.contentEndIndex - lineCount);
  // Live shows the end of the content, unless that would hide the cursor or what leads up to it.
  const linesAboveCursor = (lineCount - 1) / (layout.isAlternate ? 2 : 4);
  const cursorTop = cursor ? cursor.displayIndex - Math.floor(linesAboveCursor) : maxTop;
  const liveTop = clamp(cursorTop, restingTop, maxTop);
  const top = clamp(input.scrollTop ?? liveTop, minTop, maxTop);
  const maxLeft = Math.max(0, layout.cols * cellWidth - view.width);
  return {
    top,
    minTop,
    maxTop,
    liveTop,
    left: clamp(input.scrollLeft, 0, maxLeft),
    maxLeft,
    scale,
    cellWidth,
    cellHeight,
    lineCount,
    isLive: input.scrollTop === null,
    isAboveLive: !layout.isAlternate && top < liveTop - 0.5,
  };
}

/** The `scrollTop` for a move to `top`: null where that reaches the live screen. */
export function getScrollTop(viewport: Viewport, top: number): number | null {
  'worklet';
  const clampedTop = clamp(top, viewport.minTop, viewport.maxTop);
  return Math.abs(clampedTop - viewport.liveTop) < LINE_TOLERANCE ? null : clampedTop;
}

export function getCellAtPoint(viewport: Viewport, x: number, y: number): DisplayCell {
  'worklet';
  return {
    displayIndex: Math.floor(viewport.top + y / viewport.cellHeight),
    col: Math.floor((viewport.left + x) / viewport.cellWidth),
  };
}

/** The cell's top left corner in the view. */
export function getCellPoint(viewport: Viewport, cell: DisplayCell): { x: number; y: number } {
  'worklet';
  return {
    x: cell.col * viewport.cellWidth - viewport.left,
    y: (cell.displayIndex - viewport.top) * viewport.cellHeight,
  };
}
