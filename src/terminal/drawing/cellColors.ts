import {
  Attribute,
  DEFAULT_COLOR,
  getPaletteColor,
  packRgb,
  parseHexColor,
  RGB_COLOR_OFFSET,
  type CellStyle,
} from '@roamtab/protocol';

import { terminalPalette } from '../../theme/terminalPalette';

const DIM_OPACITY = 0.6;

/** Colours are 0xRRGGBB. */
export interface CellColors {
  readonly foreground: number;
  /** Null where the terminal's own background shows. */
  readonly background: number | null;
}

const PALETTE = Array.from({ length: RGB_COLOR_OFFSET }, (_, index) => getPaletteColor(index));
const DEFAULT_FOREGROUND = parseHexColor(terminalPalette.foreground);
const DEFAULT_BACKGROUND = parseHexColor(terminalPalette.background);

function resolveColor(color: number, defaultColor: number): number {
  return color === DEFAULT_COLOR ? defaultColor : (PALETTE[color] ?? color - RGB_COLOR_OFFSET);
}

function blendColors(top: number, bottom: number, opacity: number): number {
  const blendChannel = (shift: number): number =>
    Math.round(((top >> shift) & 0xff) * opacity + ((bottom >> shift) & 0xff) * (1 - opacity));
  return packRgb(blendChannel(16), blendChannel(8), blendChannel(0));
}

export function getCellColors(style: CellStyle): CellColors {
  let foreground = resolveColor(style.foreground, DEFAULT_FOREGROUND);
  let background = resolveColor(style.background, DEFAULT_BACKGROUND);
  if (style.attributes & Attribute.inverse) {
    [foreground, background] = [background, foreground];
  }
  if (foreground === PALETTE[0] && background !== DEFAULT_BACKGROUND && background !== foreground) {
    // ANSI black is a grey that shows on the terminal's background, but is faint on a colour.
    foreground = DEFAULT_BACKGROUND;
  }
  if (style.attributes & Attribute.dim) {
    // An opaque blend keeps the overlapping strokes of a box character even.
    foreground = blendColors(foreground, background, DIM_OPACITY);
  }
  return { foreground, background: background === DEFAULT_BACKGROUND ? null : background };
}

export function toSkiaColor(rgb: number): Float32Array {
  return new Float32Array([(rgb >> 16) / 255, ((rgb >> 8) & 0xff) / 255, (rgb & 0xff) / 255, 1]);
}
