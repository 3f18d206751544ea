import type {
  Foreground,
  GridSize,
  ShellProcess,
} from '../../agent/src/platform/shell/shellProcess';

/** A shell without a process: its owner supplies the output and the foreground. */
export class FakeShell implements ShellProcess {
  foreground: Foreground = { groupId: 0, name: 'bash', isShell: true };
  directory: string | null = null;
  isCanonical: boolean | null = false;
  size: GridSize | null = null;
  isTerminated = false;
  /** Everything that was written to the PTY. */
  input = '';
  onInput: (data: string) => void = () => {};
  emitOutput: (data: string) => void = () => {};
  private programCount = 0;

  startProgram(name: string): void {
    this.programCount += 1;
    this.foreground = { groupId: this.programCount, name, isShell: false };
  }

  returnToShell(): void {
    this.foreground = { groupId: 0, name: 'bash', isShell: true };
  }

  onOutput(listener: (data: string) => void): void {
    this.emitOutput = listener;
  }

  onExit(): void {}

  tryWrite(bytes: Buffer): number {
    this.input += bytes.toString();
    this.onInput(bytes.toString());
    return bytes.length;
  }

  drainInput(): Buffer {
    return Buffer.alloc(0);
  }

  getForeground(): Foreground {
    return this.foreground;
  }

  getDirectory(): string | null {
    return this.directory;
  }

  readIsCanonical(): Promise<boolean | null> {
    return Promise.resolve(this.isCanonical);
  }

  resizePty(size: GridSize): void {
    this.size = size;
  }

  terminateProcess(): void {
    this.isTerminated = true;
  }
}
