import { randomUUID } from 'node:crypto';

import type { Prompt } from '@roamtab/protocol';

import { readLastLines } from './lastLines';
import { getPromptKey, isSamePromptAtAnotherSize, type ScreenPrompt } from './screenPrompt';
import type { ScreenText } from './screenText';

/** A program may report that it waits just before it draws its menu. */
const MAX_DRAW_DELAY_MS = 1000;

/** One time that a tab waits for one thing. */
export interface Occurrence {
  prompt: Prompt;
  /** Null if the options could not be read. */
  reading: ScreenPrompt | null;
  since: Date;
  historyEpoch: number;
}

export interface WaitingScreen {
  text: ScreenText;
  reading: ScreenPrompt | null;
  /** True if the program reported that it is blocked on the user. */
  isBlocked: boolean;
  /** True while the program may still be redrawing after a resize. */
  isResizing: boolean;
}

/** Gives each occurrence of a prompt an id of its own, even if its text repeats an earlier one. */
export class PromptTracker {
  private occurrence: Occurrence | null = null;
  private wasResized = false;

  get current(): Occurrence | null {
    return this.occurrence;
  }

  /** The current id is never valid again. */
  clearOccurrence(): void {
    this.occurrence = null;
  }

  recordResize(): void {
    this.wasResized = true;
  }

  updateOccurrence({ text, reading, isBlocked, isResizing }: WaitingScreen): void {
    const previous = this.occurrence;
    if (previous && isResizing) {
      // The screen may be half drawn.
      return;
    }
    const { historyEpoch } = text.screen;
    const isSame = previous !== null && this.isSameOccurrence(previous, reading, historyEpoch);
    this.wasResized = isResizing;
    const { question, contextLines } = reading ?? readLastLines(text, isBlocked);
    const { id, since } = isSame
      ? { id: previous.prompt.id, since: previous.since }
      : { id: randomUUID(), since: new Date() };
    const options = reading?.options ?? [];
    const isQuestion = isBlocked || question !== '';
    this.occurrence = {
      prompt: { id, isQuestion, question, contextLines, options },
      reading,
      since,
      historyEpoch,
    };
  }

  private isSameOccurrence(
    occurrence: Occurrence,
    reading: ScreenPrompt | null,
    historyEpoch: number,
  ): boolean {
    const previous = occurrence.reading;
    if (!previous) {
      // An id without options was never answerable, so a menu can safely inherit it.
      const isJustDrawn = Date.now() - occurrence.since.getTime() < MAX_DRAW_DELAY_MS;
      return !reading || isJustDrawn || this.wasResized;
    }
    if (!reading) {
      return false;
    }
    if (this.wasResized) {
      return isSamePromptAtAnotherSize(previous, reading);
    }
    // A program that repaints everything starts a new epoch, in which rows have other indexes.
    const hasMoved =
      historyEpoch === occurrence.historyEpoch && previous.rowIndex !== reading.rowIndex;
    return !hasMoved && getPromptKey(previous) === getPromptKey(reading);
  }
}
