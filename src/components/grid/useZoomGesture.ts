import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../store/settingsStore';
import type { GridPresenter } from '../../terminal/scene/gridPresenter';
import { clamp, getScrollTop } from '../../terminal/scene/viewport';
import { readViewport, stopFling, type ScrollState } from './scrollState';

function endPinch(state: ScrollState): void {
  'worklet';
  state.pinchFontSize.set(null);
}

/** A pinch zooms an oversized screen about the fingers. On any other screen it sets the font size. */
export function useZoomGesture(
  state: ScrollState,
  presenter: GridPresenter,
  onFontSizeChange: (fontSize: number) => void,
): PinchGesture {
  /** The content under the fingers when the pinch began. */
  const pinchStart = useSharedValue({ fontSize: 0, displayIndex: 0, col: 0 });

  const commitPinch = (fontSize: number, isZoom: boolean): void => {
    if (isZoom) {
      presenter.setZoom(fontSize);
    } else {
      presenter.setFontSize(fontSize);
      onFontSizeChange(fontSize);
    }
    // This reaches the UI thread after the scene at the new size.
    scheduleOnUI(endPinch, state);
  };

  return usePinchGesture({
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      stopFling(state);
      const { top, left, cellWidth, cellHeight } = readViewport(state);
      const { fontSize } = state.layout.get().metrics;
      pinchStart.set({
        fontSize,
        displayIndex: top + focalY / cellHeight,
        col: (left + focalX) / cellWidth,
      });
      state.pinchFontSize.set(fontSize);
    },
    onUpdate: ({ scale, focalX, focalY, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 1) {
        return;
      }
      const { scaledFontSize } = state.layout.get();
      const { fontSize, displayIndex, col } = pinchStart.get();
      state.pinchFontSize.set(
        clamp(fontSize * scale, scaledFontSize ?? MIN_FONT_SIZE, MAX_FONT_SIZE),
      );
      const viewport = readViewport(state);
      if (scaledFontSize !== null) {
        state.scrollLeft.set(col * viewport.cellWidth - focalX);
      }
      if (scaledFontSize !== null || !viewport.isLive) {
        state.scrollTop.set(getScrollTop(viewport, displayIndex - focalY / viewport.cellHeight));
      }
    },
    onDeactivate: () => {
      'worklet';
      const isZoom = state.layout.get().scaledFontSize !== null;
      const fontSize = state.pinchFontSize.get() ?? pinchStart.get().fontSize;
      scheduleOnRN(
        commitPinch,
        isZoom ? fontSize : clamp(Math.round(fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE),
        isZoom,
      );
    },
  });
}
