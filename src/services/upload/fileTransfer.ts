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
import type { SendWindow } from './sendWindow';

// Each read crosses into native code, so one read serves many chunks.
const READ_BLOCK_BYTE_COUNT = 256 * 1024;
const ACK_TIMEOUT_MS = 20_000;

interface FileTransferOptions {
  relay: RelayClient;
  fileReader: FileReader;
  tabId: string;
  file: ImageFile;
  /** No other transfer may send through it until `onSent`. */
  window: SendWindow;
  onProgress(ackedByteCount: number): void;
  /** The last chunk has been sent, but not yet acknowledged. */
  onSent(): void;
}

export function createCancelledError(): RequestError {
  return new RequestError('cancelled', 'The upload was cancelled.');
}

/** One attempt to send one file to a tab's computer. */
export class FileTransfer {
  private readonly streamId: number;
  /** Where this file starts in the window's byte count. */
  private readonly startOffset: number;
  private sentByteCount = 0;
  private frameIndex = 0;
  private failure: RequestError | null = null;
  private wakeSender = (): void => {};
  private readonly ackTimer = new Timer(() =>
    this.abortTransfer(new RequestError('timeout', `No upload_ack within ${ACK_TIMEOUT_MS} ms.`)),
  );

  constructor(private readonly options: FileTransferOptions) {
    this.streamId = options.relay.allocateStreamId();
    this.startOffset = options.window.sentByteCount;
  }

  /** Resolves to the file's path on the computer. */
  async sendFile(): Promise<string> {
    const { relay, window } = this.options;
    window.onAck = () => this.wakeSender();
    const subscriptions = [
      relay.on('message', message => this.handleMessage(message)),
      relay.on('connection', () => relay.isLive || this.abortTransfer(createNotConnectedError())),
    ];
    try {
      return await this.sendMessages();
    } catch (error) {
      relay.sendMessage({ type: 'close_stream', streamId: this.streamId });
      throw this.failure ?? error;
    } finally {
      this.ackTimer.cancelTimer();
      subscriptions.forEach(unsubscribe => unsubscribe());
      // Acks that are still missing will not come, and the next transfer may be waiting for them.
      window.recordAck(this.startOffset + this.sentByteCount, Date.now());
    }
  }

  cancelTransfer(): void {
    this.abortTransfer(createCancelledError());
  }

  private async sendMessages(): Promise<string> {
    const { relay, fileReader, tabId, file } = this.options;
    const { streamId } = this;
    // The chunks follow without waiting for the reply, which saves a round trip.
    relay
      .sendRequest({ type: 'upload_begin', streamId, tabId, byteCount: file.byteCount })
      .catch((error: RequestError) => this.abortTransfer(error));
    for (let offset = 0; offset < file.byteCount; offset += READ_BLOCK_BYTE_COUNT) {
      const endOffset = Math.min(offset + READ_BLOCK_BYTE_COUNT, file.byteCount);
      await this.sendBlock(await fileReader.readRange(file.uri, offset, endOffset));
    }
    const reply = relay.sendRequest({ type: 'upload_end', streamId });
    this.options.onSent();
    return (await reply).path;
  }

  private async sendBlock(block: Uint8Array): Promise<void> {
    const { relay, window } = this.options;
    let offset = 0;
    while (offset < block.length) {
      await this.waitForWindow();
      const body = block.subarray(offset, offset + window.chunkByteCount);
      const { streamId, frameIndex } = this;
      relay.sendFrame({ kind: FrameKind.uploadChunk, streamId, frameIndex, body });
      this.frameIndex = incrementUint16(frameIndex);
      window.recordChunk(body.length, Date.now());
      this.sentByteCount += body.length;
      offset += body.length;
    }
  }

  private async waitForWindow(): Promise<void> {
    while (!this.failure && !this.options.window.isOpen) {
      this.ackTimer.startTimer(ACK_TIMEOUT_MS);
      await new Promise<void>(resolve => {
        this.wakeSender = resolve;
      });
      this.ackTimer.cancelTimer();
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
      this.options.window.recordAck(this.startOffset + message.byteCount, Date.now());
      this.options.onProgress(message.byteCount);
    } else if (message.type === 'error') {
      this.abortTransfer(new RequestError(message.code, message.message));
    } else if (message.type === 'stream_closed') {
      this.abortTransfer(
        new RequestError(message.reason, `The upload stream closed: ${message.reason}.`),
      );
    }
  }

  private abortTransfer(error: RequestError): void {
    this.failure ??= error;
    this.wakeSender();
  }
}
