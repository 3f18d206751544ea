import {
  usePanGesture,
  useTapGesture,
  type PanGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { DisplayCell } from '../../terminal/layout/displayWindow';
import { findTappedLink } from '../../terminal/links/findTappedLink';
import type { GridPresenter } from '../../terminal/scene/gridPresenter';
import { getCellAtPoint, type Viewport } from '../../terminal/scene/viewport';
import type { SelectionController } from '../../terminal/selection/selectionController';
import { pinScrollTop, readViewport, type ScrollState } from './scrollState';
import type { DragPoint } from './useSelectionDrag';

const LONG_PRESS_MS = 400;
/** A finger that moves less than this, in dp, is holding still. */
const TOUCH_SLOP = 8;

interface PressGestureOptions {
  presenter: GridPresenter;
  selection: SelectionController;
  dragPoint: DragPoint;
  onLinkPress(url: string): void;
  onPress(): void;
}

/** A tap opens a link or dismisses the selection. A long press selects a word, and a drag from it more. */
export function usePressGestures(
  state: ScrollState,
  { presenter, selection, dragPoint, onLinkPress, onPress }: PressGestureOptions,
): { tap: TapGesture; longPress: PanGesture } {
  const handleTap = (viewport: Viewport, x: number, y: number): void => {
    const { content } = presenter;
    const link = content && findTappedLink(content.window, content.links, viewport, { x, y });
    if (selection.selection) {
      selection.clearSelection();
    } else if (link) {
      onLinkPress(link.url);
    } else {
      onPress();
    }
  };
  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!state.hasTouchStoppedFling.get()) {
        scheduleOnRN(handleTap, readViewport(state), x, y);
      }
    },
  });

  const selectWord = (cell: DisplayCell): void => selection.selectWord(cell);
  const longPress = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: ({ x, y }) => {
      'worklet';
      pinScrollTop(state);
      scheduleOnRN(selectWord, getCellAtPoint(readViewport(state), x, y));
    },
    onUpdate: ({ x, y, translationX, translationY }) => {
      'worklet';
      if (dragPoint.get() || Math.hypot(translationX, translationY) > TOUCH_SLOP) {
        dragPoint.set({ x, y });
      }
    },
    onDeactivate: () => {
      'worklet';
      dragPoint.set(null);
    },
  });
  return { tap, longPress };
}
