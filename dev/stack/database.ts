import { ManagedProcess, runCommand } from './ManagedProcess';
import { resolveRepositoryPath } from './paths';
import { SetupError } from './SetupError';

/** With no host it uses the local socket, where a stock server trusts the operating system user. */
const DEFAULT_DATABASE_URL = 'postgresql:///roamtab';
const SETUP_ERROR_EXIT_CODE = 3;

export const POETRY_RUN = ['poetry', '-C', 'server', 'run'] as const;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
}

/** The address of another database on the server of `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  return getDatabaseUrl().replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function manageDatabase(action: 'create' | 'drop', databaseUrl: string): Promise<void> {
  const scriptPath = resolveRepositoryPath('dev/stack/manage_database.py');
  const script = new ManagedProcess(
    'manage_database.py',
    [...POETRY_RUN, 'python', scriptPath, action],
    {
      environment: { DATABASE_URL: databaseUrl.replace('+asyncpg://', '://') },
    },
  );
  const exitCode = await script.exited;
  if (script.pid === undefined) {
    throw new SetupError('Poetry is not on PATH: install it, then run: poetry -C server install');
  }
  if (script.output.includes('ModuleNotFoundError')) {
    throw new SetupError("The server's packages are missing: run: poetry -C server install");
  }
  if (exitCode === SETUP_ERROR_EXIT_CODE) {
    throw new SetupError(script.stdout.trim());
  }
  if (exitCode !== 0) {
    throw new Error(`${script.name} ${action} exited with code ${exitCode}:\n${script.output}`);
  }
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await manageDatabase('create', databaseUrl);
  await runCommand([...POETRY_RUN, 'roamtab-relay', 'migrate'], {
    environment: { DATABASE_URL: databaseUrl },
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return manageDatabase('drop', databaseUrl);
}
