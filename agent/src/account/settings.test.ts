import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAgentPaths } from '../platform/agentPaths';
import { applyEnvironment, readSettings, settingsSchema } from './settings';

let paths;

beforeEach(() => {
  paths = getAgentPaths({ ROAMTAB_STATE_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'roamtab-')) });
});

afterEach(() => rmSync(paths.stateDirectory, { recursive: true }));

test('without a file, the defaults apply', () => {
  expect(readSettings(paths)).toEqual({ keepAwake: true, menuKey: 'ctrl+\\' });
});

test('a file saved by Notepad is read', () => {
  writeFileSync(paths.settingsFile, '\ufeff{\r\n  "keepAwake": false\r\n}\r\n');

  expect(readSettings(paths).keepAwake).toBe(false);
});

test.each([
  ['{"keepAwake": tru', 'it is not valid JSON'],
  ['{"keepAwake": 5}', 'keepAwake: expected true or false'],
  ['{"keepawake": false}', 'keepawake'],
  ['{"version": 2}', 'a newer Roamtab wrote it'],
])('the error for %s names the cause', (text, expectedCause) => {
  writeFileSync(paths.settingsFile, text);

  expect(() => readSettings(paths)).toThrow(expectedCause);
});

test.each(['ctrl+g', 'Ctrl + G', 'C-g', '^G', 'control-g'])('%s names the key ctrl+g', menuKey => {
  expect(settingsSchema.parse({ menuKey }).menuKey).toBe('ctrl+g');
});

test.each(['ctrl+m', 'ctrl+[', 'g', 'alt+g'])('%s cannot be the menu key', menuKey => {
  expect(settingsSchema.safeParse({ menuKey }).success).toBe(false);
});

test('ROAMTAB_KEEP_AWAKE overrides the file', () => {
  expect(applyEnvironment(readSettings(paths), { ROAMTAB_KEEP_AWAKE: 'Off' }).keepAwake).toBe(
    false,
  );
});
