import { version } from '../package.json';

export const AGENT_VERSION: string = version;

/** Raised whenever a message between the command and the background process changes shape. */
export const LOCAL_PROTOCOL_VERSION = 1;
