import { RequestError } from '../requestError';
import { readPrompt } from './readPrompt';
import {
  getPromptKey,
  isSamePromptAtAnotherSize,
  type ScreenPrompt,
  type Selection,
} from './screenPrompt';
import type { ScreenText } from './screenText';

const POLL_INTERVAL_MS = 20;
const REDRAW_TIMEOUT_MS = 2000;
/** The time that a program which takes a single key gets to move on. */
const KEY_SETTLE_MS = 300;

const ARROW_KEYS = {
  vertical: { previous: 'up', next: 'down' },
  horizontal: { previous: 'left', next: 'right' },
};

/** The tab that an answer is written to. */
export interface AnswerTarget {
  /** Null if anyone has typed or scrolled, or another program took over, since the answer began. */
  readScreen(): ScreenText | null;
  /** True if the PTY was resized during the answer. */
  wasResized(): boolean;
  readIsCanonical(): Promise<boolean | null>;
  writeKey(name: string): void;
  writeText(text: string): void;
}

export function createPromptChangedError(): RequestError {
  return new RequestError('prompt_changed', 'This question has changed or was already answered.');
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Polls until `read` returns a value, and returns null after the timeout. */
export async function waitForRedraw<Value>(read: () => Value | null): Promise<Value | null> {
  const deadlineMs = performance.now() + REDRAW_TIMEOUT_MS;
  let value = read();
  while (value === null && performance.now() < deadlineMs) {
    await waitForDuration(POLL_INTERVAL_MS);
    value = read();
  }
  return value;
}

/** The selection on the screen, or null while the screen does not show `prompt`. */
function readSelection(target: AnswerTarget, prompt: ScreenPrompt): Selection | null {
  const text = target.readScreen();
  const reading = text && readPrompt(text);
  if (reading?.control.kind !== 'selection') {
    return null;
  }
  const isSame = target.wasResized()
    ? isSamePromptAtAnotherSize(prompt, reading)
    : getPromptKey(prompt) === getPromptKey(reading);
  return isSame ? reading.control : null;
}

/** Never types an option's digit: it may confirm by itself, and Enter would answer what follows. */
async function selectOption(
  target: AnswerTarget,
  prompt: ScreenPrompt,
  optionIndex: number,
): Promise<void> {
  let selection = readSelection(target, prompt);
  while (selection && selection.selectedIndex !== optionIndex) {
    const step = Math.sign(optionIndex - selection.selectedIndex);
    const expectedIndex = selection.selectedIndex + step;
    const keys = ARROW_KEYS[selection.axis];
    target.writeKey(step < 0 ? keys.previous : keys.next);
    selection = await waitForRedraw(() => {
      const current = readSelection(target, prompt);
      return current?.selectedIndex === expectedIndex ? current : null;
    });
  }
  if (!selection) {
    throw createPromptChangedError();
  }
  target.writeKey('enter');
}

/**
 * A program that takes a single key acts on the reply at once, and Enter would answer its next
 * question. So Enter follows only while the same line is still being edited.
 */
async function typeReply(target: AnswerTarget, prompt: ScreenPrompt, reply: string): Promise<void> {
  const isCanonical = await target.readIsCanonical();
  const before = target.readScreen();
  const reading = before && readPrompt(before);
  if (
    !before ||
    reading?.rowIndex !== prompt.rowIndex ||
    getPromptKey(reading) !== getPromptKey(prompt)
  ) {
    throw createPromptChangedError();
  }
  if (isCanonical) {
    // The program sees nothing of the line before its Enter.
    target.writeText(`${reply}\r`);
    return;
  }
  const isEditing = (text: ScreenText | null): boolean =>
    text?.lines[text.cursorLineIndex]?.rowIndex === prompt.rowIndex &&
    text.textBeforeCursor === before.textBeforeCursor + reply;

  target.writeText(reply);
  await waitForRedraw(
    () => target.readScreen()?.textBeforeCursor !== before.textBeforeCursor || null,
  );
  await waitForDuration(KEY_SETTLE_MS);
  if ((await target.readIsCanonical()) === isCanonical && isEditing(target.readScreen())) {
    target.writeKey('enter');
  }
}

/** Chooses an option. Each write follows a check that the screen still shows `prompt`. */
export function writeAnswer(
  target: AnswerTarget,
  prompt: ScreenPrompt,
  optionIndex: number,
): Promise<void> {
  return prompt.control.kind === 'selection'
    ? selectOption(target, prompt, optionIndex)
    : typeReply(target, prompt, prompt.control.replies[optionIndex] ?? '');
}
