/** The preview's server proxies this path to the relay, so the relay needs no CORS. */
export const RELAY_PATH = '/relay';
