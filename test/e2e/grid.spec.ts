import type { CDPSession, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

type Point = [x: number, y: number];

let session: CDPSession;

test.use({ hasTouch: true });

test.beforeEach(async ({ phone, page, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
  session = await page.context().newCDPSession(page);
});

async function sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
  const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

async function dragFingers(startPoints: Point[], endPoints: Point[]) {
  const stepCount = 12;
  await sendTouch('touchStart', startPoints);
  for (let step = 1; step <= stepCount; step++) {
    const interpolate = (start: number, end: number) => start + ((end - start) * step) / stepCount;
    await sendTouch(
      'touchMove',
      startPoints.map(([x, y], index) => [
        interpolate(x, endPoints[index]![0]),
        interpolate(y, endPoints[index]![1]),
      ]),
    );
  }
  await sendTouch('touchEnd', []);
}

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

test('a long press selects a wrapped word, and Copy joins its rows', async ({ phone, page }) => {
  await phone.runCommand("clear; printf '%060d\\n' 7");
  const row = phone.getTerminalRow(/^0+7$/);
  await expect(row).toBeAttached();
  const { x, y, height } = (await row.boundingBox())!;
  await sendTouch('touchStart', [[x + 20, y + height / 2]]);
  await expect(phone.getButton('Copy')).toBeVisible();
  await sendTouch('touchEnd', []);
  await phone.tapButton('Copy');
  expect(await readClipboard(page)).toBe('7'.padStart(60, '0'));
});

test('a pinch enlarges the font and narrows the tab', async ({ phone }) => {
  await phone.runCommand(
    'a=$(stty size); until [ "$(stty size)" != "$a" ]; do sleep 0.1; done; b=$(stty size); echo narrower=$((${b#* } < ${a#* }))',
  );
  await dragFingers(
    [
      [150, 300],
      [230, 300],
    ],
    [
      [30, 300],
      [350, 300],
    ],
  );
  await expect(phone.getTerminalRow('narrower=1')).toBeAttached();
});

test('a swipe scrolls a full-screen program', async ({ phone }) => {
  await phone.runCommand("printf '\\e[?1049hready'; cat -v");
  await expect(phone.getTerminalRow('ready')).toBeAttached();
  await dragFingers([[200, 200]], [[200, 440]]);
  await expect.poll(() => phone.readTerminalText()).toContain('^[[A^[[A');
});
