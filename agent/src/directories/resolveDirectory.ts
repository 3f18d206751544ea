import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';

import { RequestError } from '../requestError';
import { getPathCandidates } from './pathCandidates';

export interface DirectoryContext {
  homeDirectory: string;
  computerName: string;
}

export async function isDirectory(absolutePath: string): Promise<boolean> {
  try {
    return (await stat(absolutePath)).isDirectory();
  } catch {
    return false;
  }
}

export function createAccessError({ computerName }: DirectoryContext): RequestError {
  return new RequestError(
    'permission_denied',
    `No permission to open this folder on ${computerName}`,
  );
}

/** The absolute path of the existing directory that `typedPath` names. Empty means home. */
export async function resolveDirectory(
  typedPath: string,
  context: DirectoryContext,
): Promise<string> {
  for (const candidate of getPathCandidates(typedPath, context.homeDirectory, path)) {
    if (await isDirectory(candidate)) {
      await access(candidate, constants.X_OK).catch(() => {
        throw createAccessError(context);
      });
      return candidate;
    }
  }
  throw new RequestError('directory_not_found', `Folder not found on ${context.computerName}`);
}
