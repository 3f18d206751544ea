import type { Computer } from '@roamtab/protocol';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenStream } from '../../services/screen/screenStream';
import { useIsLive } from '../../store/connectionStore';
import { spacing, useTheme } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Banner } from '../shared/Banner';
import { EmptyState } from '../shared/EmptyState';

interface TerminalStatusProps {
  computer: Computer;
  stream: ScreenStream;
}

/** Lies over the grid whenever what it shows may be stale, and says why. */
export function TerminalStatus({ computer, stream }: TerminalStatusProps): ReactElement | null {
  const { t } = useTranslation(['terminal', 'common']);
  const { colors } = useTheme();
  const isLive = useIsLive();
  const isCurrent = useStore(stream.store, state => state.isCurrent);
  const hasScreen = useStore(stream.store, state => state.screen !== null);
  const offlineTitle = t('computerOffline.title', { computerName: computer.name });

  if (!isLive) {
    return <ConnectionBanner style={styles.banner} />;
  }
  if (!computer.online && !hasScreen) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
        <EmptyState
          icon={MonitorOff}
          tone="textMuted"
          title={offlineTitle}
          message={t('computerOffline.message')}
        />
      </View>
    );
  }
  if (!computer.online) {
    return <Banner icon={MonitorOff} message={offlineTitle} style={styles.banner} />;
  }
  return isCurrent ? null : (
    <Banner
      isBusy
      tone="accent"
      message={t('common:connection.connecting')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: spacing.xs, left: spacing.xs, right: spacing.xs },
});
