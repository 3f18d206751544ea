import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { resolveRepositoryPath } from '../../dev/stack/paths';
import { waitUntil } from '../../dev/stack/waitUntil';
import { encodeTick } from './screenModel';

/** Fills the screen, and more scrollback than the campaign checks. */
const INITIAL_TICK_COUNT = 200;

/** The test's end of the program in a tab. Its socket bypasses the agent and the relay. */
export class TabProgram {
  /** The last tick that was printed. */
  tick = 0;
  /** Everything that the PTY delivered to the program. */
  receivedInput = '';
  readonly command: string;
  private socket: Socket | undefined;
  private readonly server = createServer(socket => {
    this.socket = socket.setEncoding('utf8').on('data', text => (this.receivedInput += text));
  });

  constructor(private readonly socketPath: string) {
    this.command = [process.execPath, resolveRepositoryPath('test/faults/bridge.mjs'), socketPath]
      .map(argument => `'${argument}'`)
      .join(' ');
  }

  async start(): Promise<void> {
    await once(this.server.listen(this.socketPath), 'listening');
  }

  async stop(): Promise<void> {
    this.socket?.destroy();
    await once(this.server.close(), 'close');
  }

  /** Waits for `command` to run, then prints the first screen. */
  async waitUntilRunning(): Promise<void> {
    await waitUntil('the program in the tab', () => this.socket);
    while (this.tick < INITIAL_TICK_COUNT) {
      this.printTick();
    }
  }

  printTick(): void {
    this.tick += 1;
    this.socket!.write(encodeTick(this.tick));
  }
}
