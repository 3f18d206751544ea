import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useSettingsStore } from '../store/settingsStore';
import { useVisibleTabStore } from '../store/visibleTabStore';

/** Shows the relay's notifications, and removes each once its tab is opened, answered or closed. */
export function useLocalNotifications(): void {
  const { relay, device } = useServices();
  const { pushGateway } = device;
  const { t } = useTranslation();

  useEffect(() => {
    const waitingTabIds = new Set<string>();
    return relay.on('message', message => {
      if (message.type === 'notification') {
        const { kind, computerId, computerName, tabId, directory } = message;
        if (
          !useSettingsStore.getState().notifyWaiting ||
          tabId === useVisibleTabStore.getState().tabId
        ) {
          return;
        }
        if (kind === 'waiting') {
          waitingTabIds.add(tabId);
        }
        void pushGateway.showNotification({
          title: t(`notification.${kind}.title`, { computerName }),
          body: t(`notification.${kind}.body`, { computerName, directory }),
          target: { computerId, tabId: kind === 'waiting' ? tabId : null },
        });
      } else if (
        message.type === 'tab_closed' ||
        (message.type === 'state' && message.state !== 'waiting')
      ) {
        if (waitingTabIds.delete(message.tabId)) {
          void pushGateway.dismissNotifications(message.tabId);
        }
      }
    });
  }, [relay, pushGateway, t]);

  useEffect(
    () =>
      useVisibleTabStore.subscribe(({ tabId }) => {
        if (tabId !== null) {
          void pushGateway.dismissNotifications(tabId);
        }
      }),
    [pushGateway],
  );
}
