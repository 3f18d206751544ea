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
  clear(): void {
    this.occurrence = null;
  }

  recordResize(): void {
    this.wasResized = true;
  }

  update({ text, reading, isBlocked, isResizing }: WaitingScreen): void {
    const previous = this.occurrence;
    const isSame = previous !== null && this.isSameOccurrence(previous, reading);
    this.wasResized = isResizing;
    if (previous && isResizing && !isSame) {
      // The screen may be half drawn. Answers are checked against the screen, not against this.
      return;
    }
    const { question, contextLines } = reading ?? readLastLines(text);
    const { id, since } = isSame
      ? { id: previous.prompt.id, since: previous.since }
      : { id: randomUUID(), since: new Date() };
    const options = reading?.options ?? [];
    const isQuestion = isBlocked || question !== '';
    this.occurrence = {
      prompt: { id, isQuestion, question, contextLines, options },
      reading,
      since,
    };
  }

  /** True if `reading` shows the current occurrence. */
  isCurrent(reading: ScreenPrompt | null): boolean {
    return this.occurrence !== null && this.isSameOccurrence(this.occurrence, reading);
  }

  private isSameOccurrence(occurrence: Occurrence, reading: ScreenPrompt | null): boolean {
    const previous = occurrence.reading;
    if (!previous) {
      // An id without options was never answerable, so a menu can safely inherit it.
      const isJustDrawn = Date.now() - occurrence.since.getTime() < MAX_DRAW_DELAY_MS;
      return !reading || isJustDrawn || this.wasResized;
    }
    if (!reading) {
      return false;
    }
    return this.wasResized
      ? isSamePromptAtAnotherSize(previous, reading)
      : previous.rowIndex === reading.rowIndex && getPromptKey(previous) === getPromptKey(reading);
  }
}
