import { DEMO_TOOL_COMMAND } from '../../dev/stack/Agent';
import { DEFAULT_COMPUTER_NAME } from '../support/TestStack';
import { createProjectDirectory, expect, test } from './fixtures';

const DEMO_TITLE = 'Fix recipe sorting';
const LONG_NAME = 'Build server in the basement of the old office';

test.beforeEach(async ({ agent }) => {
  await agent.openTab(
    [...DEMO_TOOL_COMMAND, '--fast'],
    await createProjectDirectory(agent, 'recipes'),
  );
  await agent.openTab(
    ['sleep', '600'],
    await createProjectDirectory(agent, 'storefront/packages/checkout/src/components'),
  );
  await agent.openTab();
});

test('computers and tabs', async ({ phone, page, stack, account, tour }) => {
  const otherAgent = await stack.startAgent(account, { name: LONG_NAME });
  await otherAgent.stop();
  await phone.launchSignedIn(account);
  await expect(phone.getButton('Yes')).toBeEnabled();
  await tour.capture('computers');

  await tour.tapCard(DEFAULT_COMPUTER_NAME);
  await tour.capture('tabs');
  await tour.tap('tabs:new.title');
  await tour.capture('new-tab');
  await tour.closeSheet();
  await tour.tap('computers:options');
  await tour.capture('computer-options');
  await tour.tap('computers:remove.action');
  await tour.capture('remove-computer');
  await tour.closeSheet();
  await tour.tap('tabs:options', { title: DEMO_TITLE });
  await tour.capture('tab-options');
  await tour.tap('tabs:mute');
  await tour.waitFor('tabs:mutedToast');
  await tour.capture('toast');

  const card = phone.getButton(/^sleep.*~/).first();
  await card.hover();
  const { x, y, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await expect(phone.getButton(tour.translate('tabs:close.swipe'))).toBeVisible();
  await page.mouse.up();
  await tour.capture('tab-swiped');
  await tour.tap('tabs:close.swipe');
  await tour.capture('close-tab');
});

test('an offline computer', async ({ phone, account, agent, tour }) => {
  await phone.launchSignedIn(account);
  await tour.tapCard(DEFAULT_COMPUTER_NAME);
  await agent.stop('SIGKILL');
  await tour.waitFor('tabs:offline');
  await tour.capture('tabs-offline');
});

test('the terminal', async ({ phone, stack, account, tour }) => {
  for (const body of [
    { label: 'Recipes', path: '~/code/recipes', command: 'claude --resume' },
    { label: 'Storefront', path: '~/code/storefront', command: 'codex' },
  ]) {
    await stack.relay.request('POST', '/saved-directories', {
      accessToken: account.accessToken,
      body,
    });
  }
  await phone.launchSignedIn(account);
  await expect(phone.getButton('Yes')).toBeVisible();
  await tour.tapCard(DEMO_TITLE);
  await expect(phone.getTerminalRow(/proceed/)).toBeAttached();
  await expect(phone.getButton('Yes')).toBeEnabled();
  await tour.capture('terminal');
  await tour.tap('terminal:keys.more');
  await tour.capture('terminal-keys');
  await tour.closeSheet();
  await tour.tap('terminal:header.switchTab');
  await tour.capture('terminal-switcher');
  await tour.closeSheet();
  await tour.tap('terminal:header.options');
  await tour.tap('terminal:header.search');
  await tour.fill('grid:search.label', 'recipes');
  await tour.capture('terminal-search');
  await tour.tap('grid:search.close');
  await phone.setAirplaneMode(true);
  await tour.capture('terminal-reconnecting');
});
