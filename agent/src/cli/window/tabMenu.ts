import type { TabReport } from '@roamtab/protocol';

import { resetRawMode } from '../../platform/rawMode';
import { formatTabLabel } from '../tabText';
import { MenuKeyScanner } from './menuKeyScanner';

const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h\x1b[H\x1b[2J';
const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
const MAX_NUMBERED_TAB_COUNT = 9;
/** Mouse and key release reports can still be on their way, and their digits are no shortcuts. */
const CSI_PATTERN = /\x1b\[[0-?]*[@-~]/g;

export interface MenuChoice {
  action: 'detach' | 'open' | 'attach';
  /** The tab to attach to; the current one for the other actions. */
  tabId: string;
  /** What to type into that tab. */
  input?: string;
}

interface MenuEntry {
  value: MenuChoice;
  label: string;
  /** The character that chooses this entry at once. */
  shortcut?: string;
  hint?: string;
}

function formatMenuKey(menuKey: string): string {
  return `Ctrl+${menuKey.slice(-1).toUpperCase()}`;
}

function createEntries(tabs: TabReport[], currentTabId: string, menuKey: string): MenuEntry[] {
  const tabEntries = tabs.map((tab, index): MenuEntry => {
    const shortcut = index < MAX_NUMBERED_TAB_COUNT ? String(index + 1) : undefined;
    const suffix = tab.id === currentTabId ? '  (this tab)' : '';
    return {
      value: { action: 'attach', tabId: tab.id },
      label: `${shortcut ?? ' '}  ${formatTabLabel(tab)}${suffix}`,
      shortcut,
    };
  });
  const { controlCharacter } = new MenuKeyScanner(menuKey);
  return [
    {
      value: { action: 'detach', tabId: currentTabId },
      label: 'd  Detach',
      hint: 'the tab keeps running',
      shortcut: 'd',
    },
    { value: { action: 'open', tabId: currentTabId }, label: 'n  New tab', shortcut: 'n' },
    ...tabEntries,
    {
      value: { action: 'attach', tabId: currentTabId, input: controlCharacter },
      label: `   Send ${formatMenuKey(menuKey)} to this tab`,
      hint: 'or press it again',
      shortcut: controlCharacter,
    },
  ];
}

/** Asks what the menu key should do. Escape returns to the current tab. */
export async function showTabMenu(
  tabs: TabReport[],
  currentTabId: string,
  menuKey: string,
): Promise<MenuChoice> {
  const { isCancel, select } = await import('@clack/prompts');
  const entries = createEntries(tabs, currentTabId, menuKey);
  const shortcutController = new AbortController();
  let shortcutChoice: MenuChoice | undefined;
  const handleChunk = (chunk: Buffer): void => {
    const character = chunk.toString().replace(CSI_PATTERN, '').charAt(0).toLowerCase();
    shortcutChoice ??= entries.find(({ shortcut }) => shortcut === character)?.value;
    if (shortcutChoice) {
      shortcutController.abort();
    }
  };

  process.stdout.write(ENTER_ALTERNATE_SCREEN);
  process.stdin.on('data', handleChunk);
  const choice = await select({
    message: 'Roamtab (Esc goes back)',
    options: entries,
    signal: shortcutController.signal,
  });
  process.stdin.off('data', handleChunk);
  // The prompt has left raw mode.
  resetRawMode();
  process.stdout.write(LEAVE_ALTERNATE_SCREEN);
  return shortcutChoice ?? (isCancel(choice) ? { action: 'attach', tabId: currentTabId } : choice);
}
