import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, sizes, spacing, terminalPalette } from '../../theme';
import { readViewport, type ScrollState } from './scrollState';

/** Shows the position in the scrollback while the view is above the live screen. */
export function ScrollIndicator({ state }: { state: ScrollState }): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { top, minTop, maxTop, lineCount, cellHeight, isAboveLive } = readViewport(state);
    const trackTop = state.coveredTop.get();
    const trackHeight = lineCount * cellHeight - trackTop - sizes.scrollIndicatorHeight;
    const fraction = isAboveLive ? (top - minTop) / (maxTop - minTop) : 1;
    return {
      opacity: isAboveLive ? 1 : 0,
      transform: [{ translateY: trackTop + fraction * trackHeight }],
    };
  });
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs,
    width: sizes.scrollIndicatorWidth,
    height: sizes.scrollIndicatorHeight,
    borderRadius: radii.pill,
    backgroundColor: terminalPalette.scrollIndicator,
    pointerEvents: 'none',
  },
});
