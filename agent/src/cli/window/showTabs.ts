import { RequestError } from '../../requestError';
import { fetchTabs } from '../daemonClient';
import { createUsageError } from '../exitCode';
import { getCurrentDirectory, openTab } from '../openTab';
import { isInteractive } from '../prompts';
import { getShortId } from '../tabText';
import { attachWindow } from './attachWindow';
import { showTabMenu } from './tabMenu';
import { getWindowSize } from './windowSize';

export async function requireAttachableWindow(): Promise<void> {
  if (!isInteractive()) {
    throw createUsageError(
      'Attaching needs a terminal. `roamtab run --detach` opens a tab without one.',
    );
  }
  // The variable outlives its tab in programs started there, such as an editor or a tmux server.
  const enclosingTabId = process.env.ROAMTAB_TAB_ID;
  if (enclosingTabId && (await fetchTabs()).some(tab => tab.id === enclosingTabId)) {
    throw new RequestError(
      'nested_use',
      'This is already a Roamtab tab. Press the menu key (Ctrl+\\ by default) to switch tabs or open one,\n' +
        'or use `roamtab run --detach`. If this window is not in a tab, unset ROAMTAB_TAB_ID.',
    );
  }
}

/** The cursor is wherever the tab's program left it, possibly with text below. */
function startNewLine(): void {
  process.stdout.write('\n\x1b[J');
}

/** Attaches this window to a tab, and to others from the menu, until it detaches or its tab closes. */
export async function showTabs(firstTabId: string): Promise<void> {
  let target: { tabId: string; input?: string } = { tabId: firstTabId };
  for (;;) {
    const { tabId, input } = target;
    const shortId = getShortId(tabId);
    const { cause, menuKey } = await attachWindow(tabId, input).finally(startNewLine);
    if (cause === 'tab_closed') {
      console.log(`[Tab ${shortId} closed]`);
      return;
    }
    const tabs = await fetchTabs();
    const choice = await showTabMenu(tabs, tabId, menuKey);
    if (choice.action === 'detach') {
      console.log(`[Detached. Return with: roamtab attach ${shortId}]`);
      return;
    }
    if (choice.action === 'open') {
      const cwd = tabs.find(tab => tab.id === tabId)?.cwd ?? getCurrentDirectory();
      target = { tabId: (await openTab(cwd, null, getWindowSize())).id };
    } else {
      target = choice;
    }
  }
}
