import { expect, test } from './fixtures';

test('sign-in, sign-up and password reset', async ({ phone, page, tour }) => {
  await phone.launch();
  await tour.waitFor('auth:signIn.forgot');
  await tour.capture('sign-in');
  await tour.fill('auth:email', 'dev@example.com');
  await tour.fill('auth:password', 'not the password');
  await tour.tap('auth:signIn.submit');
  await expect(page.getByRole('alert')).toBeVisible();
  await tour.capture('sign-in-refused');
  await tour.tap('auth:signIn.switch');
  await tour.capture('sign-up');
  await tour.tap('auth:signUp.switch');
  await tour.tap('auth:signIn.forgot');
  await tour.capture('reset-email');
  await tour.tap('auth:reset.send');
  await tour.waitFor('auth:newPassword');
  await tour.capture('reset-code');
});

test('a new account, and the lock', async ({ phone, page, account, tour }) => {
  await phone.launchSignedIn(account);
  await tour.waitFor('computers:install.message');
  await tour.capture('computers-empty');
  await tour.tap('computers:add.title');
  await tour.capture('add-computer');
  await tour.closeSheet();
  await tour.openSection('directories');
  await tour.waitFor('directories:empty.title');
  await tour.capture('folders-empty');

  await phone.moveToBackground();
  await tour.capture('privacy-cover');
  await page.evaluate(() => void (window.device.biometrics.result = 'failure'));
  await phone.returnToForeground(60_000);
  await tour.waitFor('common:lock.failed');
  await tour.capture('lock');
});

test('settings', async ({ phone, stack, account, tour }) => {
  const { email, password } = account;
  await stack.relay.request('POST', '/auth/login', {
    body: { email, password, deviceName: 'iPad Air' },
  });
  await phone.launchSignedIn(account);
  await tour.openSection('settings');
  await expect(phone.getText('iPad Air')).toBeVisible();
  await tour.capture('settings');
  await tour.tap('settings:signOut.action');
  await tour.capture('sign-out');
  await tour.closeSheet();
  await tour.tap('settings:deleteAccount.action');
  await tour.capture('delete-account');
});

test('loading and failure', async ({ phone, page, account, tour }) => {
  const pendingRoutes = [];
  await page.routeWebSocket(/\/ws/, () => {});
  await page.route('**/relay/computers', route => void pendingRoutes.push(route));
  await phone.launchSignedIn(account);
  await tour.waitFor('common:connection.connecting');
  await tour.capture('computers-loading');
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await page.route('**/relay/computers', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await tour.waitFor('computers:loadFailed');
  await tour.capture('computers-error');
});
