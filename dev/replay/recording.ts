import { existsSync, readFileSync } from 'node:fs';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@roamtab/protocol';
import { z } from 'zod';

import type { GridSize } from '../../agent/src/platform/shell/shellProcess';

/** Virtual time still runs every timer, so a corrupt timestamp must not be played. */
const MAX_SECONDS = 7 * 24 * 3600;

const secondsSchema = z.number().min(0).max(MAX_SECONDS);
const sizeSchema = z.object({
  cols: z.int().min(2).max(MAX_COLUMN_COUNT),
  rows: z.int().min(1).max(MAX_ROW_COUNT),
});
const headerSchema = z.discriminatedUnion(
  'version',
  [
    z.object({
      version: z.literal(2),
      width: sizeSchema.shape.cols,
      height: sizeSchema.shape.rows,
      duration: secondsSchema.nullish(),
    }),
    z.object({ version: z.literal(3), term: sizeSchema }),
  ],
  { error: 'expected an asciicast header with version 2 or 3' },
);
const eventSchema = z.tuple([secondsSchema, z.string(), z.string()]);
const foregroundSchema = z.object({
  samples: z.array(
    z.object({
      seconds: secondsSchema,
      isShellForeground: z.boolean(),
      processName: z.string().default(''),
    }),
  ),
});

export type ForegroundSample = z.infer<typeof foregroundSchema>['samples'][number];

export type RecordedEvent = { seconds: number } & (
  { type: 'output' | 'input'; data: string } | { type: 'resize'; size: GridSize }
);

export interface Recording {
  size: GridSize;
  durationSeconds: number;
  events: RecordedEvent[];
  /** Empty if the recording has no foreground file. */
  foregroundSamples: ForegroundSample[];
}

export class RecordingError extends Error {}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const reasons = result.error.issues.map(issue => [...issue.path, issue.message].join(': '));
    throw new RecordingError(`${location}: ${reasons.join('; ')}`);
  }
  return result.data;
}

function parseJson<Value>(schema: z.ZodType<Value>, text: string, location: string): Value {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new RecordingError(`${location}: invalid JSON: ${(error as Error).message}`);
  }
  return validateValue(schema, value, location);
}

function readText(path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    throw new RecordingError(`${path}: cannot be read as UTF-8 text: ${(error as Error).message}`);
  }
}

function readForegroundSamples(castPath: string): ForegroundSample[] {
  const path = `${castPath.replace(/\.cast$/i, '')}.foreground.json`;
  return existsSync(path) ? parseJson(foregroundSchema, readText(path), path).samples : [];
}

/** Reads an asciicast file, and `NAME.foreground.json` if that is beside it. */
export function readRecording(path: string): Recording {
  const [headerLine, ...eventLines] = readText(path)
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text: text.trim(), location: `${path}:${index + 1}` }))
    .filter(({ text }) => text !== '' && !text.startsWith('#'));
  if (!headerLine) {
    throw new RecordingError(`${path}: the file is empty`);
  }
  const header = parseJson(headerSchema, headerLine.text, headerLine.location);

  const events: RecordedEvent[] = [];
  let seconds = 0;
  for (const { text, location } of eventLines) {
    const [time, code, data] = parseJson(eventSchema, text, location);
    // Version 3 has intervals. In version 2, two recording threads can swap close timestamps.
    const eventSeconds = header.version === 3 ? seconds + time : Math.max(seconds, time);
    seconds = validateValue(secondsSchema, eventSeconds, location);
    if (code === 'o' || code === 'i') {
      events.push({ seconds, type: code === 'o' ? 'output' : 'input', data });
    } else if (code === 'r') {
      const [cols, rows] = data.split('x').map(Number);
      events.push({
        seconds,
        type: 'resize',
        size: validateValue(sizeSchema, { cols, rows }, location),
      });
    }
  }
  return {
    size: header.version === 3 ? header.term : { cols: header.width, rows: header.height },
    durationSeconds: Math.max(seconds, (header.version === 2 && header.duration) || 0),
    events,
    foregroundSamples: readForegroundSamples(path),
  };
}
