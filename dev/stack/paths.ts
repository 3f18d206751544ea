import { resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');

export function resolveRepositoryPath(relativePath: string): string {
  return resolve(REPOSITORY_DIRECTORY, relativePath);
}
