import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import which from 'which';
import type { CleanupStack } from '../../dev/stack/CleanupStack';
import { ManagedProcess, runCommand } from '../../dev/stack/ManagedProcess';
import { reservePort, LOOPBACK_ADDRESS } from '../../dev/stack/ports';

/** Debian keeps the server's programs outside `PATH`. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const IS_ROOT = process.getuid?.() === 0;
const NOBODY_ID = 65534;

export function findPostgresProgram(name: string): string | null {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = versions.map(version => join(DEBIAN_DIRECTORY, version, 'bin'));
  const path = [...directories, process.env.PATH].join(delimiter);
  return which.sync(name, { path, nothrow: true });
}

function buildCommand(name: string, args: string[]): [string, ...string[]] {
  const command: [string, ...string[]] = [findPostgresProgram(name) ?? name, ...args];
  return IS_ROOT
    ? ['setpriv', `--reuid=${NOBODY_ID}`, `--regid=${NOBODY_ID}`, '--clear-groups', ...command]
    : command;
}

/** A PostgreSQL server of the test's own, which it may stop and start. */
export class PostgresServer {
  readonly url: string;
  private process!: ManagedProcess;

  private constructor(
    private readonly directory: string,
    private readonly port: number,
  ) {
    this.url = `postgresql://roamtab@${LOOPBACK_ADDRESS}:${port}/postgres`;
  }

  static async create(cleanups: CleanupStack): Promise<PostgresServer> {
    const directory = await mkdtemp(join(tmpdir(), 'roamtab-postgres-'));
    cleanups.addCleanup(() => rm(directory, { recursive: true }));
    if (IS_ROOT) {
      await chown(directory, NOBODY_ID, NOBODY_ID);
    }
    const options = ['--auth=trust', '--username=roamtab', '--encoding=UTF8', '--no-locale'];
    await runCommand(buildCommand('initdb', ['-D', directory, ...options, '--no-sync']));
    return cleanups.startService(new PostgresServer(directory, await reservePort()));
  }

  async start(): Promise<void> {
    const { directory, port } = this;
    // Without fsync, a commit still survives the crash of a process.
    const args = ['-D', directory, '-k', directory, '-h', LOOPBACK_ADDRESS, '-p', `${port}`, '-F'];
    this.process = new ManagedProcess('postgres', buildCommand('postgres', args));
    await this.process.waitUntilReady(() =>
      this.process.output.includes('database system is ready to accept connections'),
    );
  }

  /** SIGINT aborts open transactions. SIGQUIT also skips the checkpoint, as a crash does. */
  stop(signal: NodeJS.Signals = 'SIGINT'): Promise<void> {
    return this.process.stop(signal);
  }
}
