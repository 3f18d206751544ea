import { Terminal } from '@xterm/headless';
import { type IPty, spawn } from 'node-pty';

import { waitUntil } from '../../dev/stack/waitUntil';

export const MENU_KEY = '\x1c';

interface WindowOptions {
  cwd: string;
  env: NodeJS.ProcessEnv;
  cols: number;
  rows: number;
}

/** A desktop terminal window: a real PTY, shown by an emulator that answers queries as one does. */
export class TerminalWindow {
  readonly terminal: Terminal;
  readonly pty: IPty;
  readonly exitCode: Promise<number>;
  private hasExited = false;

  constructor(script: string, options: WindowOptions) {
    const { cols, rows } = options;
    this.terminal = new Terminal({
      cols,
      rows,
      scrollback: 20_000,
      allowProposedApi: true,
      logLevel: 'off',
    });
    this.pty = spawn('/bin/sh', ['-c', script], options);
    this.pty.onData(output => this.terminal.write(output));
    this.terminal.onData(reply => this.typeText(reply));
    this.exitCode = new Promise(resolve =>
      this.pty.onExit(({ exitCode }) => {
        this.hasExited = true;
        this.terminal.write('', () => resolve(exitCode));
      }),
    );
  }

  /** The scrollback and the screen. */
  getLines(): string[] {
    const buffer = this.terminal.buffer.active;
    return Array.from({ length: buffer.length }, (_, index) =>
      buffer.getLine(index)!.translateToString(true),
    );
  }

  getScreenText(): string {
    return this.getLines().slice(-this.terminal.rows).join('\n');
  }

  typeText(text: string): void {
    if (!this.hasExited) {
      this.pty.write(text);
    }
  }

  setSize(cols: number, rows: number): void {
    this.terminal.resize(cols, rows);
    this.pty.resize(cols, rows);
  }

  async waitForText(text: string): Promise<void> {
    try {
      await waitUntil(
        `the window to show ${JSON.stringify(text)}`,
        () => this.getScreenText().includes(text),
        20_000,
      );
    } catch (error) {
      throw new Error(`${(error as Error).message}\n${this.getScreenText()}`);
    }
  }

  async openMenu(key = MENU_KEY): Promise<void> {
    this.typeText(key);
    await this.waitForText('Detach');
  }

  async dispose(): Promise<void> {
    if (!this.hasExited) {
      this.pty.resume();
      this.pty.kill('SIGHUP');
    }
    await this.exitCode;
  }
}
