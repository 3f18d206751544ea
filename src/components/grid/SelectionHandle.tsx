import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getCellPoint } from '../../terminal/scene/viewport';
import type {
  SelectionController,
  SelectionEdge,
} from '../../terminal/selection/selectionController';
import { radii, sizes, terminalPalette } from '../../theme';
import { readViewport, type ScrollState } from './scrollState';
import type { DragPoint } from './useSelectionDrag';

const TARGET_SIZE = sizes.touchTarget;

interface SelectionHandleProps {
  edge: SelectionEdge;
  state: ScrollState;
  selection: SelectionController;
  dragPoint: DragPoint;
}

/** A knob above the selection's start or below its end, so that the two never overlap. */
export function SelectionHandle({
  edge,
  state,
  selection,
  dragPoint,
}: SelectionHandleProps): ReactElement {
  const isStart = edge === 'start';
  /** From the finger on the screen to the middle of the edge's cell in the view. */
  const fingerOffset = useSharedValue({ x: 0, y: 0 });

  const readEdgePoint = (): { x: number; y: number } | null => {
    'worklet';
    const layout = state.layout.get();
    const cell = isStart ? layout.selectionStart : layout.selectionEnd;
    return cell && getCellPoint(readViewport(state), cell);
  };

  const startEdgeDrag = (): void => selection.startEdgeDrag(edge);
  const pan = usePanGesture({
    minDistance: 0,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = readEdgePoint() ?? { x: 0, y: 0 };
      const { cellWidth, cellHeight } = readViewport(state);
      fingerOffset.set({
        x: x + (isStart ? cellWidth : -cellWidth) / 2 - absoluteX,
        y: y + cellHeight / 2 - absoluteY,
      });
      scheduleOnRN(startEdgeDrag);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragPoint.set({ x: absoluteX + fingerOffset.get().x, y: absoluteY + fingerOffset.get().y });
    },
    onFinalize: () => {
      'worklet';
      dragPoint.set(null);
    },
  });

  const targetStyle = useAnimatedStyle(() => {
    const { x, y } = readEdgePoint() ?? { x: -TARGET_SIZE, y: 0 };
    const { cellHeight } = readViewport(state);
    // The target covers half of the edge's row, and the rest of it lies outside the selection.
    const top = y + cellHeight / 2 - (isStart ? TARGET_SIZE : 0) - state.overscroll.get();
    return { transform: [{ translateX: x - TARGET_SIZE / 2 }, { translateY: top }] };
  });
  const stemStyle = useAnimatedStyle(() => {
    const { cellHeight } = readViewport(state);
    return {
      height: cellHeight,
      transform: [{ translateY: (isStart ? cellHeight : -cellHeight) / 2 }],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID={`selection-${edge}`}
        style={[styles.target, isStart && styles.startTarget, targetStyle]}
      >
        <Animated.View style={[styles.stem, stemStyle]}>
          <View style={[styles.knob, isStart ? styles.startKnob : styles.endKnob]} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
  },
  startTarget: { justifyContent: 'flex-end' },
  stem: { width: 2 * sizes.border, alignItems: 'center', backgroundColor: terminalPalette.cursor },
  knob: {
    position: 'absolute',
    width: sizes.selectionHandle,
    height: sizes.selectionHandle,
    borderRadius: radii.pill,
    backgroundColor: terminalPalette.cursor,
  },
  startKnob: { bottom: '100%' },
  endKnob: { top: '100%' },
});
