import type { Tab } from '@roamtab/protocol';
import { useAnswerPrompt } from '../api/tabs';
import { startAnswerCooldown, useAnswerCooldownStore } from '../store/answerCooldownStore';
import { showErrorToast } from './showErrorToast';

interface PromptAnswer {
  /** The option that is being sent. */
  pendingIndex: number | null;
  isDisabled: boolean;
  sendAnswer(optionIndex: number): void;
}

export function usePromptAnswer(tabId: Tab['id'], promptId: string): PromptAnswer {
  const mutation = useAnswerPrompt();
  const isCoolingDown = useAnswerCooldownStore(state => state.isActive);
  const isThisPrompt = mutation.variables?.expectedPromptId === promptId;
  return {
    pendingIndex: isThisPrompt && mutation.isPending ? mutation.variables.optionIndex : null,
    isDisabled: isCoolingDown || mutation.isPending || (isThisPrompt && mutation.isSuccess),
    sendAnswer(optionIndex) {
      startAnswerCooldown();
      // Unlike the callbacks of `mutate`, this promise settles after the card has unmounted too.
      mutation
        .mutateAsync({ tabId, expectedPromptId: promptId, optionIndex })
        .catch(showErrorToast);
    },
  };
}
