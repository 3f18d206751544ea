import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createJpeg } from '../support/createJpeg';
import { DesktopWindow } from '../support/DesktopWindow';
import { DEFAULT_COMPUTER_NAME, SHELL_PROMPT } from '../support/TestStack';
import { Touchscreen } from '../support/Touchscreen';
import { createProjectDirectory, expect, test } from './fixtures';

const PREVIEW_URL = 'https://preview.example.com/recipes';
const LOCAL_URL = 'http://localhost:3000/';
const BUILD_LOG = `\x1b[1mBuilding recipes for production\x1b[0m
\x1b[32m✓\x1b[0m 214 modules transformed in 1.8 s, 12 tests passed, 0 skipped, 0 failed
\x1b[33mwarning\x1b[0m src/recipes/sort.ts:14 compares titles by code point, not by locale
Preview \x1b[36m${PREVIEW_URL}\x1b[0m
Local   \x1b[36m${LOCAL_URL}\x1b[0m
`;
const MENU_SCRIPT = `printf '\\e[?25lApply this change?
❯ 1. Allow once
  2. Allow for this session
  3. Modify with external editor
  4. No, suggest changes
'; read -sn1`;

let tabId: string;

test.use({ hasTouch: true });

test.beforeEach(async ({ phone, page, account, agent, tour }) => {
  const directory = await createProjectDirectory(agent, 'recipes');
  await writeFile(join(directory, 'build.log'), BUILD_LOG);
  tabId = await agent.openTab(['cat', 'build.log'], directory);
  await page.clock.install();
  await phone.launchSignedIn(account);
  await tour.tapCard(DEFAULT_COMPUTER_NAME);
  await tour.tapCard('bash');
  await expect(phone.getTerminalRow(/^Local/)).toBeAttached();
});

test('the browser and a crash', async ({ page, tour }) => {
  await page.getByRole('link', { name: LOCAL_URL }).click();
  await tour.waitFor('terminal:browser.localTitle', { computerName: DEFAULT_COMPUTER_NAME });
  await tour.capture('browser-localhost');
  await tour.closeSheet();

  const body =
    '<body style="font-family: sans-serif"><h1>Recipes</h1><p>Apple pie<p>Zucchini bread';
  await page.route(PREVIEW_URL, route => route.fulfill({ contentType: 'text/html', body }));
  const previewLink = page.getByRole('link', { name: PREVIEW_URL });
  await previewLink.click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await tour.capture('browser');
  await tour.closeSheet();

  await page.evaluate(() => {
    window.device.BrowserView = ({ onError }) => void setTimeout(onError);
  });
  await previewLink.click();
  await tour.waitFor('terminal:browser.failedTitle');
  await tour.capture('browser-error');
  await tour.closeSheet();

  await page.evaluate(() => {
    window.device.BrowserView = () => {
      throw new Error('A crash for the screenshot');
    };
  });
  await previewLink.click();
  await tour.waitFor('common:crash.title');
  await tour.capture('crash');
});

test('paste, uploads and a lost connection', async ({ phone, page, phoneProxy, tour }) => {
  await phone.setClipboardText('x'.repeat(250_000));
  await tour.tap('terminal:keys.paste');
  await tour.waitFor('terminal:confirmation.large.message');
  await tour.capture('paste-confirmation');
  await tour.closeSheet();

  await page.evaluate(() => void (window.device.imagePicker.isDenied = true));
  await tour.tap('terminal:composer.attach');
  await tour.waitFor('terminal:photoAccess.title');
  await tour.capture('photos-denied');
  await tour.closeSheet();

  await page.evaluate(() => void (window.device.imagePicker.isDenied = false));
  phoneProxy.stall();
  await phone.attachImages(
    {
      'animation.gif': Buffer.from('GIF89a'),
      'IMG_0412.jpg': createJpeg(1000),
      'IMG_0413.jpg': createJpeg(1000),
    },
    tour.translate('terminal:composer.attach'),
  );
  await tour.waitFor('terminal:errors.upload_unsupported_type');
  await tour.capture('uploads');

  phoneProxy.cut();
  await expect(async () => {
    await page.clock.fastForward('01:00');
    expect(await phone.getText(tour.translate('common:connection.offline')).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await tour.capture('terminal-offline');
});

test('a desktop-sized grid', async ({ phone, page, agent, tour }) => {
  const desktopWindow = new DesktopWindow(agent, tabId, 120);
  await desktopWindow.waitForOutput(SHELL_PROMPT);
  desktopWindow.typeText('cat build.log\r');
  await tour.waitFor('terminal:size.fit');
  await expect(phone.getTerminalRow(/^Local/)).toHaveCount(2);
  await tour.capture('terminal-desktop-size');
  await page.getByRole('switch').click();
  await tour.capture('terminal-wrapped');
});

test('a long menu, then a closed tab', async ({ phone, page, agent, tour }) => {
  await writeFile(join(agent.workingDirectory, 'menu.sh'), MENU_SCRIPT);
  await tour.fill('terminal:composer.label', 'clear; bash ~/menu.sh');
  await tour.tap('terminal:composer.send');
  await expect(phone.getTerminalRow(/menu\.sh/)).toBeAttached();
  await tour.tap('terminal:keys.enter');
  await tour.waitFor('terminal:answers.showAll', { count: 4 });
  await expect(phone.getButton('Allow once')).toBeEnabled();
  await tour.capture('terminal-long-menu');
  await tour.tap('terminal:answers.showAll', { count: 4 });
  await expect(page.getByRole('dialog')).toBeVisible();
  await tour.capture('terminal-all-options');

  await agent.runCommand(['close', tabId]);
  await tour.waitFor('terminal:closed.title');
  await tour.capture('terminal-closed');
});

test('a selection, then a computer that goes offline', async ({ phone, page, agent, tour }) => {
  const touchscreen = await Touchscreen.attach(page);
  const copyButton = phone.getButton(tour.translate('grid:copy'));
  await touchscreen.pressUntilVisible(phone.getTerminalRow(/^Preview/), copyButton);
  await tour.capture('terminal-selection');

  await agent.stop('SIGKILL');
  await tour.waitFor('terminal:computerOffline.title', { computerName: DEFAULT_COMPUTER_NAME });
  await tour.capture('terminal-computer-offline');
});
