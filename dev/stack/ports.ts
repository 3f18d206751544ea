import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Below the ephemeral range, which starts at 32,768 on Linux and at 49,152 on macOS and Windows. */
const TEST_PORT_RANGE = [20_000, 32_768] as const;

async function bindAndRelease(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/**
 * Returns a TCP port that stays free while its server starts or restarts. The system assigns no
 * port of this range, and a UDP socket on the same number locks it against other test processes.
 */
export async function reservePort(): Promise<number> {
  const port = randomInt(...TEST_PORT_RANGE);
  const lockSocket = createSocket('udp4').unref();
  try {
    await once(lockSocket.bind(port, LOOPBACK_ADDRESS), 'listening');
    await bindAndRelease(port, LOOPBACK_ADDRESS);
    return port;
  } catch (error) {
    lockSocket.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return reservePort();
  }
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
