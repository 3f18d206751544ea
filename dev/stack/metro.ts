import { ManagedProcess } from './ManagedProcess';
import { resolveRepositoryPath } from './paths';
import { LOOPBACK_ADDRESS } from './ports';

export const REACT_NATIVE_CLI = [
  process.execPath,
  resolveRepositoryPath('node_modules/react-native/cli.js'),
] as const;

export interface MetroOptions {
  host: string;
  port: number;
  /** The relay's address as the phone reaches it. */
  relayUrl: string;
}

export async function startMetro({ host, port, relayUrl }: MetroOptions): Promise<ManagedProcess> {
  const metro = new ManagedProcess(
    'Metro',
    [...REACT_NATIVE_CLI, 'start', '--host', host, '--port', String(port), '--no-interactive'],
    { environment: { ROAMTAB_RELAY_URL: relayUrl } },
  );
  await metro.waitUntilServing(`http://${LOOPBACK_ADDRESS}:${port}/status`);
  return metro;
}
