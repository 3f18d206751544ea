import type { Tab } from '@roamtab/protocol';
import { useComputers } from '../api/computers';
import { useSelectedTabs } from '../api/tabs';
import { sortTabs } from '../services/tabOrder';

function selectWaitingTabs(tabs: Tab[]): Tab[] {
  return sortTabs(tabs.filter(tab => tab.state === 'waiting'));
}

/** The waiting tabs that can be answered now, which excludes those of offline computers. */
export function useWaitingTabs(): Tab[] {
  const computers = useComputers().data ?? [];
  const waitingTabs = useSelectedTabs(selectWaitingTabs).data ?? [];
  const onlineIds = new Set(computers.filter(computer => computer.online).map(({ id }) => id));
  return waitingTabs.filter(tab => onlineIds.has(tab.computerId));
}
