import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BrowserViewProps } from '../services/deviceServices';

// The library hands any address outside this list to another app without asking `shouldLoadUrl`.
const ALL_ORIGINS = ['*'];

export function BrowserView({
  url,
  style,
  shouldLoadUrl,
  onUrlChange,
  onProgress,
  onError,
}: BrowserViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      // No cookie outlives the page, so none is left for the next account.
      incognito
      allowsBackForwardNavigationGestures
      mediaCapturePermissionGrantType="deny"
      // A link with target="_blank" then loads in place, where its address is checked and shown.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || shouldLoadUrl(request.url)
      }
      onNavigationStateChange={navigation => onUrlChange(navigation.url)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      // The app draws its own error state.
      renderError={() => <View />}
    />
  );
}
