import { Timer } from '@roamtab/protocol';

import type { Emulator } from '../emulator';
import type { Channel } from './channel';
import type { DaemonMessage } from './messages';

/** What a window may fall behind. It also bounds how much still scrolls by after Ctrl+C. */
export const MAX_BACKLOG_BYTE_COUNT = 512 * 1024;
/** Serializing the scrollback is slow, so it waits until a flood has ended. */
const SCROLLBACK_REDRAW_DELAY_MS = 1000;
const NOTICE_DURATION_MS = 10_000;

/**
 * Writes a tab's output to one window. A window that stops reading never holds up the tab:
 * it skips output, and is redrawn from a snapshot once it reads again.
 */
export class WindowWriter {
  private isStalled = false;
  /** The size of a snapshot that is still being sent, which does not count as backlog. */
  private snapshotByteCount = 0;
  private readonly scrollbackTimer = new Timer(() => this.redraw({ includesScrollback: true }));
  private readonly noticeTimer = new Timer(() => this.redraw({ includesScrollback: false }));

  constructor(
    private readonly channel: Channel<DaemonMessage>,
    private readonly emulator: Pick<Emulator, 'serializeForWindow'>,
  ) {
    channel.socket.on('drain', () => this.handleDrain());
  }

  writeOutput(output: string): void {
    if (this.acceptsOutput()) {
      this.channel.sendBytes(Buffer.from(output));
    }
  }

  redraw(options: { includesScrollback: boolean }): void {
    if (this.acceptsOutput()) {
      const snapshot = Buffer.from(this.emulator.serializeForWindow(options));
      this.snapshotByteCount = Math.max(this.snapshotByteCount, snapshot.length);
      this.channel.sendBytes(snapshot);
    }
  }

  /** Covers the window's top row for a while, without changing the tab's screen. */
  showNotice(text: string): void {
    this.writeOutput(`\x1b7\x1b[?6l\x1b[H\x1b[0;7m Roamtab: ${text} \x1b[0m\x1b[K\x1b8\x07`);
    this.noticeTimer.start(NOTICE_DURATION_MS);
  }

  hideNotice(): void {
    if (this.noticeTimer.isRunning) {
      this.noticeTimer.start(0);
    }
  }

  dispose(): void {
    this.isStalled = false;
    this.scrollbackTimer.cancel();
    this.noticeTimer.cancel();
  }

  private acceptsOutput(): boolean {
    if (this.channel.socket.writableLength > MAX_BACKLOG_BYTE_COUNT + this.snapshotByteCount) {
      this.isStalled = true;
      this.scrollbackTimer.cancel();
    }
    return !this.isStalled;
  }

  private handleDrain(): void {
    this.snapshotByteCount = 0;
    if (this.isStalled) {
      this.isStalled = false;
      this.redraw({ includesScrollback: false });
      this.scrollbackTimer.start(SCROLLBACK_REDRAW_DELAY_MS);
    }
  }
}
