import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import { SHELL_PROMPT } from '../support/TestStack';

async function addDirectory(phone, label: string, path: string, command = '') {
  await phone.tapButton('Add folder');
  await phone.getField('Label').fill(label);
  await phone.getField('Path').fill(path);
  await phone.getField('Command').fill(command);
  await phone.tapButton('Save');
  await expect(phone.getButton(`Edit ${label}`)).toBeVisible();
}

test.beforeEach(async ({ phone, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.selectSection('Folders');
});

test('a path in smart quotes, with ~, spaces and shell syntax, opens literally', async ({
  phone,
  agent,
}) => {
  const directory = join(agent.workingDirectory, '我的 $(app); x');
  await mkdir(directory);
  await addDirectory(phone, 'App', ' “~/我的 $(app); x/” ');

  await phone.tapButton(/^App/);

  await expect(phone.getTerminalRow(SHELL_PROMPT)).toBeAttached();
  expect(await agent.listTabs()).toMatchObject([{ cwd: directory }]);
});

test('browsing fills in the path and the label', async ({ phone, agent }) => {
  await mkdir(join(agent.workingDirectory, 'code/recipes'), { recursive: true });
  await phone.tapButton('Add folder');
  await phone.tapButton('Browse Workstation');
  await phone.tapButton('code');
  await phone.tapButton('recipes');
  await phone.tapButton('Use this folder');

  await expect(phone.getField('Path')).toHaveValue('~/code/recipes');
  await expect(phone.getField('Label')).toHaveValue('recipes');
});

test('a new order survives a restart', async ({ phone, page }) => {
  await addDirectory(phone, 'First', '~');
  await addDirectory(phone, 'Second', '/');
  await phone.tapButton('Reorder');
  const reorderResponse = page.waitForResponse(/saved-directories\/order/);
  await phone.tapButton('Move Second up');
  await reorderResponse;

  await page.reload();
  await phone.selectSection('Folders');

  await expect(phone.getButton(/^(First|Second)/)).toHaveText([/^Second/, /^First/]);
});

test('with two computers, the tab opens on the chosen one', async ({
  phone,
  stack,
  account,
  agent,
}) => {
  const laptopAgent = await stack.startAgent(account, { name: 'Laptop' });
  await addDirectory(phone, 'Home', '~');

  await phone.tapButton(/^Home/);
  await phone.tapButton(/^Laptop/);

  await expect(phone.getTerminalRow(SHELL_PROMPT)).toBeAttached();
  expect(await laptopAgent.listTabs()).toHaveLength(1);
  expect(await agent.listTabs()).toHaveLength(0);
  await laptopAgent.stop();
});

test('a double tap opens one tab', async ({ phone, agent }) => {
  await addDirectory(phone, 'Home', '~');
  await phone.getButton(/^Home/).dblclick();

  await expect(phone.getTerminalRow(SHELL_PROMPT)).toBeAttached();
  expect(await agent.listTabs()).toHaveLength(1);
});
