import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getCellMetrics } from '../../terminal/layout/cellMetrics';
import type { SceneLayout } from '../../terminal/scene/sceneLayout';
import type { ScrollState } from './scrollState';

const EMPTY_LAYOUT: SceneLayout = {
  view: { width: 0, height: 0 },
  metrics: getCellMetrics(1, 1),
  cols: 0,
  windowStartIndex: 0,
  bufferStartIndex: 0,
  screenStartIndex: 0,
  screenEndIndex: 0,
  contentEndIndex: 0,
  cursor: null,
  isAlternate: false,
  scaledFontSize: null,
  selectionStart: null,
  selectionEnd: null,
};

/** Shared values keep their identity, so the first render's object serves all later ones. */
export function useScrollState(coveredBottom: SharedValue<number>): ScrollState {
  const [state] = useState<ScrollState>({
    scrollTop: useSharedValue<number | null>(null),
    scrollLeft: useSharedValue(0),
    pinchFontSize: useSharedValue<number | null>(null),
    coveredTop: useSharedValue(0),
    coveredBottom,
    layout: useSharedValue(EMPTY_LAYOUT),
    overscroll: useSharedValue(0),
    flingDistance: useSharedValue(0),
    isFlinging: useSharedValue(false),
    hasTouchStoppedFling: useSharedValue(false),
  });
  return state;
}
