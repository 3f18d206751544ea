import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < sizes.wideLayoutMinHeight;
}
