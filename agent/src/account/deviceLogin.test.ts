import { RequestError } from '../requestError';
import { waitForApproval } from './deviceLogin';

const code = {
  deviceCode: 'device',
  userCode: 'ABCD-EFGH',
  expiresInSeconds: 60,
  intervalSeconds: 5,
};
const tokens = { accessToken: 'access', refreshToken: 'refresh', accountId: 'account' };

/** Answers each poll with the next error code, and then with the tokens. */
async function pollWithErrors(errorCodes) {
  const pollTimesMs = [];
  const sendRequest = async () => {
    const errorCode = errorCodes[pollTimesMs.push(Date.now()) - 1];
    if (errorCode) {
      throw new RequestError(errorCode, errorCode);
    }
    return tokens;
  };
  const result = waitForApproval({ sendRequest }, code).catch(error => error);
  await jest.runAllTimersAsync();
  return { result: await result, pollTimesMs };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('polling goes on through a network failure until the code is approved', async () => {
  expect((await pollWithErrors(['authorization_pending', 'network_error'])).result).toBe(tokens);
});

test('slow_down adds 5 s to every later interval', async () => {
  expect((await pollWithErrors(['slow_down', 'authorization_pending'])).pollTimesMs).toEqual([
    5000, 15_000, 25_000,
  ]);
});

test('polling ends when the code expires, even if the relay is unreachable', async () => {
  expect((await pollWithErrors(Array(100).fill('network_error'))).result.code).toBe(
    'expired_token',
  );
});
