import type { ListedTab } from '../../daemon/messages';
import { fetchTabs } from '../daemonClient';
import { formatDirectory, getShortId, removeControlCharacters, STATE_LABELS } from '../tabText';

const HEADINGS = ['ID', 'STATE', 'ACTIVE', 'WINDOWS', 'FOLDER', 'TITLE'];
const TIME_UNITS = [
  ['d', 86_400],
  ['h', 3600],
  ['min', 60],
] as const;

function formatAge(time: string): string {
  const ageSeconds = (Date.now() - Date.parse(time)) / 1000;
  const unit = TIME_UNITS.find(([, unitSeconds]) => ageSeconds >= unitSeconds);
  return unit ? `${Math.floor(ageSeconds / unit[1])} ${unit[0]} ago` : 'just now';
}

function getCells(tab: ListedTab): string[] {
  return [
    getShortId(tab.id),
    STATE_LABELS[tab.state],
    formatAge(tab.lastActivityAt),
    String(tab.windowCount),
    formatDirectory(tab.cwd),
    removeControlCharacters(tab.title),
  ];
}

async function formatTable(rows: string[][]): Promise<string> {
  const { default: getWidth } = await import('fast-string-width');
  const widths = HEADINGS.map((_, index) =>
    Math.max(...rows.map(row => getWidth(row[index] ?? ''))),
  );
  const formatRow = (row: string[]): string =>
    row
      .map((cell, index) => cell + ' '.repeat((widths[index] ?? 0) - getWidth(cell)))
      .join('  ')
      .trimEnd();
  return rows.map(formatRow).join('\n');
}

export async function listTabs({ json }: { json?: boolean }): Promise<void> {
  const tabs = await fetchTabs();
  if (json) {
    console.log(JSON.stringify(tabs, null, 2));
  } else if (tabs.length === 0) {
    console.log('No tabs are open. `roamtab` opens one.');
  } else {
    console.log(await formatTable([HEADINGS, ...tabs.map(getCells)]));
  }
}
