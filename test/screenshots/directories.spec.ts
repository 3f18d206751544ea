import type { Computer } from '@roamtab/protocol';
import { DEFAULT_COMPUTER_NAME } from '../support/TestStack';
import { createProjectDirectory, expect, test } from './fixtures';

test('folders', async ({ phone, page, stack, account, agent, tour }) => {
  const { accessToken } = account;
  const [{ id: computerId }] = await stack.relay.request<Computer[]>('GET', '/computers', {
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
    await stack.relay.request('POST', '/saved-directories', { accessToken, body });
  }
  await phone.launchSignedIn(account);
  await tour.openSection('directories');
  await tour.waitFor('directories:anyComputer');
  await tour.capture('folders');
  await tour.tapCard('Dotfiles');
  await tour.capture('folder-chooser');
  await tour.tapCard(DEFAULT_COMPUTER_NAME);
  await expect(page.getByRole('alert')).toBeVisible();
  await tour.capture('folder-not-found');

  await tour.tap('directories:reorder');
  await tour.capture('folders-reorder');
  await tour.tap('common:done');
  await tour.tap('directories:edit', { label: 'Projects' });
  await tour.capture('folder-form');
  await tour.tap('directories:form.browse', { name: DEFAULT_COMPUTER_NAME });
  await expect(phone.getButton('api')).toBeVisible();
  await tour.capture('folder-browser');
  await otherAgent.stop();
});
