import { setTimeout as delay } from 'node:timers/promises';
import type { Cluster } from './Cluster';
import type { Fault } from './planFaults';
import type { Pair } from './startPair';

const STEP_INTERVAL_MS = 100;
const HTTP_INTERVAL_MS = 1000;

/** Prints, types and calls the HTTP API until the returned function is called. */
function startTraffic({ program, user, phone }: Pair, outputDurationMs: number): () => void {
  const outputTimer = setInterval(() => program.printTick(), STEP_INTERVAL_MS);
  const timers = [
    outputTimer,
    setTimeout(() => clearInterval(outputTimer), outputDurationMs),
    setInterval(() => user.performStep(), STEP_INTERVAL_MS),
    // These requests may fail. They make refreshes that race with those of the socket.
    setInterval(
      () => phone.session.sendRequest({ method: 'GET', path: '/computers' }).catch(() => {}),
      HTTP_INTERVAL_MS,
    ),
  ];
  return () => timers.forEach(clearInterval);
}

/**
 * Injects `faults` under traffic, and returns those that affected something. Faults overlap unless
 * they have the same target.
 */
export async function runRound(cluster: Cluster, pairs: Pair[], faults: Fault[]): Promise<Fault[]> {
  const lastInjections = new Map<unknown, Promise<unknown>>();
  const effectiveFaults: Fault[] = [];
  // Output stops during a pair's last fault, so no later frame can hide the loss of the last one.
  const outputDurationsMs = new Map<unknown, number>();
  for (const fault of faults.toSorted((first, second) => first.startMs - second.startMs)) {
    const { kind, targetIndex, startMs, durationMs } = fault;
    const targets = kind.listTargets(cluster, pairs);
    const target = targets[targetIndex % targets.length];
    const injection = Promise.all([lastInjections.get(target), delay(startMs)])
      .then(() => kind.injectFault(target, durationMs, pairs))
      .then(isEffective => isEffective && effectiveFaults.push(fault));
    lastInjections.set(target, injection);
    outputDurationsMs.set(pairs[targetIndex % pairs.length], startMs + durationMs / 2);
  }
  const stopFunctions = pairs.map(pair => startTraffic(pair, outputDurationsMs.get(pair) ?? 0));
  try {
    await Promise.all(lastInjections.values());
  } finally {
    stopFunctions.forEach(stopTraffic => stopTraffic());
  }
  return effectiveFaults;
}
