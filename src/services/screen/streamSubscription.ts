import {
  ACK_THRESHOLD_BYTE_COUNT,
  type DecodedFrame,
  type Frame,
  FRAME_HEADER_BYTE_COUNT,
  Heartbeat,
  type RelayToPhoneMessage,
  type ResumeMessage,
  type Screen,
} from '@roamtab/protocol';
import type { Unsubscribe } from '../deviceServices';
import type { RelayClient } from '../relay/relayClient';
import { FrameDecoder } from './frameDecoder';
import type { HistoryRange } from './historyCache';

interface StreamSubscriptionOptions {
  relay: RelayClient;
  target: Pick<ResumeMessage, 'tabId' | 'cols' | 'rows'>;
  /** The screen to continue from. Null asks for a snapshot. */
  baseScreen: Screen | null;
  onFrame(frame: DecodedFrame): void;
  /** The stream is closed. `isUndecodable` says that the next one should start from a snapshot. */
  onFailure(isUndecodable: boolean): void;
}

/** One `resume`: a stream id with its inflate context, acknowledgements and heartbeat. */
export class StreamSubscription {
  private readonly streamId: number;
  private readonly decoder: FrameDecoder;
  private readonly heartbeat: Heartbeat;
  private readonly subscriptions: Unsubscribe[];
  private unackedByteCount = 0;
  private isHistoryPending = false;
  private isClosed = false;

  constructor(private readonly options: StreamSubscriptionOptions) {
    const { relay, target, baseScreen } = options;
    const streamId = relay.allocateStreamId();
    this.streamId = streamId;
    this.decoder = new FrameDecoder(baseScreen);
    this.heartbeat = new Heartbeat(
      () => {
        // The request or its page may have been lost, so it may be repeated.
        this.isHistoryPending = false;
        relay.send({ type: 'stream_ping', streamId });
      },
      () => this.fail(false),
    );
    this.subscriptions = [
      relay.on('frame', frame => frame.streamId === streamId && void this.handleFrame(frame)),
      relay.on('message', message => this.handleMessage(message)),
    ];
    this.heartbeat.start();
    relay.send({ type: 'resume', ...target, streamId, seq: baseScreen?.seq });
  }

  /** One page is requested at a time, so that live screens never queue behind several. */
  get canRequestHistory(): boolean {
    return !this.isHistoryPending;
  }

  requestHistory(range: HistoryRange): void {
    this.isHistoryPending = true;
    this.options.relay.send({ type: 'history', streamId: this.streamId, ...range });
  }

  /** Stops listening, without telling the agent: a new `resume` of the tab replaces this stream there. */
  abandon(): void {
    this.isClosed = true;
    this.heartbeat.stop();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  close(): void {
    this.abandon();
    this.options.relay.send({ type: 'close_stream', streamId: this.streamId });
  }

  private async handleFrame(frame: Frame): Promise<void> {
    this.heartbeat.recordActivity();
    const decodedFrame = await this.decoder.decode(frame).catch(() => null);
    if (!decodedFrame) {
      this.fail(true);
    } else if (!this.isClosed) {
      this.acknowledge(frame);
      this.isHistoryPending &&= decodedFrame.type !== 'history';
      this.options.onFrame(decodedFrame);
    }
  }

  /** Follows decoding, so that a phone which falls behind is sent fewer screens. */
  private acknowledge({ frameIndex, body }: Frame): void {
    this.unackedByteCount += FRAME_HEADER_BYTE_COUNT + body.length;
    if (this.unackedByteCount >= ACK_THRESHOLD_BYTE_COUNT) {
      this.unackedByteCount = 0;
      this.options.relay.send({ type: 'ack', streamId: this.streamId, frameIndex });
    }
  }

  private handleMessage(message: RelayToPhoneMessage): void {
    if (!('streamId' in message) || message.streamId !== this.streamId) {
      return;
    }
    if (message.type === 'stream_pong' && message.nextFrameIndex === this.decoder.nextFrameIndex) {
      this.heartbeat.recordActivity();
    } else {
      // A pong that reveals a lost last frame, `stream_closed` or `error`.
      this.fail(false);
    }
  }

  private fail(isUndecodable: boolean): void {
    if (!this.isClosed) {
      this.abandon();
      this.options.onFailure(isUndecodable);
    }
  }
}
