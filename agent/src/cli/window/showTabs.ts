import { RequestError } from '../../requestError';
import { fetchTabs } from '../daemonClient';
import { createUsageError } from '../exitCode';
import { getCurrentDirectory, openTab } from '../openTab';
import { isInteractive } from '../prompts';
import { getShortId } from '../tabText';
import { type AttachTarget, attachWindow } from './attachWindow';
import { withRawTerminal } from './rawTerminal';
import { showTabMenu } from './tabMenu';
import { getWindowSize } from './windowSize';

interface Target extends AttachTarget {
  /** True if this command has just opened the tab. */
  isNew?: boolean;
}

function createShellEndedError(): RequestError {
  return new RequestError(
    'shell_failed',
    'The shell ended as soon as it started. Check the SHELL variable and your profile.',
  );
}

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
      [
        'This is already a Roamtab tab.',
        'To switch tabs or open one, press the menu key (Ctrl+\\ by default).',
        'To open one in the background, use `roamtab run --detach`.',
        'If this window is not in a tab, unset ROAMTAB_TAB_ID.',
      ].join('\n'),
    );
  }
}

/** Returns the line to print once the window has left its last tab. */
async function switchBetweenTabs(firstTarget: Target): Promise<string> {
  let target = firstTarget;
  for (;;) {
    const { tabId } = target;
    const { cause, menuKey } = await attachWindow(target).catch(error => {
      throw target.isNew && error.code === 'not_found' ? createShellEndedError() : error;
    });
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
      target = { tabId: (await openTab(cwd, null, getWindowSize())).id, isNew: true };
    } else {
      target = { ...choice, isReturning: choice.tabId === tabId };
    }
  }
}

/** Attaches this window to a tab, and to others from the menu, until it detaches or its tab closes. */
export async function showTabs(firstTarget: Target): Promise<void> {
  console.log(await withRawTerminal(() => switchBetweenTabs(firstTarget)));
}
