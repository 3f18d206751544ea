import type { Tab } from '@roamtab/protocol';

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
  const getSortTimeMs = (tab: Tab): number => Date.parse(tab.waitingSince ?? tab.createdAt);
  return [...tabs].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getSortTimeMs(first) - getSortTimeMs(second),
  );
}
