import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePushToken, sendPushToken } from '../api/push';
import { useServices } from '../services/services';
import { useIsLive } from '../store/connectionStore';
import { updateSettings, useSettingsStore } from '../store/settingsStore';
import { useAppPhase } from './useAppPhase';
import { useNotificationPermission } from './useDeviceQuery';

/** Keeps the relay's copy of the push token current. A failure is retried at the next connection. */
function usePushToken(isEnabled: boolean | undefined): void {
  const { device, session } = useServices();
  const { i18n } = useTranslation();
  const isLive = useIsLive();
  const { mutate: syncToken } = useMutation({
    scope: { id: 'pushToken' },
    async mutationFn(shouldRegister: boolean) {
      const pushToken = shouldRegister ? await device.pushGateway.register() : null;
      if (pushToken) {
        await sendPushToken(session, pushToken, i18n.language);
      } else if (!shouldRegister && useSettingsStore.getState().pushToken) {
        await deletePushToken(session);
      } else {
        return;
      }
      updateSettings({ pushToken });
    },
  });
  useEffect(() => {
    if (isLive && isEnabled !== undefined) {
      syncToken(isEnabled);
    }
  }, [isLive, isEnabled, syncToken]);
}

function useBackgroundConnection(isEnabled: boolean): void {
  const { pushGateway } = useServices().device;
  const { t } = useTranslation();
  const isActive = useAppPhase() === 'active';
  useEffect(() => {
    // Android starts a foreground service only for an app in front, and may have stopped it since.
    if (isEnabled && isActive) {
      void pushGateway.startBackgroundConnection({
        title: t('notification.background.title'),
        body: t('notification.background.body'),
      });
    }
  }, [isEnabled, isActive, pushGateway, t]);
  useEffect(
    () => (isEnabled ? () => void pushGateway.stopBackgroundConnection() : undefined),
    [isEnabled, pushGateway],
  );
}

/** `canPrompt` is false while the permission dialog would collide with the lock's prompt. */
export function useNotificationRegistration(canPrompt: boolean): void {
  const { pushGateway } = useServices().device;
  const notifyWaiting = useSettingsStore(settings => settings.notifyWaiting);
  const { data: permission, refetch } = useNotificationPermission();

  useEffect(() => {
    if (canPrompt && notifyWaiting && permission === 'undetermined') {
      void pushGateway.register().then(() => refetch());
    }
  }, [canPrompt, notifyWaiting, permission, pushGateway, refetch]);

  const isEnabled = permission && notifyWaiting && permission === 'granted';
  usePushToken(isEnabled);
  useBackgroundConnection(isEnabled ?? false);
}
