import type { TabReport } from '@roamtab/protocol';

import { formatTabLabel } from '../tabText';
import { MenuKeyScanner } from './menuKeyScanner';

const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h\x1b[H\x1b[2J';
const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
const MAX_NUMBERED_TAB_COUNT = 9;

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
  const handleKeypress = (character: string | undefined): void => {
    shortcutChoice ??= entries.find(
      ({ shortcut }) => shortcut && shortcut === character?.toLowerCase(),
    )?.value;
    if (shortcutChoice) {
      shortcutController.abort();
    }
  };

  process.stdout.write(ENTER_ALTERNATE_SCREEN);
  process.stdin.on('keypress', handleKeypress);
  const choice = await select({
    message: 'Roamtab (Esc goes back)',
    options: entries,
    signal: shortcutController.signal,
  });
  process.stdin.off('keypress', handleKeypress);
  process.stdout.write(LEAVE_ALTERNATE_SCREEN);
  return shortcutChoice ?? (isCancel(choice) ? { action: 'attach', tabId: currentTabId } : choice);
}
