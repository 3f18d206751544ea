import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  ReduceMotion,
  useSharedValue,
  withDecay,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme';
import { readViewport, scrollBy, stopFling, type ScrollState } from './scrollState';
import { useBatchedLineCount } from './useBatchedLineCount';
import { MIN_FLING_SPEED, useFling } from './useFling';

const OVERSCROLL_RESISTANCE = 0.4;
const ACTIVATION_DISTANCE = 8;
/** The strip at the left edge that stays free for the navigator's back swipe, in dp. */
const BACK_SWIPE_WIDTH = 14;

interface ScrollGestureOptions {
  onTouch(): void;
  onProgramScroll(lineCount: number): void;
}

/** Drags and flings the content. On the alternate screen, what the view cannot scroll goes to the program. */
export function useScrollGesture(
  state: ScrollState,
  { onTouch, onProgramScroll }: ScrollGestureOptions,
): PanGesture {
  const scrollProgram = useBatchedLineCount(onProgramScroll);
  const programLineFraction = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  /** Returns the distance that neither the view nor the program took. */
  const scrollContent = (distance: number): number => {
    'worklet';
    const remainder = scrollBy(state, distance);
    if (!state.layout.get().isAlternate) {
      return remainder;
    }
    const lineCount = programLineFraction.get() + remainder / readViewport(state).cellHeight;
    programLineFraction.set(lineCount % 1);
    if (Math.abs(lineCount) >= 1) {
      scheduleOnRN(scrollProgram, Math.trunc(lineCount));
    }
    return 0;
  };

  const { startFling, getVelocity } = useFling(state, scrollContent);

  return usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    hitSlop: { left: -BACK_SWIPE_WIDTH },
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      'worklet';
      state.hasTouchStoppedFling.set(Math.abs(getVelocity()) > MIN_FLING_SPEED);
      stopFling(state);
      hasPinched.set(false);
      scheduleOnRN(onTouch);
    },
    onActivate: () => {
      'worklet';
      cancelAnimation(state.overscroll);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (state.pinchFontSize.get() !== null) {
        hasPinched.set(true);
        return;
      }
      state.scrollLeft.set(readViewport(state).left - changeX);
      const pulledDistance = state.overscroll.get() / OVERSCROLL_RESISTANCE;
      state.overscroll.set(scrollContent(pulledDistance - changeY) * OVERSCROLL_RESISTANCE);
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      const hasMomentum = !canceled && !hasPinched.get();
      const { left, maxLeft } = readViewport(state);
      if (hasMomentum && maxLeft > 0) {
        state.scrollLeft.set(left);
        state.scrollLeft.set(
          withDecay({
            velocity: -velocityX,
            clamp: [0, maxLeft],
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
      if (state.overscroll.get() !== 0) {
        state.overscroll.set(withSpring(0, motion.bounceSpring));
      } else if (hasMomentum && Math.abs(velocityY) >= MIN_FLING_SPEED) {
        startFling(-velocityY);
      }
    },
  });
}
