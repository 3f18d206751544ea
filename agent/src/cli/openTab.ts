import type { TabReport } from '@roamtab/protocol';

import type { GridSize } from '../platform/shell/shellProcess';
import { RequestError } from '../requestError';
import { sendRequest } from './daemonClient';
import { connectOrStartDaemon } from './startDaemon';

export function getCurrentDirectory(): string {
  try {
    return process.cwd();
  } catch {
    throw new RequestError('directory_not_found', 'The current folder no longer exists.');
  }
}

/** Opens a tab with this process's environment. */
export async function openTab(
  cwd: string,
  launchCommand: string | null,
  size: GridSize | undefined,
): Promise<TabReport> {
  const channel = await connectOrStartDaemon();
  return sendRequest(channel, { type: 'open', cwd, launchCommand, env: process.env, size });
}
