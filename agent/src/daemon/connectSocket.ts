import { once } from 'node:events';
import { createConnection, type Socket } from 'node:net';

import type { AgentPaths } from '../platform/agentPaths';
import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { verifyListener } from './listenerProof';

/** No socket file, one left by a killed process, or another kind of file in its place. */
const NO_LISTENER_CODES = ['ENOENT', 'ECONNREFUSED', 'ENOTSOCK'];

/** Connects to the background process; returns null if none is listening. */
export async function connectSocket(paths: AgentPaths): Promise<Socket | null> {
  if (paths.socketDirectory) {
    ensurePrivateDirectory(paths.socketDirectory);
  }
  const socket = createConnection(paths.socketPath);
  try {
    await once(socket, 'connect');
  } catch (error) {
    if (NO_LISTENER_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) {
      return null;
    }
    throw error;
  }
  if (!paths.socketDirectory) {
    await verifyListener(socket, paths);
  }
  return socket;
}
