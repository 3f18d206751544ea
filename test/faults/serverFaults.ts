// Each function resolves when its fault has ended: false if it found nothing to affect.
import { setTimeout as delay } from 'node:timers/promises';
import type { ManagedProcess } from '../../dev/stack/ManagedProcess';
import type { Relay } from '../../dev/stack/Relay';
import { waitUntil } from '../../dev/stack/waitUntil';
import { switchNetwork } from './linkFaults';
import type { Pair } from './startPair';

const RESTART_TIMEOUT_MS = 180_000;
const FAILOVER_DURATION_MS = 4000;

interface Server {
  start(): Promise<void>;
  stop(signal: NodeJS.Signals): Promise<void>;
}

export async function restartServer(server: Server, signal: NodeJS.Signals, durationMs: number) {
  await server.stop(signal);
  await delay(durationMs);
  // A relay exits at start-up while PostgreSQL is down, and a service manager would start it again.
  const tryStart = () =>
    server.start().then(
      () => true,
      () => false,
    );
  return waitUntil('a server to restart', tryStart, RESTART_TIMEOUT_MS);
}

export async function pauseServer(server: { process: ManagedProcess }, durationMs: number) {
  server.process.sendSignal('SIGSTOP');
  await delay(durationMs);
  server.process.sendSignal('SIGCONT');
  return true;
}

/** The phones move to the other process, and then the paused one forwards their earlier input. */
export async function failOverPhones(relay: Relay, durationMs: number, pairs: Pair[]) {
  const movingPairs = pairs.filter(pair => pair.phoneLink.socketRoute?.relay === relay);
  await Promise.all([
    pauseServer(relay, FAILOVER_DURATION_MS + durationMs),
    ...movingPairs.map(pair => switchNetwork(pair, FAILOVER_DURATION_MS)),
  ]);
  return movingPairs.length > 0;
}
