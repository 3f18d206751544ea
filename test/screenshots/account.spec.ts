import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';

test('sign-in, sign-up and password reset', async ({ phone, page, driver }) => {
  await phone.launchApp();
  await driver.waitForText('auth:signIn.forgot');
  await driver.saveScreenshot('sign-in');
  await driver.tapButton('auth:signIn.submit');
  await driver.waitForText('common:validation.required');
  await driver.saveScreenshot('sign-in-invalid');
  await driver.fillField('auth:email', 'dev@example.com');
  await driver.fillField('auth:password', 'not the password');
  await driver.tapButton('auth:signIn.submit');
  await expect(page.getByRole('alert')).toBeVisible();
  await driver.saveScreenshot('sign-in-refused');
  await driver.tapButton('auth:signIn.switch');
  await driver.saveScreenshot('sign-up');
  await driver.tapButton('auth:signUp.switch');
  await driver.tapButton('auth:signIn.forgot');
  await driver.saveScreenshot('reset-email');
  await driver.tapButton('auth:reset.send');
  await driver.waitForText('auth:newPassword');
  await driver.saveScreenshot('reset-code');
});

test('a new account, and the lock', async ({ phone, page, stack, account, driver }) => {
  const { userCode } = await stack.relay.sendRequest<{ userCode: string }>(
    'POST',
    '/auth/device/code',
    {
      body: {
        computer: {
          installationId: randomUUID(),
          name: 'MacBook Pro',
          os: 'macos',
          agentVersion: '0.1.0',
        },
      },
    },
  );
  await phone.launchSignedIn(account);
  await driver.waitForText('computers:install.message');
  await driver.saveScreenshot('computers-empty');
  await driver.tapButton('computers:add.title');
  await driver.saveScreenshot('add-computer');
  await driver.fillField('computers:add.code', userCode);
  await driver.tapButton('computers:add.continue');
  await driver.waitForText('computers:add.warning');
  await driver.saveScreenshot('approve-computer');
  await driver.closeSheet();
  await driver.openSection('directories');
  await driver.waitForText('directories:empty.title');
  await driver.saveScreenshot('folders-empty');

  await phone.moveToBackground();
  await driver.saveScreenshot('privacy-cover');
  await page.evaluate(() => void (window.device.biometrics.result = 'failure'));
  await phone.returnToForeground(60_000);
  await driver.waitForText('common:lock.failed');
  await driver.saveScreenshot('lock');
});

test('settings', async ({ phone, page, stack, account, driver }) => {
  const { email, password } = account;
  await stack.relay.sendRequest('POST', '/auth/login', {
    body: { email, password, deviceName: 'iPad Air' },
  });
  // The test account's address is random.
  const json = await stack.relay.sendRequest<object>('GET', '/account', account);
  await page.route('**/relay/account', route =>
    route.fulfill({ json: { ...json, email: 'dev@example.com' } }),
  );
  await phone.launchSignedIn(account);
  await driver.openSection('settings');
  await expect(phone.getText('iPad Air')).toBeVisible();
  await expect(phone.getText('dev@example.com')).toBeVisible();
  await driver.saveScreenshot('settings');
  await phone.getText(driver.translateKey('settings:fontSize.hint')).scrollIntoViewIfNeeded();
  await driver.saveScreenshot('settings-font-size');
  await driver.tapButton('settings:phones.signOut', { name: 'iPad Air' });
  await driver.saveScreenshot('sign-out-other-phone');
  await driver.closeSheet();
  await driver.tapButton('settings:signOut.action');
  await driver.saveScreenshot('sign-out');
  await page.route('**/relay/auth/logout', route => route.abort());
  await driver.tapButton('settings:signOut.action');
  await driver.waitForText('settings:signOut.anyway');
  await driver.saveScreenshot('sign-out-failed');
  await driver.closeSheet();
  await driver.tapButton('settings:deleteAccount.action');
  await driver.saveScreenshot('delete-account');
});

test('loading and failure', async ({ phone, page, account, driver }) => {
  const pendingRoutes = [];
  await page.routeWebSocket(/\/ws/, () => {});
  await page.route('**/relay/computers', route => void pendingRoutes.push(route));
  await phone.launchSignedIn(account);
  await driver.waitForText('common:connection.connecting');
  await driver.saveScreenshot('computers-loading');
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await page.route('**/relay/computers', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await driver.waitForText('computers:loadFailed');
  await driver.saveScreenshot('computers-error');

  await page.route('**/relay/{account,sessions}', route => route.abort());
  await page.evaluate(() => void (window.device.pushGateway.permission = 'denied'));
  await phone.moveToBackground();
  await phone.returnToForeground();
  await driver.openSection('settings');
  await driver.waitForText('settings:phones.loadFailed');
  await driver.saveScreenshot('settings-error');
});
