import { decodeFrame, FrameKind, type RelayToPhoneMessage } from '@roamtab/protocol';

import { MessageInflater } from '../../src/services/relay/messageInflater';
import { parseMessage } from '../../src/services/relay/parseMessage';

/** Runs inside Hermes. `payloads` are one socket's text messages and frames. */
export function runProgram(payloads: (string | number[])[]): (RelayToPhoneMessage | null)[] {
  const inflater = new MessageInflater();
  return payloads.map(payload => {
    if (typeof payload === 'string') {
      return parseMessage(payload);
    }
    const { kind, body } = decodeFrame(Uint8Array.from(payload))!;
    return parseMessage(kind === FrameKind.list ? body : inflater.inflateMessage(body)!);
  });
}
