import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { Socket } from 'node:net';
import path from 'node:path';

import type { AgentPaths } from '../platform/agentPaths';
import { RequestError } from '../requestError';

// A Windows named pipe has no private directory: any user can take its name while it is free. So the
// listener proves itself with a key from the state directory before it gets any keystroke. It sends
// the key only after the client has written, which the pipe's default ACL denies to other users.

const PROOF_TIMEOUT_MS = 15_000;

function getKeyFile(paths: AgentPaths): string {
  return path.join(paths.stateDirectory, 'listener.key');
}

/** Stores a new key, and wraps `onConnection` so that each connection gets the proof first. */
export function addListenerProof(
  paths: AgentPaths,
  onConnection: (socket: Socket) => void,
): (socket: Socket) => void {
  const key = randomBytes(32);
  writeFileSync(getKeyFile(paths), key, { mode: 0o600 });
  return socket =>
    socket
      .on('error', () => {})
      .once('data', () => {
        socket.write(key);
        onConnection(socket);
      });
}

export async function verifyListener(socket: Socket, paths: AgentPaths): Promise<void> {
  const reply = await new Promise<Buffer | null>(resolve => {
    socket.setTimeout(PROOF_TIMEOUT_MS, () => resolve(null));
    socket
      .once('data', resolve)
      .on('error', () => resolve(null))
      .once('close', () => resolve(null));
    socket.write('?');
  });
  socket.setTimeout(0);
  if (!reply || !isStoredKey(reply, paths)) {
    socket.destroy();
    throw new RequestError(
      'unknown_listener',
      `Another program is listening on ${paths.socketPath}.`,
    );
  }
}

function isStoredKey(bytes: Buffer, paths: AgentPaths): boolean {
  try {
    return bytes.equals(readFileSync(getKeyFile(paths)));
  } catch {
    return false;
  }
}
