import type { IPty } from 'node-pty';

import type { Foreground, GridSize, ShellProcess } from './shellProcess';
import { WindowsProbe } from './windowsProbe';

export class WindowsShell implements ShellProcess {
  private readonly probe: WindowsProbe;
  /** ConPTY throws when it is resized after its process has ended. */
  private hasExited = false;

  constructor(
    private readonly pty: IPty,
    shellName: string,
  ) {
    this.probe = new WindowsProbe(shellName);
    pty.onData(data => this.probe.recordOutput(data));
    pty.onExit(() => (this.hasExited = true));
  }

  onOutput(listener: (data: string) => void): void {
    this.pty.onData(listener);
  }

  onExit(listener: () => void): void {
    this.pty.onExit(listener);
  }

  /** ConPTY drains its input pipe whether or not the program reads. */
  tryWrite(bytes: Buffer): number {
    this.probe.recordInput(bytes);
    this.pty.write(bytes);
    return bytes.length;
  }

  drainInput(): Buffer {
    return Buffer.alloc(0);
  }

  getForeground(): Foreground {
    return this.probe.getForeground();
  }

  getDirectory(): string | null {
    return this.probe.getDirectory();
  }

  readIsCanonical(): Promise<null> {
    return Promise.resolve(null);
  }

  resizePty({ cols, rows }: GridSize): void {
    if (!this.hasExited) {
      this.pty.resize(cols, rows);
    }
  }

  terminateProcess(): void {
    if (!this.hasExited) {
      this.pty.kill();
    }
  }
}
