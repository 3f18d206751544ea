import type { Tab } from '@roamtab/protocol';
import { create } from 'zustand';
import { useAnswerPrompt } from '../api/tabs';
import { showErrorToast } from './showErrorToast';

/**
 * An answer brings the next question, or the next card, under the user's finger. All answer
 * buttons are disabled for this long, so that a double tap cannot approve an unread command.
 */
const ANSWER_COOLDOWN_MS = 600;

const useCooldownStore = create(() => ({ activeCount: 0 }));

function startCooldown(): void {
  const addToCount = (change: number): void =>
    useCooldownStore.setState(({ activeCount }) => ({ activeCount: activeCount + change }));
  addToCount(1);
  setTimeout(() => addToCount(-1), ANSWER_COOLDOWN_MS);
}

interface PromptAnswer {
  /** The option that is being sent. */
  pendingIndex: number | null;
  isDisabled: boolean;
  answer(optionIndex: number): void;
}

export function usePromptAnswer(tabId: Tab['id'], promptId: string): PromptAnswer {
  const mutation = useAnswerPrompt();
  const isCoolingDown = useCooldownStore(state => state.activeCount > 0);
  const isThisPrompt = mutation.variables?.expectedPromptId === promptId;
  return {
    pendingIndex: isThisPrompt && mutation.isPending ? mutation.variables.optionIndex : null,
    isDisabled: isCoolingDown || mutation.isPending || (isThisPrompt && mutation.isSuccess),
    answer(optionIndex) {
      startCooldown();
      // Unlike the callbacks of `mutate`, this promise settles after the card has unmounted too.
      void mutation
        .mutateAsync({ tabId, expectedPromptId: promptId, optionIndex })
        .catch(showErrorToast)
        .finally(startCooldown);
    },
  };
}
