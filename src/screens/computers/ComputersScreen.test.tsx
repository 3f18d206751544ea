import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../test/fakeRelay/FakeHttpApi';
import {
  createComputer,
  createWaitingTab,
  OTHER_COMPUTER_ID,
  OTHER_TAB_ID,
  PROMPT_ID,
  TAB_ID,
} from '../../../test/fakeRelay/records';
import { renderApp, TABLET_SIZE } from '../../../test/support/renderApp';

const NEXT_PROMPT = { id: '00000000-0000-4000-8000-0000000000b2', contextLines: ['rm -rf build'] };
const waitingTab = createWaitingTab();
const createTabWithPrompt = fields =>
  createWaitingTab({ prompt: { ...waitingTab.prompt, ...fields } });

test('an account without computers gets the install hint', async () => {
  await renderApp({ computers: [] });
  expect(
    await screen.findByText('Install the desktop terminal and sign in with this account.'),
  ).toBeVisible();
});

test("the hint's login command names this app's relay", async () => {
  const { device, pressControl } = await renderApp({ computers: [] });
  await pressControl(/Copy roamtab login/);
  expect(device.clipboard.text).toBe('roamtab login --relay https://relay.example.test');
});

test('a failed list loads on Retry', async () => {
  const { api, pressControl } = await renderApp({
    routes: { 'GET /computers': () => Promise.reject(createNetworkError()) },
  });
  await screen.findByText("Couldn't load your computers");
  api.routes['GET /computers'] = () => [createComputer()];
  await pressControl('Retry');
  expect(await screen.findByText('Studio')).toBeVisible();
});

test('a computer that goes offline shows when it was last seen', async () => {
  const { sendMessage } = await renderApp();
  const lastSeenAt = new Date(Date.now() - 3.5 * 3_600_000).toISOString();
  await sendMessage({
    type: 'computers',
    computers: [createComputer({ online: false, lastSeenAt })],
  });
  expect(await screen.findByText(/Last seen 3 h ago/)).toBeVisible();
});

test('online computers come first', async () => {
  await renderApp({
    computers: [
      createComputer({ id: OTHER_COMPUTER_ID, name: 'Attic', online: false }),
      createComputer(),
    ],
  });
  const [firstName] = await screen.findAllByText(/^(Attic|Studio)$/);
  expect(firstName).toHaveTextContent('Studio');
});

test('a dropped socket shows the banner', async () => {
  const { relay } = await renderApp();
  relay.isReachable = false;
  act(() => relay.dropSocket());
  expect(screen.getByText('Reconnecting (attempt 1)')).toBeVisible();
});

test('a computer is named before its code is approved', async () => {
  const { api, fillField, pressControl } = await renderApp({
    routes: {
      'POST /auth/device/lookup': () => ({ name: 'build-server', os: 'linux' }),
      'POST /auth/device/approve': () => null,
    },
  });
  await pressControl('Add a computer');
  await fillField('Code', 'BCDF-GHJK');
  await pressControl('Continue');
  await screen.findByText('build-server');
  expect(api.getBodies('POST /auth/device/approve')).toEqual([]);
  await pressControl('Add this computer');
  await screen.findByText('build-server is signing in');
  expect(api.getBodies('POST /auth/device/approve')).toEqual([{ userCode: 'BCDF-GHJK' }]);
});

