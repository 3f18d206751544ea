import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AgentStatus, ListedTab } from '../../agent/src/daemon/messages';
import { TerminalWindow } from './TerminalWindow';

export const ENTRY_FILE = path.resolve(__dirname, '../../agent/dist/roamtab.js');
export const TAB_PROMPT = 'tab$';

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** A computer with an empty home and its own background process, driven through the built command. */
export class Desktop {
  readonly homeDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'roamtab-')));
  readonly stateDirectory: string;
  readonly environment: NodeJS.ProcessEnv;
  private readonly windows: TerminalWindow[] = [];

  constructor(stateDirectoryName = 'state') {
    this.stateDirectory = path.join(this.homeDirectory, stateDirectoryName);
    this.environment = {
      PATH: `${path.join(this.homeDirectory, 'bin')}:${process.env.PATH}`,
      HOME: this.homeDirectory,
      SHELL: '/bin/bash',
      TERM: 'xterm-256color',
      LANG: 'C.UTF-8',
      BASH_SILENCE_DEPRECATION_WARNING: '1',
      ROAMTAB_STATE_DIRECTORY: this.stateDirectory,
    };
    this.writeFile(
      '.bash_profile',
      `PS1='${TAB_PROMPT} '\nunset PROMPT_COMMAND HISTFILE\nPATH=~/bin:$PATH\n`,
    );
    this.installProgram('roamtab', `exec '${process.execPath}' '${ENTRY_FILE}' "$@"`);
    // The computer that runs the tests may sleep as usual.
    for (const name of ['systemd-inhibit', 'caffeinate']) {
      this.installProgram(name, 'touch ~/inhibited; cat; rm -f ~/inhibited');
    }
  }

  getPath(name: string): string {
    return path.join(this.homeDirectory, name);
  }

  writeFile(name: string, text: string, mode = 0o600): void {
    mkdirSync(path.dirname(this.getPath(name)), { recursive: true });
    writeFileSync(this.getPath(name), text, { mode });
  }

  /** Runs the command without a terminal. */
  runCommand(args: string[], { input = '', environment = {} } = {}): Promise<CommandResult> {
    return new Promise(resolve => {
      const options = { cwd: this.homeDirectory, env: { ...this.environment, ...environment } };
      const child = execFile(
        process.execPath,
        [ENTRY_FILE, ...args],
        options,
        (_error, stdout, stderr) => resolve({ exitCode: child.exitCode ?? -1, stdout, stderr }),
      );
      child.stdin?.on('error', () => {}).end(input);
    });
  }

  async getStatus(): Promise<AgentStatus> {
    return JSON.parse((await this.runCommand(['status', '--json'])).stdout);
  }

  async listTabs(): Promise<ListedTab[]> {
    return JSON.parse((await this.runCommand(['list', '--json'])).stdout);
  }

  /** Returns the new tab's id. */
  async openTab(...command: string[]): Promise<string> {
    return (await this.runCommand(['run', '--detach', '--', ...command])).stdout.trim();
  }

  /** Opens a window that runs `script` in the user's own shell, outside any tab. */
  openWindow(script: string, size = { cols: 100, rows: 24 }): TerminalWindow {
    const window = new TerminalWindow(script, {
      cwd: this.homeDirectory,
      env: this.environment,
      ...size,
    });
    this.windows.push(window);
    return window;
  }

  async openAttachedWindow(
    script = 'exec roamtab',
    size?: { cols: number; rows: number },
  ): Promise<TerminalWindow> {
    const window = this.openWindow(script, size);
    await window.waitForText(TAB_PROMPT);
    return window;
  }

  async dispose(): Promise<void> {
    await Promise.all(this.windows.map(window => window.dispose()));
    await this.runCommand(['stop', '--force']);
    rmSync(this.homeDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private installProgram(name: string, script: string): void {
    this.writeFile(`bin/${name}`, `#!/bin/sh\n${script}\n`, 0o700);
  }
}
