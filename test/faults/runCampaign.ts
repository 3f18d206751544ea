import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { CleanupStack } from '../../dev/stack/CleanupStack';
import { startCluster } from './Cluster';
import { FAULT_KINDS } from './faultKinds';
import { type Fault, planFaults } from './planFaults';
import { runRound } from './runRound';
import { type Pair, startPair } from './startPair';
import { verifyPair } from './verifyPair';

const FAULTS_PER_PAIR_AND_ROUND = 5;
const MAX_PAIR_COUNT = 16;
const CONCURRENT_START_COUNT = 4;

function describePair({ phone, agentLink, stream }: Pair): string {
  return JSON.stringify({
    isPhoneLive: phone.relay.isLive,
    isAgentConnected: agentLink.socketRoute !== null,
    isComputerOnline: phone.isComputerOnline,
    isScreenCurrent: stream.store.getState().isCurrent,
  });
}

/** Rejects with the violations of all pairs. */
async function verifyPairs(pairs: Pair[]): Promise<void> {
  const results = await Promise.allSettled(pairs.map(verifyPair));
  const violations = results.flatMap((result, pairIndex) =>
    result.status === 'rejected'
      ? [`Pair ${pairIndex}: ${result.reason.message} ${describePair(pairs[pairIndex])}`]
      : [],
  );
  if (violations.length > 0) {
    throw new Error(violations.join('\n'));
  }
}

function printProgress(event: string): void {
  console.log(`${event} at ${Math.round(process.uptime())} s.`);
}

function printSummary(faults: Fault[], effectiveFaults: Fault[], pairs: Pair[]): void {
  const countKind = (list: Fault[], name: string) =>
    list.filter(fault => fault.kind.name === name).length;
  const rows = FAULT_KINDS.map(({ name }) => [
    name,
    { injected: countKind(faults, name), effective: countKind(effectiveFaults, name) },
  ]);
  const total = { injected: faults.length, effective: effectiveFaults.length };
  console.table({ ...Object.fromEntries(rows), total });
  const screenCount = sumBy(pairs, pair => pair.screenChecker.screenCount);
  const inputCount = sumBy(pairs, pair => pair.program.receivedInput.split(';').length - 1);
  const refreshCount = sumBy(pairs, pair => pair.phone.refreshCount);
  console.log(
    `No violation in ${screenCount} screens, ${inputCount} inputs and ${refreshCount} phone token refreshes.`,
  );
}

/** Checks the guarantees after each round, while no further fault can mask a stuck client. */
export async function runCampaign(count: number, seed: number, cleanups: CleanupStack) {
  const faults = planFaults(count, seed);
  const pairCount = Math.min(Math.ceil(count / FAULTS_PER_PAIR_AND_ROUND), MAX_PAIR_COUNT);
  const rounds = chunk(faults, pairCount * FAULTS_PER_PAIR_AND_ROUND);
  console.log(`Injecting ${count} faults with seed ${seed} into ${pairCount} phone-agent pairs.`);

  const cluster = await startCluster(cleanups);
  const pairs: Pair[] = [];
  for (const pairIndexes of chunk(range(pairCount), CONCURRENT_START_COUNT)) {
    pairs.push(
      ...(await Promise.all(pairIndexes.map(index => startPair(cluster, cleanups, index)))),
    );
  }
  await verifyPairs(pairs);
  printProgress('The pairs started');

  const effectiveFaults: Fault[] = [];
  for (const [roundIndex, round] of rounds.entries()) {
    effectiveFaults.push(...(await runRound(cluster, pairs, round)));
    await verifyPairs(pairs);
    printProgress(`Round ${roundIndex + 1} of ${rounds.length} passed`);
  }
  printSummary(faults, effectiveFaults, pairs);
}
