import {
  type DecodedFrame,
  getBackoffDelayMs,
  type Row,
  type Screen,
  Timer,
} from '@roamtab/protocol';
import { createStore } from 'zustand/vanilla';
import type { GridSize } from '../../terminal/layout/cellMetrics';
import type { Unsubscribe } from '../deviceServices';
import type { RelayClient } from '../relay/relayClient';
import { HistoryCache } from './historyCache';
import type { ScreenSource } from './screenSource';
import { StreamSubscription } from './streamSubscription';

const STABLE_STREAM_MS = 5000;

interface ScreenStreamState {
  screen: Screen | null;
  /** False while `screen` may be behind the computer's. */
  isCurrent: boolean;
}

/** One tab's screen on this phone. While open, it resumes by itself after any fault. */
export class ScreenStream implements ScreenSource {
  readonly store = createStore<ScreenStreamState>(() => ({ screen: null, isCurrent: false }));
  private readonly history = new HistoryCache();
  private requestedHistory = { startIndex: 0, endIndex: 0 };
  private size: GridSize | undefined;
  private subscription: StreamSubscription | null = null;
  private relaySubscriptions: Unsubscribe[] | null = null;
  private failureCount = 0;
  private isSnapshotNeeded = false;
  private readonly resumeTimer = new Timer(() => this.resumeStream());
  private readonly stableTimer = new Timer(() => (this.failureCount = 0));

  constructor(
    private readonly relay: RelayClient,
    private readonly tabId: string,
  ) {}

  getScreen(): Screen | null {
    return this.store.getState().screen;
  }

  getHistoryRow(index: number): Row | undefined {
    return this.history.getRow(index);
  }

  requestHistory(startIndex: number, endIndex: number): void {
    this.requestedHistory = { startIndex, endIndex };
    this.fetchHistory();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  openStream(): void {
    this.failureCount = 0;
    this.relaySubscriptions ??= [
      // `resume` follows `hello` without waiting for `hello_ack`, which saves a round trip.
      this.relay.on('open', () => this.resumeStream()),
      this.relay.on('connection', () => this.relay.isOpen || this.suspendStream()),
    ];
    this.resumeStream();
  }

  /** Keeps the last screen, so that reopening the tab costs only a delta. */
  closeStream(): void {
    this.relaySubscriptions?.forEach(unsubscribe => unsubscribe());
    this.relaySubscriptions = null;
    this.subscription?.closeStream();
    this.suspendStream();
  }

  /** States what fits this phone. The agent decides whether the tab takes that size. */
  setSize(size: GridSize): void {
    const isChanged = size.cols !== this.size?.cols || size.rows !== this.size.rows;
    this.size = size;
    if (isChanged && this.subscription) {
      this.relay.sendMessage({ type: 'resize', tabId: this.tabId, ...size });
    }
  }

  /** Takes the tab's size from an idle desktop window, or rejects with `desktop_active`. */
  async takeSize(): Promise<void> {
    if (this.size) {
      await this.relay.sendRequest({
        type: 'resize',
        tabId: this.tabId,
        ...this.size,
        shouldTakeSize: true,
      });
    }
  }

  private resumeStream(): void {
    this.suspendStream();
    if (!this.relay.isOpen) {
      return;
    }
    this.stableTimer.startTimer(STABLE_STREAM_MS);
    this.subscription = new StreamSubscription({
      relay: this.relay,
      target: { tabId: this.tabId, ...this.size },
      baseScreen: this.isSnapshotNeeded ? null : this.getScreen(),
      onFrame: frame => this.applyFrame(frame),
      onFailure: isUndecodable => this.scheduleResume(isUndecodable),
    });
  }

  private suspendStream(): void {
    this.subscription?.abandonStream();
    this.subscription = null;
    this.resumeTimer.cancelTimer();
    this.stableTimer.cancelTimer();
    this.store.setState({ isCurrent: false });
  }

  /** The first failure resumes at once. Repeated ones back off, so that a bad frame causes no loop. */
  private scheduleResume(isUndecodable: boolean): void {
    this.suspendStream();
    this.isSnapshotNeeded ||= isUndecodable;
    this.resumeTimer.startTimer(this.failureCount === 0 ? 0 : getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private applyFrame(frame: DecodedFrame): void {
    if (frame.type === 'history') {
      this.history.addPage(frame.page);
      // The state is unchanged, but its listeners draw the new lines.
      this.store.setState({});
    } else {
      this.isSnapshotNeeded = false;
      this.history.setBounds(frame.screen);
      if (frame.scrolledPage) {
        this.history.addPage(frame.scrolledPage);
      }
      this.store.setState({ screen: frame.screen, isCurrent: true });
    }
    this.fetchHistory();
  }

  private fetchHistory(): void {
    if (this.subscription?.canRequestHistory && this.store.getState().isCurrent) {
      const { startIndex, endIndex } = this.requestedHistory;
      const range = this.history.findMissingRange(startIndex, endIndex);
      if (range) {
        this.subscription.requestHistory(range);
      }
    }
  }
}
