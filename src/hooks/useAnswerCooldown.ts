import type { Tab } from '@roamtab/protocol';
import xor from 'lodash/xor';
import { useTabsListener } from '../api/tabs';
import { startAnswerCooldown } from '../store/answerCooldownStore';

function getQuestionIds(tabs: Tab[]): string[] {
  return tabs.flatMap(({ prompt }) =>
    prompt && (prompt.isQuestion || prompt.options.length > 0) ? [prompt.id] : [],
  );
}

/**
 * Starts a cooldown when any question appears or ends, which can move other buttons to where the
 * user is about to tap. The agent would accept that answer, because its prompt id is current.
 */
export function useAnswerCooldown(): void {
  useTabsListener((tabs, previousTabs) => {
    if (xor(getQuestionIds(tabs), getQuestionIds(previousTabs)).length > 0) {
      startAnswerCooldown();
    }
  });
}
