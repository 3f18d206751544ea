import { expect, test } from '../support/fixtures';
import { INSTALL_HINT } from '../support/Phone';

test('1. a fresh account shows the install hint', async ({ phone, account }) => {
  await phone.launchApp();
  await phone.submitSignIn(account);

  await expect(phone.getText(INSTALL_HINT)).toBeVisible();
});

test('2. a computer appears online, and offline once its agent quits', async ({
  phone,
  stack,
  account,
}) => {
  await phone.launchSignedIn(account);
  await expect(phone.getText(INSTALL_HINT)).toBeVisible();

  const agent = await stack.startAgent(account);
  await expect(phone.getComputerCard()).toContainText('Online');

  await agent.stop();
  await expect(phone.getComputerCard()).toContainText('Offline');
});

test('9. after 60 s in the background the lock prompts, and no terminal text is mounted', async ({
  phone,
  page,
  account,
  agent: _agent,
}) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
  await phone.runCommand('echo confidential');
  await expect(phone.getTerminalRow('confidential')).toBeAttached();

  await page.evaluate(() => (window.device.biometrics.result = 'pending'));
  await phone.moveToBackground();
  await phone.returnToForeground(60_000);

  await expect
    .poll(() => page.evaluate(() => window.device.biometrics.openPrompt?.kind))
    .toBe('biometric');
  await expect(phone.getText('Roamtab is locked')).toBeVisible();
  await expect(page.getByTestId('terminal-grid')).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText('confidential');

  await page.evaluate(() => window.device.biometrics.answerPrompt(true));
  await expect(phone.getTerminalRow('confidential')).toBeAttached();
});

test('12. deleting the account signs out the phone and the agent for good', async ({
  phone,
  page,
  account,
  agent,
}) => {
  await phone.launchSignedIn(account);
  await phone.selectSection('Settings');
  await phone.tapButton(/^Delete account/);
  await phone.getField('Type “DELETE” to confirm').fill('DELETE');
  await phone.tapButton('Delete forever');

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => agent.getConnectionState()).toBe('revoked');
  expect(await agent.runCommand(['status'])).toMatch(/signed out/i);

  await phone.submitSignIn(account);
  await expect(page.getByRole('alert')).toContainText(/password/i);
});
