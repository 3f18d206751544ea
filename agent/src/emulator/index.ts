export { Emulator } from './emulator';
export type { TerminalModes } from './modeTracker';
export type { ProgramStatus } from './programReports';
export type { TerminalColors } from './queryResponder';
export { WINDOW_RESET_SEQUENCE } from './windowReset';
export type { SerializeOptions } from './windowSerializer';
