import { act, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../test/fakeRelay/FakeHttpApi';
import { createSavedDirectory } from '../../test/fakeRelay/records';
import { renderApp, TOKENS } from '../../test/support/renderApp';
import { useConnectionStore } from '../store/connectionStore';

const MINUTE_MS = 60_000;

test.each([
  ['active', 'offline'],
  ['background', 'live'],
] as const)(
  'after a six-minute outage in the %s phase, the connection is %s',
  async (phase, expectedStatus) => {
    const { relay, setPhase } = await renderApp();
    await setPhase(phase);
    relay.isReachable = false;
    act(() => relay.dropSocket());
    await act(() => jest.advanceTimersByTimeAsync(6 * MINUTE_MS));

    relay.isReachable = true;
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(useConnectionStore.getState().status).toBe(expectedStatus);
  },
);

test('a request that settles after sign-out leaves nothing for the next account', async () => {
  let rejectReorder;
  const { api, fillField, pressControl, sendMessage } = await renderApp({
    savedDirectories: [createSavedDirectory(), createSavedDirectory({ label: 'Docs' })],
    routes: {
      'PUT /saved-directories/order': () => new Promise((_, reject) => (rejectReorder = reject)),
      'POST /auth/login': () => TOKENS,
    },
  });
  await pressControl('Folders', 'tab');
  await pressControl('Reorder');
  await pressControl('Move Docs up');
  await sendMessage({ type: 'revoked', reason: 'signed_out' });
  await act(async () => rejectReorder(createNetworkError()));
  api.routes['GET /saved-directories'] = () => new Promise(() => {});

  await fillField('E-mail', 'other@example.test');
  await fillField('Password', 'correct horse');
  await pressControl('Sign in');
  await pressControl('Folders', 'tab');

  expect(screen.queryByText(/Docs|Can't reach the server/)).not.toBeOnTheScreen();
});
