import { type Frame, Timer } from '@roamtab/protocol';

import { RequestError } from '../requestError';
import { Upload } from './upload';

/** The app ends each upload before it begins the next. */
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

  beginUpload(streamId: number, byteCount: number): void {
    this.closeUpload(streamId);
    if (this.entries.size >= MAX_UPLOAD_COUNT) {
      throw new RequestError('limit_exceeded', 'Too many images are being sent at once.');
    }
    const upload = this.runStep(streamId, () => new Upload(this.directory, byteCount));
    const idleTimer = new Timer(() => {
      this.closeUpload(streamId);
      this.onTimeout(streamId);
    });
    idleTimer.startTimer(IDLE_TIMEOUT_MS);
    this.entries.set(streamId, { upload, idleTimer });
  }

  /** Returns the bytes received so far, or null for a chunk that was in flight when its upload ended. */
  appendChunk(frame: Frame): number | null {
    const entry = this.entries.get(frame.streamId);
    if (!entry) {
      return null;
    }
    entry.idleTimer.startTimer(IDLE_TIMEOUT_MS);
    return this.runStep(frame.streamId, () => entry.upload.appendChunk(frame));
  }

  /** Returns the path of the saved image. */
  endUpload(streamId: number): string {
    const entry = this.entries.get(streamId);
    if (!entry) {
      throw new RequestError('not_found', 'The upload was interrupted. Try again.');
    }
    const savedPath = this.runStep(streamId, () => entry.upload.saveFile());
    this.closeUpload(streamId);
    return savedPath;
  }

  closeUpload(streamId: number): void {
    const entry = this.entries.get(streamId);
    this.entries.delete(streamId);
    entry?.idleTimer.cancelTimer();
    entry?.upload.removePartialFile();
  }

  closeAllUploads(): void {
    for (const streamId of this.entries.keys()) {
      this.closeUpload(streamId);
    }
  }

  private runStep<Result>(streamId: number, step: () => Result): Result {
    try {
      return step();
    } catch (error) {
      this.closeUpload(streamId);
      throw convertError(error);
    }
  }
}
