import { parseArgs } from 'node:util';
import which from 'which';
import { z } from 'zod';
import { CleanupStack } from '../../dev/stack/CleanupStack';
import { shouldSkipTest } from '../support/shouldSkipTest';
import { FAULT_KINDS } from './faultKinds';
import { findPostgresProgram } from './PostgresServer';
import { runCampaign } from './runCampaign';

const MAX_FAULT_COUNT = 10_000;
const USAGE = `Usage: npm run test:faults -- [--count 1..${MAX_FAULT_COUNT}] [--seed INTEGER]`;

const optionsSchema = z.object({
  count: z.coerce.number().int().min(1).max(MAX_FAULT_COUNT).default(FAULT_KINDS.length),
  seed: z.coerce.number().int().default(1),
});

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: { count: { type: 'string' }, seed: { type: 'string' } },
    });
    return optionsSchema.parse(values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

async function main(): Promise<number> {
  const { count, seed } = parseOptions();
  const hasServers = which.sync('redis-server', { nothrow: true }) && findPostgresProgram('initdb');
  if (shouldSkipTest(hasServers)) {
    console.log('Skipped the fault campaign: it needs the programs redis-server and initdb.');
    return 0;
  }
  const cleanups = new CleanupStack();
  const interruption = new Promise((_resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => reject(new Error(`Interrupted by ${signal}`)));
    }
  });
  try {
    await Promise.race([runCampaign(count, seed, cleanups), interruption]);
    return 0;
  } catch (error) {
    console.error(
      `The campaign with --count ${count} --seed ${seed} failed:\n${(error as Error).message}`,
    );
    return 1;
  } finally {
    await cleanups.runCleanups();
  }
}

// An explicit exit ends the timers of an interrupted round.
void main().then(exitCode => process.exit(exitCode));
