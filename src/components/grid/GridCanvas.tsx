import { Canvas, Group, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo, useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { recordPicture } from '../../terminal/drawing/recordPicture';
import type { GridPresenter, Scene } from '../../terminal/scene/gridPresenter';
import { getCellPoint } from '../../terminal/scene/viewport';
import {
  readScrollTop,
  readViewport,
  scrollToCell,
  scrollToLive,
  type ScrollState,
} from './scrollState';

const EMPTY_PICTURE = recordPicture(Skia, { x: 0, y: 0, width: 1, height: 1 }, () => {});

interface GridCanvasProps {
  presenter: GridPresenter;
  state: ScrollState;
}

/**
 * Shows the presenter's scenes, which travel through shared values. It is memoized because each
 * render of a `Canvas` records it again, and blocks on the UI thread to read those values.
 */
export const GridCanvas = memo(function GridCanvas({
  presenter,
  state,
}: GridCanvasProps): ReactElement {
  const picture = useSharedValue(EMPTY_PICTURE);
  const reportScrollTop = useCallback(
    (top: number | null) => presenter.setScrollTop(top),
    [presenter],
  );

  useEffect(() => {
    // A picture is disposed only after the UI thread reports that it has taken the next one.
    const sentPictures: SkPicture[] = [];
    const disposeOldestPicture = (): void => sentPictures.shift()?.dispose();
    const showScene = (scene: Scene | null, replacesPicture: boolean): void => {
      'worklet';
      picture.set(scene?.picture ?? EMPTY_PICTURE);
      if (scene) {
        state.layout.set(scene.layout);
      }
      if (scene?.scrollTarget === 'live') {
        scrollToLive(state);
      } else if (scene?.scrollTarget) {
        scrollToCell(state, scene.scrollTarget);
        // The presenter assumed a centred target, which holds only if the view had to move.
        scheduleOnRN(reportScrollTop, readScrollTop(state));
      }
      if (replacesPicture) {
        scheduleOnRN(disposeOldestPicture);
      }
    };
    const stopPresenter = presenter.startScenes(scene => {
      scheduleOnUI(showScene, scene, sentPictures.push(scene.picture) > 1);
    });
    return () => {
      stopPresenter();
      scheduleOnUI(showScene, null, true);
    };
  }, [presenter, state, picture, reportScrollTop]);

  useAnimatedReaction(
    () => readScrollTop(state),
    (top, previousTop) => {
      if (top !== previousTop) {
        scheduleOnRN(reportScrollTop, top);
      }
    },
  );

  const transform = useDerivedValue(() => {
    const { windowStartIndex, metrics } = state.layout.get();
    const viewport = readViewport(state);
    const { x, y } = getCellPoint(viewport, { displayIndex: windowStartIndex, col: 0 });
    // Whole device pixels keep text and lines sharp at every scroll position.
    const roundToPixel = (length: number): number =>
      Math.round(length * metrics.pixelRatio) / metrics.pixelRatio;
    return [
      { translateX: roundToPixel(x) },
      { translateY: roundToPixel(y - state.overscroll.get()) },
      { scale: viewport.scale },
    ];
  });

  return (
    <Canvas aria-hidden colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
