import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createNetworkError } from '../../../test/fakeRelay/FakeHttpApi';
import {
  COMPUTER_ID,
  createComputer,
  createSavedDirectory,
  OTHER_COMPUTER_ID,
} from '../../../test/fakeRelay/records';
import { renderApp } from '../../../test/support/renderApp';

const shop = createSavedDirectory({ command: 'ls' });
const docs = createSavedDirectory({ label: 'Docs', path: '~/docs' });
const rejectRequest = () => Promise.reject(createNetworkError());

async function renderDirectories(options?) {
  const app = await renderApp({ savedDirectories: [shop], ...options });
  await app.pressControl('Folders', 'tab');
  return app;
}

describe('opening an entry', () => {
  test('sends its path and its command', async () => {
    const { relay, pressControl } = await renderDirectories();
    await pressControl(/^Shop/);
    expect(relay.getMessages('open_tab')).toMatchObject([
      { computerId: COMPUTER_ID, cwd: '~/shop', command: 'ls' },
    ]);
  });

  test('twice in quick succession opens one tab', async () => {
    const { relay } = await renderDirectories();
    const button = await screen.findByRole('button', { name: /^Shop/ });
    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(relay.getMessages('open_tab')).toHaveLength(1));
  });

  test('asks for the computer if several fit', async () => {
    const { relay, pressControl } = await renderDirectories({
      computers: [createComputer(), createComputer({ id: OTHER_COMPUTER_ID, name: 'Laptop' })],
      savedDirectories: [{ ...shop, computerId: null }],
    });
    await pressControl(/^Shop/);
    await pressControl(/^Laptop/);
    expect(relay.getMessages('open_tab')).toMatchObject([{ computerId: OTHER_COMPUTER_ID }]);
  });

  test('reports a missing path', async () => {
    const { relay, pressControl, sendMessage } = await renderDirectories();
    await pressControl(/^Shop/);
    const { requestId } = relay.getLastMessage('open_tab');
    await sendMessage({
      type: 'error',
      code: 'directory_not_found',
      message: 'Folder not found on Studio',
      requestId,
    });
    expect(await screen.findByRole('alert', { name: 'Folder not found on Studio' })).toBeVisible();
  });

  test('is disabled while its computer is offline', async () => {
    await renderDirectories({ computers: [createComputer({ online: false })] });
    expect(await screen.findByRole('button', { name: /^Shop/ })).toBeDisabled();
  });
});

describe('the form', () => {
  test('saves trimmed values, and the list shows the entry', async () => {
    const { api, fillField, pressControl } = await renderDirectories({
      routes: { 'POST /saved-directories': () => null },
    });
    await pressControl('Add folder');
    await fillField('Label', ' Docs ');
    await fillField('Path', ' ~/docs ');
    await pressControl('Studio', 'radio');
    api.routes['GET /saved-directories'] = () => [shop, docs];
    await pressControl('Save');
    await screen.findByRole('button', { name: /^Docs/ });
    expect(api.getBodies('POST /saved-directories')).toEqual([
      { computerId: COMPUTER_ID, label: 'Docs', path: '~/docs', command: null },
    ]);
  });

  test.each([
    ['Label', '  ', 'This is required.'],
    ['Label', 'x'.repeat(41), 'Use at most 40 characters.'],
    ['Path', 'x'.repeat(1025), 'Use at most 1024 characters.'],
    ['Command', 'x'.repeat(501), 'Use at most 500 characters.'],
    ['Command', 'ls\nrm', 'Remove line breaks and control characters.'],
  ])('refuses an invalid %s (%#)', async (label, text, expectedError) => {
    const { fillField, pressControl } = await renderDirectories();
    await pressControl('Edit Shop');
    await fillField(label, text);
    await pressControl('Save');
    expect(await screen.findByRole('alert', { name: expectedError })).toBeVisible();
  });

  test('focuses its first invalid field', async () => {
    const { fillField, pressControl } = await renderDirectories();
    await pressControl('Add folder');
    await fillField('Label', 'Docs');
    await fillField('Command', 'ls\nrm');
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();
    await pressControl('Save');
    await screen.findByText('This is required.');
    expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Path' } }]);
  });

  test('keeps its text after a failed save', async () => {
    const { fillField, pressControl } = await renderDirectories({
      routes: { [`PUT /saved-directories/${shop.id}`]: rejectRequest },
    });
    await pressControl('Edit Shop');
    await fillField('Label', 'Store');
    await pressControl('Save');
    await screen.findByText(/Can't reach the server/);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Store');
  });

  test('asks before it discards typed text', async () => {
    const { fillField, pressControl } = await renderDirectories();
    await pressControl('Add folder');
    await fillField('Label', 'Draft');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Draft');
  });

  test('takes its path and label from the browser', async () => {
    const { relay, pressControl, sendMessage } = await renderDirectories();
    await pressControl('Add folder');
    await pressControl('Browse Studio');
    const { requestId } = relay.getLastMessage('list_directory');
    await sendMessage({
      type: 'directory_listing',
      requestId,
      path: '/home/dev/api',
      parentPath: '/home/dev',
      names: [],
      isTruncated: false,
    });
    await pressControl('Use this folder');
    expect(screen.getByLabelText('Path')).toHaveDisplayValue('~/api');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('api');
  });

  test('deletes its entry after confirmation', async () => {
    const { api, pressControl } = await renderDirectories({
      routes: { [`DELETE /saved-directories/${shop.id}`]: () => null },
    });
    await pressControl('Edit Shop');
    await pressControl('Delete from Folders');
    api.routes['GET /saved-directories'] = () => [];
    await pressControl('Delete');
    expect(await screen.findByText('No folders yet')).toBeVisible();
  });
});

describe('reordering', () => {
  const route = 'PUT /saved-directories/order';

  async function moveDocsUp(handler) {
    const app = await renderDirectories({
      savedDirectories: [shop, docs],
      routes: { [route]: handler },
    });
    await app.pressControl('Reorder');
    await app.pressControl('Move Docs up');
    return app;
  }

  test('shows and sends the new order', async () => {
    const { api } = await moveDocsUp(() => null);
    await screen.findByRole('button', { name: 'Move Docs up', disabled: true });
    expect(api.getBodies(route)).toEqual([{ ids: [docs.id, shop.id] }]);
  });

  test('keeps the entries from opening', async () => {
    await moveDocsUp(() => null);
    expect(screen.getByRole('button', { name: /^Shop/ })).toBeDisabled();
  });

  test('is undone if it fails', async () => {
    await moveDocsUp(rejectRequest);
    await screen.findByText(/Can't reach the server/);
    expect(
      await screen.findByRole('button', { name: 'Move Shop up', disabled: true }),
    ).toBeVisible();
  });
});
