import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../services/services';
import { sizes } from '../../theme';
import type { NavigatorProps } from './location';
import { StackNavigator } from './StackNavigator';
import { WideLayout } from './WideLayout';

export function AdaptiveNavigator(props: NavigatorProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isTablet } = useServices().device.deviceInfo;
  const isWide = width >= sizes.wideLayoutMinWidth || (isTablet && width > height);
  return isWide ? <WideLayout {...props} /> : <StackNavigator {...props} />;
}
