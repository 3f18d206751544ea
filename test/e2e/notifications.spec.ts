import type { Page } from '@playwright/test';
import { DEMO_TOOL_COMMAND } from '../../dev/stack/Agent';
import { expect, test } from '../support/fixtures';

const DEMO_COMMAND = [...DEMO_TOOL_COMMAND, '--fast'];
const DEMO_TITLE = 'Fix recipe sorting';

function readNotifiedTabIds(page: Page) {
  return page.evaluate(() =>
    window.device.pushGateway.notifications.map(({ target }) => target.tabId),
  );
}

test.beforeEach(async ({ phone, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await expect(phone.getComputerCard()).toContainText('Online');
  await expect(phone.getText('Connecting')).toBeHidden();
});

test('a tap on a notification opens its tab and removes it', async ({ phone, page, agent }) => {
  await phone.moveToBackground();
  const tabId = await agent.openTab(DEMO_COMMAND);
  await expect.poll(() => readNotifiedTabIds(page)).toEqual([tabId]);

  await page.evaluate(() => {
    const { pushGateway } = window.device;
    pushGateway.emitWaiting(pushGateway.notifications[0]!.target);
  });
  await phone.returnToForeground(60_000);

  await expect(phone.getTerminalRow(/Do you want to proceed/)).toBeAttached();
  expect(await readNotifiedTabIds(page)).toEqual([]);
});

// In both tests a later tab's notification proves that the relay has processed the earlier one.
test('the tab on screen does not notify', async ({ phone, page, agent }) => {
  await agent.openTab(DEMO_COMMAND);
  await phone.tapButton(new RegExp(`^${DEMO_TITLE}`));
  await phone.tapButton('Yes');
  await expect(phone.getButton(/^Yes, allow all edits/)).toBeVisible();

  const laterTabId = await agent.openTab(DEMO_COMMAND);

  await expect.poll(() => readNotifiedTabIds(page)).toEqual([laterTabId]);
  await expect(phone.getButton('Switch tab, 1 waiting')).toBeVisible();
});

test('a muted tab does not notify', async ({ phone, page, agent }) => {
  await agent.openTab(DEMO_COMMAND);
  await phone.tapButton('Mute notifications');
  await expect(phone.getButton('Unmute notifications')).toBeVisible();
  await phone.tapButton('Yes');
  await expect(phone.getButton(/^Yes, allow all edits/)).toBeVisible();

  const laterTabId = await agent.openTab(DEMO_COMMAND);

  await expect.poll(() => readNotifiedTabIds(page)).toEqual([laterTabId]);
});
