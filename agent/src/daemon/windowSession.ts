import type { Screen } from '@roamtab/protocol';

import type { Tab } from '../tabs/tab';
import type { Channel } from './channel';
import { type DaemonMessage, type Size, windowMessageSchema } from './messages';
import { WindowWriter } from './windowWriter';

const CTRL_C = 0x03;

/** The screen that each tab had when a window last left it. */
const lastShownScreens = new WeakMap<Tab, Screen>();

function countMissedLines(tab: Tab): number {
  const shownScreen = lastShownScreens.get(tab);
  const screen = tab.emulator.getScreen();
  return shownScreen?.historyEpoch === screen.historyEpoch
    ? Math.max(screen.historyEndIndex - shownScreen.historyEndIndex, 0)
    : 0;
}

/** Connects one attached window to its tab, until either closes. */
export class WindowSession {
  readonly writer: WindowWriter;
  /** The tab's size when the window last showed a correct screen. */
  private drawnSize: Size;

  constructor(
    channel: Channel<DaemonMessage>,
    readonly tab: Tab,
    private windowSize: Size,
    isReturning: boolean,
  ) {
    const { emulator } = tab;
    this.writer = new WindowWriter(channel, emulator);
    const removeListeners = (): void => {
      emulator.off('change', this.redrawAfterResize);
      this.writer.dispose();
      channel.removeAllListeners('bytes').removeAllListeners('message');
    };
    let isTabClosed = false;
    const window = tab.attachWindow({
      size: windowSize,
      onOutput: output => this.writer.writeOutput(output),
      onClose: () => {
        isTabClosed = true;
        this.writer.flushOutput();
        removeListeners();
        channel.sendMessage({ type: 'tab_closed' });
        channel.socket.resume().end();
      },
    });
    this.drawnSize = this.getTabSize();
    this.writer.redrawWindow({
      includesScrollback: !isReturning,
      missedLineCount: isReturning ? countMissedLines(tab) : 0,
    });
    emulator.on('change', this.redrawAfterResize);

    channel.on('bytes', bytes => {
      if (bytes.includes(CTRL_C)) {
        this.writer.dropBacklog();
      }
      // A large paste waits in the window's process until the program has read it.
      channel.socket.pause();
      const resumeInput = (): unknown => channel.socket.resume();
      window.writeInput(bytes).then(resumeInput, resumeInput);
    });
    channel.on('message', data => {
      const message = windowMessageSchema.safeParse(data).data;
      if (message?.type === 'colors') {
        emulator.setColors(message.colors);
      } else if (message?.type === 'resize') {
        // A terminal reflows its own text when it is resized, so that alone needs no redraw.
        if (isSameSize(this.drawnSize, this.windowSize)) {
          this.drawnSize = message.size;
        }
        this.windowSize = message.size;
        window.setSize(message.size);
      }
    });
    channel.on('close', () => {
      removeListeners();
      if (!isTabClosed) {
        lastShownScreens.set(tab, emulator.getScreen());
      }
      window.dispose();
    });
  }

  /** Shows the notice at the top, or at the bottom if it would cover the line being typed. */
  showNotice(notice: string): void {
    const text = ` Roamtab: ${notice} `;
    const { cols, rows } = this.windowSize;
    const rowCount = Math.ceil(text.length / cols);
    const isCursorAtTop = this.tab.emulator.getScreen().cursorRow < rows / 2;
    this.writer.showNotice(text, isCursorAtTop ? Math.max(rows - rowCount, 0) : 0);
  }

  private getTabSize(): Size {
    return { cols: this.tab.emulator.cols, rows: this.tab.emulator.rows };
  }

  /** A phone or another window took the size, or gave it back. */
  private readonly redrawAfterResize = (): void => {
    const tabSize = this.getTabSize();
    if (!isSameSize(tabSize, this.drawnSize)) {
      this.drawnSize = tabSize;
      this.writer.redrawWindow({ includesScrollback: false });
    }
  };
}

function isSameSize(left: Size, right: Size): boolean {
  return left.cols === right.cols && left.rows === right.rows;
}
