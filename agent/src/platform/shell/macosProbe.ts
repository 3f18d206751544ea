import { execFile } from 'node:child_process';
import { basename } from 'node:path';

import { Timer } from '@roamtab/protocol';
import type { IPty } from 'node-pty';

import { isShellName, type Foreground, type ProcessProbe } from './shellProcess';

const REFRESH_DELAY_MS = 150;
const COMMAND_OPTIONS = { timeout: 2000, env: { LC_ALL: 'en_US.UTF-8' } };

/**
 * macOS has no /proc. The foreground's name is one system call, but its group id and the shell's
 * directory take `ps` and `lsof`, so those run only after a line of output around a shell prompt.
 */
export class MacosProbe implements ProcessProbe {
  private groupId: number;
  private directory: string | null = null;
  private refreshedName = '';
  private readonly refreshTimer = new Timer(() => this.readProcessInfo());

  constructor(
    private readonly pty: IPty,
    private readonly shellName: string,
  ) {
    this.groupId = pty.pid;
    pty.onData(data => {
      if (!this.refreshTimer.isRunning && data.includes('\n')) {
        this.refreshTimer.startTimer(REFRESH_DELAY_MS);
      }
    });
    pty.onExit(() => this.refreshTimer.cancelTimer());
  }

  getForeground(): Foreground {
    const name = this.getName();
    const isShell = this.isShellName(name) && this.groupId === this.pty.pid;
    if (name !== this.refreshedName && !this.refreshTimer.isRunning) {
      this.refreshTimer.startTimer(0);
    }
    return { groupId: this.groupId, name, isShell };
  }

  getDirectory(): string | null {
    return this.directory;
  }

  private getName(): string {
    // node-pty returns undefined once the group's leader has ended.
    return basename((this.pty.process as string | undefined) ?? this.shellName);
  }

  private isShellName(name: string): boolean {
    return name === this.shellName || isShellName(name);
  }

  private readProcessInfo(): void {
    const name = this.getName();
    if (name === this.refreshedName && !this.isShellName(name)) {
      return;
    }
    this.refreshedName = name;
    const pid = String(this.pty.pid);
    execFile('/bin/ps', ['-o', 'tpgid=', '-p', pid], COMMAND_OPTIONS, (_error, output) => {
      this.groupId = Number(output) || this.groupId;
    });
    const lsofArguments = ['-a', '-d', 'cwd', '-Fn', '-p', pid];
    execFile('/usr/sbin/lsof', lsofArguments, COMMAND_OPTIONS, (_error, output) => {
      this.directory = /^n(.+)$/m.exec(output)?.[1] ?? this.directory;
    });
  }
}
