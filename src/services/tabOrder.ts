import type { Tab } from '@roamtab/protocol';
import sortBy from 'lodash/sortBy';

function getRank(tab: Tab): number {
  if (tab.state !== 'waiting') {
    return 2;
  }
  return tab.prompt?.isQuestion ? 0 : 1;
}

/**
 * Questions come first, then idle prompts, each by longest wait. The other tabs keep their opening
 * order: sorting them by activity would move rows under the user's finger.
 */
export function sortTabs(tabs: readonly Tab[]): Tab[] {
  return sortBy(tabs, getRank, tab => Date.parse(tab.waitingSince ?? tab.createdAt));
}
