import fc from 'fast-check';
import { connectClient } from '../../../test/fakeRelay/connectClient';
import { createComputer, TAB_ID } from '../../../test/fakeRelay/records';

const closeTab = { type: 'close_tab', tabId: TAB_ID };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a compressed list keeps text of any script', async () => {
  const { client, fakeRelay } = await connectClient();
  const listener = jest.fn();
  client.on('message', listener);
  const message = { type: 'computers', computers: [createComputer({ name: '工作室 🖥️' })] };

  fakeRelay.sendMessage(message);

  expect(listener).toHaveBeenCalledWith(message);
});

test('malformed messages are ignored', async () => {
  const { client, fakeRelay } = await connectClient();
  const listener = jest.fn();
  client.on('message', listener);
  const listFrames = fc.uint8Array().map(body => Uint8Array.of(5, 0, 0, 0, 0, ...body));

  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), listFrames), data =>
      fakeRelay.sendUnvalidated(data),
    ),
    { seed: 1 },
  );

  expect(listener).not.toHaveBeenCalled();
  expect(client.isLive).toBe(true);
});

test("a request rejects with its error's code", async () => {
  const { client, fakeRelay } = await connectClient();

  const reply = client.sendRequest(closeTab);
  const { requestId } = fakeRelay.getLastMessage('close_tab');
  fakeRelay.sendMessage({ type: 'error', requestId, code: 'not_found', message: 'No such tab.' });

  await expect(reply).rejects.toMatchObject({ code: 'not_found' });
});

test('a request without a reply times out after 15 s', async () => {
  const { client } = await connectClient();

  const reply = client.sendRequest(closeTab);
  jest.advanceTimersByTime(15_000);

  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
});

test('a request is not repeated after a reconnect', async () => {
  const { client, fakeRelay } = await connectClient();

  const reply = client.sendRequest(closeTab);
  fakeRelay.dropSocket();
  await expect(reply).rejects.toMatchObject({ code: 'not_connected' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(client.isLive).toBe(true);
  expect(fakeRelay.getMessages('close_tab')).toHaveLength(1);
});

test('a socket that was silent during suspension is replaced at once', async () => {
  const { client, fakeRelay } = await connectClient();
  jest.setSystemTime(Date.now() + 60_000);

  client.openConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeRelay.getMessages('hello')).toHaveLength(2);
});
