import { getBackoffDelayMs, IDLE_CONNECTION, reduceConnection } from './connectionState';

test('the backoff is 1, 2, 4, 8 and 16 s, then every 30 s', () => {
  expect([1, 2, 3, 4, 5, 6, 50].map(getBackoffDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test.each([
  [['started'], 'connecting', 0],
  [['started', 'acknowledged'], 'live', 0],
  [['started', 'acknowledged', 'closed'], 'reconnecting', 1],
  [['started', 'closed', 'acknowledged', 'closed'], 'reconnecting', 2],
  [['started', 'closed', 'acknowledged', 'stabilized', 'closed'], 'reconnecting', 1],
  [['started', 'closed', 'closed', 'backoff_reset'], 'reconnecting', 1],
  [['started', 'closed', 'timed_out'], 'offline', 1],
  [['started', 'closed', 'timed_out', 'started'], 'connecting', 0],
  [['started', 'token_rejected'], 'unauthorised', 0],
  [['started', 'token_rejected', 'token_refreshed'], 'connecting', 0],
  [['started', 'closed', 'token_rejected', 'token_refreshed'], 'reconnecting', 1],
  [['started', 'version_rejected'], 'incompatible', 0],
  [['started', 'closed', 'stopped'], 'idle', 0],
])('%j leads to %s, attempt %i', (events, status, attempt) => {
  expect(events.reduce(reduceConnection, IDLE_CONNECTION)).toEqual({ status, attempt });
});
