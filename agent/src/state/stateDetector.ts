import type { TabState } from '@roamtab/protocol';

import type { ProgramStatus } from '../emulator';
import type { Foreground } from '../platform/shell/shellProcess';
import { getPromptKey, type ScreenPrompt } from '../prompts/screenPrompt';
import type { ScreenText } from '../prompts/screenText';
import { isWaitingScreen } from './screenRules';

/** How long input keeps a tab running, and how long a screen must be unchanged. */
const QUIET_MS = 2000;
/** Changes this soon after a resize are taken to be the program's redraw. */
const RESIZE_GRACE_MS = 1000;

export interface Observation {
  text: ScreenText;
  reading: ScreenPrompt | null;
  foreground: Foreground;
}

/** Decides a tab's state by the rules of docs/tab-state.md. */
export class StateDetector {
  private status: { name: ProgramStatus; groupId: number } | null = null;
  private isInputAfterStatus = false;
  private inputAtMs = -Infinity;
  private resizedAtMs = -Infinity;
  private changedAtMs = -Infinity;
  private contentKey = '';
  private groupId: number | null = null;
  private isScreenWaiting = false;
  private doesShellUseBracketedPaste = false;
  /** True once the screen has been taken for a prompt, until it changes. */
  private isWaitConfirmed = false;

  constructor(private readonly isForegroundBusy: () => boolean) {}

  get isBlocked(): boolean {
    return this.status?.name === 'blocked';
  }

  get isResizing(): boolean {
    return performance.now() - this.resizedAtMs < RESIZE_GRACE_MS;
  }

  /** The `performance.now()` of the last input or change of text. */
  get activityAtMs(): number {
    return Math.max(this.inputAtMs, this.changedAtMs);
  }

  recordInput(): void {
    this.inputAtMs = performance.now();
    this.isInputAfterStatus = true;
  }

  recordResize(): void {
    this.resizedAtMs = performance.now();
  }

  /** `name` is the `state` of an OSC 7501 report from the process group `groupId`. */
  recordStatus(name: ProgramStatus, groupId: number): void {
    if (name === 'clear') {
      this.status = null;
    } else {
      this.status = { name, groupId };
      this.isInputAfterStatus = false;
    }
  }

  /** The time until the state can change without any event; Infinity if it cannot. */
  getTimeToDeadlineMs(): number {
    const deadlinesMs = [
      this.inputAtMs + QUIET_MS,
      this.changedAtMs + QUIET_MS,
      this.resizedAtMs + RESIZE_GRACE_MS,
    ];
    const nowMs = performance.now();
    return Math.min(...deadlinesMs.filter(timeMs => timeMs > nowMs)) - nowMs;
  }

  detectState(observation: Observation): TabState {
    this.trackChanges(observation);
    const nowMs = performance.now();
    const hasRecentInput = this.isInputAfterStatus && nowMs - this.inputAtMs < QUIET_MS;
    const isQuiet = !hasRecentInput && nowMs - this.changedAtMs >= QUIET_MS;
    if (this.status && !hasRecentInput) {
      return this.status.name === 'working' ? 'running' : 'waiting';
    }
    // `Compiling: ` looks like a prompt. A program that waits may still wake up now and then.
    this.isWaitConfirmed =
      isQuiet && this.isScreenWaiting && (this.isWaitConfirmed || !this.isForegroundBusy());
    if (this.isWaitConfirmed) {
      return 'waiting';
    }
    return observation.foreground.isShell ? 'exited' : 'running';
  }

  private trackChanges({ text, reading, foreground }: Observation): void {
    if (foreground.isShell || foreground.groupId !== this.status?.groupId) {
      this.status = null;
    }
    // A clock or a blinking symbol beside a menu does not make the menu any less open.
    const contentKey = reading
      ? getPromptKey(reading)
      : text.lines.map(line => line.text).join('\n');
    const isRedraw = this.isResizing && foreground.groupId === this.groupId;
    if (!isRedraw && (contentKey !== this.contentKey || foreground.groupId !== this.groupId)) {
      this.changedAtMs = performance.now();
    }
    this.contentKey = contentKey;
    this.groupId = foreground.groupId;
    this.doesShellUseBracketedPaste ||= foreground.isShell && text.screen.isBracketedPaste;
    if (!isRedraw) {
      this.isScreenWaiting = foreground.isShell
        ? this.isShellAsking(text, reading)
        : reading !== null || isWaitingScreen(text);
    }
  }

  /** True for a question from `read` or `select`, as opposed to the shell's own prompt. */
  private isShellAsking(text: ScreenText, reading: ScreenPrompt | null): boolean {
    if (text.screen.isBracketedPaste) {
      return false;
    }
    // Without bracketed paste, only a question with known replies differs from a command line.
    const isOpenQuestion = this.doesShellUseBracketedPaste && /[?:] $/.test(text.textBeforeCursor);
    return isOpenQuestion || reading?.control.kind === 'typed';
  }
}
