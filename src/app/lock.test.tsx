import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { COMPUTER_ID, createWaitingTab, TAB_ID } from '../../test/fakeRelay/records';
import { renderApp } from '../../test/support/renderApp';
import { renderTerminal } from '../../test/support/renderTerminal';
import { updateSettings } from '../store/settingsStore';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function renderWithLock(result, device = createFakeDeviceServices()) {
  device.biometrics.result = result;
  return renderApp({ device, tabs: [createWaitingTab()], settings: { lockEnabled: true } });
}

async function returnAfterTimeout({ device, setPhase }) {
  device.biometrics.result = 'pending';
  await setPhase('background');
  device.lifecycle.advanceClock(60_000);
  await setPhase('active');
  await screen.findByText('Roamtab is locked');
}

test.each([
  ['Unlock', 'biometric'],
  ['Use device passcode', 'passcode'],
])('after a failure, %s shows the %s prompt', async (buttonName, expectedKind) => {
  const { device, pressControl } = await renderWithLock('failure');
  await screen.findByText("We couldn't confirm it's you.");
  device.biometrics.result = 'success';
  await pressControl(buttonName);
  await screen.findByText('Run this command?');
  expect(device.biometrics.prompts.at(-1).kind).toBe(expectedKind);
});

test('the terminal is unmounted behind the lock, and returns after it', async () => {
  const app = await renderWithLock('success');
  await app.pressControl(/Fix the checkout test/);
  await returnAfterTimeout(app);
  expect(screen.queryByTestId('terminal-pane', INCLUDING_HIDDEN)).toBeNull();
  act(() => app.device.biometrics.answerPrompt(true));
  expect(await screen.findByTestId('terminal-pane')).toBeVisible();
});

test('an open sheet is unmounted behind the lock', async () => {
  const app = await renderWithLock('success');
  await app.pressControl('Add a computer');
  await returnAfterTimeout(app);
  expect(screen.queryByLabelText('Code', INCLUDING_HIDDEN)).toBeNull();
});

test('a photo that is picked over the lock is not sent until the owner unlocks', async () => {
  const app = await renderTerminal();
  act(() => updateSettings({ lockEnabled: true }));
  let pickPhotos;
  app.device.imagePicker.selectPhotos = () => new Promise(resolve => (pickPhotos = resolve));
  await app.pressControl('Attach images');
  await returnAfterTimeout(app);

  pickPhotos([{ fileName: 'photo.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) }]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(app.relay.getMessages('upload_begin')).toEqual([]);

  act(() => app.device.biometrics.answerPrompt(true));
  await waitFor(() => expect(app.relay.getMessages('upload_begin')).toHaveLength(1));
});

test('a notification that launches the app opens its tab only after the lock', async () => {
  const device = createFakeDeviceServices();
  device.pushGateway.emitWaiting({ computerId: COMPUTER_ID, tabId: TAB_ID });
  await renderWithLock('pending', device);
  expect(screen.queryByTestId('terminal-pane', INCLUDING_HIDDEN)).toBeNull();
  act(() => device.biometrics.answerPrompt(true));
  expect(await screen.findByTestId('terminal-pane')).toBeVisible();
});

test('the app switcher gets a cover, and a screen reader nothing', async () => {
  const { setPhase } = await renderApp({ tabs: [createWaitingTab()] });
  await screen.findByText('Run this command?');
  await setPhase('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeVisible();
  expect(screen.queryByText('Run this command?')).toBeNull();
});
