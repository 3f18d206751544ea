import type { RelayToPhoneMessage, Tab, TabsMessage } from '@roamtab/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryClient';

export function updateTabs(client: QueryClient, updateList: (tabs: Tab[]) => Tab[]): void {
  client.setQueryData<Tab[]>(queryKeys.tabs, tabs => updateList(tabs ?? []));
}

/** Keeps the indexes where it can: the cache compares by index, and copies each tab that has moved. */
function replaceComputerTabs(allTabs: Tab[], { computerId, tabs }: TabsMessage): Tab[] {
  const startIndex = allTabs.findIndex(tab => tab.computerId === computerId);
  const result = allTabs.filter(tab => tab.computerId !== computerId);
  result.splice(startIndex < 0 ? result.length : startIndex, 0, ...tabs);
  return result;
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
      updateTabs(client, tabs => replaceComputerTabs(tabs, message));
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
