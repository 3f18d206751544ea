import { RequestError } from '@roamtab/protocol';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { PickedImage } from '../deviceServices';
import type { InputSender } from '../input/inputSender';
import type { RelayClient } from '../relay/relayClient';
import { createCancelledError, FileTransfer } from './fileTransfer';
import { type ImageServices, prepareImage } from './prepareImage';
import { SendWindow } from './sendWindow';

export interface Upload extends PickedImage {
  id: string;
  tabId: string;
  /** A `saved` upload leaves the queue once its path is in the terminal. */
  status: 'queued' | 'uploading' | 'saved' | 'failed';
  percentage: number;
  remotePath: string | null;
  error: RequestError | null;
}

interface UploadQueueOptions {
  relay: RelayClient;
  input: InputSender;
  device: ImageServices;
}

function convertError(error: unknown): RequestError {
  return error instanceof RequestError
    ? error
    : new RequestError('image_unreadable', `The image cannot be read: ${String(error)}`);
}

/** Sends picked images in order, and inserts each one's path. It outlives the Terminal screen. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  /** Kept while transfers succeed back to back, so that each does not start from the minimum. */
  private readonly windowByTabId = new Map<string, SendWindow>();
  private isRunning = false;
  private isPaused = false;
  private activeTransfer: { uploadId: string; transfer: FileTransfer } | null = null;

  constructor(private readonly options: UploadQueueOptions) {
    // The picker sends the app to the background, so the socket may still be reconnecting.
    options.relay.on('connection', () => void this.runQueue());
  }

  addImages(tabId: string, images: PickedImage[]): void {
    const newUploads = images.map<Upload>(image => ({
      ...image,
      id: uuid.v4(),
      tabId,
      status: 'queued',
      percentage: 0,
      remotePath: null,
      error: null,
    }));
    this.store.setState({ uploads: [...this.uploads, ...newUploads] });
    void this.runQueue();
  }

  /** No upload starts while the queue is paused. One that has started continues. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    void this.runQueue();
  }

  retryUpload(id: string): void {
    this.updateUpload(id, { status: 'queued', percentage: 0, error: null });
    void this.runQueue();
  }

  removeUpload(id: string): void {
    if (this.activeTransfer?.uploadId === id) {
      this.activeTransfer.transfer.cancelTransfer();
    }
    this.store.setState({ uploads: this.uploads.filter(upload => upload.id !== id) });
  }

  clearUploads(): void {
    this.uploads.forEach(upload => this.removeUpload(upload.id));
  }

  private get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  /** The computer saves the images in the order of sending, so their paths are inserted in that order. */
  private async runQueue(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    const upload = this.uploads.find(({ status }) => status === 'queued');
    if (!upload || this.isPaused || !this.options.relay.isLive) {
      this.windowByTabId.clear();
      return;
    }
    this.isRunning = true;
    // The next upload starts behind this one's last chunk, so that the link is never idle.
    await new Promise<void>(resolve => void this.deliverUpload(upload, resolve).then(resolve));
    this.isRunning = false;
    await this.runQueue();
  }

  /** Never rejects: a failure becomes the upload's status. */
  private async deliverUpload(upload: Upload, onSent: () => void): Promise<void> {
    const { id, tabId } = upload;
    try {
      this.updateUpload(id, { status: 'uploading' });
      // A retry after a failed insertion needs no second transfer.
      const remotePath = upload.remotePath ?? (await this.transferImage(upload, onSent));
      this.throwIfRemoved(id);
      this.updateUpload(id, { status: 'saved', percentage: 100, remotePath });
      await this.options.input.sendAcknowledgedInputs(tabId, {
        kind: 'path',
        data: remotePath,
        inputId: id,
      });
      this.removeUpload(id);
    } catch (error) {
      this.windowByTabId.delete(tabId);
      this.updateUpload(id, { status: 'failed', error: convertError(error) });
    }
  }

  /** Resolves to the image's path on the computer. */
  private async transferImage({ id, tabId, uri }: Upload, onSent: () => void): Promise<string> {
    const { relay, device } = this.options;
    const file = await prepareImage(device, uri);
    this.throwIfRemoved(id);
    const window = this.windowByTabId.get(tabId) ?? new SendWindow();
    this.windowByTabId.set(tabId, window);
    let percentage = 0;
    const transfer = new FileTransfer({
      relay,
      fileReader: device.fileReader,
      tabId,
      file,
      window,
      onSent,
      onProgress: ackedByteCount => {
        const newPercentage = Math.floor((100 * ackedByteCount) / file.byteCount);
        if (newPercentage !== percentage) {
          percentage = newPercentage;
          this.updateUpload(id, { percentage });
        }
      },
    });
    this.activeTransfer = { uploadId: id, transfer };
    return transfer.sendFile();
  }

  private throwIfRemoved(id: string): void {
    if (!this.uploads.some(upload => upload.id === id)) {
      throw createCancelledError();
    }
  }

  private updateUpload(id: string, changes: Partial<Upload>): void {
    this.store.setState({
      uploads: this.uploads.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    });
  }
}
