import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import fsPromises from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listDirectory, MAX_NAME_COUNT } from './listDirectory';
import { resolveDirectory } from './resolveDirectory';

let context;

const getPath = name => path.join(context.homeDirectory, name);
const createDirectories = (...names) => names.forEach(name => mkdirSync(getPath(name)));

beforeEach(() => {
  context = { homeDirectory: mkdtempSync(path.join(tmpdir(), 'roamtab-')), computerName: 'Studio' };
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(context.homeDirectory, { recursive: true });
});

describe('resolveDirectory', () => {
  test.each(['~/missing', '~/file.txt', '~/nul\0byte', `~/${'x'.repeat(300)}`])(
    '%j is not found, and the error names the computer',
    async typedPath => {
      writeFileSync(getPath('file.txt'), '');

      await expect(resolveDirectory(typedPath, context)).rejects.toMatchObject({
        code: 'directory_not_found',
        message: 'Folder not found on Studio',
      });
    },
  );

  // The error is injected, because permissions do not apply to root.
  test.each([
    ['stat', 'EACCES'],
    ['stat', 'EPERM'],
    ['access', 'EACCES'],
  ])('%s failing with %s is reported as denied, not as missing', async (call, code) => {
    jest.spyOn(fsPromises, call).mockRejectedValue(Object.assign(new Error(code), { code }));

    const result = resolveDirectory('~', context);

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('a name that really has quotes wins over the unquoted one', async () => {
    createDirectories("'draft'", 'draft');

    expect(await resolveDirectory("'draft'", context)).toBe(getPath("'draft'"));
  });

  test('a composed accent finds a directory whose name is decomposed', async () => {
    createDirectories('cafe\u0301');

    expect((await resolveDirectory('~/caf\u00e9', context)).normalize()).toBe(getPath('caf\u00e9'));
  });
});

describe('listDirectory', () => {
  test('names are in natural order, with hidden ones last', async () => {
    createDirectories('.git', 'v10', 'v2', 'App');

    expect((await listDirectory('~', context)).names).toEqual(['App', 'v2', 'v10', '.git']);
  });

  test('links to directories are listed, but files and broken links are not', async () => {
    writeFileSync(getPath('file.txt'), '');
    symlinkSync(tmpdir(), getPath('linked'));
    symlinkSync(getPath('missing'), getPath('broken'));

    expect((await listDirectory('~', context)).names).toEqual(['linked']);
  });

  test('the root has no parent', async () => {
    expect((await listDirectory('/', context)).parentPath).toBeNull();
  });

  test('a very large directory is truncated', async () => {
    createDirectories(...Array.from({ length: MAX_NAME_COUNT + 1 }, (_, index) => String(index)));

    const { names, isTruncated } = await listDirectory('~', context);

    expect([names.length, isTruncated]).toEqual([MAX_NAME_COUNT, true]);
  });
});
