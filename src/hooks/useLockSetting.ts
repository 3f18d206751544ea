import { useTranslation } from 'react-i18next';
import { authenticateOwner } from '../services/ownerAuthentication';
import { useServices } from '../services/services';
import { updateSettings, useSettingsStore } from '../store/settingsStore';
import { showToast } from '../store/toastStore';
import { useAuthenticationMethod } from './useDeviceQuery';

interface LockSetting {
  isAvailable: boolean;
  isEnabled: boolean;
  /** Turning the lock off asks for authentication. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { t } = useTranslation(['settings', 'common']);
  const { biometrics } = useServices().device;
  const isAvailable = useAuthenticationMethod().data !== null;
  const lockEnabled = useSettingsStore(settings => settings.lockEnabled);
  return {
    isAvailable,
    isEnabled: isAvailable && lockEnabled,
    async setEnabled(isEnabled) {
      const prompt = { title: t('lock.prompt'), cancelLabel: t('common:cancel') };
      if (isEnabled || (await authenticateOwner(biometrics, prompt))) {
        updateSettings({ lockEnabled: isEnabled });
      } else {
        showToast(t('lock.stillOn'));
      }
    },
  };
}
