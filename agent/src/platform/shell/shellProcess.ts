export interface GridSize {
  cols: number;
  rows: number;
}

/** The process group that receives the terminal's input. */
export interface Foreground {
  groupId: number;
  /** A program or script name, never an argument: the relay stores it. */
  name: string;
  isShell: boolean;
}

/** What the operating system tells about a PTY. The getters are polled, so they must be cheap. */
export interface ProcessProbe {
  /** Null if the shell has ended. */
  getForeground(): Foreground | null;
  /** The shell's working directory, or null while it is unknown. */
  getDirectory(): string | null;
  /** True only if it is certain that no foreground process is waiting for the terminal's input. */
  isForegroundBusy?(): boolean;
}

export interface PtyInput {
  /** Never blocks. Returns the byte count that the PTY accepted. */
  tryWrite(bytes: Buffer): number;
  /** Removes the input that the PTY accepted and the program has not read, and returns it. */
  drainInput(): Buffer;
}

/** A shell in a PTY. */
export interface ShellProcess extends ProcessProbe, PtyInput {
  onOutput(listener: (data: string) => void): void;
  onExit(listener: () => void): void;
  /** True if the kernel buffers input until Enter; null if that is unknown. */
  readIsCanonical(): Promise<boolean | null>;
  resizePty(size: GridSize): void;
  terminateProcess(): void;
}

export interface ShellOptions {
  tabId: string;
  cwd: string;
  size: GridSize;
  /** The environment of the `roamtab` command. Without one, the agent's own is used. */
  env?: NodeJS.ProcessEnv;
}

const SHELL_NAME_PATTERN = /^(?:(?:ba|da|z|k|mk|fi|t?c|pw|xon|elvi|a)?sh|nu)$/;

export function isShellName(name: string): boolean {
  return SHELL_NAME_PATTERN.test(name);
}
