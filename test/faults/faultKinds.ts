import type { Cluster } from './Cluster';
import {
  breakRoutes,
  delayRefreshRequest,
  loseMessages,
  loseRefreshResponse,
  loseResponses,
  stallOpenSocket,
  switchNetwork,
} from './linkFaults';
import { failOverPhones, pauseServer, restartServer } from './serverFaults';
import type { Pair } from './startPair';

export interface FaultKind<Target = unknown> {
  name: string;
  /** Its share of a campaign, relative to the other kinds. */
  weight: number;
  /** How often it outlasts the heartbeat timeouts and several access tokens. */
  longPercentage?: number;
  listTargets(cluster: Cluster, pairs: Pair[]): Target[];
  /** Resolves when the fault has ended: false if it found no open socket or message to affect. */
  injectFault(target: Target, durationMs: number, pairs: Pair[]): Promise<boolean>;
}

/** Gives `injectFault` the type of the targets that `listTargets` returns. */
function defineKinds<Target>(
  listTargets: FaultKind<Target>['listTargets'],
  kinds: Omit<FaultKind<NoInfer<Target>>, 'listTargets'>[],
): FaultKind[] {
  return kinds.map(kind => ({ ...kind, listTargets }));
}

function defineLinkKinds(client: 'phone' | 'agent', weight: number): FaultKind[] {
  return defineKinds(
    (_cluster, pairs) => pairs.map(pair => pair[`${client}Link`]),
    [
      {
        name: `${client}_cut`,
        weight,
        injectFault: (link, ms) => breakRoutes(link, 'cutLink', ms),
      },
      {
        name: `${client}_stall`,
        weight,
        longPercentage: 15,
        injectFault: (link, ms) => breakRoutes(link, 'stallLink', ms),
      },
      { name: `${client}_half_open`, weight, longPercentage: 15, injectFault: stallOpenSocket },
      { name: `${client}_lost_responses`, weight, injectFault: loseResponses },
      { name: `${client}_lost_refresh`, weight, injectFault: loseRefreshResponse },
    ],
  );
}

/** A campaign starts with one of each, in this order: those that need a live stream come first. */
export const FAULT_KINDS: FaultKind[] = [
  ...defineKinds(
    (_cluster, pairs) => pairs,
    [
      {
        name: 'lost_frames',
        weight: 12,
        injectFault: ({ phone }, ms) => loseMessages(phone, 'frame', ms),
      },
      {
        name: 'lost_inputs',
        weight: 10,
        injectFault: ({ phone }, ms) => loseMessages(phone, 'input', ms),
      },
      { name: 'phone_network_switch', weight: 12, injectFault: switchNetwork },
    ],
  ),
  ...defineLinkKinds('phone', 8),
  ...defineKinds(
    (_cluster, pairs) => pairs.map(pair => pair.phoneLink),
    [
      {
        name: 'phone_late_refresh',
        weight: 2,
        longPercentage: 100,
        injectFault: delayRefreshRequest,
      },
    ],
  ),
  ...defineLinkKinds('agent', 4),
  ...defineKinds(
    ({ redis }) => [redis],
    [
      {
        name: 'redis_restart',
        weight: 1,
        injectFault: (redis, ms) => restartServer(redis, 'SIGKILL', ms),
      },
      { name: 'redis_pause', weight: 1, longPercentage: 15, injectFault: pauseServer },
    ],
  ),
  ...defineKinds(
    ({ relays }) => relays,
    [
      { name: 'relay_failover', weight: 2, injectFault: failOverPhones },
      {
        name: 'relay_kill',
        weight: 1,
        injectFault: (relay, ms) => restartServer(relay, 'SIGKILL', ms),
      },
      {
        name: 'relay_restart',
        weight: 1,
        injectFault: (relay, ms) => restartServer(relay, 'SIGTERM', ms),
      },
      { name: 'relay_pause', weight: 1, longPercentage: 15, injectFault: pauseServer },
    ],
  ),
  ...defineKinds(
    ({ postgres }) => [postgres],
    [
      {
        name: 'postgres_restart',
        weight: 1,
        injectFault: (server, ms) => restartServer(server, 'SIGINT', ms),
      },
      {
        name: 'postgres_crash',
        weight: 1,
        injectFault: (server, ms) => restartServer(server, 'SIGQUIT', ms),
      },
    ],
  ),
];
