import {
  encodeFrame,
  FrameKind,
  type HistoryMessage,
  MAX_HISTORY_PAGE_LINE_COUNT,
  type Screen,
  ScreenEncoder,
} from '@roamtab/protocol';
import { AckWindow } from './ackWindow';
import { FrameDeflater } from './frameDeflater';
import type { ScreenPublisher, ScreenViewer } from './screenPublisher';

/** More than the pages of a whole scrollback. Past it, the oldest request is dropped. */
const MAX_PENDING_HISTORY_REQUEST_COUNT = 128;

type HistoryRequest = Pick<HistoryMessage, 'epoch' | 'startIndex' | 'lineCount'>;

export interface ScreenStreamOptions {
  readonly publisher: ScreenPublisher;
  readonly streamId: number;
  /** The `seq` of the screen that the viewer has, if any. */
  readonly seq?: number | null;
  sendFrame(frame: Uint8Array): void;
  onTabClosed(): void;
}

/** Sends the screens and history pages of one tab to one viewer. A slow viewer skips screens. */
export class ScreenStream implements ScreenViewer {
  private readonly encoder = new ScreenEncoder();
  private readonly deflater = new FrameDeflater();
  private readonly window = new AckWindow();
  private readonly pendingHistoryRequests: HistoryRequest[] = [];
  private pendingScreen: Screen | null = null;
  private sentScreen: Screen | null;

  constructor(private readonly options: ScreenStreamOptions) {
    this.sentScreen = options.seq == null ? null : options.publisher.findScreen(options.seq);
  }

  get nextFrameIndex(): number {
    return this.window.nextFrameIndex;
  }

  /** Sends the first frame at once, even if the viewer already has the current screen. */
  openStream(): void {
    this.options.publisher.addViewer(this);
  }

  closeStream(): void {
    this.options.publisher.removeViewer(this);
  }

  acknowledgeFrames(frameIndex: number): void {
    this.window.acknowledgeFrames(frameIndex);
    this.sendPendingFrames();
  }

  requestHistory(request: HistoryRequest): void {
    if (this.pendingHistoryRequests.push(request) > MAX_PENDING_HISTORY_REQUEST_COUNT) {
      this.pendingHistoryRequests.shift();
    }
    this.sendPendingFrames();
  }

  showScreen(screen: Screen): void {
    this.pendingScreen = screen;
    this.sendPendingFrames();
  }

  handleTabClosed(): void {
    this.closeStream();
    this.options.onTabClosed();
  }

  private sendPendingFrames(): void {
    if (this.pendingScreen && this.window.isOpen()) {
      this.sendScreen(this.pendingScreen);
    }
    while (this.pendingHistoryRequests.length > 0 && this.window.isOpen()) {
      this.sendHistoryPage(this.pendingHistoryRequests.shift()!);
    }
  }

  private sendScreen(screen: Screen): void {
    const { publisher } = this.options;
    const previous = this.sentScreen;
    this.pendingScreen = null;
    this.sentScreen = screen;
    publisher.retainScreen(screen);
    if (previous) {
      const scrolledRowCount = publisher.countScrolledRows(previous, screen);
      this.sendBody(FrameKind.delta, this.encoder.encodeDelta(previous, screen, scrolledRowCount));
    } else {
      this.sendBody(FrameKind.snapshot, this.encoder.encodeSnapshot(screen));
    }
  }

  /** A request for an earlier epoch gets an empty page of the current one. */
  private sendHistoryPage({ epoch, startIndex, lineCount }: HistoryRequest): void {
    const page = this.options.publisher.getHistoryPage(
      startIndex,
      Math.min(lineCount, MAX_HISTORY_PAGE_LINE_COUNT),
    );
    const body = this.encoder.encodeHistoryPage(
      page.epoch === epoch ? page : { ...page, rows: [] },
    );
    this.sendBody(FrameKind.history, body);
  }

  private sendBody(kind: FrameKind, body: string): void {
    const frame = encodeFrame({
      kind,
      streamId: this.options.streamId,
      frameIndex: this.window.nextFrameIndex,
      body: this.deflater.deflateBody(body),
    });
    this.window.addFrame(frame.length);
    this.options.sendFrame(frame);
  }
}
