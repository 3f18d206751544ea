import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { Input } from '../services/input/inputSender';

interface Draft {
  text: string;
  /**
   * The start of `text`, as it was sent without an acknowledgement. The agent may have written
   * these inputs, so they are sent again under the same `inputId`, even after more is typed.
   */
  sentInputs: Input[];
}

export const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

function joinInputs(inputs: Input[]): string {
  return inputs.map(input => input.data).join('');
}

function storeDraft(tabId: string, draft: Draft): void {
  useDraftStore.setState({ [tabId]: draft.text ? draft : undefined });
}

/** An edit within a sent input makes the text from that input on a new one. */
export function setDraftText(tabId: string, text: string): void {
  const sentInputs = [...(useDraftStore.getState()[tabId]?.sentInputs ?? [])];
  while (!text.startsWith(joinInputs(sentInputs))) {
    sentInputs.pop();
  }
  storeDraft(tabId, { text, sentInputs });
}

/** Once `sendInputs` resolves, removes the sent text and keeps what the user has typed since. */
export async function submitDraft(
  tabId: string,
  sendInputs: (...inputs: Input[]) => Promise<void>,
): Promise<void> {
  const draft = useDraftStore.getState()[tabId];
  if (!draft) {
    return;
  }
  const data = draft.text.slice(joinInputs(draft.sentInputs).length);
  const sentInputs: Input[] = data
    ? [...draft.sentInputs, { kind: 'text', data, inputId: uuid.v4() }]
    : draft.sentInputs;
  storeDraft(tabId, { text: draft.text, sentInputs });
  await sendInputs(...sentInputs);
  const text = useDraftStore.getState()[tabId]?.text ?? '';
  storeDraft(tabId, {
    text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text,
    sentInputs: [],
  });
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
