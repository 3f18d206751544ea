import { once } from 'node:events';
import { createServer } from 'node:http';

import { WebSocketServer } from 'ws';

import { openWebSocket } from './openWebSocket';

const originalEnvironment = { ...process.env };
let proxy;
let relay;
let tunnelTargets;
let writeLog;

/** Resolves to the first event of the socket. */
function connectSocket(scheme) {
  return new Promise(resolve => {
    const socket = openWebSocket(`${scheme}://127.0.0.1:${relay.address().port}/ws?token=secret`, {
      onOpen() {
        resolve('open');
        socket.close();
      },
      onMessage() {},
      onClose: () => resolve('close'),
    });
  });
}

beforeEach(async () => {
  tunnelTargets = [];
  writeLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  proxy = createServer().on('connect', (request, socket) => {
    tunnelTargets.push(request.url);
    socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
  });
  relay = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await Promise.all([once(proxy.listen(0, '127.0.0.1'), 'listening'), once(relay, 'listening')]);
  process.env = { HTTPS_PROXY: `http://127.0.0.1:${proxy.address().port}` };
});

afterEach(() => {
  process.env = originalEnvironment;
  writeLog.mockRestore();
  proxy.close();
  relay.close();
});

test('a TLS relay is reached through a tunnel of HTTPS_PROXY', async () => {
  await connectSocket('wss');

  expect(tunnelTargets).toEqual([`127.0.0.1:${relay.address().port}`]);
});

test('a host in NO_PROXY is reached directly', async () => {
  process.env.NO_PROXY = '127.0.0.1';

  await connectSocket('wss');

  expect(tunnelTargets).toEqual([]);
});

test('a relay without TLS is reached directly', async () => {
  process.env.ALL_PROXY = process.env.HTTPS_PROXY;

  expect(await connectSocket('ws')).toBe('open');
});

test('a TLS failure is logged by its code, once for repeated attempts', async () => {
  process.env = {};
  await connectSocket('ws');

  await connectSocket('wss');
  await connectSocket('wss');

  expect(writeLog.mock.calls).toEqual([[expect.stringMatching(/failed with [A-Z_]+\.$/)]]);
});

test('a malformed HTTPS_PROXY closes the socket, so that the agent keeps retrying', async () => {
  process.env.HTTPS_PROXY = 'http://[';

  expect(await connectSocket('wss')).toBe('close');
});
