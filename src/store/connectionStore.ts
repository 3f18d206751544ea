import { type ConnectionState, IDLE_CONNECTION } from '@roamtab/protocol';
import { create } from 'zustand';

interface ConnectionStoreState extends ConnectionState {
  /** What must be updated while the status is `incompatible`. */
  readonly outdatedProgram: 'app' | 'relay';
}

export const useConnectionStore = create<ConnectionStoreState>(() => ({
  ...IDLE_CONNECTION,
  outdatedProgram: 'app',
}));

export function useIsLive(): boolean {
  return useConnectionStore(state => state.status === 'live');
}
