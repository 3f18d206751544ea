import {
  ACK_THRESHOLD_BYTE_COUNT,
  type DecodedFrame,
  type Frame,
  FRAME_HEADER_BYTE_COUNT,
  Heartbeat,
  type RelayToPhoneMessage,
  type ResumeMessage,
  type Screen,
  Timer,
} from '@roamtab/protocol';
import type { Unsubscribe } from '../deviceServices';
import type { RelayClient } from '../relay/relayClient';
import { FrameDecoder } from './frameDecoder';
import type { HistoryRange } from './historyCache';

/** The agent closes a stream after 30 s without a message, and no ping is sent while frames arrive. */
const MAX_ACK_INTERVAL_MS = 10_000;
/** After this long, a history request is taken to be lost and may be repeated. */
const HISTORY_TIMEOUT_MS = 10_000;

interface StreamSubscriptionOptions {
  relay: RelayClient;
  target: Pick<ResumeMessage, 'tabId' | 'cols' | 'rows'>;
  /** The screen to continue from. Null requests a snapshot. */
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
  private isAckDue = false;
  private isHistoryPending = false;
  private isClosed = false;
  private readonly ackTimer = new Timer(() => (this.isAckDue = true));
  private readonly historyTimer = new Timer(() => (this.isHistoryPending = false));

  constructor(private readonly options: StreamSubscriptionOptions) {
    const { relay, target, baseScreen } = options;
    const streamId = relay.allocateStreamId();
    this.streamId = streamId;
    this.decoder = new FrameDecoder(baseScreen);
    this.heartbeat = new Heartbeat(
      () => relay.sendMessage({ type: 'stream_ping', streamId }),
      () => this.reportFailure(false),
    );
    this.subscriptions = [
      relay.on('frame', frame => frame.streamId === streamId && void this.handleFrame(frame)),
      relay.on('message', message => this.handleMessage(message)),
    ];
    this.heartbeat.startPinging();
    this.ackTimer.startTimer(MAX_ACK_INTERVAL_MS);
    relay.sendMessage({ type: 'resume', ...target, streamId, seq: baseScreen?.seq });
  }

  /** One page is requested at a time, so that live screens never queue behind several. */
  get canRequestHistory(): boolean {
    return !this.isHistoryPending;
  }

  requestHistory(range: HistoryRange): void {
    this.isHistoryPending = true;
    this.historyTimer.startTimer(HISTORY_TIMEOUT_MS);
    this.options.relay.sendMessage({ type: 'history', streamId: this.streamId, ...range });
  }

  /** Stops listening, without telling the agent: a new `resume` of the tab replaces this stream there. */
  abandonStream(): void {
    this.isClosed = true;
    this.heartbeat.stopPinging();
    this.ackTimer.cancelTimer();
    this.historyTimer.cancelTimer();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  closeStream(): void {
    this.abandonStream();
    this.options.relay.sendMessage({ type: 'close_stream', streamId: this.streamId });
  }

  private async handleFrame(frame: Frame): Promise<void> {
    this.heartbeat.recordActivity();
    this.heartbeat.postponePing();
    const decodedFrame = await this.decoder.decodeFrame(frame).catch(() => null);
    if (!decodedFrame) {
      this.reportFailure(true);
    } else if (!this.isClosed) {
      this.acknowledgeFrame(frame);
      this.isHistoryPending &&= decodedFrame.type !== 'history';
      this.options.onFrame(decodedFrame);
    }
  }

  /** Follows decoding, so that a phone which falls behind is sent fewer screens. */
  private acknowledgeFrame({ frameIndex, body }: Frame): void {
    this.unackedByteCount += FRAME_HEADER_BYTE_COUNT + body.length;
    if (this.unackedByteCount >= ACK_THRESHOLD_BYTE_COUNT || this.isAckDue) {
      this.unackedByteCount = 0;
      this.isAckDue = false;
      this.ackTimer.startTimer(MAX_ACK_INTERVAL_MS);
      this.options.relay.sendMessage({ type: 'ack', streamId: this.streamId, frameIndex });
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
      this.reportFailure(false);
    }
  }

  private reportFailure(isUndecodable: boolean): void {
    if (!this.isClosed) {
      this.abandonStream();
      this.options.onFailure(isUndecodable);
    }
  }
}
