import uuid from 'react-native-uuid';
import { create } from 'zustand';

export interface Draft {
  text: string;
  /** Stays the same while the text does, so that the agent never writes a resent draft twice. */
  inputId: string;
}

export const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

export function setDraftText(tabId: string, text: string): void {
  if (useDraftStore.getState()[tabId]?.text !== text) {
    useDraftStore.setState({ [tabId]: text ? { text, inputId: uuid.v4() } : undefined });
  }
}

/** Removes the acknowledged text, and keeps what the user has typed since. */
export function removeSentText(tabId: string, sentDraft: Draft): void {
  const text = useDraftStore.getState()[tabId]?.text;
  if (text?.startsWith(sentDraft.text)) {
    setDraftText(tabId, text.slice(sentDraft.text.length));
  }
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
