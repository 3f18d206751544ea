import { DEFLATE_FLUSH_TRAILER, MAX_BODY_BYTE_COUNT, ScreenDecodeError } from '@roamtab/protocol';
import zlib from 'react-zlib-js';
import Buffer from 'react-zlib-js/buffer';

const TRAILER = Uint8Array.from(DEFLATE_FLUSH_TRAILER);

/** One stream's raw inflate context. Call `inflate` for one body at a time; a rejection is final. */
export class FrameInflater {
  private readonly stream = zlib.createInflateRaw();
  private chunks: Uint8Array[] = [];
  private byteCount = 0;
  private reject: (error: Error) => void = () => {};

  constructor() {
    this.stream.on('error', error => this.reject(new ScreenDecodeError(error.message)));
    this.stream.on('data', chunk => {
      // The library ignores `maxOutputLength`.
      this.byteCount += chunk.length;
      if (this.byteCount <= MAX_BODY_BYTE_COUNT) {
        this.chunks.push(chunk);
      } else {
        this.reject(new ScreenDecodeError(`A body inflates past ${MAX_BODY_BYTE_COUNT} bytes.`));
      }
    });
  }

  inflate(body: Uint8Array): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      this.chunks = [];
      this.byteCount = 0;
      this.reject = reject;
      const input = new Uint8Array(body.length + TRAILER.length);
      input.set(body);
      input.set(TRAILER, body.length);
      this.stream.write(Buffer.from(input.buffer, 0, input.length), () => {
        while (this.stream.read() !== null) {
          // Each read passes a chunk that the stream still held to the `data` listener.
        }
        const [firstChunk] = this.chunks;
        resolve(firstChunk && this.chunks.length === 1 ? firstChunk : Buffer.concat(this.chunks));
      });
    });
  }
}
