import { type RelayToPhoneMessage, zRelayToPhoneMessage } from '@roamtab/protocol';
import zlib from 'react-zlib-js';
import Buffer from 'react-zlib-js/buffer';

/** Takes a JSON message or a list frame's body. Returns null for anything malformed or unknown. */
export function parseMessage(data: string | Uint8Array): RelayToPhoneMessage | null {
  try {
    const json = typeof data === 'string' ? data : zlib.inflateSync(Buffer.from(data)).toString();
    return zRelayToPhoneMessage.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
