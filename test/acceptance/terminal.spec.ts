import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { waitUntil } from '../../dev/stack/waitUntil';
import { createJpeg } from '../support/createJpeg';
import { DesktopWindow } from '../support/DesktopWindow';
import { expect, test } from '../support/fixtures';
import { RECONNECTING_BANNER } from '../support/Phone';
import { SHELL_PROMPT } from '../support/TestStack';

test('3. output of a command typed on the desktop appears while it runs', async ({
  phone,
  account,
  agent,
}) => {
  const tabId = await agent.openTab();
  await phone.launchSignedIn(account);
  await phone.openTab('bash');
  const desktopWindow = new DesktopWindow(agent, tabId);
  await desktopWindow.waitForOutput(SHELL_PROMPT);

  desktopWindow.typeText('for i in 1 2 3; do echo "step $i"; done; sleep 600\r');

  await expect(phone.getTerminalRow(/^step \d/)).toHaveText(['step 1', 'step 2', 'step 3']);
  await expect(phone.getText('Running')).toBeVisible();
  await desktopWindow.waitForOutput('step 3');
});

test.describe(() => {
  test.beforeEach(async ({ phone, account, agent: _agent }) => {
    await phone.launchSignedIn(account);
    await phone.openNewTab();
  });

  test('5. ^C stops the running process and the prompt returns', async ({ phone }) => {
    await phone.runCommand('sleep 600');
    await expect(phone.getText('Running')).toBeVisible();

    await phone.tapButton('Ctrl+C');

    await expect(phone.getTerminalRow(SHELL_PROMPT)).toBeAttached();
    await expect(phone.getText('Idle')).toBeVisible();
  });

  test('7. a 3 MB photo is saved on the computer and its path is inserted', async ({ phone }) => {
    const photo = createJpeg(3_000_000);

    await phone.attachImages({ 'photo.jpg': photo });

    const remotePath = await waitUntil('a path after the prompt', async () => {
      const inputLine = (await phone.readTerminalText()).replaceAll('\n', '');
      return inputLine.match(/\/\S+\.jpe?g/)?.[0];
    });
    expect(photo.equals(await readFile(remotePath))).toBe(true);
  });

  test('8. after 20 s of airplane mode the screen resumes with the missed output', async ({
    phone,
    agent,
  }) => {
    await phone.runCommand(
      'until [ -e start ]; do sleep 0.1; done; for i in $(seq 20); do echo "tick $i"; sleep 1; done; touch finished',
    );
    await expect(phone.getText('Running')).toBeVisible();

    await phone.setAirplaneMode(true);
    await expect(phone.getText(RECONNECTING_BANNER)).toBeVisible();
    await writeFile(join(agent.workingDirectory, 'start'), '');
    await waitUntil('the command to finish', () =>
      existsSync(join(agent.workingDirectory, 'finished')),
    );
    await expect(phone.getText(RECONNECTING_BANNER)).toBeVisible();
    await expect(phone.getTerminalRow(/^tick/)).toHaveCount(0);

    await phone.setAirplaneMode(false);
    await expect(phone.getText(RECONNECTING_BANNER)).toBeHidden();
    await expect(phone.getTerminalRow(/^tick/)).toHaveCount(20);
  });

  test('10. a tapped web address opens in the in-app browser', async ({ phone, page, agent }) => {
    const url = 'https://docs.example.com/guide?page=2';
    await page.route(url, route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Guide</h1>' }),
    );
    await writeFile(join(agent.workingDirectory, 'notes.txt'), `See ${url}.\n`);
    await phone.runCommand('cat notes.txt');

    await page.getByRole('link', { name: url, exact: true }).click();

    const browser = page.getByRole('dialog', { name: 'Browser' });
    await expect(browser.frameLocator('iframe').getByRole('heading')).toHaveText('Guide');
  });
});
