import { type ReactElement, type ReactNode, useMemo } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Replaces the safe-area insets of the edges at which `children` do not reach the screen's edge. */
export function InsetsOverride({
  children,
  ...overrides
}: Partial<EdgeInsets> & { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = { ...useSafeAreaInsets(), ...overrides };
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
