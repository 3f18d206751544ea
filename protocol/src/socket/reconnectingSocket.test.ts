import { CloseCode, ReconnectingSocket } from './reconnectingSocket';

function createToken(lifetimeSeconds) {
  const claims = JSON.stringify({ exp: Date.now() / 1000 + lifetimeSeconds });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

function startSocket(accessToken = 'first') {
  const connections = [];
  const session = {
    accessToken,
    refreshTokens: jest.fn(async () => void (session.accessToken = 'second')),
  };
  const onMessage = jest.fn();
  const socket = new ReconnectingSocket({
    relayUrl: 'https://relay.example.com',
    session,
    offlineTimeoutMs: 300_000,
    openSocket(url, handlers) {
      const connection = { url, ...handlers, send: jest.fn(), close: jest.fn() };
      connections.push(connection);
      return connection;
    },
    onOpen: () => socket.acknowledgeHello(),
    onMessage,
    onStateChange() {},
  });
  socket.startConnecting();
  return { socket, connections, session, onMessage };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a closed socket is reopened after the backoff', () => {
  const { connections } = startSocket();

  connections[0].onClose(1006);
  jest.advanceTimersByTime(999);
  expect(connections).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(connections).toHaveLength(2);
});

test('startConnecting resets a backoff that has reached its maximum', () => {
  const { socket, connections } = startSocket();
  jest.advanceTimersByTime(120_000);

  socket.startConnecting();
  connections.at(-1).onClose(1006);
  const connectionCount = connections.length;
  jest.advanceTimersByTime(2000);

  expect(connections).toHaveLength(connectionCount + 1);
});

test('a handshake that hangs is abandoned', () => {
  const { socket, connections } = startSocket();

  jest.advanceTimersByTime(10_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(socket.state).toEqual({ status: 'reconnecting', attempt: 1 });
});

test('a half-open socket stops being live when its ping goes unanswered', () => {
  const { socket, connections } = startSocket();
  connections[0].onOpen();

  jest.advanceTimersByTime(20_000);

  expect(socket.state.status).toBe('reconnecting');
});

test('a socket whose pings are answered stays live', () => {
  const { socket, connections } = startSocket();
  connections[0].send.mockImplementation(() => connections[0].onMessage('{"type":"pong"}'));
  connections[0].onOpen();

  jest.advanceTimersByTime(600_000);

  expect(socket.state.status).toBe('live');
});

test('five minutes without success end in offline, with no further attempt', () => {
  const { socket, connections } = startSocket();
  connections[0].onClose(1006);

  jest.advanceTimersByTime(300_000);

  expect(socket.state.status).toBe('offline');
  expect(jest.getTimerCount()).toBe(0);
});

test('startConnecting skips the remaining backoff', () => {
  const { socket, connections } = startSocket();
  connections[0].onClose(1006);

  socket.startConnecting();

  expect(connections).toHaveLength(2);
});

test('an attempt from startConnecting is not ended by the time spent before it', () => {
  const { socket, connections } = startSocket();
  connections[0].onClose(1006);
  jest.advanceTimersByTime(299_999);

  socket.startConnecting();
  jest.advanceTimersByTime(1);
  connections.at(-1).onOpen();

  expect(socket.state.status).toBe('live');
});

test('an abandoned socket whose handshake completes is closed again', () => {
  const { socket, connections } = startSocket();
  socket.stopConnecting();

  connections[0].onOpen();

  expect(connections[0].close).toHaveBeenCalledTimes(2);
});

test('nothing is queued while disconnected', () => {
  const { socket, connections } = startSocket();

  expect(socket.sendData('rm -rf build')).toBe(false);
  connections[0].onOpen();
  expect(connections[0].send).not.toHaveBeenCalled();
});

test('events of a replaced socket are ignored', () => {
  const { socket, connections, onMessage } = startSocket();
  jest.advanceTimersByTime(11_000);
  connections[1].onOpen();

  connections[0].onMessage('late');
  connections[0].onClose(1006);

  expect(onMessage).not.toHaveBeenCalled();
  expect(socket.state.status).toBe('live');
});

test('a rejected token is refreshed and used at once', async () => {
  const { connections } = startSocket();

  connections[0].onClose(CloseCode.invalidToken);
  await jest.advanceTimersByTimeAsync(0);

  expect(connections[1].url).toMatch(/token=second$/);
});

describe('with an expired token', () => {
  test('the refresh and the handshake start together', () => {
    const { connections, session } = startSocket(createToken(-1));

    expect(session.refreshTokens).toHaveBeenCalledTimes(1);
    expect(connections[0].url).toMatch(/&isRefreshing=true$/);
  });

  test('nothing is sent before the fresh token', async () => {
    const { socket, connections } = startSocket(createToken(-1));

    connections[0].onOpen();
    socket.sendData('too early');
    await jest.advanceTimersByTimeAsync(0);

    expect(connections[0].send.mock.calls).toEqual([
      ['{"type":"authenticate","accessToken":"second"}'],
    ]);
    expect(socket.state.status).toBe('live');
  });

  test('a retry refreshes during its handshake too', () => {
    const { connections } = startSocket(createToken(1));

    connections[0].onClose(1006);
    jest.advanceTimersByTime(1000);

    expect(connections[1].url).toMatch(/&isRefreshing=true$/);
  });

  test('a failed refresh closes the socket and backs off', async () => {
    const { socket, connections, session } = startSocket(createToken(1));
    session.refreshTokens.mockRejectedValue(new Error('unreachable'));
    connections[0].onClose(1006);
    jest.advanceTimersByTime(1000);

    connections[1].onOpen();
    await jest.advanceTimersByTimeAsync(0);

    expect(connections[1].close).toHaveBeenCalled();
    expect(socket.state).toEqual({ status: 'reconnecting', attempt: 2 });
  });

  test('a socket that was stopped during the refresh gets no token', async () => {
    const { socket, connections } = startSocket(createToken(-1));

    connections[0].onOpen();
    socket.stopConnecting();
    await jest.advanceTimersByTimeAsync(0);

    expect(connections[0].send).not.toHaveBeenCalled();
  });
});

test('a token that has not expired is not refreshed', () => {
  const { session } = startSocket(createToken(60));

  expect(session.refreshTokens).not.toHaveBeenCalled();
});

test('a token rejected right after its refresh backs off instead of looping', async () => {
  const { socket, connections, session } = startSocket();
  connections[0].onClose(CloseCode.invalidToken);
  await jest.advanceTimersByTimeAsync(0);

  connections[1].onClose(CloseCode.invalidToken);

  expect(session.refreshTokens).toHaveBeenCalledTimes(1);
  expect(socket.state.status).toBe('reconnecting');
});

test('a refused refresh stops the socket', async () => {
  const { socket, connections, session } = startSocket();
  session.refreshTokens.mockImplementation(async () => {
    session.accessToken = null;
    throw new Error('refused');
  });

  connections[0].onClose(CloseCode.invalidToken);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.state.status).toBe('idle');
});

test('another protocol version is not retried', () => {
  const { socket, connections } = startSocket();

  connections[0].onClose(CloseCode.versionMismatch);

  expect(socket.state.status).toBe('incompatible');
  expect(jest.getTimerCount()).toBe(0);
});
