import { spawn, type IPty } from 'node-pty';
import { AGENT_SCRIPT_PATH, type Agent } from '../../dev/stack/Agent';
import { waitUntil } from '../../dev/stack/waitUntil';

/** `roamtab attach` in a real PTY. It ends when its agent stops. */
export class DesktopWindow {
  private readonly pty: IPty;
  private output = '';

  constructor(agent: Agent, tabId: string, columnCount = 80) {
    this.pty = spawn(process.execPath, [AGENT_SCRIPT_PATH, 'attach', tabId], {
      cols: columnCount,
      env: { ...process.env, ...agent.environment },
    });
    this.pty.onData(data => (this.output += data));
  }

  typeText(text: string): void {
    this.pty.write(text);
  }

  async waitForOutput(text: string): Promise<void> {
    await waitUntil(`"${text}" in the desktop window`, () => this.output.includes(text));
  }
}
