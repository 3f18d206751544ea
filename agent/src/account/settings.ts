import { z } from 'zod';

import type { AgentPaths } from '../platform/agentPaths';
import { readVersionedFile, writeVersionedFile } from './versionedFile';

// Ctrl with H, I, J, M or [ sends the same byte as Backspace, Tab, Enter or Escape.
const MENU_KEY_PATTERN = /^ctrl\+[a-gkln-z\\\]]$/;

const booleanSchema = z.union([z.boolean(), z.string().trim().pipe(z.stringbool())], {
  error: 'expected true or false',
});

export const settingsSchema = z.strictObject({
  keepAwake: booleanSchema.default(true),
  menuKey: z
    .string()
    .overwrite(text =>
      text
        .toLowerCase()
        .replace(/\s/g, '')
        .replace(/^(?:(?:ctrl|control|c)[+-]|\^)/, 'ctrl+'),
    )
    .regex(
      MENU_KEY_PATTERN,
      'expected ctrl+\\, ctrl+] or ctrl with a letter other than h, i, j and m',
    )
    .default('ctrl+\\'),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function readSettings(paths: AgentPaths): Settings {
  return readVersionedFile(paths.settingsFile, settingsSchema) ?? DEFAULT_SETTINGS;
}

export function writeSettings(paths: AgentPaths, settings: Settings): void {
  writeVersionedFile(paths.settingsFile, settings);
}

/** `ROAMTAB_KEEP_AWAKE` overrides the file, for an agent that a script starts. */
export function applyEnvironment(settings: Settings, environment: NodeJS.ProcessEnv): Settings {
  const override = booleanSchema.safeParse(environment.ROAMTAB_KEEP_AWAKE);
  return override.success ? { ...settings, keepAwake: override.data } : settings;
}
