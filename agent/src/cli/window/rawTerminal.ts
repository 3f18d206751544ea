import { constants } from 'node:os';

import { WINDOW_RESET_SEQUENCE } from '../../emulator/windowReset';

const PUSH_TITLE = '\x1b[22;0t';
const POP_TITLE = '\x1b[23;0t';
/** The cursor is wherever the tab's program left it, possibly with text below. */
const START_NEW_LINE = '\r\n\x1b[J';
const EXIT_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGQUIT', 'SIGTERM'] as const;

function restoreTerminal(): void {
  process.stdout.write(WINDOW_RESET_SEQUENCE + POP_TITLE + START_NEW_LINE);
  process.stdin.setRawMode(false);
}

function exitOnSignal(signal: NodeJS.Signals): void {
  process.exit(128 + constants.signals[signal]);
}

/**
 * Keeps the terminal in raw mode during `action`, and restores it however that or the process ends.
 * Raw mode spans the menu too: outside it, a repeated Ctrl+\ would raise SIGQUIT.
 */
export async function withRawTerminal<Result>(action: () => Promise<Result>): Promise<Result> {
  process.on('exit', restoreTerminal);
  EXIT_SIGNALS.forEach(signal => process.on(signal, exitOnSignal));
  // A closed window does not always send SIGHUP.
  process.stdin.on('end', () => exitOnSignal('SIGHUP')).on('error', () => exitOnSignal('SIGHUP'));
  process.stdin.setRawMode(true);
  process.stdout.write(PUSH_TITLE);
  try {
    return await action();
  } finally {
    process.off('exit', restoreTerminal);
    EXIT_SIGNALS.forEach(signal => process.off(signal, exitOnSignal));
    restoreTerminal();
  }
}
