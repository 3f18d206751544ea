import type { Computer } from '@roamtab/protocol';
import { MAX_NAME_COUNT } from '../../agent/src/directories/listDirectory';
import { DEFAULT_COMPUTER_NAME } from '../support/TestStack';
import { createProjectDirectory, expect, test } from './fixtures';

test('folders', async ({ phone, page, stack, account, agent, driver }) => {
  const { accessToken } = account;
  const [{ id: computerId }] = await stack.relay.sendRequest<Computer[]>('GET', '/computers', {
    accessToken,
  });
  const otherAgent = await stack.startAgent(account, { name: 'Laptop' });
  await Promise.all(
    ['api', 'docs', 'recipes', 'storefront'].map(name => createProjectDirectory(agent, name)),
  );
  for (const body of [
    { label: 'Dotfiles', path: '~/dotfiles' },
    { computerId, label: 'Projects', path: '~/code', command: 'ls' },
    { computerId, label: 'Recipes', path: '~/code/recipes', command: 'claude --resume' },
    {
      computerId,
      label: 'Archive of the old documentation website',
      path: '~/archive/docs/packages/website/content',
    },
  ]) {
    await stack.relay.sendRequest('POST', '/saved-directories', { accessToken, body });
  }
  await phone.launchSignedIn(account);
  await driver.openSection('directories');
  await driver.waitForText('directories:anyComputer');
  await driver.saveScreenshot('folders');
  await driver.tapCard('Dotfiles');
  await driver.saveScreenshot('folder-chooser');
  await driver.tapCard(DEFAULT_COMPUTER_NAME);
  await expect(page.getByRole('alert')).toBeVisible();
  await driver.saveScreenshot('folder-not-found');

  await driver.tapButton('directories:reorder');
  await driver.saveScreenshot('folders-reorder');
  await driver.tapButton('common:done');
  await driver.tapButton('directories:edit', { label: 'Projects' });
  await driver.saveScreenshot('folder-form');
  await driver.tapButton('directories:form.browse', { name: DEFAULT_COMPUTER_NAME });
  await expect(phone.getButton('api')).toBeVisible();
  await driver.saveScreenshot('folder-browser');
  await driver.tapCard('api');
  await driver.waitForText('directories:browser.empty');
  await driver.saveScreenshot('folder-browser-empty');
  await driver.tapButton('directories:browser.choose');
  await driver.fillField('directories:form.label', '');
  await driver.tapButton('common:save');
  await driver.waitForText('common:validation.required');
  await driver.saveScreenshot('folder-form-invalid');
  await driver.tapButton('directories:delete.action');
  await driver.saveScreenshot('delete-folder');
  await driver.closeSheet();
  await driver.closeSheet();
  await driver.saveScreenshot('discard-changes');
  await driver.tapButton('directories:discard.confirm');

  await Promise.all([agent.stop(), otherAgent.stop()]);
  await driver.waitForText('directories:noneOnline');
  await driver.saveScreenshot('folders-offline');
});

test('a truncated listing, then a missing directory', async ({
  phone,
  page,
  account,
  agent,
  driver,
}) => {
  await Promise.all(
    Array.from({ length: MAX_NAME_COUNT + 1 }, (_, index) =>
      createProjectDirectory(agent, `build-${1000 + index}`),
    ),
  );
  await phone.launchSignedIn(account);
  await driver.openSection('directories');
  await driver.tapButton('directories:empty.action');
  await driver.fillField('directories:form.path', '~/code');
  await driver.tapButton('directories:form.browse', { name: DEFAULT_COMPUTER_NAME });
  await driver.waitForText('directories:browser.truncated', { count: MAX_NAME_COUNT });
  await driver.saveScreenshot('folder-browser-truncated');
  await driver.closeSheet();

  await driver.fillField('directories:form.path', '~/code/recipes');
  await driver.tapButton('directories:form.browse', { name: DEFAULT_COMPUTER_NAME });
  await expect(page.getByRole('alert')).toBeVisible();
  await driver.saveScreenshot('folder-browser-error');
});
