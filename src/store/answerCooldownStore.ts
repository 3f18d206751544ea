import { Timer } from '@roamtab/protocol';
import { create } from 'zustand';

const COOLDOWN_MS = 600;

/** All answer buttons are disabled during a cooldown, so that no tap approves an unread command. */
export const useAnswerCooldownStore = create(() => ({ isActive: false }));

const timer = new Timer(() => useAnswerCooldownStore.setState({ isActive: false }));

export function startAnswerCooldown(): void {
  useAnswerCooldownStore.setState({ isActive: true });
  timer.startTimer(COOLDOWN_MS);
}
