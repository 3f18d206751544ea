import { isDeepStrictEqual } from 'node:util';

import { Timer, type TabReport } from '@roamtab/protocol';

/** After a burst of changes, such as a shell loop causes, a tab is reported once per interval. */
const REPORT_INTERVAL_MS = 1000;
const BURST_REPORT_COUNT = 5;
const ACTIVITY_INTERVAL_MS = 30_000;

/** Limits a tab's reports, each of which costs the relay a database write. The last is always sent. */
export class ReportThrottle {
  private latest: TabReport;
  private sentAtMs = performance.now();
  /** When the reports so far would all have been sent at one per interval. */
  private drainedAtMs = 0;
  private readonly timer = new Timer(() => this.sendLatest());

  constructor(
    private sent: TabReport,
    private readonly send: (report: TabReport) => void,
  ) {
    this.latest = sent;
  }

  submitReport(report: TabReport): void {
    this.latest = report;
    const delayMs = this.getDueAtMs() - performance.now();
    if (delayMs <= 0) {
      this.sendLatest();
    } else if (delayMs === Infinity) {
      this.timer.cancelTimer();
    } else {
      this.timer.startTimer(delayMs);
    }
  }

  dispose(): void {
    this.timer.cancelTimer();
  }

  private getDueAtMs(): number {
    const { sent, latest } = this;
    if (sent.prompt?.id !== latest.prompt?.id) {
      return 0;
    }
    if (!isDeepStrictEqual({ ...sent, lastActivityAt: latest.lastActivityAt }, latest)) {
      return this.drainedAtMs - (BURST_REPORT_COUNT - 1) * REPORT_INTERVAL_MS;
    }
    return sent.lastActivityAt === latest.lastActivityAt
      ? Infinity
      : this.sentAtMs + ACTIVITY_INTERVAL_MS;
  }

  private sendLatest(): void {
    this.timer.cancelTimer();
    const isPromptChange = this.sent.prompt?.id !== this.latest.prompt?.id;
    this.sent = this.latest;
    this.sentAtMs = performance.now();
    if (!isPromptChange) {
      this.drainedAtMs = Math.max(this.drainedAtMs, this.sentAtMs) + REPORT_INTERVAL_MS;
    }
    this.send(this.sent);
  }
}
