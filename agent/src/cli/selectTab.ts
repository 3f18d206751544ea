import type { TabReport } from '@roamtab/protocol';

import { RequestError } from '../requestError';
import { createUsageError } from './exitCode';
import { askUser } from './prompts';
import { formatTabLabel } from './tabText';

/** The tab whose id starts with `idPrefix`. */
export function findTab(tabs: TabReport[], idPrefix: string): TabReport {
  const prefix = idPrefix.trim().toLowerCase();
  const [tab, otherTab] = tabs.filter(({ id }) => prefix !== '' && id.startsWith(prefix));
  if (!tab) {
    throw new RequestError(
      'not_found',
      `No tab has the id "${idPrefix}". \`roamtab list\` shows them.`,
    );
  }
  if (otherTab) {
    throw createUsageError(`Several ids start with "${idPrefix}". Type more of it.`);
  }
  return tab;
}

export async function pickTab(tabs: TabReport[], message: string): Promise<TabReport> {
  if (tabs.length === 0) {
    throw new RequestError('not_found', 'No tabs are open. `roamtab` opens one.');
  }
  return askUser("Give a tab's id. `roamtab list` shows them.", ({ select }) =>
    select({
      message,
      options: tabs.map(tab => ({ value: tab, label: formatTabLabel(tab) })),
      initialValue: tabs.find(tab => tab.state === 'waiting'),
    }),
  );
}
