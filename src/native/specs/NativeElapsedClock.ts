import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * `Date.now()` follows the user's clock setting, and React Native's `performance.now()` stops while
 * the device sleeps (`mach_absolute_time`, `CLOCK_MONOTONIC`). This clock does neither.
 */
export interface Spec extends TurboModule {
  getElapsedMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeElapsedClock');
