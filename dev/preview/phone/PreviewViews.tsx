import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BlurViewProps, BrowserViewProps } from '../../../src/services/deviceServices';

/** A site that forbids framing stays blank here, unlike in a phone's web view. */
export function FakeWebView({ url, style, onProgress, onError }: BrowserViewProps): ReactElement {
  return (
    <View testID="browser-view" style={style}>
      <iframe
        title="In-app browser"
        src={url}
        sandbox="allow-scripts allow-forms"
        referrerPolicy="no-referrer"
        style={{ flex: 1, border: 0, background: 'white', colorScheme: 'light' }}
        onLoad={() => onProgress(1)}
        onError={onError}
      />
    </View>
  );
}

export function FakeBackdropBlurView({ style }: BlurViewProps): ReactElement {
  return (
    <View testID="blur-view" style={style}>
      <div style={{ flex: 1, backdropFilter: 'blur(24px)' }} />
    </View>
  );
}
