import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { RequestError } from '../requestError';

const FILE_VERSION = 1;
const versionedSchema = z.looseObject({ version: z.int().default(FILE_VERSION) });

function parseContent<Value>(text: string, schema: z.ZodType<Value>): Value {
  // Notepad and PowerShell save a byte order mark, which trim() removes.
  const { version, ...value } = versionedSchema.parse(JSON.parse(text.trim() || '{}'));
  if (version > FILE_VERSION) {
    throw new Error('a newer Roamtab wrote it');
  }
  return schema.parse(value);
}

function describeCause(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(issue => [...issue.path, issue.message].join(': ')).join('; ');
  }
  // The parser's own message quotes the file, which may hold a token.
  return error instanceof SyntaxError ? 'it is not valid JSON' : (error as Error).message;
}

/** Reads a JSON file of the agent; returns null if it does not exist. */
export function readVersionedFile<Value>(file: string, schema: z.ZodType<Value>): Value | null {
  try {
    return parseContent(readFileSync(file, 'utf8'), schema);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw new RequestError('invalid_file', `Cannot read ${file}: ${describeCause(error)}.`);
  }
}

/** Replaces the file atomically, readable by this user alone. */
export function writeVersionedFile(file: string, value: object): void {
  ensurePrivateDirectory(path.dirname(file));
  const temporaryFile = `${file}.${process.pid}.tmp`;
  const text = `${JSON.stringify({ version: FILE_VERSION, ...value }, null, 2)}\n`;
  writeFileSync(temporaryFile, text, { mode: 0o600, flush: true });
  renameSync(temporaryFile, file);
}
