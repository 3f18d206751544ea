import { randomBytes } from 'node:crypto';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** Incompressible bytes that pass for a JPEG by their signature. They do not decode. */
export function createJpeg(byteCount: number): Buffer {
  return Buffer.concat([JPEG_SIGNATURE, randomBytes(byteCount - JPEG_SIGNATURE.length)]);
}
