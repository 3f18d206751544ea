import { useMemo } from 'react';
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

export function useScrollState(coveredBottom: SharedValue<number>): ScrollState {
  const scrollTop = useSharedValue<number | null>(null);
  const scrollLeft = useSharedValue(0);
  const pinchFontSize = useSharedValue<number | null>(null);
  const coveredTop = useSharedValue(0);
  const layout = useSharedValue(EMPTY_LAYOUT);
  const overscroll = useSharedValue(0);
  const flingDistance = useSharedValue(0);
  const isFlinging = useSharedValue(false);
  const hasTouchStoppedFling = useSharedValue(false);
  return useMemo(
    () => ({
      scrollTop,
      scrollLeft,
      pinchFontSize,
      coveredTop,
      coveredBottom,
      layout,
      overscroll,
      flingDistance,
      isFlinging,
      hasTouchStoppedFling,
    }),
    [
      scrollTop,
      scrollLeft,
      pinchFontSize,
      coveredTop,
      coveredBottom,
      layout,
      overscroll,
      flingDistance,
      isFlinging,
      hasTouchStoppedFling,
    ],
  );
}
