import type { CleanupStack } from '../../dev/stack/CleanupStack';
import { reservePort } from '../../dev/stack/ports';
import type { Relay } from '../../dev/stack/Relay';
import { TestStack } from '../support/TestStack';
import { PostgresServer } from './PostgresServer';
import { RedisServer } from './RedisServer';

/** Short, so that nearly every reconnect refreshes, and refreshes overlap with faults. */
const ACCESS_TOKEN_LIFETIME_SECONDS = 5;

/** Two relay processes, on a PostgreSQL and a Redis server that nothing else uses. */
export interface Cluster {
  stack: TestStack;
  relays: Relay[];
  postgres: PostgresServer;
  redis: RedisServer;
}

export async function startCluster(cleanups: CleanupStack): Promise<Cluster> {
  const postgres = await PostgresServer.create(cleanups);
  const redis = await cleanups.startService(new RedisServer(await reservePort()));
  // `TestStack` creates its database on this server.
  process.env.DATABASE_URL = postgres.url;
  const environment = {
    REDIS_URL: redis.url,
    ACCESS_TOKEN_LIFETIME_SECONDS: String(ACCESS_TOKEN_LIFETIME_SECONDS),
  };
  const stack = await TestStack.start(environment);
  cleanups.addCleanup(() => stack.stop());
  return { stack, relays: [stack.relay, await stack.startRelay(environment)], postgres, redis };
}
