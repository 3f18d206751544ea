import { RequestError } from '@roamtab/protocol';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import type { PickedImage } from '../deviceServices';
import type { InputSender } from '../input/inputSender';
import type { RelayClient } from '../relay/relayClient';
import { FileTransfer } from './fileTransfer';
import { type ImageServices, prepareImage } from './prepareImage';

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

/** Sends picked images one at a time, and inserts each one's path. It outlives the Terminal screen. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private isRunning = false;
  private isPaused = false;
  private activeTransfer: { uploadId: string; transfer: FileTransfer } | null = null;

  constructor(private readonly options: UploadQueueOptions) {
    // The picker sends the app to the background, so the socket may still be reconnecting.
    options.relay.on('connection', () => void this.runQueue());
  }

  add(tabId: string, images: PickedImage[]): void {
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

  retry(id: string): void {
    this.update(id, { status: 'queued', percentage: 0, error: null });
    void this.runQueue();
  }

  remove(id: string): void {
    if (this.activeTransfer?.uploadId === id) {
      this.activeTransfer.transfer.cancel();
    }
    this.store.setState({ uploads: this.uploads.filter(upload => upload.id !== id) });
  }

  clear(): void {
    this.uploads.forEach(upload => this.remove(upload.id));
  }

  private get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  private async runQueue(): Promise<void> {
    const upload = this.uploads.find(({ status }) => status === 'queued');
    if (this.isRunning || this.isPaused || !upload || !this.options.relay.isLive) {
      return;
    }
    this.isRunning = true;
    try {
      await this.deliver(upload);
      this.remove(upload.id);
    } catch (error) {
      this.update(upload.id, {
        status: 'failed',
        error:
          error instanceof RequestError
            ? error
            : new RequestError('image_unreadable', `The image cannot be read: ${String(error)}`),
      });
    }
    this.isRunning = false;
    await this.runQueue();
  }

  private async deliver(upload: Upload): Promise<void> {
    const { id, tabId } = upload;
    this.update(id, { status: 'uploading' });
    // A retry after a failed insertion needs no second transfer.
    const remotePath = upload.remotePath ?? (await this.transfer(upload));
    this.throwIfRemoved(id);
    this.update(id, { status: 'saved', percentage: 100, remotePath });
    await this.options.input.sendAcknowledged(tabId, {
      kind: 'path',
      data: remotePath,
      inputId: id,
    });
  }

  private async transfer({ id, tabId, uri }: Upload): Promise<string> {
    const { relay, device } = this.options;
    const file = await prepareImage(device, uri);
    this.throwIfRemoved(id);
    let percentage = 0;
    const transfer = new FileTransfer({
      relay,
      fileReader: device.fileReader,
      tabId,
      file,
      onProgress: ackedByteCount => {
        const newPercentage = Math.floor((100 * ackedByteCount) / file.byteCount);
        if (newPercentage !== percentage) {
          percentage = newPercentage;
          this.update(id, { percentage });
        }
      },
    });
    this.activeTransfer = { uploadId: id, transfer };
    return transfer.run();
  }

  private throwIfRemoved(id: string): void {
    if (!this.uploads.some(upload => upload.id === id)) {
      throw new RequestError('cancelled', 'The upload was cancelled.');
    }
  }

  private update(id: string, changes: Partial<Upload>): void {
    this.store.setState({
      uploads: this.uploads.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    });
  }
}
