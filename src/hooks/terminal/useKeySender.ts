import { RequestError } from '@roamtab/protocol';
import { useCallback, useEffect } from 'react';
import type { Input } from '../../services/input/inputSender';
import { createNotConnectedError } from '../../services/relay/relayClient';
import { useServices } from '../../services/services';
import { showErrorToast } from '../showErrorToast';

/** Returns false, after telling the user, if the input was not sent. */
export type KeySender = (input: Input) => boolean;

export function useKeySender(tabId: string, onSent: () => void): KeySender {
  const { relay, input: inputSender } = useServices();

  // A keystroke has no reply, so its refusal arrives as a message of its own.
  useEffect(
    () =>
      relay.on('message', message => {
        if (message.type === 'error' && message.requestId == null && message.streamId == null) {
          showErrorToast(new RequestError(message.code, message.message));
        }
      }),
    [relay],
  );

  return useCallback(
    input => {
      const isSent = inputSender.sendKeystroke(tabId, input);
      if (!isSent) {
        showErrorToast(createNotConnectedError());
      } else if (input.kind !== 'scroll') {
        // A scroll comes from a swipe, which `onSent` would interrupt.
        onSent();
      }
      return isSent;
    },
    [inputSender, tabId, onSent],
  );
}
