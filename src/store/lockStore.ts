import { createStore, type StoreApi } from 'zustand';
import type {
  AppPhase,
  AuthenticationMethod,
  AuthenticationPrompt,
  Biometrics,
  Lifecycle,
} from '../services/deviceServices';

const LOCK_TIMEOUT_MS = 30_000;

interface LockOptions {
  biometrics: Biometrics;
  lifecycle: Lifecycle;
  isLockEnabled(): boolean;
  getPrompt(): AuthenticationPrompt;
}

export interface LockState {
  isLocked: boolean;
  /** True outside the foreground, and after a return until the time in the background is known. */
  isCovered: boolean;
  isAuthenticating: boolean;
  hasFailed: boolean;
  method: AuthenticationMethod | null;
  /** Prompts if the app is locked, and follows the app's phase. Returns the unsubscribe function. */
  watchLifecycle(): () => void;
  requestUnlock(options?: { shouldUsePasscode: boolean }): Promise<void>;
}

export function createLockStore({
  biometrics,
  lifecycle,
  isLockEnabled,
  getPrompt,
}: LockOptions): StoreApi<LockState> {
  /** The clock's value when the app entered the background; NaN if it could not be read. */
  let backgroundStartMs: Promise<number> | null = null;
  /** The system refuses a prompt outside the foreground, so one that is due waits for it. */
  let isPromptDue = isLockEnabled();

  const readClockMs = (): Promise<number> => lifecycle.getElapsedMs().catch(() => NaN);

  async function requestAuthentication(shouldUsePasscode: boolean): Promise<boolean> {
    const method = await biometrics.getMethod();
    store.setState({ method });
    if (method === null) {
      // Only the owner can remove the device's passcode, and nothing is left to ask for.
      return true;
    }
    return shouldUsePasscode || method === 'passcode'
      ? biometrics.authenticateWithPasscode(getPrompt())
      : biometrics.authenticateWithBiometric(getPrompt());
  }

  async function requestUnlock(
    { shouldUsePasscode } = { shouldUsePasscode: false },
  ): Promise<void> {
    if (store.getState().isAuthenticating) {
      return;
    }
    store.setState({ isAuthenticating: true, hasFailed: false });
    const isAuthenticated = await requestAuthentication(shouldUsePasscode).catch(() => false);
    if (isAuthenticated && backgroundStartMs) {
      // Android's passcode screen backgrounds the app. That time does not count.
      backgroundStartMs = readClockMs();
    }
    store.setState({
      isAuthenticating: false,
      isLocked: !isAuthenticated,
      hasFailed: !isAuthenticated,
    });
  }

  async function handleForeground(): Promise<void> {
    const startMs = backgroundStartMs;
    if (startMs) {
      const backgroundDurationMs = (await readClockMs()) - (await startMs);
      const isWithinTimeout = backgroundDurationMs >= 0 && backgroundDurationMs <= LOCK_TIMEOUT_MS;
      if (startMs === backgroundStartMs && !isWithinTimeout && isLockEnabled()) {
        isPromptDue = true;
        store.setState({ isLocked: true });
      }
    }
    if (lifecycle.getPhase() !== 'active') {
      return;
    }
    backgroundStartMs = null;
    store.setState({ isCovered: false });
    if (isPromptDue) {
      isPromptDue = false;
      await requestUnlock();
    }
  }

  function handlePhase(phase: AppPhase): void {
    if (phase === 'active') {
      void handleForeground();
      return;
    }
    store.setState({ isCovered: true });
    if (phase === 'background') {
      backgroundStartMs ??= readClockMs();
    }
  }

  const store = createStore<LockState>(() => ({
    isLocked: isLockEnabled(),
    isCovered: lifecycle.getPhase() !== 'active',
    isAuthenticating: false,
    hasFailed: false,
    method: null,
    requestUnlock,
    watchLifecycle: () => {
      handlePhase(lifecycle.getPhase());
      return lifecycle.onChange(handlePhase);
    },
  }));
  return store;
}
