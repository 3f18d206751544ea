import { readdir } from 'node:fs/promises';
import path from 'node:path';

import {
  createAccessError,
  type DirectoryContext,
  isDirectory,
  resolveDirectory,
} from './resolveDirectory';

/** More than anyone scrolls through on a phone; a deeper path can still be typed. */
export const MAX_NAME_COUNT = 1000;

export interface DirectoryListing {
  path: string;
  parentPath: string | null;
  names: string[];
  isTruncated: boolean;
}

/** Hidden directories go last, and numbers sort by value. */
function sortNames(names: string[]): string[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return names.sort(
    (left, right) =>
      Number(left.startsWith('.')) - Number(right.startsWith('.')) || compare(left, right),
  );
}

/** The subdirectories of `typedPath`, including links to directories. */
export async function listDirectory(
  typedPath: string,
  context: DirectoryContext,
): Promise<DirectoryListing> {
  const directory = await resolveDirectory(typedPath, context);
  const entries = await readdir(directory, { withFileTypes: true }).catch(() => {
    throw createAccessError(context);
  });
  const names: string[] = [];
  for (const entry of entries) {
    if (
      entry.isDirectory() ||
      (entry.isSymbolicLink() && (await isDirectory(path.join(directory, entry.name))))
    ) {
      names.push(entry.name);
    }
  }
  const parentPath = path.dirname(directory);
  return {
    path: directory,
    parentPath: parentPath === directory ? null : parentPath,
    names: sortNames(names).slice(0, MAX_NAME_COUNT),
    isTruncated: names.length > MAX_NAME_COUNT,
  };
}
