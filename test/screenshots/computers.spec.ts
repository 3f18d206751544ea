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

test('computers and tabs', async ({ phone, page, stack, account, driver }) => {
  const otherAgent = await stack.startAgent(account, { name: LONG_NAME });
  await otherAgent.stop();
  await phone.launchSignedIn(account);
  await expect(phone.getButton('Yes')).toBeEnabled();
  await driver.saveScreenshot('computers');
  // Only the wide layout has the switcher.
  if (await phone.getButton(driver.translateKey('computers:switch')).isVisible()) {
    await driver.tapButton('computers:switch');
    await driver.saveScreenshot('computer-switcher');
    await driver.closeSheet();
  }

  await driver.tapCard(DEFAULT_COMPUTER_NAME);
  await driver.saveScreenshot('tabs');
  await driver.tapButton('tabs:new.title');
  await driver.saveScreenshot('new-tab');
  await driver.closeSheet();
  await driver.tapButton('computers:options');
  await driver.saveScreenshot('computer-options');
  await driver.tapButton('computers:remove.action');
  await driver.saveScreenshot('remove-computer');
  await driver.closeSheet();
  await driver.tapButton('tabs:options', { title: DEMO_TITLE });
  await driver.saveScreenshot('tab-options');
  await driver.closeSheet();

  const card = phone.getButton(/^sleep.*~/).first();
  await card.hover();
  const { x, y, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await expect(phone.getButton(driver.translateKey('tabs:close.swipe'))).toBeVisible();
  await page.mouse.up();
  await driver.saveScreenshot('tab-swiped');
  await driver.tapButton('tabs:close.swipe');
  await driver.saveScreenshot('close-tab');
  await driver.closeSheet();

  await driver.tapButton('tabs:options', { title: DEMO_TITLE });
  await driver.tapButton('tabs:mute');
  await driver.waitForText('tabs:mutedToast');
  await driver.saveScreenshot('toast');
});

test('an offline computer', async ({ phone, account, agent, driver }) => {
  await phone.launchSignedIn(account);
  await expect(phone.getButton('Yes')).toBeVisible();
  await driver.tapCard(DEFAULT_COMPUTER_NAME);
  await agent.stop('SIGKILL');
  await driver.waitForText('tabs:offline');
  await driver.saveScreenshot('tabs-offline');
});

test('the terminal', async ({ phone, stack, account, driver }) => {
  for (const body of [
    { label: 'Recipes', path: '~/code/recipes', command: 'claude --resume' },
    { label: 'Storefront', path: '~/code/storefront', command: 'codex' },
  ]) {
    await stack.relay.sendRequest('POST', '/saved-directories', {
      accessToken: account.accessToken,
      body,
    });
  }
  await phone.launchSignedIn(account);
  await expect(phone.getButton('Yes')).toBeVisible();
  await driver.tapCard(DEMO_TITLE);
  await expect(phone.getTerminalRow(/proceed/)).toBeAttached();
  await expect(phone.getButton('Yes')).toBeEnabled();
  await driver.saveScreenshot('terminal');
  await driver.tapButton('terminal:keys.more');
  await driver.saveScreenshot('terminal-keys');
  await driver.closeSheet();
  await driver.tapButton('terminal:header.switchTab');
  await driver.saveScreenshot('terminal-switcher');
  await driver.closeSheet();
  await driver.tapButton('terminal:header.options');
  await driver.tapButton('terminal:header.search');
  await driver.fillField('grid:search.label', 'recipes');
  await driver.saveScreenshot('terminal-search');
  await driver.tapButton('grid:search.close');
  await phone.setAirplaneMode(true);
  await driver.saveScreenshot('terminal-reconnecting');
});
