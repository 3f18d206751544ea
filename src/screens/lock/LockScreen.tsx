import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import type { LockState } from '../../store/lockStore';
import { sizes, spacing } from '../../theme';

const METHOD_ICONS = { face: ScanFace, fingerprint: FingerprintPattern, passcode: Lock };

type LockScreenProps = Pick<
  LockState,
  'method' | 'isAuthenticating' | 'hasFailed' | 'requestUnlock'
>;

export function LockScreen({
  method,
  isAuthenticating,
  hasFailed,
  requestUnlock,
}: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        isFullScreen
        icon={METHOD_ICONS[method ?? 'passcode']}
        tone={hasFailed ? 'error' : 'accent'}
        title={t('lock.title')}
        message={t(hasFailed ? 'lock.failed' : 'lock.message')}
      >
        <View style={styles.actions}>
          <Button
            label={t('lock.unlock')}
            isBusy={isAuthenticating}
            onPress={() => requestUnlock()}
          />
          {(method === 'face' || method === 'fingerprint') && (
            <Button
              variant="plain"
              label={t('lock.usePasscode')}
              isDisabled={isAuthenticating}
              onPress={() => requestUnlock({ shouldUsePasscode: true })}
            />
          )}
        </View>
      </EmptyState>
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: sizes.choiceMaxWidth,
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
