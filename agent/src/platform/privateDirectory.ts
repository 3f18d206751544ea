import { chmodSync, lstatSync, mkdirSync, statSync } from 'node:fs';

import { RequestError } from '../requestError';

/** Marks a directory such as /tmp, which must not be restricted even by its owner. */
const STICKY_BIT = 0o1000;

/**
 * Creates `directory` if needed and restricts it to this user. In a shared parent such as /tmp,
 * another user can create the name first, as a directory or as a link, so both owners are checked.
 */
export function ensurePrivateDirectory(directory: string): void {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const userId = process.getuid?.();
  if (userId === undefined) {
    // On Windows, directories under the user's profile inherit a user-only ACL.
    return;
  }
  const stats = statSync(directory);
  if (stats.uid !== userId || lstatSync(directory).uid !== userId) {
    throw new RequestError('directory_not_private', `${directory} belongs to another user.`);
  }
  if ((stats.mode & STICKY_BIT) !== 0) {
    throw new RequestError('directory_not_private', `${directory} is shared with other users.`);
  }
  if ((stats.mode & 0o077) !== 0) {
    chmodSync(directory, 0o700);
  }
}
