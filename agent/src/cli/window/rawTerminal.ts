import { constants } from 'node:os';

import { WINDOW_RESET_SEQUENCE } from '../../emulator/windowReset';
import { enterRawMode, leaveRawMode } from '../../platform/rawMode';

const PUSH_TITLE = '\x1b[22;0t';
const POP_TITLE = '\x1b[23;0t';
const EXIT_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGQUIT', 'SIGTERM'] as const;

function restoreTerminal(): void {
  process.stdout.write(WINDOW_RESET_SEQUENCE + POP_TITLE);
  leaveRawMode();
}

function exitOnSignal(signal: NodeJS.Signals): void {
  process.exit(128 + constants.signals[signal]);
}

/** Hands the terminal to a tab during `action`, and restores it however that or the process ends. */
export async function withRawTerminal<Result>(action: () => Promise<Result>): Promise<Result> {
  process.on('exit', restoreTerminal);
  EXIT_SIGNALS.forEach(signal => process.on(signal, exitOnSignal));
  enterRawMode();
  process.stdout.write(PUSH_TITLE);
  try {
    return await action();
  } finally {
    process.off('exit', restoreTerminal);
    EXIT_SIGNALS.forEach(signal => process.off(signal, exitOnSignal));
    restoreTerminal();
  }
}