describe('a waiting tab', () => {
  test("of another computer is counted in the switcher's name", async () => {
    await renderApp({
      windowSize: TABLET_SIZE,
      computers: [createComputer(), createComputer({ id: OTHER_COMPUTER_ID, name: 'Workstation' })],
      tabs: [createWaitingTab({ computerId: OTHER_COMPUTER_ID })],
    });
    expect(await screen.findByRole('button', { name: 'Switch computer, 1 waiting' })).toBeVisible();
  });

  test('shows its question, its command and how long it has waited', async () => {
    const waitingSince = new Date(Date.now() - 2.5 * 3_600_000).toISOString();
    await renderApp({ tabs: [createWaitingTab({ waitingSince })] });
    for (const text of ['Waiting for you', 'Run this command?', 'npm test', 'for 2 h']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  test('is counted in the bottom bar', async () => {
    await renderApp({ tabs: [waitingTab] });
    expect(await screen.findByRole('tab', { name: 'Computers, 1 waiting' })).toBeSelected();
  });

  test('of an offline computer is not listed', async () => {
    await renderApp({ computers: [createComputer({ online: false })], tabs: [waitingTab] });
    await screen.findByText('Studio');
    expect(screen.queryByText(/waiting/i)).toBeNull();
  });

  test("is answered in one tap, with its prompt's id", async () => {
    const { relay, pressControl } = await renderApp({ tabs: [waitingTab] });
    await pressControl('No');
    expect(relay.getMessages('answer')).toMatchObject([
      { tabId: TAB_ID, expectedPromptId: PROMPT_ID, optionIndex: 1 },
    ]);
  });

  test('explains a refused late answer', async () => {
    const { relay, pressControl, sendMessage } = await renderApp({ tabs: [waitingTab] });
    await pressControl('Yes');
    const { requestId } = relay.getLastMessage('answer');
    await sendMessage({ type: 'error', code: 'prompt_changed', message: 'Changed', requestId });
    expect(await screen.findByText(/has changed or was already answered/)).toBeVisible();
  });

  test('is not approved by a double tap on another tab', async () => {
    const otherTab = { ...createTabWithPrompt({ options: ['Delete', 'Keep'] }), id: OTHER_TAB_ID };
    const { relay } = await renderApp({ tabs: [waitingTab, otherTab] });
    const button = await screen.findByRole('button', { name: 'Yes', disabled: false });

    fireEvent.press(button);
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(relay.getMessages('answer')).toMatchObject([{ tabId: TAB_ID }]);
  });

  test.each([
    [
      'its question is replaced',
      { type: 'state', state: 'waiting', tab: createTabWithPrompt(NEXT_PROMPT) },
    ],
    ['the card above it leaves', { type: 'tab_closed', tabId: OTHER_TAB_ID }],
  ])('cannot be answered right after %s', async (_change, message) => {
    const otherTab = {
      ...createTabWithPrompt({ id: OTHER_TAB_ID, options: ['Keep'] }),
      id: OTHER_TAB_ID,
    };
    const { sendMessage } = await renderApp({ tabs: [otherTab, waitingTab] });
    await screen.findByRole('button', { name: 'Yes', disabled: false });

    await sendMessage({ tabId: TAB_ID, ...message });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('button', { name: 'Yes' })).toBeDisabled();
    await screen.findByRole('button', { name: 'Yes', disabled: false });
  });

  test('reveals the rest of a long command on request', async () => {
    const { pressControl } = await renderApp({
      tabs: [createTabWithPrompt({ contextLines: ['1', '2', '3', '4', '5', 'rm -rf build'] })],
    });
    await screen.findByText('Run this command?');
    expect(screen.queryByText(/rm -rf build/)).toBeNull();
    await pressControl('Show all');
    expect(screen.getByText(/rm -rf build/)).toBeVisible();
  });

  test('without readable options offers Open', async () => {
    const { pressControl } = await renderApp({ tabs: [createTabWithPrompt({ options: [] })] });
    await pressControl('Open');
    expect(await screen.findByTestId('terminal-pane')).toBeVisible();
  });

  test('can be muted', async () => {
    const { api, pressControl } = await renderApp({
      tabs: [waitingTab],
      routes: { [`PATCH /tabs/${TAB_ID}`]: () => null },
    });
    await pressControl('Mute notifications');
    await screen.findByRole('button', { name: 'Unmute notifications' });
    expect(api.getBodies(`PATCH /tabs/${TAB_ID}`)).toEqual([{ isMuted: true }]);
  });
});
