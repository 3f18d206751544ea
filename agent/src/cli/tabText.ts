import { homedir } from 'node:os';
import path from 'node:path';

import type { TabReport } from '@roamtab/protocol';

const SHORT_ID_LENGTH = 6;

/** An `exited` tab is a shell at its prompt, which is no failure. */
export const STATE_LABELS = { running: 'running', waiting: 'waiting', exited: 'idle' } as const;

export function getShortId(tabId: string): string {
  return tabId.slice(0, SHORT_ID_LENGTH);
}

/** Programs choose titles and directory names; neither may send escape sequences to this terminal. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function formatDirectory(directory: string): string {
  const home = homedir();
  const isUnderHome = directory === home || directory.startsWith(home + path.sep);
  return removeControlCharacters(isUnderHome ? `~${directory.slice(home.length)}` : directory);
}

export function formatTabCount(tabCount: number): string {
  return tabCount === 1 ? '1 tab' : `${tabCount} tabs`;
}

export function formatTabLabel(tab: TabReport): string {
  const marker = tab.state === 'waiting' ? '  ● Waiting for you' : '';
  return `${getShortId(tab.id)}  ${removeControlCharacters(tab.title)}  ${formatDirectory(tab.cwd)}${marker}`;
}
