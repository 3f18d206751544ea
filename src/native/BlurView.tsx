import { BlurView as NativeBlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import type { BlurViewProps } from '../services/deviceServices';

const BLUR_AMOUNT = 24;

export function BlurView({ isDark, style }: BlurViewProps): ReactElement {
  return (
    <NativeBlurView blurType={isDark ? 'dark' : 'light'} blurAmount={BLUR_AMOUNT} style={style} />
  );
}
