import { create } from 'zustand';

/** The tab whose terminal the user is looking at. Null in the background and behind the lock. */
export const useVisibleTabStore = create<{ tabId: string | null }>(() => ({ tabId: null }));
