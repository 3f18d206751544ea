import { fetchTabs } from '../daemonClient';
import { findTab, pickTab } from '../selectTab';
import { requireAttachableWindow, showTabs } from '../window/showTabs';

export async function attachTab(idPrefix: string | undefined): Promise<void> {
  await requireAttachableWindow();
  const tabs = await fetchTabs();
  const onlyTab = tabs.length === 1 ? tabs[0] : undefined;
  const tab =
    idPrefix === undefined
      ? (onlyTab ?? (await pickTab(tabs, 'Attach to which tab?')))
      : findTab(tabs, idPrefix);
  await showTabs({ tabId: tab.id });
}
