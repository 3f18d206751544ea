export { type Colors, getTint, type Tone } from './colors';
export * from './metrics';
export * from './terminalPalette';
export * from './theme';
export * from './typography';
export * from './terminalSizes';
