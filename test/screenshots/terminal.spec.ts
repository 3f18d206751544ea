import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sizes } from '../../src/theme/metrics';
import { createJpeg } from '../support/createJpeg';
import { DesktopWindow } from '../support/DesktopWindow';
import { DEFAULT_COMPUTER_NAME, SHELL_PROMPT } from '../support/TestStack';
import { Touchscreen } from '../support/Touchscreen';
import { createProjectDirectory, expect, test } from './fixtures';

const PREVIEW_URL = 'https://preview.example.com/recipes';
const LOCAL_URL = 'http://localhost:3000/';
const LONG_TITLE = 'Migrate the recipe index to locale-aware sorting and update its tests';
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

test.beforeEach(async ({ phone, page, account, agent, driver }) => {
  const directory = await createProjectDirectory(agent, 'recipes');
  await writeFile(join(directory, 'build.log'), BUILD_LOG);
  tabId = await agent.openTab(['cat', 'build.log'], directory);
  await page.clock.install();
  await phone.launchSignedIn(account);
  await driver.tapCard(DEFAULT_COMPUTER_NAME);
  await driver.tapCard('bash');
  await expect(phone.getTerminalRow(/^Local/)).toBeAttached();
});

test('the browser and a crash', async ({ page, driver }) => {
  await page.getByRole('link', { name: LOCAL_URL }).click();
  await driver.waitForText('terminal:browser.localTitle', { computerName: DEFAULT_COMPUTER_NAME });
  await driver.saveScreenshot('browser-localhost');
  await driver.closeSheet();

  const body =
    '<body style="font-family: sans-serif"><h1>Recipes</h1><p>Apple pie<p>Zucchini bread';
  await page.route(PREVIEW_URL, route => route.fulfill({ contentType: 'text/html', body }));
  const previewLink = page.getByRole('link', { name: PREVIEW_URL });
  await previewLink.click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await driver.saveScreenshot('browser');
  await driver.closeSheet();

  await page.evaluate(() => {
    window.device.BrowserView = ({ onError }) => void setTimeout(onError);
  });
  await previewLink.click();
  await driver.waitForText('terminal:browser.failedTitle');
  await driver.saveScreenshot('browser-error');
  await driver.closeSheet();

  await page.evaluate(() => {
    window.device.BrowserView = () => {
      throw new Error('A crash for the screenshot');
    };
  });
  await previewLink.click();
  await driver.waitForText('common:crash.title');
  await driver.saveScreenshot('crash');
});

