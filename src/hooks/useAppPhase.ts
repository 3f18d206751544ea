import { useCallback, useSyncExternalStore } from 'react';
import type { AppPhase } from '../services/deviceServices';
import { useServices } from '../services/services';

export function useAppPhase(): AppPhase {
  const { lifecycle } = useServices().device;
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.onChange(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.getPhase());
}
