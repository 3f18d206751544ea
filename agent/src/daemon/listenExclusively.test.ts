import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAgentPaths } from '../platform/agentPaths';
import { connectSocket } from './connectSocket';
import { listenExclusively } from './listenExclusively';

let paths;
let servers;

const echoInput = socket => socket.pipe(socket);

async function startListener() {
  const server = createServer();
  servers.push(server);
  return listenExclusively(server, paths, { onConnection: echoInput, onListening: () => {} });
}

beforeEach(() => {
  paths = getAgentPaths({ ROAMTAB_STATE_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'roamtab-')) });
  servers = [];
});

afterEach(() => {
  servers.forEach(server => server.close());
  rmSync(paths.stateDirectory, { recursive: true });
});

test('of several simultaneous starts over a stale file, exactly one listens', async () => {
  writeFileSync(paths.socketPath, '');

  const results = await Promise.all([startListener(), startListener(), startListener()]);

  expect(results.filter(Boolean)).toHaveLength(1);
});

describe('without a private socket directory, as on Windows', () => {
  beforeEach(() => void (paths.socketDirectory = null));

  test('the background process is accepted, and the proof is not part of the data', async () => {
    await startListener();

    const socket = await connectSocket(paths);
    socket.end('request');

    expect(String(await once(socket, 'data'))).toBe('request');
  });

  test('a listener without the key is refused', async () => {
    writeFileSync(path.join(paths.stateDirectory, 'listener.key'), 'key of an earlier process');
    servers.push(createServer(echoInput).listen(paths.socketPath));

    await expect(connectSocket(paths)).rejects.toMatchObject({ code: 'unknown_listener' });
  });
});
