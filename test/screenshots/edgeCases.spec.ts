import type { Computer } from '@roamtab/protocol';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createProjectDirectory, expect, test } from './fixtures';

const LONG_NAME = 'Build server in the basement of the old office';
const LONG_PROMPT_SCRIPT = `printf '\\e]0;Move the checkout form to the new payments API\\a'
printf '%s\\n' 'Edit src/checkout/submit.ts' \\
  '21 - const charge = await createCharge(cart);' \\
  '21 + const intent = await createIntent(cart);' \\
  '22 - return charge.id;' \\
  '22 + await intent.confirm();' \\
  '23 + return intent.id;'
read -p 'Apply this change? [y/N] '`;
const FREE_TEXT_PROMPT_SCRIPT = `printf '\\e]0;Release recipes\\a'
printf '%s\\n' '12 tests passed' 'The current version is 2.3.1'
read -p 'New version: '`;

test('long text, then a removed computer', async ({ phone, stack, account, driver }) => {
  const agent = await stack.startAgent(account, { name: LONG_NAME });
  await phone.launchSignedIn(account);
  await driver.tapCard(LONG_NAME);
  await driver.waitForText('tabs:empty.title');
  await driver.saveScreenshot('tabs-empty');

  const directory = await createProjectDirectory(agent, 'storefront/packages/checkout');
  await writeFile(join(directory, 'edit.sh'), LONG_PROMPT_SCRIPT);
  await agent.openTab(['bash', 'edit.sh'], directory);
  await expect(phone.getButton('Yes')).toBeEnabled();
  await driver.saveScreenshot('tabs-long-text');
  await driver.tapButton('computers:options');
  await driver.tapButton('computers:remove.action');
  await driver.saveScreenshot('remove-computer-long-name');
  await driver.closeSheet();

  const { accessToken } = account;
  const [{ id }] = await stack.relay.sendRequest<Computer[]>('GET', '/computers', { accessToken });
  await stack.relay.sendRequest('DELETE', `/computers/${id}`, { accessToken });
  await expect(phone.getText(LONG_NAME)).toHaveCount(0);
  await driver.saveScreenshot('computer-removed');
  await agent.stop();
});

test('a lost connection, then a revoked session', async ({
  phone,
  stack,
  account,
  agent,
  driver,
}) => {
  await phone.launchSignedIn(account);
  await expect(phone.getComputerCard(agent.name)).toBeVisible();
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByRole('status')).toBeVisible();
  await driver.saveScreenshot('computers-reconnecting');

  await stack.relay.sendRequest('DELETE', '/account', { accessToken: account.accessToken });
  await phone.setAirplaneMode(false);
  await driver.waitForText('auth:revoked');
  await driver.saveScreenshot('sign-in-revoked');
});

test('a question without options', async ({ phone, account, agent, driver }) => {
  const directory = await createProjectDirectory(agent, 'recipes');
  await writeFile(join(directory, 'release.sh'), FREE_TEXT_PROMPT_SCRIPT);
  await agent.openTab(['bash', 'release.sh'], directory);
  await phone.launchSignedIn(account);
  await driver.waitForText('tabs:prompt.open');
  await driver.saveScreenshot('computers-open-only');
});

test('an outdated relay', async ({ phone, page, account, agent, driver }) => {
  await page.routeWebSocket(/\/ws/, socket => {
    const relaySocket = socket.connectToServer();
    socket.onMessage(message =>
      relaySocket.send(String(message).replace(/"protocolVersion":\d+/, '"protocolVersion":99')),
    );
  });
  await phone.launchSignedIn(account);
  await driver.waitForText('common:connection.outdated.relay');
  await expect(phone.getText(agent.name).first()).toBeVisible();
  await driver.saveScreenshot('computers-outdated');
});

test('a tab that loads, then fails to load', async ({
  phone,
  page,
  stack,
  account,
  agent,
  driver,
}) => {
  const tabId = await agent.openTab();
  const [computer] = await stack.relay.sendRequest<Computer[]>('GET', '/computers', {
    accessToken: account.accessToken,
  });
  const pendingRoutes = [];
  await page.routeWebSocket(/\/ws/, () => {});
  await page.route('**/relay/tabs', route => void pendingRoutes.push(route));
  await phone.launchSignedIn(account);
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await page.evaluate(target => window.device.pushGateway.emitWaiting(target), {
    computerId: computer.id,
    tabId,
  });
  await expect(page.getByTestId('terminal-pane')).toBeVisible();
  await driver.saveScreenshot('terminal-loading');

  await page.route('**/relay/tabs', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await driver.waitForText('terminal:loadFailed');
  await driver.saveScreenshot('terminal-error');
});

test('a terminal font that fails to load', async ({ phone, page, account, agent, driver }) => {
  await agent.openTab();
  await page.route(/DejaVuSansMono-Bold/, route => route.abort());
  await phone.launchSignedIn(account);
  await driver.tapCard(agent.name);
  await driver.tapCard('bash');
  await driver.waitForText('grid:fontError.title');
  await driver.saveScreenshot('terminal-font-error');
});
