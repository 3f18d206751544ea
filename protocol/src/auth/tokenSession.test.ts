import { RequestError } from '../requestError';
import { TokenSession } from './tokenSession';

const firstTokens = { accessToken: 'access-1', refreshToken: 'refresh-1', accountId: 'account' };
const nextTokens = { accessToken: 'access-2', refreshToken: 'refresh-2', accountId: 'account' };
const request = { method: 'GET', path: '/computers' };
const refusal = new RequestError('invalid_token', 'Refused.', 401);
const networkError = new RequestError('network_error', 'Unreachable.');

async function createSession() {
  let storedTokens = firstTokens;
  let rotationCount = 0;
  const requestRefresh = jest.fn(async () => nextTokens);
  const options = {
    http: {
      async sendRequest({ path, body }, accessToken) {
        if (path === '/auth/refresh') {
          return requestRefresh(body);
        }
        if (accessToken !== nextTokens.accessToken) {
          throw refusal;
        }
        return 'response';
      },
    },
    storage: {
      loadTokens: async () => storedTokens,
      saveTokens: async tokens => void (storedTokens = tokens),
      clearTokens: async () => void (storedTokens = null),
    },
    createRotationId: () => `rotation-${++rotationCount}`,
    onRefused: jest.fn(),
  };
  const session = new TokenSession(options);
  await session.restoreTokens();
  return { session, options, requestRefresh };
}

test('a 401 is followed by a refresh and the same request', async () => {
  const { session, options } = await createSession();

  await expect(session.sendRequest(request)).resolves.toBe('response');
  expect(await options.storage.loadTokens()).toEqual(nextTokens);
});

test('concurrent 401s share one refresh', async () => {
  const { session, requestRefresh } = await createSession();

  await Promise.all([
    session.sendRequest(request),
    session.sendRequest(request),
    session.refreshTokens('access-1'),
  ]);

  expect(requestRefresh).toHaveBeenCalledTimes(1);
});

test('a refused refresh ends the session', async () => {
  const { session, options, requestRefresh } = await createSession();
  requestRefresh.mockRejectedValue(refusal);

  await expect(session.sendRequest(request)).rejects.toBe(refusal);

  expect(await options.storage.loadTokens()).toBeNull();
  expect(options.onRefused).toHaveBeenCalledTimes(1);
});

test('a network failure during a refresh keeps the session', async () => {
  const { session, options, requestRefresh } = await createSession();
  requestRefresh.mockRejectedValue(networkError);

  await expect(session.sendRequest(request)).rejects.toBe(networkError);

  expect(session.accessToken).toBe('access-1');
  expect(options.onRefused).not.toHaveBeenCalled();
});

test('a refresh whose response was lost repeats its rotationId after a restart', async () => {
  const { session, options, requestRefresh } = await createSession();
  requestRefresh.mockRejectedValueOnce(networkError);
  await session.sendRequest(request).catch(() => {});

  const restartedSession = new TokenSession(options);
  await restartedSession.restoreTokens();
  await restartedSession.sendRequest(request);

  expect(requestRefresh.mock.calls.map(([body]) => body.rotationId)).toEqual([
    'rotation-1',
    'rotation-1',
  ]);
});

test('a refresh whose successor someone else has used is repeated with a new rotationId', async () => {
  const { session, requestRefresh } = await createSession();
  requestRefresh.mockRejectedValueOnce(new RequestError('refresh_superseded', 'Superseded.', 409));
  await session.sendRequest(request).catch(() => {});

  await session.sendRequest(request);

  expect(requestRefresh).toHaveBeenLastCalledWith({
    refreshToken: 'refresh-1',
    rotationId: 'rotation-2',
  });
});

test('a refresh that completes after sign-out stores nothing', async () => {
  const { session, options, requestRefresh } = await createSession();
  requestRefresh.mockImplementation(async () => {
    await session.clearTokens();
    return nextTokens;
  });

  await session.refreshTokens('access-1');

  expect(await options.storage.loadTokens()).toBeNull();
});
