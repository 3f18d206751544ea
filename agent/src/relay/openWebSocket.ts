import type { Socket, SocketHandlers } from '@roamtab/protocol';
import { HttpsProxyAgent } from 'https-proxy-agent';
import { getProxyForUrl } from 'proxy-from-env';
import WebSocket from 'ws';

import { logEvent } from '../log';

/**
 * Screen streams limit their own unacknowledged bytes, so only a relay that has stopped reading
 * fills this. Reconnecting loses nothing: `hello` carries the tabs, and phones resume.
 */
const MAX_BUFFERED_BYTE_COUNT = 16 * 1024 * 1024;
/** Above the relay's limit of 4 MiB, which applies before it wraps a phone's message. */
const MAX_MESSAGE_BYTE_COUNT = 16 * 1024 * 1024;
const ABNORMAL_CLOSE_CODE = 1006;

/** The HTTP client's proxy for this relay, or ''. A `ws:` relay is on loopback, and needs none. */
function getProxyUrl(url: string): string {
  return url.startsWith('wss:') ? getProxyForUrl(url.replace('wss:', 'https:')) : '';
}

let lastErrorCode: string | undefined;

/** Logs the code alone, because a message can hold the URL's token, and not once per retry. */
function logConnectionError({ code }: NodeJS.ErrnoException): void {
  if (code !== undefined && code !== lastErrorCode) {
    lastErrorCode = code;
    logEvent(`The connection to the relay failed with ${code}.`);
  }
}

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const proxyUrl = getProxyUrl(url);
  if (proxyUrl && !URL.canParse(proxyUrl)) {
    // The value may hold a password, so it is not logged.
    logEvent('HTTPS_PROXY or ALL_PROXY is not a valid URL.');
    queueMicrotask(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
    return { send() {}, close() {} };
  }
  const webSocket = new WebSocket(url, {
    agent: proxyUrl ? new HttpsProxyAgent(proxyUrl) : undefined,
    perMessageDeflate: false,
    maxPayload: MAX_MESSAGE_BYTE_COUNT,
  });
  webSocket.on('open', () => {
    lastErrorCode = undefined;
    handlers.onOpen();
  });
  webSocket.on('message', (data: Buffer, isBinary) =>
    handlers.onMessage(isBinary ? data : data.toString()),
  );
  webSocket.on('close', code => handlers.onClose(code));
  // 'close' follows every error.
  webSocket.on('error', logConnectionError);
  return {
    send(data) {
      if (webSocket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) {
        webSocket.terminate();
      } else {
        webSocket.send(data);
      }
    },
    // A closing handshake would wait on a peer that may be gone.
    close: () => webSocket.terminate(),
  };
}
