export { clampSize } from './clampSize';
export { Emulator } from './emulator';
export type { TerminalModes } from './modeTracker';
export type { ProgramStatus } from './programReports';
export type { SerializeOptions } from './windowSerializer';
