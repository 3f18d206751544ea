import { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';

const HEADER_BYTE_COUNT = 5;
const MESSAGE_KIND = 0;
const BYTES_KIND = 1;
/** Terminal bytes are split to fit, and a message holds at most an environment or a tab list. */
const MAX_BODY_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_BYTES_FRAME_BYTE_COUNT = 64 * 1024;

interface ChannelEvents {
  message: [message: unknown];
  bytes: [bytes: Buffer];
  close: [];
}

/**
 * One connection between the command and the background process. It carries JSON messages and raw
 * terminal bytes, in order. A frame is a kind byte, a 32-bit big-endian length, and the body.
 */
export class Channel<Outgoing> extends EventEmitter<ChannelEvents> {
  private unparsedBytes: Buffer = Buffer.alloc(0);

  constructor(readonly socket: Socket) {
    super();
    socket.on('data', chunk => this.parseFrames(chunk));
    socket.on('close', () => this.emit('close'));
    // 'close' follows every error, and a reset connection is handled like a closed one.
    socket.on('error', () => {});
  }

  sendMessage(message: Outgoing): void {
    this.writeFrame(MESSAGE_KIND, Buffer.from(JSON.stringify(message)));
  }

  sendBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += MAX_BYTES_FRAME_BYTE_COUNT) {
      this.writeFrame(BYTES_KIND, bytes.subarray(offset, offset + MAX_BYTES_FRAME_BYTE_COUNT));
    }
  }

  private writeFrame(kind: number, body: Uint8Array): void {
    if (!this.socket.writable) {
      return;
    }
    const frame = Buffer.allocUnsafe(HEADER_BYTE_COUNT + body.length);
    frame.writeUInt8(kind, 0);
    frame.writeUInt32BE(body.length, 1);
    frame.set(body, HEADER_BYTE_COUNT);
    this.socket.write(frame);
  }

  private parseFrames(chunk: Buffer): void {
    let bytes = this.unparsedBytes.length > 0 ? Buffer.concat([this.unparsedBytes, chunk]) : chunk;
    while (bytes.length >= HEADER_BYTE_COUNT && !this.socket.destroyed) {
      const bodyByteCount = bytes.readUInt32BE(1);
      if (bodyByteCount > MAX_BODY_BYTE_COUNT) {
        this.socket.destroy();
        return;
      }
      const endOffset = HEADER_BYTE_COUNT + bodyByteCount;
      if (bytes.length < endOffset) {
        break;
      }
      this.emitFrame(bytes.readUInt8(0), bytes.subarray(HEADER_BYTE_COUNT, endOffset));
      bytes = bytes.subarray(endOffset);
    }
    this.unparsedBytes = bytes;
  }

  private emitFrame(kind: number, body: Buffer): void {
    if (kind === BYTES_KIND) {
      this.emit('bytes', body);
      return;
    }
    let message: unknown;
    try {
      message = JSON.parse(body.toString());
    } catch {
      this.socket.destroy();
      return;
    }
    this.emit('message', message);
  }
}
