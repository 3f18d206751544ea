import type { Observation } from '../state/stateDetector';

const PROMPT_QUIET_MS = 200;
/** For a shell without bracketed paste whose prompt ends in no usual symbol. */
const FALLBACK_QUIET_MS = 10_000;

/**
 * True once a launch command can be typed. Typed earlier, it could be consumed by a program that
 * the profile runs, or answer one of the profile's questions.
 */
export function isShellReady({ text, reading, foreground }: Observation, quietMs: number): boolean {
  if (reading) {
    return false;
  }
  // bash 5.1, zsh and fish turn bracketed paste on exactly when their line editor starts.
  if (text.screen.isBracketedPaste) {
    return true;
  }
  if (!foreground.isShell || /[?:] ?$/.test(text.textBeforeCursor)) {
    return false;
  }
  const isUsualPrompt = /[$#%>❯] ?$/.test(text.textBeforeCursor);
  return quietMs >= (isUsualPrompt ? PROMPT_QUIET_MS : FALLBACK_QUIET_MS);
}
