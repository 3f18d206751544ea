import { AppState, type AppStateStatus } from 'react-native';
import type { AppPhase, Lifecycle } from '../services/deviceServices';
import NativeElapsedClock from './specs/NativeElapsedClock';

function convertToPhase(status: AppStateStatus): AppPhase {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getPhase: () => convertToPhase(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertToPhase(status)),
    );
    return () => subscription.remove();
  },
  getElapsedMs: async () => NativeElapsedClock.getElapsedMs(),
};
