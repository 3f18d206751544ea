const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];
const MAX_BACKOFF_DELAY_MS = 30_000;

export type ConnectionStatus =
  'idle' | 'connecting' | 'live' | 'reconnecting' | 'offline' | 'unauthorised' | 'incompatible';

export interface ConnectionState {
  readonly status: ConnectionStatus;
  /** Failures since the last stable connection; the number of the next attempt. */
  readonly attempt: number;
}

export type ConnectionEvent =
  | 'started'
  | 'backoff_reset'
  | 'acknowledged'
  | 'stabilized'
  | 'closed'
  | 'token_rejected'
  | 'token_refreshed'
  | 'version_rejected'
  | 'timed_out'
  | 'stopped';

export const IDLE_CONNECTION: ConnectionState = { status: 'idle', attempt: 0 };

export function reduceConnection(state: ConnectionState, event: ConnectionEvent): ConnectionState {
  switch (event) {
    case 'started':
      return { status: 'connecting', attempt: 0 };
    case 'backoff_reset':
      return { ...state, attempt: 1 };
    case 'acknowledged':
      // The count survives, so that a connection which drops at once keeps backing off.
      return { ...state, status: 'live' };
    case 'stabilized':
      return { ...state, attempt: 0 };
    case 'closed':
      return { status: 'reconnecting', attempt: state.attempt + 1 };
    case 'token_rejected':
      return { ...state, status: 'unauthorised' };
    case 'token_refreshed':
      return { ...state, status: state.attempt === 0 ? 'connecting' : 'reconnecting' };
    case 'version_rejected':
      return { ...state, status: 'incompatible' };
    case 'timed_out':
      return { ...state, status: 'offline' };
    case 'stopped':
      return IDLE_CONNECTION;
  }
}

/** `attempt` counts from 1. */
export function getBackoffDelayMs(attempt: number): number {
  return BACKOFF_DELAYS_MS[attempt - 1] ?? MAX_BACKOFF_DELAY_MS;
}
