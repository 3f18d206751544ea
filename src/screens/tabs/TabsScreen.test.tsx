import { screen } from '@testing-library/react-native';
import {
  COMPUTER_ID,
  createComputer,
  createSavedDirectory,
  createTab,
  OTHER_COMPUTER_ID,
  OTHER_TAB_ID,
  TAB_ID,
} from '../../../test/fakeRelay/records';
import { renderApp } from '../../../test/support/renderApp';

async function renderTabs(options?) {
  const app = await renderApp({ tabs: [createTab()], ...options });
  await app.pressControl(/^Studio/);
  return app;
}

test('a shell with nothing running reads as idle, in its directory', async () => {
  await renderTabs();
  expect(await screen.findByRole('button', { name: 'bash' })).toHaveTextContent(/~\/shop.*Idle/);
});

test('a tab is closed only after confirmation', async () => {
  const { relay, pressControl } = await renderTabs();
  await pressControl('Options for bash');
  await pressControl('Close tab');
  await screen.findByText('Close “bash”?');
  expect(relay.getMessages('close_tab')).toEqual([]);
  await pressControl('Close tab');
  expect(relay.getMessages('close_tab')).toMatchObject([{ tabId: TAB_ID }]);
});

test("a pending close does not block another tab's confirmation", async () => {
  const { relay, pressControl } = await renderTabs({
    tabs: [createTab(), createTab({ id: OTHER_TAB_ID, title: 'vim' })],
  });
  for (const title of ['bash', 'vim']) {
    await pressControl(`Options for ${title}`);
    await pressControl('Close tab');
    await pressControl('Close tab');
    await pressControl('Cancel');
  }
  expect(relay.getMessages('close_tab')).toMatchObject([
    { tabId: TAB_ID },
    { tabId: OTHER_TAB_ID },
  ]);
});

test("an offline computer's tabs are listed without controls", async () => {
  await renderTabs({ computers: [createComputer({ online: false })] });
  expect(await screen.findByText('bash')).toBeVisible();
  expect(screen.queryByRole('button', { name: /bash/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'New tab' })).toBeDisabled();
});

test('the picker opens a tab in the home directory', async () => {
  const { relay, pressControl, sendMessage } = await renderTabs();
  await pressControl('New tab');
  await pressControl(/Home folder/);
  const request = relay.getLastMessage('open_tab');
  expect(request).toMatchObject({ computerId: COMPUTER_ID, cwd: '~' });
  await sendMessage({ type: 'tab_opened', tabId: TAB_ID, requestId: request.requestId });
  expect(await screen.findByTestId('terminal-pane')).toBeVisible();
});

test("the picker leaves out another computer's directories", async () => {
  const savedDirectories = [
    createSavedDirectory({ label: 'Anywhere', computerId: null }),
    createSavedDirectory({ label: 'Elsewhere', computerId: OTHER_COMPUTER_ID }),
  ];
  const { pressControl } = await renderTabs({ savedDirectories });
  await pressControl('New tab');
  expect(await screen.findByText('Anywhere')).toBeVisible();
  expect(screen.queryByText('Elsewhere')).toBeNull();
});

test("a tab's directory is saved without its launch command", async () => {
  const { api, pressControl } = await renderTabs({
    tabs: [createTab({ launchCommand: 'TOKEN=secret deploy' })],
    routes: { 'POST /saved-directories': () => null },
  });
  await pressControl('Options for bash');
  await pressControl(/Save to Folders/);
  await screen.findByText('Saved to Folders');
  expect(api.getBodies('POST /saved-directories')).toEqual([
    { computerId: COMPUTER_ID, label: 'shop', path: '~/shop' },
  ]);
});

test('a directory is not saved twice', async () => {
  const { pressControl } = await renderTabs({ savedDirectories: [createSavedDirectory()] });
  await pressControl('Options for bash');
  await pressControl(/Save to Folders/);
  expect(await screen.findByText('Already in Folders')).toBeVisible();
});

test('a renamed computer shows its new name', async () => {
  const computers = [createComputer()];
  const renameComputer = ({ name }) => (computers[0] = createComputer({ name }));
  const { fillField, pressControl } = await renderTabs({
    routes: {
      'GET /computers': () => [...computers],
      [`PATCH /computers/${COMPUTER_ID}`]: renameComputer,
    },
  });
  await pressControl('Computer options');
  await fillField('Name', ' Laptop ');
  await pressControl('Rename');
  expect(await screen.findByRole('heading', { name: 'Laptop' })).toBeVisible();
});

test('removing the computer returns to Computers', async () => {
  const { api, pressControl } = await renderTabs({
    routes: { [`DELETE /computers/${COMPUTER_ID}`]: () => null },
  });
  await pressControl('Computer options');
  await pressControl('Remove computer');
  api.routes['GET /computers'] = () => [];
  await pressControl('Remove');
  expect(await screen.findByText('Connect your first computer')).toBeVisible();
});

test('a computer that is removed elsewhere says so', async () => {
  const { sendMessage } = await renderTabs();
  await sendMessage({ type: 'computers', computers: [] });
  expect(await screen.findByText('This computer was removed')).toBeVisible();
});
