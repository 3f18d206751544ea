import { mkdtempSync } from 'node:fs';
import { copyFile, readFile, stat, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The part of react-native-blob-util that the adapters use, on Node's file system. */
export const fs = {
  dirs: { CacheDir: mkdtempSync(join(tmpdir(), 'roamtab-cache-')) },
  cp: copyFile,
  readFile,
  stat,
  unlink,
  async slice(sourcePath, destinationPath, startOffset, endOffset) {
    await writeFile(destinationPath, (await readFile(sourcePath)).subarray(startOffset, endOffset));
  },
};

export default { fs };
