import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createJpeg } from '../support/createJpeg';
import { expect, test } from '../support/fixtures';

/** The contents of the files whose paths are on the terminal's screen, in order. */
async function readInsertedImages(phone, expectedCount: number): Promise<Buffer[]> {
  const readPaths = async (): Promise<string[]> =>
    (await phone.readTerminalText()).replaceAll('\n', '').match(/\/\S+?\.jpe?g/g) ?? [];
  await expect.poll(readPaths).toHaveLength(expectedCount);
  return Promise.all((await readPaths()).map(path => readFile(path)));
}

test.beforeEach(async ({ phone, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
});

test('a paste of 300 KB asks first, and arrives whole', async ({ phone, agent }) => {
  const text = 'a line of 文字 to paste\n'.repeat(12_000);
  await phone.runCommand('stty -echo; echo ready; cat > pasted');
  await expect(phone.getTerminalRow('ready')).toBeAttached();
  await phone.setClipboardText(text);

  await phone.tapButton('Paste');
  await phone.tapButton('Send anyway');

  await expect
    .poll(async () => (await readFile(join(agent.workingDirectory, 'pasted'), 'utf8')) === text)
    .toBe(true);
});

test('several images arrive in order, past one of another type', async ({ phone }) => {
  const [first, last] = [createJpeg(2000), createJpeg(1000)];

  await phone.attachImages({ 'a.jpg': first, 'b.gif': Buffer.from('GIF89a'), 'c.jpg': last });

  expect(await readInsertedImages(phone, 2)).toEqual([first, last]);
  await expect(phone.getText(/^Only JPEG, PNG/)).toBeVisible();
});

test('a cancelled image inserts no path, and the next one does', async ({ phone, phoneProxy }) => {
  const keptImage = createJpeg(1000);
  phoneProxy.cutLink();
  await expect(phone.getText(/^Reconnecting/)).toBeVisible();
  await phone.attachImages({ 'a.jpg': createJpeg(2000), 'b.jpg': keptImage });

  await phone.tapButton('Cancel a.jpg');
  phoneProxy.restoreLink();

  expect(await readInsertedImages(phone, 1)).toEqual([keptImage]);
});

test('an upload that loses its link succeeds on Retry', async ({ phone, phoneProxy }) => {
  const image = createJpeg(1000);
  phoneProxy.stallLink();
  await phone.attachImages({ 'a.jpg': image });
  await expect(phone.getText(/^Sending/)).toBeVisible();
  phoneProxy.cutLink();
  await expect(phone.getButton('Retry')).toBeVisible();
  phoneProxy.restoreLink();

  await phone.tapButton('Retry');

  expect(await readInsertedImages(phone, 1)).toEqual([image]);
});
