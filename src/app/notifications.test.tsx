import { act, screen, waitFor } from '@testing-library/react-native';
import { COMPUTER_ID, createTab, createWaitingTab, TAB_ID } from '../../test/fakeRelay/records';
import { renderApp } from '../../test/support/renderApp';
import { renderTerminal } from '../../test/support/renderTerminal';

const TARGET = { computerId: COMPUTER_ID, tabId: TAB_ID };
const NOTIFICATION = {
  type: 'notification',
  kind: 'waiting',
  computerName: 'Studio',
  directory: '~/shop',
  ...TARGET,
} as const;

async function renderRegistered() {
  const app = await renderApp({ tabs: [createWaitingTab()] });
  await waitFor(() => expect(app.api.getBodies('POST /push/token')).toHaveLength(1));
  return { ...app, pushGateway: app.device.pushGateway };
}

test('the device token is sent with the language', async () => {
  const { api, pushGateway } = await renderRegistered();
  expect(api.getBodies('POST /push/token')).toEqual([
    { token: pushGateway.deviceToken, language: 'en' },
  ]);
});

test('the background connection stays up outside the foreground', async () => {
  const { pushGateway, setPhase } = await renderRegistered();
  await setPhase('background');
  expect(pushGateway.isBackgroundConnectionStarted).toBe(true);
});

test('turning the switch off removes the token, the background connection and local notifications', async () => {
  const { api, pushGateway, pressControl, sendMessage } = await renderRegistered();
  await pressControl('Settings', 'tab');
  await pressControl('Notifications', 'switch');
  await sendMessage(NOTIFICATION);
  await waitFor(() => expect(api.getBodies('DELETE /push/token')).toHaveLength(1));
  expect(pushGateway).toMatchObject({ isBackgroundConnectionStarted: false, notifications: [] });
});

test('a notification names the computer and the directory', async () => {
  const { pushGateway, sendMessage } = await renderRegistered();
  await sendMessage(NOTIFICATION);
  expect(pushGateway.notifications).toEqual([
    { title: 'Waiting for you', body: 'Studio · ~/shop', target: TARGET },
  ]);
});

test("an offline computer's notification leads to the computer", async () => {
  const { pushGateway, sendMessage } = await renderRegistered();
  await sendMessage({ ...NOTIFICATION, kind: 'computer_offline' });
  expect(pushGateway.notifications).toMatchObject([
    { title: 'Studio went offline', target: { tabId: null } },
  ]);
});

test('a notification is withdrawn when its tab is answered elsewhere', async () => {
  const { pushGateway, sendMessage } = await renderRegistered();
  await sendMessage(NOTIFICATION);
  await sendMessage({
    type: 'state',
    tabId: TAB_ID,
    state: 'running',
    tab: createTab({ state: 'running' }),
  });
  expect(pushGateway.notifications).toEqual([]);
});

test('a pushed notification is withdrawn when a new list shows its tab as answered', async () => {
  const { pushGateway, sendMessage } = await renderRegistered();
  await pushGateway.showNotification({ title: 'Waiting for you', body: 'Studio', target: TARGET });
  await sendMessage({
    type: 'tabs',
    computerId: COMPUTER_ID,
    tabs: [createTab({ state: 'running' })],
  });
  expect(pushGateway.notifications).toEqual([]);
});

test.each([
  ['active', 0],
  ['background', 1],
] as const)(
  "with the tab's terminal open and the app %s, %d notifications show",
  async (phase, expectedCount) => {
    const { device, sendMessage, setPhase } = await renderTerminal();
    await setPhase(phase);
    await sendMessage(NOTIFICATION);
    expect(device.pushGateway.notifications).toHaveLength(expectedCount);
  },
);

test('a tap opens the tab and closes an open sheet', async () => {
  const { pushGateway, pressControl } = await renderRegistered();
  await pressControl('Add a computer');
  act(() => pushGateway.emitWaiting(TARGET));
  await screen.findByTestId('terminal-pane');
  expect(screen.queryByLabelText('Code', { includeHiddenElements: true })).toBeNull();
});
