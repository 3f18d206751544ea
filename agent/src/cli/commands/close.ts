import { fetchTabs, requestIfRunning } from '../daemonClient';
import { findTab, pickTab } from '../selectTab';
import { getShortId } from '../tabText';

export async function closeTabs(idPrefixes: string[]): Promise<void> {
  const tabs = await fetchTabs();
  // Every id is checked first, so that a typing mistake closes nothing.
  const chosenTabs =
    idPrefixes.length > 0
      ? idPrefixes.map(idPrefix => findTab(tabs, idPrefix))
      : [await pickTab(tabs, 'Close which tab?')];
  for (const { id } of new Set(chosenTabs)) {
    await requestIfRunning({ type: 'close', tabId: id });
    console.log(`Closed tab ${getShortId(id)}.`);
  }
}
