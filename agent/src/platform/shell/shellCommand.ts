import { userInfo } from 'node:os';
import { basename } from 'node:path';

import which from 'which';

import { RequestError } from '../../requestError';
import type { ShellOptions } from './shellProcess';
import { POWERSHELL_PROMPT_HOOK } from './windowsProbe';

export interface ShellCommand {
  file: string;
  args: string[];
  env: NodeJS.ProcessEnv;
}

/** These describe the caller's terminal, which the tab outlives. */
const TERMINAL_VARIABLES = ['COLUMNS', 'LINES', 'STY', 'TERMCAP', 'TMUX', 'TMUX_PANE', 'WINDOWID'];

/**
 * Debian's /etc/profile overwrites PATH, which would hide an active virtual environment. bash runs
 * this before its first prompt.
 */
const BASH_PATH_HOOK =
  'if [ -n "${ROAMTAB_CALLER_PATH-}" ]; then ' +
  '[[ :$PATH: == *":$ROAMTAB_CALLER_PATH:"* ]] || PATH=$ROAMTAB_CALLER_PATH:$PATH; ' +
  'unset ROAMTAB_CALLER_PATH; export -n PROMPT_COMMAND; fi';

function createEnvironment({ env: callerEnv, tabId }: ShellOptions): NodeJS.ProcessEnv {
  const env = { ...(callerEnv ?? process.env) };
  for (const name of TERMINAL_VARIABLES) {
    delete env[name];
  }
  return { ...env, TERM: 'xterm-256color', COLORTERM: 'truecolor', ROAMTAB_TAB_ID: tabId };
}

function getPosixCommand(options: ShellOptions): ShellCommand {
  const env = createEnvironment(options);
  const shell = env.SHELL || userInfo().shell || '/bin/sh';
  const file = which.sync(shell, { nothrow: true, path: env.PATH });
  if (file === null) {
    throw new RequestError(
      'shell_failed',
      `The shell ${shell} was not found or is not executable. Check the SHELL variable.`,
    );
  }
  // A service manager sets no locale, and a shell without one garbles non-ASCII input.
  if (!env.LC_ALL && !env.LC_CTYPE && !env.LANG) {
    env.LANG = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  }
  const isLinuxBash = process.platform === 'linux' && basename(file) === 'bash';
  if (isLinuxBash && options.env?.PATH && !env.PROMPT_COMMAND) {
    env.ROAMTAB_CALLER_PATH = options.env.PATH;
    env.PROMPT_COMMAND = BASH_PATH_HOOK;
  }
  return { file, args: ['-l'], env };
}

function getWindowsCommand(options: ShellOptions): ShellCommand {
  const file = which.sync('pwsh', { nothrow: true }) ?? which.sync('powershell', { nothrow: true });
  if (file === null) {
    throw new RequestError('shell_failed', 'Neither pwsh nor powershell was found on PATH.');
  }
  const hook = Buffer.from(POWERSHELL_PROMPT_HOOK, 'utf16le').toString('base64');
  const args = ['-NoLogo', '-NoExit', '-EncodedCommand', hook];
  return { file, args, env: createEnvironment(options) };
}

/** The user's interactive login shell, whose profile completes PATH under a service manager. */
export function getShellCommand(options: ShellOptions): ShellCommand {
  return process.platform === 'win32' ? getWindowsCommand(options) : getPosixCommand(options);
}
