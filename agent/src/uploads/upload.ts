import { randomBytes } from 'node:crypto';
import { appendFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  detectImageType,
  type Frame,
  IMAGE_SIGNATURE_BYTE_COUNT,
  incrementUint16,
  MAX_IMAGE_BYTE_COUNT,
} from '@roamtab/protocol';

import { ensurePrivateDirectory } from '../platform/privateDirectory';
import { RequestError } from '../requestError';

export const PARTIAL_EXTENSION = '.part';

/** AI tools do not read HEIC, so the phone converts it first. */
const EXTENSIONS = { jpeg: '.jpg', png: '.png', webp: '.webp', heic: null };

/**
 * One image that is being written to disk, under a name that the phone does not influence.
 * Writes are synchronous, so chunks stay in order and none waits in memory.
 */
export class Upload {
  private readonly basePath: string;
  private leadingBytes = Buffer.alloc(0);
  private receivedByteCount = 0;
  private nextFrameIndex = 0;

  constructor(
    directory: string,
    private readonly expectedByteCount: number,
  ) {
    if (expectedByteCount > MAX_IMAGE_BYTE_COUNT) {
      throw new RequestError('upload_too_large', 'The image is larger than 20 MB.');
    }
    ensurePrivateDirectory(directory);
    this.basePath = path.join(directory, `image-${randomBytes(6).toString('hex')}`);
  }

  /** Returns the number of bytes received so far. */
  appendChunk({ frameIndex, body }: Frame): number {
    this.receivedByteCount += body.length;
    if (frameIndex !== this.nextFrameIndex || this.receivedByteCount > this.expectedByteCount) {
      throw createIncompleteError();
    }
    this.nextFrameIndex = incrementUint16(frameIndex);
    if (this.leadingBytes.length < IMAGE_SIGNATURE_BYTE_COUNT) {
      this.leadingBytes = Buffer.concat([
        this.leadingBytes,
        body.subarray(0, IMAGE_SIGNATURE_BYTE_COUNT),
      ]);
      if (this.leadingBytes.length >= IMAGE_SIGNATURE_BYTE_COUNT) {
        this.requireExtension();
      }
    }
    appendFileSync(this.basePath + PARTIAL_EXTENSION, body, { mode: 0o600 });
    return this.receivedByteCount;
  }

  /** Returns the path of the finished file. */
  saveFile(): string {
    if (this.receivedByteCount !== this.expectedByteCount) {
      throw createIncompleteError();
    }
    const savedPath = this.basePath + this.requireExtension();
    renameSync(this.basePath + PARTIAL_EXTENSION, savedPath);
    return savedPath;
  }

  removePartialFile(): void {
    rmSync(this.basePath + PARTIAL_EXTENSION, { force: true });
  }

  private requireExtension(): string {
    const type = detectImageType(this.leadingBytes);
    const extension = type && EXTENSIONS[type];
    if (!extension) {
      throw new RequestError(
        'upload_unsupported_type',
        'The file is not a JPEG, PNG or WebP image.',
      );
    }
    return extension;
  }
}

function createIncompleteError(): RequestError {
  return new RequestError('upload_incomplete', 'The image did not arrive whole. Try again.');
}
