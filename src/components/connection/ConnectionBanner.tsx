import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../store/connectionStore';
import { Banner } from '../shared/Banner';

/** Says why the connection is not live. Renders nothing while it is. */
export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { relay } = useServices();
  const { status, attempt, outdatedProgram } = useConnectionStore();
  const retryProps = {
    tone: 'error',
    action: { label: t('retry'), onPress: () => relay.openConnection() },
    style,
  } as const;
  switch (status) {
    case 'live':
      return null;
    case 'reconnecting':
      return <Banner isBusy message={t('connection.reconnecting', { attempt })} style={style} />;
    case 'offline':
      return <Banner icon={WifiOff} message={t('connection.offline')} {...retryProps} />;
    case 'incompatible':
      return (
        <Banner
          icon={CircleArrowUp}
          message={t(`connection.outdated.${outdatedProgram}`)}
          {...retryProps}
        />
      );
    case 'idle':
    case 'connecting':
    case 'unauthorised':
      return <Banner isBusy tone="accent" message={t('connection.connecting')} style={style} />;
  }
}
