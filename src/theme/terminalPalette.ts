import { TEXT_COLORS } from '@roamtab/protocol';

/** The terminal is dark in both themes. This module imports no React Native, so drawing code can use it. */
export const terminalPalette = {
  ...TEXT_COLORS,
  cursor: '#58A6FF',
  selection: '#58A6FF40',
  linkUnderline: '#58A6FFB3',
  scrollIndicator: '#FFFFFF59',
  searchMatch: '#D2992259',
  currentSearchMatch: '#E3B341',
} as const;
