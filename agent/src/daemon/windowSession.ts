import { type Screen, Timer } from '@roamtab/protocol';

import { clampSize, type SerializeOptions } from '../emulator';
import type { RowOffsetConverter } from '../emulator/resizeTerminal';
import type { GridSize } from '../platform/shell/shellProcess';
import type { Tab } from '../tabs/tab';
import type { Channel } from './channel';
import { type DaemonMessage, windowMessageSchema } from './messages';
import { countScrolledLines, WindowMirror } from './windowMirror';
import { WindowWriter } from './windowWriter';

const CTRL_C = 0x03;
const MIRROR_INTERVAL_MS = 50;

/** The screen that each tab had when a window last left it. */
const lastShownScreens = new WeakMap<Tab, Screen>();

/** Connects one attached window to its tab, until either closes. */
export class WindowSession {
  readonly writer: WindowWriter;
  /** Null while the window has the tab's size, and so gets the program's own output. */
  private mirror: WindowMirror | null = null;
  private readonly mirrorTimer = new Timer(() => this.redrawScreen());

  constructor(
    channel: Channel<DaemonMessage>,
    readonly tab: Tab,
    private windowSize: GridSize,
    isReturning: boolean,
  ) {
    const { emulator } = tab;
    this.writer = new WindowWriter(channel, options => this.serializeSnapshot(options));
    const removeListeners = (): void => {
      emulator.off('change', this.updateMirror).off('resize', this.handleTabResize);
      this.mirrorTimer.cancelTimer();
      this.writer.dispose();
      channel.removeAllListeners('bytes').removeAllListeners('message');
    };
    let isTabClosed = false;
    const window = tab.attachWindow({
      size: windowSize,
      onOutput: output => {
        if (!this.mirror) {
          this.writer.writeOutput(output);
        }
      },
      onClose: () => {
        isTabClosed = true;
        if (this.mirror) {
          this.redrawScreen();
        }
        this.writer.flushOutput();
        removeListeners();
        channel.sendMessage({ type: 'tab_closed' });
        channel.socket.resume().end();
      },
    });
    this.writer.redrawWindow({
      includesScrollback: !isReturning,
      missedLineCount: isReturning
        ? countScrolledLines(lastShownScreens.get(tab), emulator.getScreen())
        : 0,
    });
    emulator.on('change', this.updateMirror).on('resize', this.handleTabResize);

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
        // A terminal reflows its own text, so it needs no redraw if the tab follows its size.
        this.windowSize = message.size;
        window.setSize(message.size);
        this.updateMirror();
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

  private serializeSnapshot(options: SerializeOptions): string {
    return this.mirror
      ? this.mirror.serializeFrame(this.windowSize, options)
      : this.tab.emulator.serializeForWindow(options);
  }

  private redrawScreen(): void {
    this.writer.redrawWindow({ includesScrollback: false });
  }

  private hasTabSize(): boolean {
    const { cols, rows } = clampSize(this.windowSize);
    return cols === this.tab.emulator.cols && rows === this.tab.emulator.rows;
  }

  private readonly handleTabResize = (convertRowOffset: RowOffsetConverter): void => {
    if (!this.hasTabSize()) {
      this.mirror ??= new WindowMirror(this.tab.emulator);
    }
    this.mirror?.recordResize(convertRowOffset);
  };

  /** Mirrors the screen while a phone or another window has set a different size. */
  private readonly updateMirror = (): void => {
    if (!this.hasTabSize()) {
      this.mirror ??= new WindowMirror(this.tab.emulator);
      if (!this.mirrorTimer.isRunning) {
        this.mirrorTimer.startTimer(MIRROR_INTERVAL_MS);
      }
    } else if (this.mirror) {
      const missedLineCount = this.mirror.missedRowCount;
      this.mirror = null;
      this.mirrorTimer.cancelTimer();
      this.writer.redrawWindow({ includesScrollback: false, missedLineCount });
    }
  };
}
