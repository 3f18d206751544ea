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

export interface PeerStreamsOptions {
  sendFrame(frame: Uint8Array): void;
  sendStreamClosed(message: StreamClosedMessage): void;
  /** The phone no longer views the tab. Not called when a `resume` replaces its stream of that tab. */
  onViewerLeft(tabId: string): void;
}

interface OpenStream {
  readonly streamId: number;
  readonly tabId: string;
  readonly stream: ScreenStream;
  readonly silenceTimer: NodeJS.Timeout;
}

/** One phone's screen streams, by stream id. Messages for a stream that is gone throw `not_found`. */
export class PeerStreams {
  private readonly openStreams = new Map<number, OpenStream>();

  constructor(private readonly options: PeerStreamsOptions) {}

  /** `publisher` is that of the tab `message.tabId`. */
  resumeStream(message: ResumeMessage, publisher: ScreenPublisher): void {
    const { tabId, seq } = message;
    const streamId = message.streamId ?? 0;
    for (const earlier of this.openStreams.values()) {
      if (earlier.tabId === tabId) {
        this.releaseStream(earlier);
      }
    }
    this.closeStream(streamId);

    const closeWithReason = (reason: StreamClosedMessage['reason']): void => {
      this.closeStream(streamId);
      this.options.sendStreamClosed({ type: 'stream_closed', streamId, reason });
    };
    const stream = new ScreenStream({
      publisher,
      streamId,
      seq,
      sendFrame: this.options.sendFrame,
      onTabClosed: () => closeWithReason('tab_closed'),
    });
    const silenceTimer = setTimeout(() => closeWithReason('timeout'), SILENCE_TIMEOUT_MS);
    this.openStreams.set(streamId, { streamId, tabId, stream, silenceTimer });
    stream.openStream();
  }

  acknowledgeFrames({ streamId, frameIndex }: AckMessage): void {
    this.touchStream(streamId).acknowledgeFrames(frameIndex);
  }

  requestHistory(message: HistoryMessage): void {
    this.touchStream(message.streamId).requestHistory(message);
  }

  answerPing({ streamId }: StreamPingMessage): StreamPongMessage {
    const { nextFrameIndex } = this.touchStream(streamId);
    return { type: 'stream_pong', streamId, nextFrameIndex };
  }

  /** Does nothing if `streamId` is not a screen stream. */
  closeStream(streamId: number): void {
    const openStream = this.openStreams.get(streamId);
    if (openStream) {
      this.releaseStream(openStream);
      this.options.onViewerLeft(openStream.tabId);
    }
  }

  closeAllStreams(): void {
    this.openStreams.forEach(({ streamId }) => this.closeStream(streamId));
  }

  /** Returns the stream and restarts its silence timeout. */
  private touchStream(streamId: number): ScreenStream {
    const openStream = this.openStreams.get(streamId);
    if (!openStream) {
      throw new RequestError('not_found', `Stream ${streamId} is not open.`);
    }
    openStream.silenceTimer.refresh();
    return openStream.stream;
  }

  private releaseStream({ streamId, stream, silenceTimer }: OpenStream): void {
    this.openStreams.delete(streamId);
    clearTimeout(silenceTimer);
    stream.closeStream();
  }
}
