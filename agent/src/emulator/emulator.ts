import { EventEmitter } from 'node:events';
import type { HistoryPage, Screen } from '@roamtab/protocol';
import type { Terminal } from '@xterm/headless';
import type { GridSize } from '../platform/shell/shellProcess';
import { clampSize } from './clampSize';
import { createTerminal } from './createTerminal';
import { ModeTracker, type TerminalModes } from './modeTracker';
import { observeProgramReports, type ProgramStatus } from './programReports';
import { removeQueries, SequenceAligner } from './queryFilter';
import { QueryResponder, type TerminalColors } from './queryResponder';
import { resizeTerminal, type RowOffsetConverter } from './resizeTerminal';
import { ScreenReader } from './screenReader';
import { ViewportSerializer } from './viewportSerializer';
import { type SerializeOptions, WindowSerializer } from './windowSerializer';
import { XtermInternals } from './xtermInternals';

/** Format characters, such as the byte order mark, that programs count as no column and xterm as one. */
const ZERO_WIDTH_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const TITLE_STACK_PATTERN = /\x1b\[(22|23)(?:;[\d;]*)?t/g;

/** All events are emitted synchronously, during `write` or `resize`. */
export interface EmulatorEvents {
  /** The screen or the modes may have changed. */
  change: [];
  /** Precedes `change`. */
  resize: [convertRowOffset: RowOffsetConverter];
  /** The replies to the queries of one write, in order. Write them to the PTY. */
  reply: [data: string];
  /** The output for attached windows: whole escape sequences, without queries. */
  windowOutput: [data: string];
  title: [title: string];
  /** OSC 7501. */
  status: [status: ProgramStatus];
}

/**
 * The terminal of one tab. It parses synchronously, so it has no backlog: the PTY is read no faster
 * than it is parsed, and the kernel blocks a program that writes faster.
 */
export class Emulator extends EventEmitter<EmulatorEvents> {
  private readonly terminal: Terminal;
  private readonly internals: XtermInternals;
  private readonly modeTracker: ModeTracker;
  private readonly queryResponder: QueryResponder;
  private readonly screenReader: ScreenReader;
  private readonly windowSerializer: WindowSerializer;
  private readonly viewportSerializer: ViewportSerializer;
  private readonly sequenceAligner = new SequenceAligner();
  private pendingReplies = '';
  /** Emitted after parsing, so that a listener sees a consistent terminal and its errors propagate. */
  private readonly pendingReports: (() => void)[] = [];
  private title = '';

  constructor(cols: number, rows: number) {
    super();
    const size = clampSize({ cols, rows });
    this.terminal = createTerminal(size.cols, size.rows);
    this.internals = new XtermInternals(this.terminal);
    this.modeTracker = new ModeTracker(this.terminal, this.internals);
    this.screenReader = new ScreenReader(this.terminal, this.internals);
    this.windowSerializer = new WindowSerializer(this.terminal, this.internals, this.modeTracker);
    this.viewportSerializer = new ViewportSerializer(this.terminal, this.internals);
    this.queryResponder = new QueryResponder(this.terminal, this.modeTracker, reply => {
      this.pendingReplies += reply;
    });
    observeProgramReports(this.terminal, {
      onTitle: title => {
        this.title = title;
        this.pendingReports.push(() => this.emit('title', title));
      },
      onStatus: status => this.pendingReports.push(() => this.emit('status', status)),
    });
  }

  get cols(): number {
    return this.terminal.cols;
  }

  get rows(): number {
    return this.terminal.rows;
  }

  write(output: string): void {
    this.internals.parseOutput(output.replace(ZERO_WIDTH_PATTERN, ''));
    this.screenReader.markStale();

    const alignedOutput = this.sequenceAligner.alignChunk(output);
    const windowOutput = this.listenerCount('windowOutput') > 0 && removeQueries(alignedOutput);
    if (windowOutput) {
      this.emit('windowOutput', this.replaceTitleStackUse(windowOutput));
    }
    const replies = this.pendingReplies;
    this.pendingReplies = '';
    if (replies) {
      this.emit('reply', replies);
    }
    this.pendingReports.splice(0).forEach(emitReport => emitReport());
    this.emit('change');
  }

  /** The size is clamped to the protocol's limits: give the PTY the resulting `cols` and `rows`. */
  resize(cols: number, rows: number): void {
    const convertRowOffset = resizeTerminal(this.terminal, clampSize({ cols, rows }));
    this.screenReader.markStale();
    this.emit('resize', convertRowOffset);
    this.emit('change');
  }

  /** Returns the same object until the screen changes. Unchanged rows keep their identity. */
  getScreen(): Screen {
    return this.screenReader.getScreen();
  }

  /** Returns the part of the requested lines that the normal screen's scrollback holds. */
  getHistoryPage(startIndex: number, lineCount: number): HistoryPage {
    return this.screenReader.getHistoryPage(startIndex, lineCount);
  }

  getModes(): TerminalModes {
    return this.modeTracker.getModes();
  }

  /** Sets the colours that OSC 10 and 11 report, such as those of an attached window. */
  setColors(colors: TerminalColors): void {
    this.queryResponder.colors = colors;
  }

  /**
   * Returns the output that restores text, links, cursor, modes and title in a window of this size.
   * `windowOutput` continues from exactly this state. Omit the scrollback to redraw a window.
   */
  serializeForWindow(options: SerializeOptions): string {
    return this.windowSerializer.serializeState(options) + (this.title && this.serializeTitle());
  }

  /** Returns the output that shows the title and as much of the screen as fits `windowSize`. */
  serializeViewport(windowSize: GridSize, scrollbackLineCount: number): string {
    const viewport = this.viewportSerializer.serializeViewport(windowSize, scrollbackLineCount);
    return viewport + (this.title && this.serializeTitle());
  }

  /** Returns the output that makes a window in its default modes encode input as this terminal does. */
  serializeInputModes(): string {
    return `${this.windowSerializer.serializeInputModes()}\x1b[=${this.getModes().kittyFlags}u`;
  }

  dispose(): void {
    this.removeAllListeners();
    this.terminal.dispose();
  }

  private serializeTitle(): string {
    return `\x1b]2;${this.title}\x1b\\`;
  }

  /**
   * A window's title stack holds its own title. A program that was running at the attach or the
   * detach would pop that entry, or push another over it.
   */
  private replaceTitleStackUse(output: string): string {
    return output.replace(TITLE_STACK_PATTERN, (_sequence, operation) =>
      operation === '23' ? this.serializeTitle() : '',
    );
  }
}
