import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createNetworkError } from '../../../test/fakeRelay/FakeHttpApi';
import { renderApp } from '../../../test/support/renderApp';

async function renderSettings(options?) {
  const app = await renderApp(options);
  await app.pressControl('Settings', 'tab');
  return app;
}

const findSignInHeading = () => screen.findByRole('heading', { name: 'Sign in' });

test.each([
  ['success', false],
  ['failure', true],
  ['error', true],
])("after a prompt's %s, the lock switch's checked state is %s", async (result, expected) => {
  const { device, pressControl } = await renderSettings({ settings: { lockEnabled: true } });
  device.biometrics.result = result;
  await pressControl('Biometric lock', 'switch');
  await screen.findByRole('switch', { name: 'Biometric lock', checked: expected });
  expect(device.biometrics.prompts.at(-1).title).toBe('Turn off the Roamtab lock');
});

test('the lock is unavailable on a device without a passcode', async () => {
  const device = createFakeDeviceServices();
  device.biometrics.method = null;
  await renderSettings({ device, settings: { lockEnabled: true } });
  expect(
    await screen.findByRole('switch', { name: 'Biometric lock', disabled: true }),
  ).not.toBeChecked();
});

test('the font size stops at its maximum', async () => {
  const { pressControl } = await renderSettings({ settings: { fontSize: 21 } });
  await pressControl('Larger text');
  expect(screen.getByLabelText('Sample at size 22')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('refused notifications link to the system settings', async () => {
  const device = createFakeDeviceServices();
  device.pushGateway.permissionAnswer = 'denied';
  const { pressControl } = await renderSettings({ device });
  await screen.findByText('Off in system settings');
  await pressControl('Open Settings');
  expect(device.systemLinks.openSettingsCount).toBe(1);
});

test('a permission granted in the system settings shows on return', async () => {
  const device = createFakeDeviceServices();
  device.pushGateway.permission = 'denied';
  const { setPhase } = await renderSettings({ device });
  await setPhase('background');
  device.pushGateway.permission = 'granted';
  await setPhase('active');
  expect(await screen.findByRole('switch', { name: 'Notifications', checked: true })).toBeVisible();
});

test('the privacy policy opens in the browser', async () => {
  const { device, pressControl } = await renderSettings();
  await pressControl('Privacy policy');
  expect(device.systemLinks.openedUrls).toEqual(['https://example.com/privacy']);
});

test('another phone can be signed out', async () => {
  const phone = {
    id: 'lost',
    deviceName: 'Old phone',
    lastSeenAt: '2027-01-01T12:00:00Z',
    isCurrent: false,
  };
  const { api, pressControl } = await renderSettings({
    routes: { 'GET /sessions': () => [phone], 'DELETE /sessions/lost': () => null },
  });
  await pressControl('Sign out Old phone');
  api.routes['GET /sessions'] = () => [];
  await pressControl('Sign out');
  await screen.findByText('No other phone is signed in');
  expect(api.getBodies('DELETE /sessions/lost')).toHaveLength(1);
});

test('signing out removes the tokens and stops the background connection', async () => {
  const { device, pressControl } = await renderSettings({
    routes: { 'POST /auth/logout': () => null },
  });
  await pressControl('Sign out');
  await pressControl('Sign out');
  await findSignInHeading();
  expect(await device.tokenStorage.loadTokens()).toBeNull();
  expect(device.pushGateway.isBackgroundConnectionStarted).toBe(false);
});

test('an unreachable relay leaves the choice to sign out anyway', async () => {
  const { pressControl } = await renderSettings({
    routes: { 'POST /auth/logout': () => Promise.reject(createNetworkError()) },
  });
  await pressControl('Sign out');
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  expect(await findSignInHeading()).toBeVisible();
});

test('deleting the account takes the typed word DELETE', async () => {
  const { fillField, pressControl } = await renderSettings({
    routes: { 'DELETE /account': () => null },
  });
  await pressControl('Delete account');
  await fillField('Type “DELETE” to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  await fillField('Type “DELETE” to confirm', 'DELETE ');
  await pressControl('Delete forever');
  expect(await findSignInHeading()).toBeVisible();
});
