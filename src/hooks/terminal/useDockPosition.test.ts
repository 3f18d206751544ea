import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';
import { useDockPosition } from './useDockPosition';

const RESTING_HEIGHT = 100;

test.each([
  { keyboardHeight: 0, dockHeight: 150, isLifted: true, expected: 50 },
  { keyboardHeight: 200, dockHeight: 100, isLifted: true, expected: 200 },
  { keyboardHeight: 200, dockHeight: 50, isLifted: true, expected: 150 },
  { keyboardHeight: 200, dockHeight: 150, isLifted: false, expected: 100 },
])(
  'a $keyboardHeight dp keyboard and a $dockHeight dp dock with isLifted $isLifted cover $expected dp',
  async ({ keyboardHeight, dockHeight, isLifted, expected }) => {
    jest
      .mocked(useReanimatedKeyboardAnimation)
      .mockReturnValue({ height: makeMutable(-keyboardHeight) });
    const { result } = renderHook(() => useDockPosition(RESTING_HEIGHT, isLifted));

    act(() => result.current.onDockLayout({ nativeEvent: { layout: { height: dockHeight } } }));

    await waitFor(() => expect(result.current.coveredHeight.get()).toBe(expected));
  },
);
