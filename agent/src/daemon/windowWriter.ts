import { Timer } from '@roamtab/protocol';

import type { SerializeOptions } from '../emulator';
import type { Channel } from './channel';
import type { DaemonMessage } from './messages';

/** How many characters a window may fall behind. A burst below this arrives whole. */
export const MAX_BACKLOG_LENGTH = 512 * 1024;
/** Serializing the scrollback is slow, so it waits until a flood has ended. */
const SCROLLBACK_REDRAW_DELAY_MS = 1000;
/** A PTY delivers a flood in reads of a few KiB. Sent one by one, each would wake two processes. */
const MIN_BATCHED_OUTPUT_LENGTH = 1024;
const MAX_BATCH_LENGTH = 32 * 1024;
const BATCH_DELAY_MS = 2;
const NOTICE_DURATION_MS = 10_000;

/**
 * Writes a tab's output to one window. A window that stops reading never holds up the tab:
 * it skips output, and is redrawn from a snapshot once it reads again.
 */
export class WindowWriter {
  /** Output that waits here and not in the socket, where it could not be dropped. */
  private readonly backlog: string[] = [];
  private backlogLength = 0;
  private isSkipping = false;
  private batch = '';
  private readonly batchTimer = new Timer(() => this.queueBatch());
  private readonly scrollbackTimer = new Timer(() =>
    this.redrawWindow({ includesScrollback: true }),
  );
  private readonly noticeTimer = new Timer(() => this.redrawWindow({ includesScrollback: false }));

  constructor(
    private readonly channel: Channel<DaemonMessage>,
    private readonly serializeSnapshot: (options: SerializeOptions) => string,
  ) {
    channel.socket.on('drain', this.handleDrain);
  }

  writeOutput(output: string): void {
    if (this.isSkipping) {
      return;
    }
    this.batch += output;
    if (output.length < MIN_BATCHED_OUTPUT_LENGTH || this.batch.length >= MAX_BATCH_LENGTH) {
      this.queueBatch();
    } else if (!this.batchTimer.isRunning) {
      this.batchTimer.startTimer(BATCH_DELAY_MS);
    }
  }

  redrawWindow(options: SerializeOptions): void {
    if (!this.isSkipping) {
      this.writeOutput(this.serializeSnapshot(options));
    }
  }

  /** Skips to the current screen if the window is behind, as a terminal does on Ctrl+C. */
  dropBacklog(): void {
    if (this.backlog.length > 0) {
      this.backlog.length = 0;
      this.backlogLength = 0;
      this.batch = '';
      this.batchTimer.cancelTimer();
      this.isSkipping = true;
      this.scrollbackTimer.cancelTimer();
    }
  }

  /** Covers the window from the zero-based `row` on for a while, without changing the tab's screen. */
  showNotice(text: string, row: number): void {
    this.writeOutput(`\x1b7\x1b[?6l\x1b[${row + 1}H\x1b[0;7m${text}\x1b[0m\x1b[K\x1b8\x07`);
    this.noticeTimer.startTimer(NOTICE_DURATION_MS);
  }

  hideNotice(): void {
    if (this.noticeTimer.isRunning) {
      this.noticeTimer.startTimer(0);
    }
  }

  /** Sends what is outstanding, so that a closing tab's last output stays in the window. */
  flushOutput(): void {
    const lastOutput =
      this.isSkipping || this.scrollbackTimer.isRunning
        ? this.serializeSnapshot({ includesScrollback: true })
        : this.backlog.join('') + this.batch;
    this.channel.sendBytes(Buffer.from(lastOutput));
  }

  dispose(): void {
    this.channel.socket.off('drain', this.handleDrain);
    this.scrollbackTimer.cancelTimer();
    this.noticeTimer.cancelTimer();
    this.batchTimer.cancelTimer();
  }

  private queueBatch(): void {
    this.batchTimer.cancelTimer();
    this.backlog.push(this.batch);
    this.backlogLength += this.batch.length;
    this.batch = '';
    this.sendBacklog();
    if (this.backlogLength > MAX_BACKLOG_LENGTH) {
      this.dropBacklog();
    }
  }

  private sendBacklog(): void {
    while (this.backlog.length > 0 && !this.channel.socket.writableNeedDrain) {
      const output = this.backlog.shift()!;
      this.backlogLength -= output.length;
      this.channel.sendBytes(Buffer.from(output));
    }
  }

  private readonly handleDrain = (): void => {
    if (this.isSkipping) {
      this.isSkipping = false;
      this.redrawWindow({ includesScrollback: false });
      this.scrollbackTimer.startTimer(SCROLLBACK_REDRAW_DELAY_MS);
    } else {
      this.sendBacklog();
    }
  };
}
