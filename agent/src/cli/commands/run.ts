import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { formatCommandLine } from '../../platform/commandLine';
import { getCurrentDirectory, openTab } from '../openTab';
import { requireAttachableWindow, showTabs } from '../window/showTabs';
import { getWindowSize } from '../window/windowSize';

interface RunOptions {
  detach?: boolean;
  cwd?: string;
}

function resolveWorkingDirectory(cwd = '.'): string {
  // Shells leave the tilde alone in `--cwd=~/project` and inside quotes.
  const expandedPath = cwd.replace(/^~(?=$|[/\\])/, () => homedir());
  return path.resolve(path.isAbsolute(expandedPath) ? '' : getCurrentDirectory(), expandedPath);
}

/** A single argument is a whole command line, as in `'make && make test'`, unless it is a path. */
function getLaunchCommand(args: string[], cwd: string): string {
  const [firstArgument = ''] = args;
  const isPath = /[/\\]/.test(firstArgument) && existsSync(path.resolve(cwd, firstArgument));
  return args.length > 1 || isPath ? formatCommandLine(args) : firstArgument;
}

export async function runTab(command: string[], options: RunOptions): Promise<void> {
  const cwd = resolveWorkingDirectory(options.cwd);
  const launchCommand = getLaunchCommand(command, cwd) || null;
  if (options.detach) {
    console.log((await openTab(cwd, launchCommand, undefined)).id);
    return;
  }
  await requireAttachableWindow();
  const tab = await openTab(cwd, launchCommand, getWindowSize());
  await showTabs({ tabId: tab.id, isNew: true });
}
