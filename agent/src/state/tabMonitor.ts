import { Timer, type TabState } from '@roamtab/protocol';

import type { Emulator, ProgramStatus } from '../emulator';
import type { Foreground, ProcessProbe } from '../platform/shell/shellProcess';
import { PromptTracker } from '../prompts/promptTracker';
import { readPrompt } from '../prompts/readPrompt';
import type { ScreenPrompt } from '../prompts/screenPrompt';
import { createScreenText, type ScreenText } from '../prompts/screenText';
import { StateDetector, type Observation } from './stateDetector';

/** The screen is read at most this often, however fast it changes. */
const CHECK_DELAY_MS = 100;
/** A program can take over the terminal without any output, so a quiet tab is still polled. */
const MAX_POLL_INTERVAL_MS = 5000;
const MAX_SYNCHRONIZED_OUTPUT_MS = 1000;
const DIALOG_HISTORY_LINE_COUNT = 300;

/** Keeps a tab's state and prompt current. */
export class TabMonitor {
  readonly prompts = new PromptTracker();
  state: TabState;
  foreground: Foreground = { groupId: 0, name: '', isShell: true };
  private readonly detector = new StateDetector(() => this.probe.isForegroundBusy?.() ?? false);
  private readonly checkTimer = new Timer(() => this.handleTimer());
  private lastObservation: Pick<Observation, 'text' | 'reading'> | null = null;
  /** When the first event since the last check happened. */
  private pendingSinceMs: number | null = null;
  private eventAtMs = performance.now();
  /**
   * True from input until the next output. A stalled program, such as one behind a slow ssh link,
   * still shows its menu, and a second Enter would answer the prompt after it.
   */
  private mayHaveUnreadInput = false;

  constructor(
    private readonly emulator: Emulator,
    private readonly probe: ProcessProbe,
    private readonly onChecked: (observation: Observation) => void,
  ) {
    this.foreground = this.readForeground();
    this.state = this.foreground.isShell ? 'exited' : 'running';
    emulator.on('change', () => this.scheduleCheck());
    emulator.on('status', status => this.recordStatus(status));
    this.scheduleCheck();
  }

  get activityAtMs(): number {
    return this.detector.activityAtMs;
  }

  get isResizing(): boolean {
    return this.detector.isResizing;
  }

  recordOutput(): void {
    this.mayHaveUnreadInput = false;
  }

  recordInput(): void {
    this.mayHaveUnreadInput = true;
    this.detector.recordInput();
    this.prompts.clearOccurrence();
    if (this.state === 'waiting') {
      this.checkState();
    }
    this.scheduleCheck();
  }

  recordResize(): void {
    this.detector.recordResize();
    this.prompts.recordResize();
  }

  readForeground(): Foreground {
    return this.probe.getForeground() ?? this.foreground;
  }

  readScreenText(): ScreenText {
    const screen = this.emulator.getScreen();
    return createScreenText(screen, () => {
      const startIndex = screen.historyEndIndex - DIALOG_HISTORY_LINE_COUNT;
      return this.emulator.getHistoryPage(startIndex, DIALOG_HISTORY_LINE_COUNT).rows;
    });
  }

  /** The prompt with this id, if the screen shows it right now and it has options. */
  findOpenPrompt(promptId: string): ScreenPrompt | null {
    this.checkState();
    const occurrence = this.prompts.current;
    return occurrence?.prompt.id === promptId && !this.isResizing ? occurrence.reading : null;
  }

  dispose(): void {
    this.checkTimer.cancelTimer();
  }

  private checkState(): void {
    const previousGroupId = this.foreground.groupId;
    this.foreground = this.readForeground();
    const observation = { ...this.readScreen(), foreground: this.foreground };
    this.state = this.detector.detectState(observation);
    if (this.state !== 'waiting' || this.foreground.groupId !== previousGroupId) {
      this.prompts.clearOccurrence();
    }
    if (this.state === 'waiting') {
      const { isBlocked, isResizing } = this.detector;
      const reading = this.mayHaveUnreadInput ? null : observation.reading;
      this.prompts.updateOccurrence({ text: observation.text, reading, isBlocked, isResizing });
    }
    this.pendingSinceMs = null;
    const quietMs = performance.now() - this.eventAtMs;
    const pollDelayMs = Math.min(Math.max(quietMs / 2, CHECK_DELAY_MS), MAX_POLL_INTERVAL_MS);
    this.checkTimer.startTimer(
      Math.ceil(Math.min(pollDelayMs, this.detector.getTimeToDeadlineMs())),
    );
    this.onChecked(observation);
  }

  private readScreen(): Pick<Observation, 'text' | 'reading'> {
    if (this.lastObservation?.text.screen !== this.emulator.getScreen()) {
      const text = this.readScreenText();
      this.lastObservation = { text, reading: readPrompt(text) };
    }
    return this.lastObservation;
  }

  private recordStatus(status: ProgramStatus): void {
    this.detector.recordStatus(status, this.readForeground().groupId);
    if (status === 'working') {
      // The next prompt may arrive before the next check, with the same text.
      this.prompts.clearOccurrence();
    }
  }

  private scheduleCheck(): void {
    this.eventAtMs = performance.now();
    if (this.pendingSinceMs === null) {
      this.pendingSinceMs = this.eventAtMs;
      this.checkTimer.startTimer(CHECK_DELAY_MS);
    }
  }

  private handleTimer(): void {
    const pendingMs = performance.now() - (this.pendingSinceMs ?? -Infinity);
    const isHalfDrawn = this.emulator.getModes().isSynchronizedOutput;
    if (isHalfDrawn && pendingMs < MAX_SYNCHRONIZED_OUTPUT_MS) {
      this.checkTimer.startTimer(CHECK_DELAY_MS / 4);
    } else {
      this.checkState();
    }
  }
}
