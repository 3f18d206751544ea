import { DEFLATE_FLUSH_TRAILER, MAX_BODY_BYTE_COUNT, ScreenDecodeError } from '@roamtab/protocol';
import zlib from 'react-zlib-js';
import Buffer from 'react-zlib-js/buffer';

/** A write cannot be stopped, and this much input inflates to at most about 4 MiB. */
const SLICE_BYTE_COUNT = 4096;

/** The library's `Buffer.concat` copies byte by byte, which takes Hermes milliseconds for a page. */
function concatBytes(chunks: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** One stream's raw inflate context. Call `inflateBody` for one body at a time; a rejection is final. */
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

  /** Waits for no timer: the library's patch in `patches/` makes it continue in a microtask. */
  async inflateBody(body: Uint8Array): Promise<Uint8Array> {
    this.chunks = [];
    this.byteCount = 0;
    const input = concatBytes([body, DEFLATE_FLUSH_TRAILER]);
    for (let offset = 0; offset < input.length; offset += SLICE_BYTE_COUNT) {
      await this.inflateSlice(input.subarray(offset, offset + SLICE_BYTE_COUNT));
    }
    return concatBytes(this.chunks);
  }

  private inflateSlice({ buffer, byteOffset, length }: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.reject = reject;
      this.stream.write(Buffer.from(buffer, byteOffset, length), () => {
        while (this.stream.read() !== null) {
          // Each read passes a chunk that the stream still held to the `data` listener.
        }
        resolve();
      });
    });
  }
}
