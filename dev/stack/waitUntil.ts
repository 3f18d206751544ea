import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `read` and returns its first truthy result. `description` completes "waiting for …". */
export async function waitUntil<Value>(
  description: string,
  read: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  do {
    const value = await read();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
