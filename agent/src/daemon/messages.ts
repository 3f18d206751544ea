import type { TabReport } from '@roamtab/protocol';
import { z } from 'zod';

import { type Account, accountSchema } from '../account/accountFile';

// The command imports only this file's types, so that it starts without loading zod.

const sizeSchema = z.object({ cols: z.int().positive(), rows: z.int().positive() });

/** The first message of a connection. Only `attach` keeps the connection after the reply. */
export const requestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('status') }),
  z.object({ type: z.literal('list') }),
  z.object({
    type: z.literal('open'),
    cwd: z.string(),
    launchCommand: z.string().nullable(),
    env: z.record(z.string(), z.string().optional()),
    size: sizeSchema.optional(),
  }),
  z.object({ type: z.literal('close'), tabId: z.string() }),
  z.object({
    type: z.literal('attach'),
    tabId: z.string(),
    size: sizeSchema,
    /** True if the window comes back from the menu, and so has this tab's scrollback already. */
    isReturning: z.boolean().default(false),
  }),
  z.object({ type: z.literal('set_account'), account: accountSchema.nullable() }),
  z.object({ type: z.literal('reload_settings') }),
]);

export const stopRequestSchema = z.object({ type: z.literal('stop') });

/** What an attached window sends beside its input. Colours are 0xRRGGBB. */
export const windowMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('resize'), size: sizeSchema }),
  z.object({
    type: z.literal('colors'),
    colors: z.object({ foreground: z.int(), background: z.int() }),
  }),
]);

export type LocalRequest = z.infer<typeof requestSchema>;
export type CommandRequest = LocalRequest | z.infer<typeof stopRequestSchema>;
export type CommandMessage =
  (CommandRequest & { version: number }) | z.infer<typeof windowMessageSchema>;

export type RelayStatus =
  'signed_out' | 'revoked' | 'stopped' | 'connecting' | 'online' | 'reconnecting' | 'outdated';

export interface AccountStatus {
  account: Pick<Account, 'relayUrl' | 'email' | 'computerName'> | null;
  connection: RelayStatus;
  /** The relay's explanation of `revoked` or `outdated`, where it gave one. */
  reason: string | null;
}

export interface AgentStatus extends AccountStatus {
  pid: number;
  version: string;
  tabCount: number;
}

export interface ListedTab extends TabReport {
  windowCount: number;
}

export interface LocalResults {
  status: AgentStatus;
  list: ListedTab[];
  open: TabReport;
  close: null;
  attach: { menuKey: string };
  /** The account that was replaced. */
  set_account: Account | null;
  reload_settings: null;
  stop: null;
}

export type DaemonMessage =
  | { type: 'result'; value: LocalResults[keyof LocalResults] }
  | { type: 'error'; code: string; message: string }
  | { type: 'tab_closed' };
