import { accessSync, constants } from 'node:fs';
import { parse, sep } from 'node:path';

import { spawn, type IPty } from 'node-pty';

import { RequestError } from '../../requestError';
import { PosixShell } from './posixShell';
import { getShellCommand, type ShellCommand } from './shellCommand';
import type { ShellOptions, ShellProcess } from './shellProcess';
import { WindowsShell } from './windowsShell';

/** node-pty reports a bad directory only as output of a child that exits at once. */
function checkDirectory(path: string): void {
  try {
    // The trailing separator makes a regular file fail.
    accessSync(path + sep, constants.X_OK);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'EACCES'
      ? new RequestError('permission_denied', `No permission to open ${path}`)
      : new RequestError('directory_not_found', `Folder not found: ${path}`);
  }
}

function spawnPty({ file, args, env }: ShellCommand, { cwd, size }: ShellOptions): IPty {
  try {
    return spawn(file, args, { cwd, env, ...size });
  } catch (error) {
    throw new RequestError('shell_failed', `${file} did not start: ${(error as Error).message}`);
  }
}

export function spawnShell(options: ShellOptions): ShellProcess {
  checkDirectory(options.cwd);
  const command = getShellCommand(options);
  const pty = spawnPty(command, options);
  const shellName = parse(command.file).name;
  return process.platform === 'win32'
    ? new WindowsShell(pty, shellName)
    : new PosixShell(pty, shellName);
}
