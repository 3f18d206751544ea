import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface DockPosition {
  /** How much of the grid the keyboard and the grown dock hide. */
  coveredHeight: SharedValue<number>;
  dockStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onDockLayout(event: LayoutChangeEvent): void;
}

/**
 * Lifts the dock (keypad and composer) with the keyboard. The grid keeps the space above
 * `restingHeight` throughout, so neither the keyboard nor a prompt resizes the PTY. Without
 * `isLifted` the keyboard covers the dock.
 */
export function useDockPosition(restingHeight: number, isLifted: boolean): DockPosition {
  const bottomInset = useSafeAreaInsets().bottom;
  // Negative while the keyboard is open.
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const dockHeight = useSharedValue(0);
  // The keyboard covers the bottom inset, so the dock's padding for it slides underneath.
  const liftHeight = useDerivedValue(() =>
    isLifted ? Math.max(0, -keyboardOffset.get() - bottomInset) : 0,
  );
  return {
    coveredHeight: useDerivedValue(() => {
      const dockTop = liftHeight.get() + dockHeight.get();
      return Math.max(dockTop, -keyboardOffset.get(), restingHeight) - restingHeight;
    }),
    dockStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateY: -liftHeight.get() }],
    })),
    onDockLayout: event => dockHeight.set(Math.round(event.nativeEvent.layout.height)),
  };
}
