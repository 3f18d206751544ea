import { chmodSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ensurePrivateDirectory } from './privateDirectory';

let directory;

const getMode = () => statSync(directory).mode & 0o7777;

beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), 'roamtab-'))));

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(directory, { recursive: true });
});

test('a directory that others can read is restricted', () => {
  chmodSync(directory, 0o755);

  ensurePrivateDirectory(directory);

  expect(getMode()).toBe(0o700);
});

test("another user's directory is refused", () => {
  jest.spyOn(process, 'getuid').mockReturnValue(statSync(directory).uid + 1);

  expect(() => ensurePrivateDirectory(directory)).toThrow('belongs to another user');
});

test('a shared directory is refused and left as it is', () => {
  chmodSync(directory, 0o1777);

  expect(() => ensurePrivateDirectory(directory)).toThrow('shared with other users');
  expect(getMode()).toBe(0o1777);
});
