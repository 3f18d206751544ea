import { constants, deflateRawSync } from 'node:zlib';
import { DEFLATE_FLUSH_TRAILER } from '@roamtab/protocol';

const WINDOW_BYTE_COUNT = 32 * 1024;

/**
 * Compresses the bodies of one stream into one raw deflate stream. Node's zlib streams are
 * asynchronous, so each body is instead deflated with the preceding 32 KiB as its dictionary, which
 * is the same to an inflater.
 */
export class FrameDeflater {
  private window = Buffer.alloc(0);

  deflateBody(body: string): Uint8Array {
    const bytes = Buffer.from(body);
    const deflated = deflateRawSync(bytes, {
      dictionary: this.window,
      finishFlush: constants.Z_SYNC_FLUSH,
      level: constants.Z_BEST_COMPRESSION,
    });
    this.window = Buffer.concat([this.window, bytes.subarray(-WINDOW_BYTE_COUNT)]).subarray(
      -WINDOW_BYTE_COUNT,
    );
    return deflated.subarray(0, -DEFLATE_FLUSH_TRAILER.length);
  }
}
