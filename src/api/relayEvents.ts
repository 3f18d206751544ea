import type { RelayToPhoneMessage, Tab } from '@roamtab/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryClient';

export function updateTabs(client: QueryClient, update: (tabs: Tab[]) => Tab[]): void {
  client.setQueryData<Tab[]>(queryKeys.tabs, tabs => update(tabs ?? []));
}

/** Writes a socket event into the query cache, the one owner of computers and tabs. */
export function applyRelayEvent(client: QueryClient, message: RelayToPhoneMessage): void {
  switch (message.type) {
    case 'hello_ack':
      // These lists have no socket events, and may have changed or failed to load while disconnected.
      void client.invalidateQueries({ queryKey: queryKeys.savedDirectories });
      void client.invalidateQueries({ queryKey: queryKeys.account });
      break;
    case 'computers': {
      const computerIds = new Set(message.computers.map(computer => computer.id));
      client.setQueryData(queryKeys.computers, message.computers);
      client.setQueryData<Tab[]>(queryKeys.tabs, tabs =>
        tabs?.filter(tab => computerIds.has(tab.computerId)),
      );
      break;
    }
    case 'tabs':
      updateTabs(client, tabs => [
        ...tabs.filter(tab => tab.computerId !== message.computerId),
        ...message.tabs,
      ]);
      break;
    case 'state':
      updateTabs(client, tabs =>
        tabs.some(tab => tab.id === message.tabId)
          ? tabs.map(tab => (tab.id === message.tabId ? message.tab : tab))
          : [...tabs, message.tab],
      );
      break;
    case 'tab_closed':
      updateTabs(client, tabs => tabs.filter(tab => tab.id !== message.tabId));
      break;
  }
}
