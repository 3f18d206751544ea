import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useNotificationPermission } from '../../hooks/useDeviceQuery';
import { useServices } from '../../services/services';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { sizes, spacing } from '../../theme';
import { Button } from '../shared/Button';
import { SwitchRow } from './SwitchRow';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { systemLinks } = useServices().device;
  const notifyWaiting = useSettingsStore(settings => settings.notifyWaiting);
  const isDenied = useNotificationPermission().data === 'denied';
  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.title')}
        description={t(isDenied ? 'notifications.denied' : 'notifications.description')}
        isOn={notifyWaiting && !isDenied}
        isDisabled={isDenied}
        onChange={isOn => updateSettings({ notifyWaiting: isOn })}
      />
      {isDenied && (
        <Button
          variant="plain"
          label={t('common:openSettings')}
          onPress={() => systemLinks.openSettings().catch(showErrorToast)}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginLeft: sizes.badge + spacing.xs },
});
