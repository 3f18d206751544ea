import { homedir } from 'node:os';

import {
  type AgentReply,
  type ErrorMessage,
  type Frame,
  FrameKind,
  type OpenTabMessage,
  type PhoneRequest,
  type ResumeMessage,
  zSocketErrorCode,
} from '@roamtab/protocol';

import { listDirectory } from '../directories/listDirectory';
import { type DirectoryContext, resolveDirectory } from '../directories/resolveDirectory';
import { logError } from '../log';
import type { GridSize } from '../platform/shell/shellProcess';
import { RequestError } from '../requestError';
import { PeerStreams } from '../streams';
import type { TabRegistry } from '../tabs/tabRegistry';
import { PeerUploads } from '../uploads/peerUploads';

export interface PhonePeerOptions {
  peerId: number;
  tabs: TabRegistry;
  uploadDirectory: string;
  getComputerName(): string;
  sendReply(message: AgentReply): void;
  sendFrame(frameBytes: Uint8Array): void;
}

/** The reply to a request: its own message, `done`, or none. */
type Outcome = AgentReply | 'done' | void;

function getRequestedSize({ cols, rows }: Partial<GridSize>): GridSize | undefined {
  return cols && rows ? { cols, rows } : undefined;
}

function createErrorMessage(error: unknown): ErrorMessage {
  if (error instanceof RequestError) {
    const code = zSocketErrorCode.safeParse(error.code).data ?? 'internal_error';
    return { type: 'error', code, message: error.message };
  }
  logError("Handling a phone's request failed", error);
  return {
    type: 'error',
    code: 'internal_error',
    message: 'Something went wrong on the computer.',
  };
}

/** Serves one phone's socket. A request that fails costs that request alone. */
export class PhonePeer {
  private readonly streams: PeerStreams;
  private readonly uploads: PeerUploads;
  private isClosed = false;

  constructor(private readonly options: PhonePeerOptions) {
    this.streams = new PeerStreams({
      sendFrame: options.sendFrame,
      sendStreamClosed: message => this.sendReply(message),
      onViewerLeft: tabId => options.tabs.findTab(tabId)?.removePhone(options.peerId),
    });
    this.uploads = new PeerUploads(options.uploadDirectory, streamId =>
      this.sendReply({ type: 'stream_closed', streamId, reason: 'timeout' }),
    );
  }

  /** Never rejects. A request takes effect before this returns, unless it reads the disk. */
  async handleRequest(request: PhoneRequest): Promise<void> {
    const { requestId } = request;
    try {
      const result = this.performRequest(request);
      // A synchronous reply goes out at once: `stream_pong` must not trail a later frame.
      const outcome = result instanceof Promise ? await result : result;
      if (typeof outcome === 'object') {
        this.sendReply({ ...outcome, requestId } as AgentReply);
      } else if (outcome === 'done' && requestId !== undefined) {
        this.sendReply({ type: 'done', requestId });
      }
    } catch (error) {
      const { tabId, streamId } = request as { tabId?: string; streamId?: number };
      this.sendReply({ ...createErrorMessage(error), requestId, tabId, streamId });
    }
  }

  handleFrame(frame: Frame): void {
    const { kind, streamId } = frame;
    try {
      const byteCount = kind === FrameKind.uploadChunk ? this.uploads.appendChunk(frame) : null;
      if (byteCount !== null) {
        this.sendReply({ type: 'upload_ack', streamId, byteCount });
      }
    } catch (error) {
      this.sendReply({ ...createErrorMessage(error), streamId });
    }
  }

  closePeer(): void {
    this.isClosed = true;
    this.streams.closeAllStreams();
    this.uploads.closeAllUploads();
    this.options.tabs.removePhone(this.options.peerId);
  }

  private performRequest(request: PhoneRequest): Outcome | Promise<Outcome> {
    const { peerId, tabs } = this.options;
    switch (request.type) {
      case 'open_tab':
        return this.openTab(request);
      case 'close_tab':
        tabs.closeTab(request.tabId);
        return 'done';
      case 'list_directory':
        return listDirectory(request.path, this.getDirectoryContext()).then(listing => ({
          type: 'directory_listing',
          ...listing,
        }));
      case 'resume':
        return this.resumeStream(request);
      case 'ack':
        return this.streams.acknowledgeFrames(request);
      case 'history':
        return this.streams.requestHistory(request);
      case 'stream_ping':
        return this.streams.answerPing(request);
      case 'close_stream':
        this.uploads.closeUpload(request.streamId);
        return this.streams.closeStream(request.streamId);
      case 'resize': {
        const { tabId, cols, rows, shouldTakeSize = false } = request;
        tabs.getTab(tabId).setPhoneSize(peerId, { cols, rows }, shouldTakeSize);
        return 'done';
      }
      case 'input':
        return tabs
          .getTab(request.tabId)
          .writeFromPhone(peerId, request)
          .then(() => 'done');
      case 'answer':
        return tabs
          .getTab(request.tabId)
          .answerPrompt(request)
          .then(() => 'done');
      case 'upload_begin':
        this.uploads.beginUpload(request.streamId, request.byteCount);
        return 'done';
      case 'upload_end':
        return { type: 'upload_saved', path: this.uploads.endUpload(request.streamId) };
    }
  }

  private async openTab(request: OpenTabMessage): Promise<AgentReply> {
    const tab = this.options.tabs.openTab({
      cwd: await resolveDirectory(request.cwd ?? '', this.getDirectoryContext()),
      launchCommand: request.command,
      size: getRequestedSize(request),
    });
    return { type: 'tab_opened', tabId: tab.id };
  }

  private resumeStream(request: ResumeMessage): void {
    const { peerId, tabs } = this.options;
    const tab = tabs.getTab(request.tabId);
    const size = getRequestedSize(request);
    // Before the stream opens, so that its first frame has the final size.
    if (size) {
      tab.setPhoneSize(peerId, size, false);
    }
    this.streams.resumeStream(request, tab.publisher);
  }

  private getDirectoryContext(): DirectoryContext {
    return { homeDirectory: homedir(), computerName: this.options.getComputerName() };
  }

  /** A late reply is dropped: on the next socket, this peer id may be another phone's. */
  private sendReply(message: AgentReply): void {
    if (!this.isClosed) {
      this.options.sendReply(message);
    }
  }
}
