import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DisplayCell } from '../../terminal/layout/displayWindow';
import { clamp, getCellAtPoint } from '../../terminal/scene/viewport';
import type { SelectionController } from '../../terminal/selection/selectionController';
import { pinScrollTop, readViewport, scrollBy, type ScrollState } from './scrollState';

/** Within this many dp of the top or bottom edge, a drag scrolls. */
const EDGE_HEIGHT = 32;
/** In dp per second, for each dp that the finger is into or past the edge. */
const EDGE_SCROLL_SPEED = 18;

/** The finger's position in the view while it extends the selection, else null. */
export type DragPoint = SharedValue<{ x: number; y: number } | null>;

/** Extends the selection to the returned point, and scrolls while that is at an edge. */
export function useSelectionDrag(state: ScrollState, selection: SelectionController): DragPoint {
  const point: DragPoint = useSharedValue<{ x: number; y: number } | null>(null);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const y = point.get()?.y;
    if (y === undefined) {
      return;
    }
    const { lineCount, cellHeight } = readViewport(state);
    const depth =
      y - clamp(y, state.coveredTop.get() + EDGE_HEIGHT, lineCount * cellHeight - EDGE_HEIGHT);
    if (depth !== 0) {
      scrollBy(state, (depth * EDGE_SCROLL_SPEED * (timeSincePreviousFrame ?? 0)) / 1000);
      pinScrollTop(state);
    }
  }, false);

  const followDrag = (cell: DisplayCell | null): void => {
    if (edgeScroll.isActive !== (cell !== null)) {
      edgeScroll.setActive(cell !== null);
    }
    if (cell) {
      selection.extendSelection(cell);
    }
  };
  useAnimatedReaction(
    () => {
      const position = point.get();
      const viewport = readViewport(state);
      const maxY = viewport.lineCount * viewport.cellHeight - 1;
      return position && getCellAtPoint(viewport, position.x, clamp(position.y, 0, maxY));
    },
    (cell, previousCell) => {
      if (cell?.displayIndex !== previousCell?.displayIndex || cell?.col !== previousCell?.col) {
        scheduleOnRN(followDrag, cell);
      }
    },
  );
  return point;
}
