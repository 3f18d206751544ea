import {
  FrameKind,
  incrementUint16,
  type RelayToPhoneMessage,
  RequestError,
  Timer,
} from '@roamtab/protocol';
import type { FileReader } from '../deviceServices';
import { createNotConnectedError, type RelayClient } from '../relay/relayClient';
import type { ImageFile } from './prepareImage';
import { SendWindow } from './sendWindow';

// Each read crosses into native code, so one read serves many chunks.
const READ_BLOCK_BYTE_COUNT = 256 * 1024;
const ACK_TIMEOUT_MS = 20_000;

interface FileTransferOptions {
  relay: RelayClient;
  fileReader: FileReader;
  tabId: string;
  file: ImageFile;
  onProgress(ackedByteCount: number): void;
}

/** One attempt to send one file to a tab's computer. */
export class FileTransfer {
  private readonly streamId: number;
  private window = new SendWindow(0);
  private frameIndex = 0;
  private failure: RequestError | null = null;
  private wakeSender = (): void => {};
  private readonly ackTimer = new Timer(() =>
    this.fail(new RequestError('timeout', `No upload_ack within ${ACK_TIMEOUT_MS} ms.`)),
  );

  constructor(private readonly options: FileTransferOptions) {
    this.streamId = options.relay.allocateStreamId();
  }

  /** Resolves to the file's path on the computer. */
  async run(): Promise<string> {
    const { relay } = this.options;
    const subscriptions = [
      relay.on('message', message => this.handleMessage(message)),
      relay.on('connection', () => relay.isLive || this.fail(createNotConnectedError())),
    ];
    try {
      return await this.sendFile();
    } catch (error) {
      relay.sendMessage({ type: 'close_stream', streamId: this.streamId });
      throw this.failure ?? error;
    } finally {
      this.ackTimer.cancel();
      subscriptions.forEach(unsubscribe => unsubscribe());
    }
  }

  cancel(): void {
    this.fail(new RequestError('cancelled', 'The upload was cancelled.'));
  }

  private async sendFile(): Promise<string> {
    const { relay, fileReader, tabId, file } = this.options;
    const { streamId } = this;
    const startedAtMs = Date.now();
    await relay.sendRequest({ type: 'upload_begin', streamId, tabId, byteCount: file.byteCount });
    this.window = new SendWindow(Date.now() - startedAtMs);
    for (let offset = 0; offset < file.byteCount; offset += READ_BLOCK_BYTE_COUNT) {
      const endOffset = Math.min(offset + READ_BLOCK_BYTE_COUNT, file.byteCount);
      await this.sendBlock(await fileReader.readRange(file.uri, offset, endOffset));
    }
    return (await relay.sendRequest({ type: 'upload_end', streamId })).path;
  }

  private async sendBlock(block: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < block.length) {
      await this.waitForWindow();
      const body = block.subarray(offset, offset + this.window.chunkByteCount);
      const { streamId, frameIndex } = this;
      this.options.relay.sendFrame({ kind: FrameKind.uploadChunk, streamId, frameIndex, body });
      this.frameIndex = incrementUint16(frameIndex);
      this.window.recordChunk(body.length, Date.now());
      offset += body.length;
    }
  }

  private async waitForWindow(): Promise<void> {
    while (!this.failure && !this.window.isOpen) {
      this.ackTimer.start(ACK_TIMEOUT_MS);
      await new Promise<void>(resolve => {
        this.wakeSender = resolve;
      });
      this.ackTimer.cancel();
    }
    if (this.failure) {
      throw this.failure;
    }
  }

  private handleMessage(message: RelayToPhoneMessage): void {
    if (!('streamId' in message) || message.streamId !== this.streamId) {
      return;
    }
    if (message.type === 'upload_ack') {
      this.window.recordAck(message.byteCount, Date.now());
      this.options.onProgress(message.byteCount);
      this.wakeSender();
    } else if (message.type === 'error') {
      this.fail(new RequestError(message.code, message.message));
    } else if (message.type === 'stream_closed') {
      this.fail(new RequestError(message.reason, `The upload stream closed: ${message.reason}.`));
    }
  }

  private fail(error: RequestError): void {
    this.failure ??= error;
    this.wakeSender();
  }
}
