import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BlurViewProps, BrowserViewProps } from '../../src/services/deviceServices';

/** Loads nothing. A test raises its events with `fireEvent(view, 'progress', 1)` and the like. */
export function FakeBrowserView({ url, style }: BrowserViewProps): ReactElement {
  return <View testID="browser-view" aria-label={url} style={style} />;
}

export function FakeBlurView({ style }: BlurViewProps): ReactElement {
  return <View testID="blur-view" style={style} />;
}
