import type { Computer } from '@roamtab/protocol';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenStream } from '../../services/screen/screenStream';
import { useIsLive } from '../../store/connectionStore';
import { darkTheme, spacing, ThemeOverride } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Banner } from '../shared/Banner';
import { EmptyState } from '../shared/EmptyState';

interface TerminalStatusProps {
  computer: Computer;
  stream: ScreenStream;
  /** Reports 0 when there is no banner. */
  onBannerHeightChange(height: number): void;
}

/** Lies over the grid whenever what it shows may be stale, and says why. */
export function TerminalStatus({
  computer,
  stream,
  onBannerHeightChange,
}: TerminalStatusProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const isLive = useIsLive();
  const isCurrent = useStore(stream.store, state => state.isCurrent);
  const hasScreen = useStore(stream.store, state => state.screen !== null);
  const offlineTitle = t('computerOffline.title', { computerName: computer.name });

  function renderBanner(): ReactElement | false {
    if (!isLive) {
      return <ConnectionBanner style={styles.banner} />;
    }
    if (!computer.online) {
      return hasScreen && <Banner icon={MonitorOff} message={offlineTitle} style={styles.banner} />;
    }
    const message = t('common:connection.connecting');
    return !isCurrent && <Banner isBusy tone="accent" message={message} style={styles.banner} />;
  }

  return (
    <ThemeOverride value={darkTheme}>
      <View onLayout={event => onBannerHeightChange(event.nativeEvent.layout.height)}>
        {renderBanner()}
      </View>
      {isLive && !computer.online && !hasScreen && (
        <EmptyState
          icon={MonitorOff}
          tone="textMuted"
          title={offlineTitle}
          message={t('computerOffline.message')}
        />
      )}
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.xs } });
