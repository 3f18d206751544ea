import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';

import { RequestError } from '../requestError';
import { getPathCandidates } from './pathCandidates';

/** macOS gives EPERM inside Documents, Desktop and Downloads until the user allows access. */
const DENIED_CODES = ['EACCES', 'EPERM'];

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
  let isAnyDenied = false;
  for (const candidate of getPathCandidates(typedPath, context.homeDirectory, path)) {
    try {
      if ((await stat(candidate)).isDirectory()) {
        await access(candidate, constants.X_OK);
        return candidate;
      }
    } catch (error) {
      isAnyDenied ||= DENIED_CODES.includes((error as NodeJS.ErrnoException).code ?? '');
    }
  }
  if (isAnyDenied) {
    throw createAccessError(context);
  }
  throw new RequestError('directory_not_found', `Folder not found on ${context.computerName}`);
}
