import { tmpdir } from 'node:os';
import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { LOOPBACK_ADDRESS } from '../../dev/stack/ports';

/** A Redis server of the test's own, which it may stop and start. It stores nothing on disk. */
export class RedisServer {
  /** Replaced by each `start`. */
  process!: ManagedProcess;
  readonly url: string;

  constructor(private readonly port: number) {
    this.url = `redis://${LOOPBACK_ADDRESS}:${port}`;
  }

  async start(): Promise<void> {
    this.process = new ManagedProcess('redis', [
      'redis-server',
      ...['--bind', LOOPBACK_ADDRESS, '--port', String(this.port), '--save', ''],
      ...['--dir', tmpdir(), '--dbfilename', `roamtab-test-${this.port}.rdb`],
    ]);
    await this.process.waitUntilReady(() =>
      this.process.output.includes('Ready to accept connections'),
    );
  }

  stop(signal?: NodeJS.Signals): Promise<void> {
    return this.process.stop(signal);
  }
}
