import type { Socket, SocketHandlers } from '@roamtab/protocol';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  // React Native implements `binaryType` but leaves it out of its types.
  Object.assign(socket, { binaryType: 'arraybuffer' });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) =>
    handlers.onMessage(typeof data === 'string' ? data : new Uint8Array(data));
  socket.onclose = ({ code }) => handlers.onClose(code);
  return socket;
}
