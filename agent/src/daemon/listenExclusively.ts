import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import type { Server, Socket } from 'node:net';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import type { AgentPaths } from '../platform/agentPaths';
import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { connectSocket } from './connectSocket';
import { addListenerProof } from './listenerProof';

interface ListenerCallbacks {
  /** Runs before the first connection is accepted. */
  onListening(): void;
  onConnection(socket: Socket): void;
}

/**
 * Listens on the agent's socket; returns false if another background process already does.
 * The lock covers only probing, removing a stale socket file and listening. Without it, the second
 * of two simultaneous starts could remove the socket that the first has just created.
 */
export async function listenExclusively(
  server: Server,
  paths: AgentPaths,
  { onListening, onConnection }: ListenerCallbacks,
): Promise<boolean> {
  ensurePrivateDirectory(paths.stateDirectory);
  const releaseLock = await lock(paths.stateDirectory, {
    lockfilePath: path.join(paths.stateDirectory, 'start.lock'),
    retries: { retries: 150, factor: 1, minTimeout: 100 },
  });
  try {
    const probe = await connectSocket(paths);
    if (probe) {
      probe.destroy();
      return false;
    }
    if (paths.socketDirectory) {
      await rm(paths.socketPath, { force: true });
    }
    server.on(
      'connection',
      paths.socketDirectory ? onConnection : addListenerProof(paths, onConnection),
    );
    await once(server.listen(paths.socketPath), 'listening');
    onListening();
    if (paths.socketDirectory) {
      await chmod(paths.socketPath, 0o600);
    }
    return true;
  } finally {
    await releaseLock();
  }
}
