import type { SkRect } from '@shopify/react-native-skia';

import { createRect, type CellBox, type CellShape } from './cellShape';

type Eighths = [left: number, top: number, right: number, bottom: number];

const LOWER_BLOCKS = '▁▂▃▄▅▆▇█';
const LEFT_BLOCKS = '▏▎▍▌▋▊▉';
const SHADES = '░▒▓';
const OTHER_BLOCKS: Record<string, Eighths> = {
  '▀': [0, 0, 8, 4],
  '▐': [4, 0, 8, 8],
  '▔': [0, 0, 8, 1],
  '▕': [7, 0, 8, 8],
};

/** A character's index is its bit set of `QUADRANTS`. */
const QUADRANT_BLOCKS = ' ▘▝▀▖▌▞▛▗▚▐▜▄▙▟█';
const QUADRANTS: Eighths[] = [
  [0, 0, 4, 4],
  [4, 0, 8, 4],
  [0, 4, 4, 8],
  [4, 4, 8, 8],
];

const BRAILLE_START = 0x2800;
const BRAILLE_END = 0x2900;
/** Column and row of each dot, in the order of the code point's bits. */
const BRAILLE_DOTS = ['00', '01', '02', '10', '11', '12', '03', '13'];

function getBlockEighths(character: string): Eighths[] {
  if (LOWER_BLOCKS.includes(character)) {
    return [[0, 7 - LOWER_BLOCKS.indexOf(character), 8, 8]];
  }
  if (LEFT_BLOCKS.includes(character)) {
    return [[0, 0, LEFT_BLOCKS.indexOf(character) + 1, 8]];
  }
  const otherBlock = OTHER_BLOCKS[character];
  const bits = Math.max(0, QUADRANT_BLOCKS.indexOf(character));
  return otherBlock ? [otherBlock] : QUADRANTS.filter((_, bit) => bits & (1 << bit));
}

function scaleEighths([left, top, right, bottom]: Eighths, { width, height }: CellBox): SkRect {
  const convertToPixels = (eighths: number, length: number): number =>
    Math.round((eighths * length) / 8);
  return createRect(
    convertToPixels(left, width),
    convertToPixels(top, height),
    convertToPixels(right, width),
    convertToPixels(bottom, height),
  );
}

export function getBlockShape(character: string, box: CellBox): CellShape | null {
  if (SHADES.includes(character)) {
    const opacity = (SHADES.indexOf(character) + 1) / 4;
    return { rects: [createRect(0, 0, box.width, box.height)], opacity };
  }
  const rects = getBlockEighths(character).map(eighths => scaleEighths(eighths, box));
  return rects.length > 0 ? { rects } : null;
}

/** Spinners and graphs need each dot in a fixed position, which fitting a glyph's ink would lose. */
export function getBrailleShape(character: string, { width, height }: CellBox): CellShape | null {
  const codePoint = character.charCodeAt(0);
  if (codePoint < BRAILLE_START || codePoint >= BRAILLE_END) {
    return null;
  }
  const radius = width / 7;
  const circles = BRAILLE_DOTS.filter((_, bit) => codePoint & (1 << bit)).map(([col, row]) => {
    const x = ((Number(col) + 0.5) * width) / 2;
    const y = ((Number(row) + 1) * height) / 5;
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  });
  return { filledPath: circles.join('') };
}
