import type { Tab } from '@roamtab/protocol';
import difference from 'lodash/difference';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabsListener } from '../api/tabs';
import { useServices } from '../services/services';
import { useSettingsStore } from '../store/settingsStore';
import { useVisibleTabStore } from '../store/visibleTabStore';

function getWaitingTabIds(tabs: Tab[]): string[] {
  return tabs.filter(tab => tab.state === 'waiting').map(tab => tab.id);
}

/** Shows the relay's notifications. Removes those, and pushed ones, once a tab is opened or stops waiting. */
export function useLocalNotifications(): void {
  const { relay, device } = useServices();
  const { pushGateway } = device;
  const { t } = useTranslation();

  useEffect(
    () =>
      relay.on('message', message => {
        if (
          message.type !== 'notification' ||
          !useSettingsStore.getState().notifyWaiting ||
          message.tabId === useVisibleTabStore.getState().tabId
        ) {
          return;
        }
        const { kind, computerId, computerName, tabId, directory } = message;
        void pushGateway.showNotification({
          title: t(`notification.${kind}.title`, { computerName }),
          body: t(`notification.${kind}.body`, { computerName, directory }),
          target: { computerId, tabId: kind === 'waiting' ? tabId : null },
        });
      }),
    [relay, pushGateway, t],
  );

  useTabsListener((tabs, previousTabs) => {
    for (const tabId of difference(getWaitingTabIds(previousTabs), getWaitingTabIds(tabs))) {
      void pushGateway.dismissNotifications(tabId);
    }
  });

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
