import { type Frame, Timer } from '@roamtab/protocol';

import { RequestError } from '../requestError';
import { Upload } from './upload';

/** The app sends one image at a time. */
const MAX_UPLOAD_COUNT = 16;
const IDLE_TIMEOUT_MS = 60_000;

function convertError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ENOSPC' || code === 'EDQUOT'
    ? new RequestError('disk_full', "The computer's disk is full.")
    : new RequestError('upload_failed', `The computer could not save the image (${code}).`);
}

/** One phone's running uploads, by stream id. A step that fails ends its upload and throws. */
export class PeerUploads {
  private readonly entries = new Map<number, { upload: Upload; idleTimer: Timer }>();

  constructor(
    private readonly directory: string,
    private readonly onTimeout: (streamId: number) => void,
  ) {}

  begin(streamId: number, byteCount: number): void {
    this.close(streamId);
    if (this.entries.size >= MAX_UPLOAD_COUNT) {
      throw new RequestError('limit_exceeded', 'Too many images are being sent at once.');
    }
    const upload = this.runStep(streamId, () => new Upload(this.directory, byteCount));
    const idleTimer = new Timer(() => {
      this.close(streamId);
      this.onTimeout(streamId);
    });
    idleTimer.start(IDLE_TIMEOUT_MS);
    this.entries.set(streamId, { upload, idleTimer });
  }

  /** Returns the bytes received so far, or null for a chunk that was in flight when its upload ended. */
  append(frame: Frame): number | null {
    const entry = this.entries.get(frame.streamId);
    if (!entry) {
      return null;
    }
    entry.idleTimer.start(IDLE_TIMEOUT_MS);
    return this.runStep(frame.streamId, () => entry.upload.append(frame));
  }

  /** Returns the path of the saved image. */
  end(streamId: number): string {
    const entry = this.entries.get(streamId);
    if (!entry) {
      throw new RequestError('not_found', 'The upload was interrupted. Try again.');
    }
    const savedPath = this.runStep(streamId, () => entry.upload.finish());
    this.close(streamId);
    return savedPath;
  }

  close(streamId: number): void {
    const entry = this.entries.get(streamId);
    this.entries.delete(streamId);
    entry?.idleTimer.cancel();
    entry?.upload.removePartialFile();
  }

  closeAll(): void {
    for (const streamId of this.entries.keys()) {
      this.close(streamId);
    }
  }

  private runStep<Result>(streamId: number, step: () => Result): Result {
    try {
      return step();
    } catch (error) {
      this.close(streamId);
      throw convertError(error);
    }
  }
}
