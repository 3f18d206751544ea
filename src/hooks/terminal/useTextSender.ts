import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Input } from '../../services/input/inputSender';
import { getInputWarning, type InputWarning } from '../../services/input/inputWarning';
import type { ScreenSource } from '../../services/screen/screenSource';
import { useServices } from '../../services/services';
import { submitDraft, useDraftStore } from '../../store/draftStore';
import { showToast } from '../../store/toastStore';
import { showErrorToast } from '../showErrorToast';

export interface TextSender {
  isSendingDraft: boolean;
  sendDraft(): void;
  sendClipboard(): void;
  sendText(text: string): void;
  /** Set while the user is asked whether to send. */
  confirmation: { warning: InputWarning; confirmSend(): void } | null;
  dismissConfirmation(): void;
}

/** Sends the draft, the clipboard or other text, asking first where it is large or would run at once. */
export function useTextSender(tabId: string, source: ScreenSource, onSent: () => void): TextSender {
  const { t } = useTranslation('terminal');
  const { device, input: inputSender } = useServices();
  const [isSendingDraft, setIsSendingDraft] = useState(false);
  const [confirmation, setConfirmation] = useState<TextSender['confirmation']>(null);

  function deliverInputs(...inputs: Input[]): Promise<void> {
    onSent();
    return inputSender.sendAcknowledgedInputs(tabId, ...inputs);
  }

  function confirmIfNeeded(text: string, send: () => Promise<void>): void {
    const confirmSend = (): void => {
      setConfirmation(null);
      send().catch(showErrorToast);
    };
    const warning = getInputWarning(text, source.getScreen()?.isBracketedPaste ?? false);
    if (warning) {
      setConfirmation({ warning, confirmSend });
    } else {
      confirmSend();
    }
  }

  function sendDraft(): void {
    const draft = useDraftStore.getState()[tabId];
    if (!draft) {
      return;
    }
    confirmIfNeeded(draft.text, async () => {
      setIsSendingDraft(true);
      try {
        await submitDraft(tabId, deliverInputs);
      } finally {
        setIsSendingDraft(false);
      }
    });
  }

  function sendPaste(text: string): void {
    if (text) {
      confirmIfNeeded(text, () => deliverInputs({ kind: 'paste', data: text }));
    } else {
      showToast(t('clipboardEmpty'));
    }
  }

  return {
    isSendingDraft,
    sendDraft,
    sendClipboard: () => void device.clipboard.getText().then(sendPaste, showErrorToast),
    sendText: text => confirmIfNeeded(text, () => deliverInputs({ kind: 'text', data: text })),
    confirmation,
    dismissConfirmation: () => setConfirmation(null),
  };
}
