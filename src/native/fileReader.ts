import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type { FileReader } from '../services/deviceServices';

/** blob-util takes paths, and the picker returns percent-encoded `file://` URIs. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

/** Passes `action` an unused path in the cache directory, and removes that file afterwards. */
export async function runWithTemporaryFile<Result>(
  extension: string,
  action: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${uuid.v4()}.${extension}`;
  try {
    return await action(path);
  } finally {
    // The file is missing if `action` failed early, and that failure is the one to report.
    await BlobUtil.fs.unlink(path).catch(() => {});
  }
}

export const fileReader: FileReader = {
  async getByteCount(uri) {
    return (await BlobUtil.fs.stat(convertUriToPath(uri))).size;
  },

  // `readStream` has no backpressure, so each range is sliced into a file of its own.
  readRange: (uri, startOffset, endOffset) =>
    runWithTemporaryFile('chunk', async chunkPath => {
      await BlobUtil.fs.slice(convertUriToPath(uri), chunkPath, startOffset, endOffset);
      return toByteArray(await BlobUtil.fs.readFile(chunkPath, 'base64'));
    }),
};
