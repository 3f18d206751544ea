/** The app draws cells in these colours, and the agent reports them to a program that asks. */
export const TEXT_COLORS = {
  background: '#0D1117',
  foreground: '#E6EDF3',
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

const CUBE_START_INDEX = 16;
const GRAY_START_INDEX = 232;
const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];

export function parseHexColor(color: string): number {
  return parseInt(color.slice(1, 7), 16);
}

export function packRgb(red: number, green: number, blue: number): number {
  return (red << 16) | (green << 8) | blue;
}

/** The colour of one of the 256 palette indexes, as 0xRRGGBB. */
export function getPaletteColor(index: number): number {
  if (index < CUBE_START_INDEX) {
    return parseHexColor(TEXT_COLORS.ansi[index]!);
  }
  if (index >= GRAY_START_INDEX) {
    const level = 8 + 10 * (index - GRAY_START_INDEX);
    return packRgb(level, level, level);
  }
  const getLevel = (stride: number): number =>
    CUBE_LEVELS[Math.floor((index - CUBE_START_INDEX) / stride) % 6]!;
  return packRgb(getLevel(36), getLevel(6), getLevel(1));
}
