import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SettingsStorage } from '../services/deviceServices';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 22;

// Each field falls back on its own, so one bad or missing value loses no other.
const settingsSchema = z.object({
  /** Has effect only where the device can authenticate. */
  lockEnabled: z.boolean().catch(true),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(14),
  /** Has effect only while the desktop holds a grid wider than the phone. */
  wrapToFit: z.boolean().catch(false),
  notifyWaiting: z.boolean().catch(true),
  pushToken: z.string().nullable().catch(null),
});

export type DeviceSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export const useSettingsStore = create<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'device-settings',
    version: 1,
    // `loadSettings` supplies the device's storage.
    storage: { getItem: () => null, setItem() {}, removeItem() {} },
    skipHydration: true,
    merge: stored => settingsSchema.catch(DEFAULT_SETTINGS).parse(stored),
  }),
);

export async function loadSettings(storage: SettingsStorage): Promise<void> {
  useSettingsStore.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await useSettingsStore.persist.rehydrate();
}

export function updateSettings(changes: Partial<DeviceSettings>): void {
  useSettingsStore.setState(changes);
}
