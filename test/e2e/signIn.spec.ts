import { expect, test } from '../support/fixtures';
import { INSTALL_HINT } from '../support/Phone';

test('signing in shows the computer online', async ({ phone, account, agent }) => {
  await phone.launchApp();
  await phone.submitSignIn(account);

  await expect(phone.getComputerCard(agent.name)).toContainText('Online');
});

test('a wrong password is refused inline, and the right one then works', async ({
  phone,
  page,
  account,
}) => {
  await phone.launchApp();
  await phone.submitSignIn({ ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await phone.submitSignIn(account);
  await expect(phone.getText(INSTALL_HINT)).toBeVisible();
});

test('signing up with a taken address is refused inline', async ({ phone, page, account }) => {
  await phone.launchApp();
  await phone.tapButton('Create account');
  await phone.getField('E-mail').fill(` ${account.email.toUpperCase()} `);
  await phone.getField('Password').fill('another long password');
  await phone.tapButton('Create account');

  await expect(page.getByRole('alert')).toContainText(/already/i);
});

test('the e-mailed code sets a new password and signs in', async ({ phone, stack, account }) => {
  await phone.launchApp();
  await phone.tapButton('Forgot password?');
  await phone.getField('E-mail').fill(account.email);
  await phone.tapButton('Send code');
  await phone.getField('Code').fill(await stack.mailSink.waitForResetCode(account.email));
  await phone.getField('New password').fill('another long password');
  await phone.tapButton('Set new password');

  await expect(phone.getText(INSTALL_HINT)).toBeVisible();
});

test('the session survives a restart of the app', async ({ phone, account }) => {
  await phone.launchApp();
  await phone.submitSignIn(account);
  await expect(phone.getText(INSTALL_HINT)).toBeVisible();

  await phone.launchApp();
  await expect(phone.getText(INSTALL_HINT)).toBeVisible();
});
