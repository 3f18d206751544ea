import { type ChildProcess, spawn } from 'node:child_process';

import { Timer } from '@roamtab/protocol';

import type { InhibitorCommand } from '../platform/sleepInhibitorCommand';

/** Bridges the short pauses of a working program, so that a process is not started for each. */
const RELEASE_DELAY_MS = 30_000;

/** Keeps the computer from idle sleep by running the system's own command for that. */
export class SleepInhibitor {
  private child: ChildProcess | null = null;
  private readonly releaseTimer = new Timer(() => this.allowSleep());

  constructor(private readonly command: InhibitorCommand) {}

  setWorking(isWorking: boolean): void {
    if (isWorking) {
      this.releaseTimer.cancelTimer();
      this.child ??= this.spawnCommand();
    } else if (this.child && !this.releaseTimer.isRunning) {
      this.releaseTimer.startTimer(RELEASE_DELAY_MS);
    }
  }

  allowSleep(): void {
    this.releaseTimer.cancelTimer();
    this.child?.stdin?.destroy();
    this.child = null;
  }

  private spawnCommand(): ChildProcess {
    const child = spawn(this.command.file, this.command.args, {
      stdio: ['pipe', 'ignore', 'ignore'],
      windowsHide: true,
    });
    // A system without the command, such as a container, does not sleep when idle either.
    child.on('error', () => {});
    return child;
  }
}
