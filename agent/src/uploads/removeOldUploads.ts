import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { PARTIAL_EXTENSION } from './upload';

/** Long enough for a conversation that refers to an image to be resumed after a weekend. */
const MAX_IMAGE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** A running upload writes to its file every few seconds; an older one was left by a crash. */
const MAX_PARTIAL_AGE_MS = 5 * 60 * 1000;

export function removeOldUploads(directory: string): void {
  if (!existsSync(directory)) {
    return;
  }
  ensurePrivateDirectory(directory);
  for (const name of readdirSync(directory).filter(name => name.startsWith('image-'))) {
    const file = path.join(directory, name);
    const maxAgeMs = name.endsWith(PARTIAL_EXTENSION) ? MAX_PARTIAL_AGE_MS : MAX_IMAGE_AGE_MS;
    if (Date.now() - statSync(file).mtimeMs > maxAgeMs) {
      rmSync(file, { force: true });
    }
  }
}
