import type { Socket, SocketHandlers } from '@roamtab/protocol';
import WebSocket from 'ws';

/**
 * Screen streams limit their own unacknowledged bytes, so only a relay that has stopped reading
 * fills this. Reconnecting loses nothing: `hello` carries the tabs, and phones resume.
 */
export const MAX_BUFFERED_BYTE_COUNT = 16 * 1024 * 1024;
/** Above the relay's limit of 4 MiB, which applies before it wraps a phone's message. */
const MAX_MESSAGE_BYTE_COUNT = 16 * 1024 * 1024;

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url, {
    perMessageDeflate: false,
    maxPayload: MAX_MESSAGE_BYTE_COUNT,
  });
  webSocket.on('open', () => handlers.onOpen());
  webSocket.on('message', (data: Buffer, isBinary) =>
    handlers.onMessage(isBinary ? data : data.toString()),
  );
  webSocket.on('close', code => handlers.onClose(code));
  // 'close' follows every error.
  webSocket.on('error', () => {});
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
