import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { storedTokensSchema } from '@roamtab/protocol';
import { z } from 'zod';

import type { AgentPaths } from '../platform/agentPaths';
import { readVersionedFile, writeVersionedFile } from './versionedFile';

export const accountSchema = z.object({
  relayUrl: z.string(),
  /** Null after a login by short code: a computer's token cannot read the account. */
  email: z.string().nullable(),
  computerName: z.string(),
  /** Null once the relay has ended the session, so that `status` can say so after a restart. */
  tokens: storedTokensSchema.nullable(),
  revocationReason: z.string().optional(),
});

export type Account = z.infer<typeof accountSchema>;

const installationSchema = z.object({ id: z.uuid(), relayUrl: z.string().optional() });

/** What outlasts a logout: the id by which the relay knows this computer, and the last relay. */
export type Installation = z.infer<typeof installationSchema>;

/** A damaged file counts as signed out, so that tabs still open and a new login can replace it. */
export function readAccount(paths: AgentPaths): Account | null {
  try {
    return readVersionedFile(paths.accountFile, accountSchema);
  } catch (error) {
    console.error(`roamtab: ${(error as Error).message}`);
    return null;
  }
}

export function writeAccount(paths: AgentPaths, account: Account | null): void {
  if (account) {
    writeVersionedFile(paths.accountFile, account);
  } else {
    rmSync(paths.accountFile, { force: true });
  }
}

export function readInstallation(paths: AgentPaths): Installation {
  return readVersionedFile(paths.installationFile, installationSchema) ?? { id: randomUUID() };
}

export function writeInstallation(paths: AgentPaths, installation: Installation): void {
  writeVersionedFile(paths.installationFile, installation);
}
