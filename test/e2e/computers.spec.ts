import { AGENT_SCRIPT_PATH } from '../../dev/stack/Agent';
import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { waitUntil } from '../../dev/stack/waitUntil';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/Phone';

test('a short code typed in lower case with a space adds the computer', async ({
  phone,
  stack,
  account,
}) => {
  const agent = await stack.startAgent(await stack.createAccount());
  const login = new ManagedProcess(
    'login',
    [
      process.execPath,
      AGENT_SCRIPT_PATH,
      'login',
      '--code',
      '--relay',
      stack.relay.url,
      '--name',
      'Studio',
    ],
    { environment: agent.environment },
  );
  const code = await waitUntil('the short code', () => login.stdout.match(/\w{4}-\w{4}/)?.[0]);
  await phone.launchSignedIn(account);

  await phone.tapButton('Enter a code');
  await phone.getField('Code').fill(code.toLowerCase().replace('-', ' '));
  await phone.tapButton('Continue');
  await phone.tapButton('Add this computer');

  expect(await login.exited).toBe(0);
  await expect(phone.getComputerCard('Studio')).toContainText('Online');
  await agent.stop();
});

test('a new name reaches the list and the computer', async ({ phone, account, agent }) => {
  await phone.launchSignedIn(account);
  await phone.getComputerCard().click();
  await phone.tapButton('Computer options');
  await phone.getField('Name').fill('  Studio 工作室 ');
  await phone.tapButton('Rename');
  await phone.tapButton('Back');

  await expect(phone.getComputerCard('Studio')).toContainText('Studio 工作室');
  await expect.poll(() => agent.runCommand(['status'])).toContain('Studio 工作室');
});

test('removing a computer signs it out', async ({ phone, account, agent }) => {
  await phone.launchSignedIn(account);
  await phone.getComputerCard().click();
  await phone.tapButton('Computer options');
  await phone.tapButton('Remove computer');
  await phone.tapButton('Remove');

  await expect(phone.getText('Connect your first computer')).toBeVisible();
  await expect.poll(() => agent.getConnectionState()).toBe('revoked');
});

test('a phone that another signs out leaves its terminal for Sign-in', async ({
  phone,
  browser,
  preview,
  account,
  agent: _agent,
}) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
  const otherPhone = new Phone(await browser.newPage(), preview.url);
  await otherPhone.launchApp();
  await otherPhone.submitSignIn(account);

  await otherPhone.selectSection('Settings');
  await otherPhone.tapButton(/^Sign out ./);
  await otherPhone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.getText(/^This phone was signed out/)).toBeVisible();
  await expect(phone.terminalRows).toHaveCount(0);
  await expect(otherPhone.getText('No other phone is signed in')).toBeVisible();
  await otherPhone.page.close();
});

test.describe('under an open terminal', () => {
  test.beforeEach(async ({ phone, account, agent: _agent }) => {
    await phone.launchSignedIn(account);
    await phone.openNewTab();
  });

  test('a tab that ends says so, and leads back to the list', async ({ phone }) => {
    await phone.runCommand('exit');
    await expect(phone.getText('This tab was closed')).toBeVisible();
    await phone.tapButton('Done');
    await expect(phone.getText('No open tabs')).toBeVisible();
  });

  test('a computer that dies disables input and keeps the draft', async ({ phone, agent }) => {
    await phone.getField('Message').fill('half a thought');
    await agent.stop('SIGKILL');

    await expect(phone.getText('Workstation is offline')).toBeVisible();
    await expect(phone.getButton('Enter')).toBeDisabled();
    await expect(phone.getField('Message')).toHaveValue('half a thought');
  });
});
