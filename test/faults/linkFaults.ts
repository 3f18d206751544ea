// Each function resolves when its fault has ended: false if it found nothing to affect.
import { setTimeout as delay } from 'node:timers/promises';
import type { ClientLink } from './ClientLink';
import type { HeadlessPhone, MessageKind } from './HeadlessPhone';
import type { Pair } from './startPair';

const NETWORK_EVENT_DELAY_MS = 500;

export async function breakRoutes(
  link: ClientLink,
  method: 'cutLink' | 'stallLink',
  durationMs: number,
) {
  const isConnected = link.socketRoute !== null;
  link.routes.forEach(({ proxy }) => proxy[method]());
  await delay(durationMs);
  link.routes.forEach(({ proxy }) => proxy.restoreLink());
  return isConnected;
}

/** New connections work, and what the old socket sent arrives after theirs. */
export async function stallOpenSocket(link: ClientLink, durationMs: number) {
  const route = link.socketRoute;
  if (route) {
    await link.bypassRoute(route, durationMs);
  }
  return route !== null;
}

/** As from Wi-Fi to cellular: the socket stalls, and the system reports it a little later. */
export async function switchNetwork({ phone, phoneLink }: Pair, durationMs: number) {
  const stall = stallOpenSocket(phoneLink, NETWORK_EVENT_DELAY_MS + durationMs);
  await delay(NETWORK_EVENT_DELAY_MS);
  phone.relay.handleNetworkLoss();
  phone.relay.openConnection();
  return stall;
}

/** Requests take effect, but the client never learns of it. */
export async function loseResponses(link: ClientLink, durationMs: number) {
  const isConnected = link.socketRoute !== null;
  link.filterResponse = () => false;
  await delay(durationMs);
  link.dropConnections();
  link.filterResponse = null;
  return isConnected;
}

/** The relay rotates the refresh token, but the client does not get its successor. */
export async function loseRefreshResponse(link: ClientLink, durationMs: number) {
  let isLost = false;
  link.filterResponse = (chunk, client) => {
    const isRefreshResponse = chunk.includes('"refreshToken"');
    if (isRefreshResponse) {
      isLost = true;
      client.destroy();
    }
    return !isRefreshResponse;
  };
  // The reconnect, after a backoff of at least 1 s, presents an expired token.
  link.dropConnections();
  await delay(2000 + durationMs);
  link.filterResponse = null;
  return isLost;
}

/** A refresh fails for the client, and reaches the relay after its retry and later refreshes. */
export async function delayRefreshRequest(link: ClientLink, durationMs: number) {
  const endMs = performance.now() + durationMs;
  let bypass: Promise<void> | undefined;
  link.onRequest = (chunk, route) => {
    if (!bypass && chunk.includes('"rotationId"')) {
      bypass = link.bypassRoute(route, endMs - performance.now());
      setImmediate(() => link.dropConnections());
    }
  };
  await delay(durationMs);
  link.onRequest = null;
  await bypass;
  return bypass !== undefined;
}

export async function loseMessages(phone: HeadlessPhone, kind: MessageKind, durationMs: number) {
  const previousCount = phone.dropCounts[kind];
  phone.droppedKinds.add(kind);
  await delay(durationMs);
  phone.droppedKinds.delete(kind);
  return phone.dropCounts[kind] > previousCount;
}
