import { EventEmitter } from 'node:events';

import type { AnswerMessage, InputMessage, TabReport } from '@roamtab/protocol';

import { clampSize, Emulator } from '../emulator';
import type { GridSize, ShellProcess } from '../platform/shell/shellProcess';
import { RequestError } from '../requestError';
import type { Observation } from '../state/stateDetector';
import { TabMonitor } from '../state/tabMonitor';
import { ScreenPublisher } from '../streams';
import { Attention } from './attention';
import { ReportThrottle } from './reportThrottle';
import { sanitizeReport } from './sanitizeReport';
import { isShellReady } from './shellReadiness';
import { SizeArbiter } from './sizeArbiter';
import { TabInput } from './tabInput';
import { TitleTracker } from './title';

export interface TabOptions {
  id: string;
  cwd: string;
  launchCommand: string | null;
  size: GridSize;
}

export interface TabEvents {
  report: [report: TabReport];
  /** The tab waits and the desktop is idle. Follows the prompt's report, once per prompt. */
  attention: [promptId: string];
  closed: [];
}

export interface WindowOptions {
  size: GridSize;
  /** Whole escape sequences, without queries. */
  onOutput(data: string): void;
  onClose(): void;
}

/** A desktop terminal window's connection to a tab. */
export interface TabWindow {
  /** Resolves once the PTY has accepted all of `data`. */
  writeInput(data: string | Uint8Array): Promise<void>;
  setSize(size: GridSize): void;
  dispose(): void;
}

/** A shell with its terminal, shared by any number of windows and phones. */
export class Tab extends EventEmitter<TabEvents> {
  readonly id: string;
  readonly emulator: Emulator;
  readonly publisher: ScreenPublisher;
  private readonly monitor: TabMonitor;
  private readonly input: TabInput;
  private readonly reports: ReportThrottle;
  private readonly attention: Attention;
  private readonly sizes = new SizeArbiter();
  private readonly titles = new TitleTracker();
  private readonly createdAt = new Date();
  private lastActivity = { atMs: -Infinity, time: this.createdAt };
  private cwd: string;
  private pendingCommand: string | null;
  private isClosed = false;

  constructor(
    private readonly shell: ShellProcess,
    private readonly options: TabOptions,
  ) {
    super();
    this.id = options.id;
    this.cwd = options.cwd;
    this.pendingCommand = options.launchCommand;
    const emulator = new Emulator(options.size.cols, options.size.rows);
    const publisher = new ScreenPublisher(emulator);
    const monitor = new TabMonitor(emulator, shell, observation => this.handleCheck(observation));
    this.emulator = emulator;
    this.publisher = publisher;
    this.monitor = monitor;
    this.input = new TabInput({ shell, emulator, monitor, publisher });
    this.reports = new ReportThrottle(this.toReport(), report => this.emit('report', report));
    this.attention = new Attention(
      () => this.sizes.getDesktopActiveMs(),
      promptId => this.emit('attention', promptId),
    );
    // Each attached window is a listener.
    this.setMaxListeners(0);
    emulator.setMaxListeners(0);
    emulator.on('title', title => this.titles.setTitle(title));
    shell.onOutput(data => {
      if (!this.isClosed) {
        monitor.recordOutput();
        emulator.write(data);
      }
    });
    shell.onExit(() => this.dispose());
  }

  /** The current prompt's id, if `attention` was emitted for it. */
  get attentionPromptId(): string | null {
    return this.attention.announcedPromptId;
  }

  toReport(): TabReport {
    const { state, foreground, prompts } = this.monitor;
    const occurrence = prompts.current;
    return sanitizeReport({
      id: this.id,
      title: this.titles.getTitle() || foreground.name,
      programName: foreground.name,
      cwd: this.cwd,
      launchCommand: this.options.launchCommand,
      // Between a `working` status and the next check, the prompt is gone already.
      state: state === 'waiting' && !occurrence ? 'running' : state,
      cols: this.emulator.cols,
      rows: this.emulator.rows,
      createdAt: this.createdAt.toISOString(),
      lastActivityAt: this.lastActivity.time.toISOString(),
      waitingSince: occurrence?.since.toISOString() ?? null,
      prompt: occurrence?.prompt ?? null,
    });
  }

