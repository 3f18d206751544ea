import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { terminalPalette } from '../../src/theme/terminalPalette';
import { expect, requireProgram, test } from '../support/fixtures';
import { SHELL_PROMPT } from '../support/TestStack';

const ANSI_GREEN = terminalPalette.ansi[2];

test.beforeEach(async ({ phone, account, agent: _agent }) => {
  await phone.launchSignedIn(account);
  await phone.openNewTab();
});

test('ls --color is drawn in colour', async ({ phone, agent }) => {
  await mkdir(join(agent.workingDirectory, 'recipes'));
  expect(await phone.countTerminalPixels(ANSI_GREEN)).toBe(0);

  // GNU and BSD ls each read their own variable. Both give directories a green background.
  await phone.runCommand("LS_COLORS='di=42' LSCOLORS=xc ls --color");

  await expect(phone.getTerminalRow('recipes')).toBeAttached();
  await expect.poll(() => phone.countTerminalPixels(ANSI_GREEN)).toBeGreaterThan(100);
});

test('vim edits a file and restores the screen', async ({ phone, agent }) => {
  requireProgram('vim');
  await phone.runCommand('vim -u NONE -N notes.txt');
  await expect(phone.getTerminalRow('~').first()).toBeAttached();

  await phone.sendText('ihello 世界');
  await expect(phone.getTerminalRow('hello 世界')).toBeAttached();
  await phone.tapButton('Esc');
  await expect(phone.getTerminalRow(/INSERT/)).toHaveCount(0);
  await phone.runCommand(':wq');

  await expect
    .poll(() => phone.readTerminalText())
    .toBe(`${SHELL_PROMPT} vim -u NONE -N notes.txt\n${SHELL_PROMPT}`);
  expect(await readFile(join(agent.workingDirectory, 'notes.txt'), 'utf8')).toBe('hello 世界\n');
});

test('top refreshes until q is sent', async ({ phone }) => {
  requireProgram('top');
  await phone.runCommand('top');
  await expect(phone.getTerminalRow(/PID/)).toBeAttached();
  const firstScreen = await phone.readTerminalText();
  await expect.poll(() => phone.readTerminalText()).not.toBe(firstScreen);

  await phone.sendText('q');
  await expect(phone.getTerminalRow(SHELL_PROMPT)).toBeAttached();
});

test('Ctrl+C stops a flood of output', async ({ phone }) => {
  await phone.runCommand('seq 1000000000');
  await expect(phone.getTerminalRow(/^\d{5,}\s*$/).first()).toBeAttached();

  await phone.tapButton('Ctrl+C');
  await phone.runCommand('echo "status $?"');
  await expect(phone.getTerminalRow('status 130')).toBeAttached();
});
