import { createHash } from 'node:crypto';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { REPOSITORY_DIRECTORY } from '../stack/paths';
import { SetupError } from '../stack/SetupError';

const MAX_PORT = 65_535;

// Metro serves every file of the checkout to whoever reaches its port, so secrets stay outside it.
const CHECKOUT_ID = createHash('sha256').update(REPOSITORY_DIRECTORY).digest('hex').slice(0, 12);
const DEFAULT_STATE_DIRECTORY = join(homedir(), '.roamtab-dev', CHECKOUT_ID);

export const USAGE = `Usage: npm run dev -- [options]

  --host                  Serve the relay and Metro on the local network, for a real phone
  --relay-port PORT       Default 8000
  --preview-port PORT     Default 5173
  --metro-port PORT       Default 8081
  --no-metro              Do not start Metro
  --state-directory PATH  The secrets and the dev agent's state. Default ~/.roamtab-dev/<checkout>

DATABASE_URL names the database, which is created if it does not exist.`;

const OPTION_DEFINITIONS = {
  help: { type: 'boolean', short: 'h', default: false },
  host: { type: 'boolean', default: false },
  'relay-port': { type: 'string', default: '8000' },
  'preview-port': { type: 'string', default: '5173' },
  'metro-port': { type: 'string', default: '8081' },
  'no-metro': { type: 'boolean', default: false },
  'state-directory': { type: 'string', default: DEFAULT_STATE_DIRECTORY },
} as const;

export interface DevOptions {
  shouldPrintUsage: boolean;
  isOnLocalNetwork: boolean;
  relayPort: number;
  previewPort: number;
  /** Null skips Metro. */
  metroPort: number | null;
  stateDirectory: string;
}

function parsePort(option: string, text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${option} must be an integer from 1 to ${MAX_PORT}, not "${text}"`);
  }
  return port;
}

export function parseOptions(args: string[]): DevOptions {
  try {
    const { values } = parseArgs({ args, options: OPTION_DEFINITIONS });
    return {
      shouldPrintUsage: values.help,
      isOnLocalNetwork: values.host,
      relayPort: parsePort('--relay-port', values['relay-port']),
      previewPort: parsePort('--preview-port', values['preview-port']),
      metroPort: values['no-metro'] ? null : parsePort('--metro-port', values['metro-port']),
      stateDirectory: resolve(values['state-directory']),
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}: see npm run dev -- --help`);
  }
}
