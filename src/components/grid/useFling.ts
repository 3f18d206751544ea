import {
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { clamp } from '../../terminal/scene/viewport';
import { motion } from '../../theme';
import { stopFling, type ScrollState } from './scrollState';

/** The speed decays by 0.998 each millisecond, as in the system's scroll views. */
const TIME_CONSTANT_SECONDS = 0.5;
/** Speeds are in dp per second. */
export const MIN_FLING_SPEED = 120;
const END_SPEED = 20;
const MAX_BOUNCE_SPEED = 1500;

/** Its functions are worklets. */
export interface Fling {
  startFling(velocity: number): void;
  getVelocity(): number;
}

/**
 * Scrolls on after a swipe, in steps, because the content's ends move while scrollback loads and
 * output continues. The worklet `scrollContent` returns the distance that it could not scroll.
 */
export function useFling(state: ScrollState, scrollContent: (distance: number) => number): Fling {
  const { flingDistance, isFlinging } = state;
  const endDistance = useSharedValue(0);

  const getVelocity = (): number => {
    'worklet';
    return isFlinging.get() ? (endDistance.get() - flingDistance.get()) / TIME_CONSTANT_SECONDS : 0;
  };

  useAnimatedReaction(
    () => flingDistance.get(),
    (distance, previousDistance) => {
      if (isFlinging.get() && scrollContent(distance - (previousDistance ?? distance)) !== 0) {
        const velocity = clamp(getVelocity(), -MAX_BOUNCE_SPEED, MAX_BOUNCE_SPEED);
        stopFling(state);
        state.overscroll.set(withSpring(0, { ...motion.bounceSpring, velocity }));
      }
    },
  );

  const startFling = (velocity: number): void => {
    'worklet';
    const decayCount = Math.log(Math.abs(velocity) / END_SPEED);
    const easing = (progress: number): number => {
      'worklet';
      return (1 - Math.exp(-decayCount * progress)) / (1 - Math.exp(-decayCount));
    };
    const duration = decayCount * TIME_CONSTANT_SECONDS * 1000;
    // Momentum is direct manipulation. With Reduce Motion the animation would jump to its end.
    const config = { duration, easing, reduceMotion: ReduceMotion.Never };
    endDistance.set(flingDistance.get() + velocity * TIME_CONSTANT_SECONDS);
    flingDistance.set(withTiming(endDistance.get(), config, () => isFlinging.set(false)));
    isFlinging.set(true);
  };
  return { startFling, getVelocity };
}
