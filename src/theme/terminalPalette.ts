/** The terminal is dark in both themes. This module imports nothing, so drawing code can use it. */
export const terminalPalette = {
  background: '#0D1117',
  foreground: '#E6EDF3',
  cursor: '#58A6FF',
  selection: '#58A6FF40',
  searchMatch: '#D2992259',
  currentSearchMatch: '#E3B341A6',
  /** Black, red, green, yellow, blue, magenta, cyan and white, then their bright variants. */
  ansi: [
    '#484F58',
    '#FF7B72',
    '#3FB950',
    '#D29922',
    '#58A6FF',
    '#BC8CFF',
    '#39C5CF',
    '#B1BAC4',
    '#6E7681',
    '#FFA198',
    '#56D364',
    '#E3B341',
    '#79C0FF',
    '#D2A8FF',
    '#56D4DD',
    '#F0F6FC',
  ],
} as const;
