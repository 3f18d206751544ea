import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/services';
import { createLockStore, type LockState } from '../store/lockStore';
import { useSettingsStore } from '../store/settingsStore';

/** The lock of one signed-in session. It starts locked, at launch and after a sign-in. */
export function useLock(): LockState {
  const { device, uploads } = useServices();
  const { biometrics, lifecycle } = device;
  const [store] = useState(() =>
    createLockStore({
      biometrics,
      lifecycle,
      isLockEnabled: () => useSettingsStore.getState().lockEnabled,
      getPrompt: () => ({ title: i18next.t('lock.prompt'), cancelLabel: i18next.t('cancel') }),
    }),
  );
  const lock = useStore(store);
  // The system's photo picker stays usable over the lock, and an upload types into the terminal.
  const isHidden = lock.isLocked || lock.isCovered;
  useEffect(() => uploads.setPaused(isHidden), [uploads, isHidden]);

  useEffect(() => store.getState().watchLifecycle(), [store]);
  return lock;
}
