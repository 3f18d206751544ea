import { parseRelayUrl } from '@roamtab/protocol';

// babel.config.js replaces this variable with its value at bundling time.
declare const process: { env: { ROAMTAB_RELAY_URL?: string } };

const DEV_RELAY_URL = 'http://127.0.0.1:8000';

export function getRelayUrl(): string {
  const url = process.env.ROAMTAB_RELAY_URL ?? (__DEV__ ? DEV_RELAY_URL : '');
  return parseRelayUrl(url, { isHttpAllowed: __DEV__ });
}
