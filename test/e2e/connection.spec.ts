import { expect, test } from '../support/fixtures';
import { RECONNECTING_BANNER } from '../support/Phone';
import { SHELL_PROMPT } from '../support/TestStack';

test.beforeEach(async ({ phone, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
});

test('a key pressed while the link is cut is refused, and never arrives', async ({
  phone,
  phoneProxy,
}) => {
  phoneProxy.cutLink();
  await expect(phone.getText(RECONNECTING_BANNER)).toBeVisible();
  await phone.tapButton('Enter');
  await expect(phone.getText('Not connected')).toBeVisible();

  phoneProxy.restoreLink();
  await expect(phone.getText(RECONNECTING_BANNER)).toBeHidden();
  await phone.runCommand('echo back');
  await expect
    .poll(() => phone.readTerminalText())
    .toBe(`${SHELL_PROMPT} echo back\nback\n${SHELL_PROMPT}`);
});

test('a stalled link shows the banner, and a draft sent into it is written once', async ({
  phone,
  phoneProxy,
}) => {
  phoneProxy.stallLink();
  await phone.getField('Message').fill('echo once');
  await phone.tapButton('Send');
  await expect(phone.getText(RECONNECTING_BANNER)).toBeVisible();
  await expect(phone.getField('Message')).toHaveValue('echo once');

  phoneProxy.restoreLink();
  await expect(phone.getText(RECONNECTING_BANNER)).toBeHidden();
  await phone.tapButton('Send');
  await expect(phone.getField('Message')).toHaveValue('');
  await phone.tapButton('Enter');
  await expect
    .poll(() => phone.readTerminalText())
    .toBe(`${SHELL_PROMPT} echo once\nonce\n${SHELL_PROMPT}`);
});

test('a tab survives a killed relay', async ({ phone, stack, agent }) => {
  await phone.runCommand('answer=42');
  await stack.relay.stop('SIGKILL');
  await stack.relay.start();

  await expect.poll(() => agent.getConnectionState()).toBe('online');
  await expect(phone.getText(RECONNECTING_BANNER)).toBeHidden();
  await expect(phone.getText(`${agent.name} is offline`)).toBeHidden();
  await phone.runCommand('echo "answer $answer"');
  await expect(phone.getTerminalRow('answer 42')).toBeAttached();
});
