import ExternalLink from 'lucide-react-native/icons/external-link';
import Monitor from 'lucide-react-native/icons/monitor';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../services/services';
import { getUrlHost, isLocalUrl } from '../../services/webAddress';
import { isWebUrl } from '../../terminal/links/urlPattern';
import { createThemedStyles } from '../../theme';
import { EmptyState } from '../shared/EmptyState';
import { ErrorState } from '../shared/ErrorState';
import { IconButton } from '../shared/IconButton';
import { Overlay } from '../shared/Overlay';
import { CompactHeader } from './CompactHeader';
import { ProgressBar } from './ProgressBar';

interface InAppBrowserProps {
  url: string;
  computerName: string;
  onClose(): void;
}

function BrowserPage({ url: initialUrl, computerName, onClose }: InAppBrowserProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { BrowserView, systemLinks } = useServices().device;
  // `sourceUrl` is what the view was told to load; `url` follows its redirects and links.
  const [sourceUrl, setSourceUrl] = useState(initialUrl);
  const [url, setUrl] = useState(initialUrl);
  const [percentage, setPercentage] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const host = getUrlHost(url);
  const isLocal = isLocalUrl(url);

  useEffect(() => Keyboard.dismiss(), []);

  function shouldLoadUrl(nextUrl: string): boolean {
    // A sign-in page that redirects to localhost gets the explanation, not a failed load.
    if (isLocalUrl(nextUrl)) {
      setUrl(nextUrl);
      return false;
    }
    return isWebUrl(nextUrl);
  }

  function reloadPage(): void {
    setSourceUrl(url);
    setPercentage(0);
    setHasFailed(false);
  }

  function renderContent(): ReactElement {
    if (isLocal) {
      return (
        <ScrollView contentContainerStyle={styles.message}>
          <EmptyState
            icon={Monitor}
            title={t('browser.localTitle', { computerName })}
            message={t('browser.localMessage', { host })}
            action={{ label: t('common:done'), onPress: onClose }}
          />
        </ScrollView>
      );
    }
    if (hasFailed) {
      return (
        <ScrollView contentContainerStyle={styles.message}>
          <ErrorState
            title={t('browser.failedTitle')}
            message={t('browser.failedMessage')}
            onRetry={reloadPage}
          />
        </ScrollView>
      );
    }
    return (
      <>
        <BrowserView
          url={sourceUrl}
          style={styles.page}
          shouldLoadUrl={shouldLoadUrl}
          onUrlChange={nextUrl => isWebUrl(nextUrl) && setUrl(nextUrl)}
          onProgress={progress => setPercentage(Math.round(progress * 100))}
          onError={() => setHasFailed(true)}
        />
        {percentage < 100 && (
          <View style={styles.progress}>
            <ProgressBar label={t('browser.progress')} percentage={percentage} />
          </View>
        )}
      </>
    );
  }

  return (
    <View
      role="dialog"
      aria-label={t('browser.title')}
      style={[styles.page, { paddingBottom: insets.bottom }]}
    >
      <CompactHeader
        title={host}
        detail={url}
        leadingAction={<IconButton icon={X} label={t('common:close')} onPress={onClose} />}
        actions={
          <IconButton
            icon={ExternalLink}
            variant="plain"
            label={t('browser.openExternally')}
            isDisabled={isLocal}
            onPress={() => void systemLinks.openInBrowser(url).catch(showErrorToast)}
          />
        }
      />
      <View style={[styles.page, { marginLeft: insets.left, marginRight: insets.right }]}>
        {renderContent()}
      </View>
    </View>
  );
}

export function InAppBrowser(props: InAppBrowserProps): ReactElement {
  // The keyboard does not resize an edge-to-edge Android window. iOS's web view avoids it itself.
  return (
    <Overlay onDismiss={props.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={StyleSheet.absoluteFill}
      >
        <BrowserPage {...props} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  message: { flexGrow: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