  /** Resolves once the input is queued for the PTY. */
  async writeFromPhone(peerId: number, input: InputMessage): Promise<void> {
    this.input.writeFromPhone(peerId, input, () => {
      this.sizes.takeSizeForPhone(peerId);
      this.applySize();
    });
  }

  /** Rejects with `prompt_changed` unless the option was chosen in the expected prompt. */
  answerPrompt(message: AnswerMessage): Promise<void> {
    return this.input.answerPrompt(message);
  }

  /** Throws `desktop_active` if `shouldTakeSize` is set while the desktop is active. */
  setPhoneSize(peerId: number, size: GridSize, shouldTakeSize = false): void {
    this.sizes.setPhoneSize(peerId, size);
    if (shouldTakeSize) {
      if (this.sizes.getDesktopActiveMs() > 0) {
        throw new RequestError('desktop_active', 'An active desktop window keeps its size.');
      }
      this.sizes.takeSizeForPhone(peerId);
    }
    this.applySize();
  }

  /** The phone no longer shows this tab. */
  removePhone(peerId: number): void {
    this.sizes.removePhone(peerId);
    this.applySize();
  }

  /** The phone's socket has closed. */
  removePeer(peerId: number): void {
    this.input.removePeer(peerId);
    this.removePhone(peerId);
  }

  attachWindow({ size, onOutput, onClose }: WindowOptions): TabWindow {
    const takeSize = (): void => {
      this.sizes.recordWindowInput(window);
      this.applySize();
    };
    const window: TabWindow = {
      writeInput: async data =>
        this.isClosed ? undefined : this.input.writeFromWindow(data, takeSize),
      setSize: newSize => {
        this.sizes.setWindowSize(window, newSize);
        this.applySize();
      },
      dispose: () => {
        this.emulator.off('windowOutput', onOutput);
        this.off('closed', onClose);
        this.sizes.removeWindow(window);
        this.applySize();
        this.attention.scheduleAnnouncement();
      },
    };
    this.sizes.addWindow(window, size);
    this.applySize();
    this.emulator.on('windowOutput', onOutput);
    this.on('closed', onClose);
    return window;
  }

  closeTab(): void {
    this.shell.terminateProcess();
    this.dispose();
  }

  private applySize(): void {
    const size = this.sizes.getSize();
    const { cols, rows } = size ? clampSize(size) : this.emulator;
    if (!this.isClosed && (cols !== this.emulator.cols || rows !== this.emulator.rows)) {
      this.monitor.recordResize();
      this.emulator.resize(cols, rows);
      this.shell.resizePty({ cols, rows });
    }
  }

  private handleCheck(observation: Observation): void {
    const { activityAtMs } = this.monitor;
    if (activityAtMs !== this.lastActivity.atMs) {
      this.lastActivity = { atMs: activityAtMs, time: new Date() };
    }
    this.cwd = this.shell.getDirectory() ?? this.cwd;
    this.titles.recordForeground(observation.foreground.groupId);
    const report = this.toReport();
    this.reports.submitReport(report);
    this.attention.setPromptId(report.prompt?.id ?? null);

    const command = this.pendingCommand;
    if (command !== null && isShellReady(observation, performance.now() - activityAtMs)) {
      this.pendingCommand = null;
      this.input.typeCommand(command);
    }
  }

  private dispose(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    for (const part of [this.monitor, this.input, this.reports, this.attention, this.publisher]) {
      part.dispose();
    }
    this.emit('closed');
    this.emulator.dispose();
  }
}
