import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import {
  createComputer,
  createTab,
  OTHER_COMPUTER_ID,
  OTHER_TAB_ID,
} from '../../../test/fakeRelay/records';
import { PHONE_SIZE, renderApp, setWindowSize, TABLET_SIZE } from '../../../test/support/renderApp';

test.each([
  [{ width: 900, height: 1200 }, false, true],
  [{ width: 899, height: 420 }, false, false],
  [{ width: 850, height: 530 }, true, true],
  [{ width: 820, height: 1180 }, true, false],
])(
  'at %j with isTablet %s, the wide layout is used: %s',
  async (windowSize, isTablet, expected) => {
    const device = createFakeDeviceServices();
    device.deviceInfo.isTablet = isTablet;
    await renderApp({ device, windowSize });
    await screen.findByRole('heading', { name: 'Computers' });
    expect(screen.queryByRole('heading', { name: 'Folders' }) !== null).toBe(expected);
  },
);

test('rotation keeps the open tab, in both directions', async () => {
  const { pressControl } = await renderApp({ tabs: [createTab()] });
  await pressControl(/^Studio/);
  await pressControl(/^bash/);
  for (const size of [TABLET_SIZE, PHONE_SIZE]) {
    setWindowSize(size);
    expect(await screen.findByTestId('terminal-pane')).toBeVisible();
  }
});

test('a large phone in landscape gives the terminal the whole width', async () => {
  const { pressControl } = await renderApp({
    tabs: [createTab()],
    windowSize: { width: 932, height: 430 },
  });
  await pressControl(/^bash/);
  expect(screen.queryByRole('heading', { name: 'Folders' })).toBeNull();
});

test('Full width hides the side columns until they are shown again', async () => {
  const { pressControl } = await renderApp({ tabs: [createTab()], windowSize: TABLET_SIZE });
  await pressControl(/^bash/);

  await pressControl('Full width');
  expect(screen.queryByRole('heading', { name: 'Folders' })).toBeNull();

  await pressControl('Show Folders and Tabs');
  expect(screen.getByRole('heading', { name: 'Folders' })).toBeVisible();
});

test("the switcher shows another computer's tabs", async () => {
  const { pressControl } = await renderApp({
    windowSize: TABLET_SIZE,
    computers: [createComputer(), createComputer({ id: OTHER_COMPUTER_ID, name: 'Laptop' })],
    tabs: [createTab({ id: OTHER_TAB_ID, computerId: OTHER_COMPUTER_ID, title: 'vim' })],
  });
  await pressControl('Switch computer');
  await pressControl(/^Laptop/);
  expect(await screen.findByText('vim')).toBeVisible();
});

test('the wide layout leads to Settings', async () => {
  const { pressControl } = await renderApp({ windowSize: TABLET_SIZE });
  await pressControl('Settings');
  expect(await screen.findByText('dev@example.test')).toBeVisible();
});
