import { execFile } from 'node:child_process';
import { closeSync, constants, openSync, readSync, writeSync } from 'node:fs';

import { Timer } from '@roamtab/protocol';
import type { IPty } from 'node-pty';

import { LinuxProbe } from './linuxProbe';
import { MacosProbe } from './macosProbe';
import type { Foreground, GridSize, ProcessProbe, ShellProcess } from './shellProcess';

const KILL_DELAY_MS = 3000;
const STTY_TIMEOUT_MS = 2000;
/** More than the kernel holds for a PTY. */
const MAX_UNREAD_BYTE_COUNT = 128 * 1024;

/** Members of node-pty's `UnixTerminal` that its typings omit. */
interface UnixPty extends IPty {
  readonly fd: number;
  readonly ptsName: string;
  on(event: 'close', listener: () => void): void;
}

export class PosixShell implements ShellProcess {
  private readonly pty: UnixPty;
  private readonly probe: ProcessProbe;
  private readonly killTimer = new Timer(() => this.pty.kill('SIGKILL'));
  /** Once the descriptor is closed, its number may belong to another tab. */
  private isOpen = true;
  /** Right after the fork, the child still has the agent's name and directory. */
  private hasStarted = false;
  private hasExited = false;

  constructor(
    pty: IPty,
    private readonly shellName: string,
  ) {
    this.pty = pty as UnixPty;
    this.probe =
      process.platform === 'darwin'
        ? new MacosProbe(pty, shellName)
        : new LinuxProbe(pty.pid, shellName);
    pty.onData(() => (this.hasStarted = true));
    this.pty.on('close', () => (this.isOpen = false));
    pty.onExit(() => {
      this.hasExited = true;
      this.killTimer.cancelTimer();
    });
  }

  onOutput(listener: (data: string) => void): void {
    this.pty.onData(listener);
  }

  onExit(listener: () => void): void {
    this.pty.onExit(listener);
  }

  /** `IPty.write` queues without a limit, and spins at 100% CPU while the program does not read. */
  tryWrite(bytes: Buffer): number {
    try {
      return this.isOpen ? writeSync(this.pty.fd, bytes) : bytes.length;
    } catch (error) {
      // Any other error means that the PTY has no reader left.
      return (error as NodeJS.ErrnoException).code === 'EAGAIN' ? 0 : bytes.length;
    }
  }

  /** Node has no `tcflush`, so this reads the input from the program's side of the PTY. */
  drainInput(): Buffer {
    const buffer = Buffer.alloc(this.isOpen ? MAX_UNREAD_BYTE_COUNT : 0);
    let byteCount = 0;
    let descriptor: number | null = null;
    try {
      descriptor = openSync(
        this.pty.ptsName,
        constants.O_RDONLY | constants.O_NONBLOCK | constants.O_NOCTTY,
      );
      for (let readCount = -1; readCount !== 0; byteCount += readCount) {
        readCount = readSync(descriptor, buffer.subarray(byteCount));
      }
    } catch {
      // EAGAIN ends the input. After any other error there is nothing to drain.
    }
    if (descriptor !== null) {
      closeSync(descriptor);
    }
    return buffer.subarray(0, byteCount);
  }

  getForeground(): Foreground | null {
    if (!this.hasStarted) {
      return { groupId: this.pty.pid, name: this.shellName, isShell: true };
    }
    return this.isOpen ? this.probe.getForeground() : null;
  }

  getDirectory(): string | null {
    return this.hasStarted ? this.probe.getDirectory() : null;
  }

  isForegroundBusy(): boolean {
    return this.probe.isForegroundBusy?.() ?? false;
  }

  readIsCanonical(): Promise<boolean | null> {
    const args = [process.platform === 'darwin' ? '-f' : '-F', this.pty.ptsName, '-a'];
    return new Promise(resolve => {
      execFile('/bin/stty', args, { timeout: STTY_TIMEOUT_MS }, (error, output) =>
        resolve(error ? null : !output.includes('-icanon')),
      );
    });
  }

  resizePty({ cols, rows }: GridSize): void {
    if (this.isOpen) {
      this.pty.resize(cols, rows);
    }
  }

  terminateProcess(): void {
    if (!this.hasExited) {
      this.pty.kill('SIGHUP');
      this.killTimer.startTimer(KILL_DELAY_MS);
    }
  }
}
