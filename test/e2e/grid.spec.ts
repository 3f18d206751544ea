import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, requireProgram, test } from '../support/fixtures';
import { Touchscreen } from '../support/Touchscreen';

let touchscreen: Touchscreen;

test.use({ hasTouch: true });

test.beforeEach(async ({ phone, page, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
  touchscreen = await Touchscreen.attachToPage(page);
});

function readClipboard(page: Page) {
  return page.evaluate(() => window.device.clipboard.text);
}

test('the wheel shows scrollback, and Jump to live returns', async ({ phone, page }) => {
  await phone.runCommand('seq 300');
  await expect(phone.getTerminalRow('300')).toBeAttached();
  await page.getByTestId('terminal-grid').hover();
  await page.mouse.wheel(0, -900);
  await expect(phone.getTerminalRow('230')).toBeAttached();

  await phone.tapButton('Jump to live');
  await expect(phone.getTerminalRow('300')).toBeAttached();
});

test('search reaches the oldest of 5,000 lines', async ({ phone }) => {
  await phone.runCommand("printf 'needle %s\\n' found; seq 4990");
  await expect(phone.getTerminalRow('4990')).toBeAttached();
  await phone.tapButton('Tab options');
  await phone.tapButton('Search output');
  await phone.getField('Search output').fill('NEEDLE found');
  await expect(phone.getText('1 of 1')).toBeVisible();
  await expect(phone.getTerminalRow('needle found')).toBeAttached();
});

test('the search field has the focus after the options sheet has closed', async ({
  phone,
  page,
}) => {
  await phone.tapButton('Tab options');
  await phone.tapButton('Search output');
  await expect(phone.getText('Close tab')).toHaveCount(0);

  await page.keyboard.type('needle');

  await expect(phone.getField('Search output')).toHaveValue('needle');
});

test('a long press selects a wrapped word, and Copy joins its rows', async ({ phone, page }) => {
  await phone.runCommand("clear; printf '%060d\\n' 7");
  const row = phone.getTerminalRow(/^0+7$/);
  await expect(row).toBeAttached();
  await touchscreen.pressUntilVisible(row, phone.getButton('Copy'));
  await phone.tapButton('Copy');
  expect(await readClipboard(page)).toBe('7'.padStart(60, '0'));
});

test('a swipe scrolls a full-screen program', async ({ phone }) => {
  await phone.runCommand("printf '\\e[?1049hready'; cat -v");
  await expect(phone.getTerminalRow('ready')).toBeAttached();
  await touchscreen.dragFingers([[200, 200]], [[200, 440]]);
  await expect.poll(() => phone.readTerminalText()).toContain('^[[A^[[A');
});

for (const [program, commandLine] of [
  ['less', 'seq 500 | less'],
  ['vim', 'seq 500 > numbers; vim -u NONE -N -c "set mouse=a" numbers'],
]) {
  test(`a swipe scrolls ${program}`, async ({ phone }) => {
    requireProgram(program);
    await phone.runCommand(commandLine);
    await expect(phone.getTerminalRow('1')).toBeAttached();
    await touchscreen.dragFingers([[200, 500]], [[200, 200]]);
    await expect(phone.getTerminalRow('1')).toHaveCount(0);
    await expect(phone.getButton('Jump to live')).toBeHidden();
  });
}

test('scrollback stays still while output continues', async ({ phone, page, agent }) => {
  await phone.runCommand('seq 4000; until [ -e start ]; do sleep 0.1; done; seq 4001 4900');
  await expect(phone.getTerminalRow('4000')).toBeAttached();
  await page.getByTestId('terminal-grid').hover();
  await page.mouse.wheel(0, -200_000);
  await expect(phone.getTerminalRow('1')).toBeAttached();
  const expectedText = await phone.readTerminalText();

  await writeFile(join(agent.workingDirectory, 'start'), '');
  await expect(phone.getText('Idle')).toBeVisible();

  expect(await phone.readTerminalText()).toBe(expectedText);
  await phone.tapButton('Jump to live');
  await expect(phone.getTerminalRow('4900')).toBeAttached();
});

test('a tap on the last row of a wrapped address opens all of it', async ({ phone, page }) => {
  const url = `https://docs.example.com/${'section/'.repeat(8)}end`;
  await page.route(url, route => route.fulfill({ body: 'Guide' }));
  await phone.runCommand(`clear; echo "(${url})."; cat`);

  await phone.getTerminalRow(/end\)\.$/).tap({ position: { x: 8, y: 8 } });

  await expect(page.getByRole('dialog', { name: 'Browser' })).toContainText(url);
  await expect(page.locator('iframe')).toHaveAttribute('src', url);
});

test('a localhost address says that it belongs to the computer', async ({ phone, page }) => {
  await phone.runCommand('clear; echo http://localhost:$((2999 + 1))/');
  await page.getByRole('link', { name: 'http://localhost:3000/' }).tap();
  await expect(phone.getText('This address belongs to Workstation')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});
