// React Native's URL class misparses hosts and `wss:`, so the address is matched directly.
const RELAY_URL_PATTERN = /^(https?):\/\/(\[[\da-f:]+\]|[^\s/:?#@[\]]+)(:\d+)?(\/[^\s?#]*)?$/i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export class RelayUrlError extends Error {}

/**
 * Returns the relay's address without a trailing slash; `https` is assumed where no scheme is given.
 * Throws `RelayUrlError` for `http` off loopback, where tokens and keystrokes would travel in the clear.
 */
export function parseRelayUrl(text: string, { isHttpAllowed = false } = {}): string {
  const trimmedText = text.trim();
  const url = trimmedText.includes('://') ? trimmedText : `https://${trimmedText}`;
  const [, scheme, host, port = '', path = ''] = RELAY_URL_PATTERN.exec(url) ?? [];
  if (!scheme || !host) {
    throw new RelayUrlError(`The relay address "${text}" is not of the form https://host[:port].`);
  }
  if (scheme.toLowerCase() === 'http' && !isHttpAllowed && !LOOPBACK_HOST_PATTERN.test(host)) {
    throw new RelayUrlError(`The relay address "${text}" must use https, except on loopback.`);
  }
  return `${scheme}://${host}`.toLowerCase() + port + path.replace(/\/+$/, '');
}

export function buildSocketUrl(
  relayUrl: string,
  accessToken: string,
  { isRefreshing = false } = {},
): string {
  const url = `${relayUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(accessToken)}`;
  return isRefreshing ? `${url}&isRefreshing=true` : url;
}