test('paste, uploads and a lost connection', async ({ phone, page, phoneProxy, driver }) => {
  await phone.setClipboardText('x'.repeat(250_000));
  await driver.tapButton('terminal:keys.paste');
  await driver.waitForText('terminal:confirmation.large.message');
  await driver.saveScreenshot('paste-confirmation');
  await driver.closeSheet();

  await page.evaluate(() => void (window.device.imagePicker.isDenied = true));
  await driver.tapButton('terminal:composer.attach');
  await driver.waitForText('terminal:photoAccess.title');
  await driver.saveScreenshot('photos-denied');
  await driver.closeSheet();

  await page.evaluate(() => void (window.device.imagePicker.isDenied = false));
  phoneProxy.stallLink();
  await phone.attachImages(
    {
      'animation.gif': Buffer.from('GIF89a'),
      'IMG_0412.jpg': createJpeg(1000),
      'IMG_0413.jpg': createJpeg(1000),
    },
    driver.translateKey('terminal:composer.attach'),
  );
  await driver.waitForText('terminal:errors.upload_unsupported_type');
  await driver.saveScreenshot('uploads');

  phoneProxy.cutLink();
  await expect(async () => {
    await page.clock.fastForward('01:00');
    expect(await phone.getText(driver.translateKey('common:connection.offline')).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await driver.saveScreenshot('terminal-offline');
});

test('a desktop-sized grid', async ({ phone, page, agent, driver }) => {
  const desktopWindow = new DesktopWindow(agent, tabId, 120);
  await desktopWindow.waitForOutput(SHELL_PROMPT);
  desktopWindow.typeText('cat build.log\r');
  await driver.waitForText('terminal:size.fit');
  await expect(phone.getTerminalRow(/^Local/)).toHaveCount(2);
  await driver.saveScreenshot('terminal-desktop-size');
  await page.getByRole('switch').click();
  await driver.saveScreenshot('terminal-wrapped');
  await driver.tapButton('terminal:size.fit');
  await driver.waitForText('terminal:errors.desktop_active');
  await driver.saveScreenshot('terminal-fit-refused');
});

test('a long menu, then a closed tab', async ({ phone, page, agent, driver }) => {
  await writeFile(join(agent.workingDirectory, 'menu.sh'), MENU_SCRIPT);
  await driver.fillField('terminal:composer.label', 'clear; bash ~/menu.sh');
  await driver.tapButton('terminal:composer.send');
  await expect(phone.getTerminalRow(/menu\.sh/)).toBeAttached();
  await driver.tapButton('terminal:keys.enter');
  await driver.waitForText('terminal:answers.showAll', { count: 4 });
  await expect(phone.getButton('Allow once')).toBeEnabled();
  await driver.saveScreenshot('terminal-long-menu');
  await driver.tapButton('terminal:answers.showAll', { count: 4 });
  await expect(page.getByRole('dialog')).toBeVisible();
  await driver.saveScreenshot('terminal-all-options');

  await agent.runCommand(['close', tabId]);
  await driver.waitForText('terminal:closed.title');
  await driver.saveScreenshot('terminal-closed');
});

test('a selection, then a computer that goes offline', async ({ phone, page, agent, driver }) => {
  const touchscreen = await Touchscreen.attachToPage(page);
  const copyButton = phone.getButton(driver.translateKey('grid:copy'));
  await touchscreen.pressUntilVisible(phone.getTerminalRow(/^Preview/), copyButton);
  await driver.saveScreenshot('terminal-selection');

  await agent.stop('SIGKILL');
  await driver.waitForText('terminal:computerOffline.title', {
    computerName: DEFAULT_COMPUTER_NAME,
  });
  await driver.saveScreenshot('terminal-computer-offline');
});

test('a notification from an offline computer', async ({
  phone,
  page,
  stack,
  account,
  agent,
  driver,
}) => {
  const [computer] = await stack.relay.sendRequest('GET', '/computers', {
    accessToken: account.accessToken,
  });
  await agent.stop('SIGKILL');
  await page.reload();
  await expect(phone.getText(DEFAULT_COMPUTER_NAME).first()).toBeVisible();
  await page.evaluate(target => window.device.pushGateway.emitWaiting(target), {
    computerId: computer.id,
    tabId,
  });
  await driver.waitForText('terminal:computerOffline.message');
  await driver.saveScreenshot('terminal-unavailable');
});

test('options, scrollback and a search without matches', async ({ phone, driver }) => {
  await driver.fillField('terminal:composer.label', 'for run in {1..12}; do cat build.log; done');
  await driver.tapButton('terminal:composer.send');
  await expect(phone.getTerminalRow(/for run/)).toBeAttached();
  await driver.tapButton('terminal:keys.enter');
  await driver.tapButton('terminal:header.options');
  await driver.saveScreenshot('terminal-options');

  await driver.tapButton('terminal:header.search');
  await driver.fillField('grid:search.label', 'cat build.log');
  await driver.waitForText('grid:jumpToLive');
  await driver.saveScreenshot('terminal-scrollback');

  await driver.fillField('grid:search.label', 'segmentation fault');
  await driver.waitForText('grid:search.noMatches');
  await driver.saveScreenshot('terminal-no-matches');
});

test('a long title and a draft with line breaks', async ({ phone, driver }) => {
  await driver.fillField('terminal:composer.label', `printf '\\e]2;${LONG_TITLE}\\a'; cat`);
  await driver.tapButton('terminal:composer.send');
  await expect(phone.getTerminalRow(/printf/)).toBeAttached();
  await driver.tapButton('terminal:keys.enter');
  await expect(phone.getText(LONG_TITLE).first()).toBeVisible();
  await driver.fillField('terminal:composer.label', 'Sort with a collator.\nThen run the tests.');
  await driver.saveScreenshot('terminal-long-title');

  await driver.tapButton('terminal:composer.send');
  await driver.waitForText('terminal:confirmation.multiline.title');
  await driver.saveScreenshot('line-break-confirmation');
});

test('the full width', async ({ phone, viewport, driver }) => {
  test.skip(viewport!.width < sizes.wideLayoutMinWidth, 'Only the wide layout has side columns.');
  await driver.tapButton('terminal:header.expand');
  await expect(phone.getTerminalRow(/not by locale$/)).toBeAttached();
  await driver.saveScreenshot('terminal-full-width');
});
