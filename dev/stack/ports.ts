import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_ADDRESS = '127.0.0.1';

async function bindAndRelease(port: number, host: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return bindAndRelease(0, LOOPBACK_ADDRESS);
}

export async function assertPortIsFree(port: number, host: string, option: string): Promise<void> {
  try {
    await bindAndRelease(port, host);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is in use: stop its process, or' : `failed (${code}):`;
    throw new SetupError(`Port ${port} ${cause} run npm run dev -- ${option} <another port>`);
  }
}
