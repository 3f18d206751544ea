import { RequestError } from '../../requestError';
import { fetchTabs } from '../daemonClient';
import { createUsageError } from '../exitCode';
import { getCurrentDirectory, openTab } from '../openTab';
import { isInteractive } from '../prompts';
import { getShortId } from '../tabText';
import { attachWindow } from './attachWindow';
import { withRawTerminal } from './rawTerminal';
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

/** Returns the line to print once the window has left its last tab. */
async function switchBetweenTabs(firstTabId: string): Promise<string> {
  let target: { tabId: string; input?: string } = { tabId: firstTabId };
  for (;;) {
    const { tabId, input } = target;
    const { cause, menuKey } = await attachWindow(tabId, input);
    if (cause === 'tab_closed') {
      return `[Tab ${getShortId(tabId)} closed]`;
    }
    const tabs = await fetchTabs();
    const choice = await showTabMenu(tabs, tabId, menuKey);
    if (choice.action === 'detach') {
      return `[Detached. Return with: roamtab attach ${getShortId(tabId)}]`;
    }
    if (choice.action === 'open') {
      const cwd = tabs.find(tab => tab.id === tabId)?.cwd ?? getCurrentDirectory();
      target = { tabId: (await openTab(cwd, null, getWindowSize())).id };
    } else {
      target = choice;
    }
  }
}

/** Attaches this window to a tab, and to others from the menu, until it detaches or its tab closes. */
export async function showTabs(firstTabId: string): Promise<void> {
  console.log(await withRawTerminal(() => switchBetweenTabs(firstTabId)));
}
