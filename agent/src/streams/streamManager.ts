import type {
  AckMessage,
  HistoryMessage,
  ResumeMessage,
  StreamClosedMessage,
  StreamPingMessage,
  StreamPongMessage,
} from '@roamtab/protocol';
import { RequestError } from '../requestError';
import type { ScreenPublisher } from './screenPublisher';
import { ScreenStream } from './screenStream';

const SILENCE_TIMEOUT_MS = 30_000;

export interface StreamManagerOptions {
  sendFrame(peerId: number, frame: Uint8Array): void;
  sendStreamClosed(peerId: number, message: StreamClosedMessage): void;
  /** The phone no longer views the tab. Not called when a `resume` replaces its stream of that tab. */
  onViewerLeft(peerId: number, tabId: string): void;
}

interface OpenStream {
  readonly peerId: number;
  readonly streamId: number;
  readonly tabId: string;
  readonly stream: ScreenStream;
  readonly silenceTimer: NodeJS.Timeout;
}

function getStreamKey(peerId: number, streamId: number): string {
  return `${peerId}:${streamId}`;
}

/** Holds the screen streams of all phones. Messages for a stream that is gone throw `not_found`. */
export class StreamManager {
  private readonly openStreams = new Map<string, OpenStream>();

  constructor(private readonly options: StreamManagerOptions) {}

  /** `publisher` is that of the tab `message.tabId`. */
  resumeStream(peerId: number, message: ResumeMessage, publisher: ScreenPublisher): void {
    const { tabId, seq } = message;
    const streamId = message.streamId ?? 0;
    for (const earlier of this.openStreams.values()) {
      if (earlier.peerId === peerId && earlier.tabId === tabId) {
        this.releaseStream(earlier);
      }
    }
    this.closeStream(peerId, streamId);

    const closeWithReason = (reason: StreamClosedMessage['reason']): void => {
      this.closeStream(peerId, streamId);
      this.options.sendStreamClosed(peerId, { type: 'stream_closed', streamId, reason });
    };
    const stream = new ScreenStream({
      publisher,
      streamId,
      seq,
      sendFrame: frame => this.options.sendFrame(peerId, frame),
      onTabClosed: () => closeWithReason('tab_closed'),
    });
    const silenceTimer = setTimeout(() => closeWithReason('timeout'), SILENCE_TIMEOUT_MS);
    const key = getStreamKey(peerId, streamId);
    this.openStreams.set(key, { peerId, streamId, tabId, stream, silenceTimer });
    stream.open();
  }

  acknowledgeFrames(peerId: number, { streamId, frameIndex }: AckMessage): void {
    this.touchStream(peerId, streamId).acknowledgeFrames(frameIndex);
  }

  requestHistory(peerId: number, message: HistoryMessage): void {
    this.touchStream(peerId, message.streamId).requestHistory(message);
  }

  answerPing(peerId: number, { streamId }: StreamPingMessage): StreamPongMessage {
    const { nextFrameIndex } = this.touchStream(peerId, streamId);
    return { type: 'stream_pong', streamId, nextFrameIndex };
  }

  /** Does nothing if `streamId` is not a screen stream of that phone. */
  closeStream(peerId: number, streamId: number): void {
    const openStream = this.openStreams.get(getStreamKey(peerId, streamId));
    if (openStream) {
      this.releaseStream(openStream);
      this.options.onViewerLeft(peerId, openStream.tabId);
    }
  }

  closePeerStreams(peerId: number): void {
    for (const openStream of this.openStreams.values()) {
      if (openStream.peerId === peerId) {
        this.closeStream(peerId, openStream.streamId);
      }
    }
  }

  closeAllStreams(): void {
    this.openStreams.forEach(({ peerId, streamId }) => this.closeStream(peerId, streamId));
  }

  /** Returns the stream and restarts its silence timeout. */
  private touchStream(peerId: number, streamId: number): ScreenStream {
    const openStream = this.openStreams.get(getStreamKey(peerId, streamId));
    if (!openStream) {
      throw new RequestError('not_found', `Stream ${streamId} is not open.`);
    }
    openStream.silenceTimer.refresh();
    return openStream.stream;
  }

  private releaseStream({ peerId, streamId, stream, silenceTimer }: OpenStream): void {
    this.openStreams.delete(getStreamKey(peerId, streamId));
    clearTimeout(silenceTimer);
    stream.close();
  }
}
