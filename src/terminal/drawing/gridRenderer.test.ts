import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { emulateBuffer } from '../../../test/support/FakeScreenSource';
import { readTerminalFontUris } from '../../../test/support/terminalFonts';
import { terminalPalette } from '../../theme/terminalPalette';
import { getCellMetrics, getColX } from '../layout/cellMetrics';
import { DisplayLayout } from '../layout/displayLayout';
import { GridRenderer } from './gridRenderer';
import { loadTypefaces } from './typefaces';

const { background, foreground, cursor, ansi } = terminalPalette;
const COLS = 12;
const ROW_COUNT = 3;

let typefaces;
beforeAll(async () => {
  typefaces = await loadTypefaces(Skia, readTerminalFontUris({ includesFallbacks: true }));
});

/** Rasterizes the first rows of `output`. Colours are #RRGGBB and coordinates are device pixels. */
function renderOutput(output, { fontSize = 14, pixelRatio = 3, highlights = [] } = {}) {
  const metrics = getCellMetrics(fontSize, pixelRatio);
  const getX = col => Math.round(getColX(col, metrics) * pixelRatio);
  const cellHeight = Math.round(metrics.height * pixelRatio);
  const size = { width: getX(COLS), height: cellHeight * ROW_COUNT };
  const layout = new DisplayLayout(emulateBuffer(output, COLS), null);
  const window = layout.readWindow({ lineIndex: 0, displayIndex: 0 }, 0, ROW_COUNT);
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(background));
  canvas.scale(pixelRatio, pixelRatio);
  canvas.drawPicture(new GridRenderer(Skia, typefaces, metrics).recordWindow(window, highlights));
  const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Buffer.from(surface.makeImageSnapshot().readPixels(0, 0, format));
  const getPixel = (x, y) => {
    const offset = (y * size.width + x) * 4;
    return `#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`;
  };
  /** The pixel rows of the cells from `col` up to `endCol`, in `rowCount` rows. */
  const getPixelRows = (col, endCol = col + 1, rowCount = 1) =>
    Array.from({ length: cellHeight * rowCount }, (_, y) =>
      Array.from({ length: getX(endCol) - getX(col) }, (_, x) => getPixel(getX(col) + x, y)),
    );
  return { getPixelRows, getColors: (...cells) => [...new Set(getPixelRows(...cells).flat())] };
}

const countInk = pixelRows => pixelRows.flat().filter(color => color !== background).length;
const isSolid = pixels => pixels.every(color => color === foreground);
const transpose = pixelRows => pixelRows[0].map((_, x) => pixelRows.map(pixels => pixels[x]));

describe('colours', () => {
  test.each([
    ['41', ansi[1]],
    ['104', ansi[12]],
    ['48;5;208', '#FF8700'],
    ['48;5;244', '#808080'],
    ['48;2;18;52;86', '#123456'],
    ['7', foreground],
  ])('SGR %s fills the cell with %s', (parameters, expectedColor) => {
    expect(renderOutput(`\x1b[${parameters}m `).getColors(0)).toEqual([expectedColor]);
  });

  test('text takes its foreground colour', () => {
    expect(renderOutput('\x1b[32mH').getColors(0)).toContain(ansi[2]);
  });

  test('dim blends into the background', () => {
    expect(renderOutput('\x1b[2m█').getColors(0)).toEqual(['#8F959B']);
  });

  test('black text on a colour is as dark as the terminal', () => {
    expect(renderOutput('\x1b[30;42m█').getColors(0)).toEqual([background]);
  });
});

describe('attributes', () => {
  test('bold has more ink', () => {
    const { getPixelRows } = renderOutput('H\x1b[1mH');
    expect(countInk(getPixelRows(1))).toBeGreaterThan(countInk(getPixelRows(0)));
  });

  test('italic leans to the right', () => {
    const inkRows = renderOutput('\x1b[3ml')
      .getPixelRows(0)
      .filter(pixels => pixels.includes(foreground));
    expect(inkRows[5].lastIndexOf(foreground)).toBeGreaterThan(
      inkRows.at(-10).lastIndexOf(foreground),
    );
  });

  test.each([
    ['underline', 4, 0.8],
    ['strikethrough', 9, 0.55],
  ])('%s crosses the whole span', (_, parameter, expectedFraction) => {
    const pixelRows = renderOutput(`\x1b[${parameter}ma b`).getPixelRows(0, 3);
    expect(pixelRows.findIndex(isSolid) / pixelRows.length).toBeCloseTo(expectedFraction, 1);
  });

  test('invisible text has no ink', () => {
    expect(renderOutput('\x1b[8msecret').getColors(0, 6)).toEqual([background]);
  });
});

describe.each(['中', '😀', '👨‍👩‍👧', '🇯🇵', '❤️', '⏺', '✻', '⠋', 'e\u0301'])(
  'the character %s',
  character => {
    const colCount = emulateBuffer(character).getRow(0).spans[0].cellWidth;

    test('is drawn, and not as a missing glyph', () => {
      const pixelRows = renderOutput(character).getPixelRows(0, colCount);
      expect(countInk(pixelRows)).toBeGreaterThan(0);
      expect(pixelRows).not.toEqual(
        renderOutput(colCount === 2 ? '\u{2fffd}' : '\u{10fffd}').getPixelRows(0, colCount),
      );
    });

    test('neither shifts nor touches the text after it', () => {
      const expectedRows = renderOutput(`${' '.repeat(colCount)}|abc`).getPixelRows(colCount, COLS);
      const cropEdge = pixelRows => pixelRows.map(pixels => pixels.slice(1));
      expect(cropEdge(renderOutput(`${character}|abc`).getPixelRows(colCount, COLS))).toEqual(
        cropEdge(expectedRows),
      );
    });
  },
);

describe.each([
  { fontSize: 14, pixelRatio: 3 },
  { fontSize: 11, pixelRatio: 2.625 },
  { fontSize: 5.3, pixelRatio: 2 },
])('at $fontSize dp and $pixelRatio pixels a dp', options => {
  test('a horizontal line has no gap', () => {
    expect(renderOutput('─┬─┼──┴━─', options).getPixelRows(0, 9).some(isSolid)).toBe(true);
  });

  test('a vertical line has no gap', () => {
    const pixelRows = renderOutput(' │\n ├\n │', options).getPixelRows(1, 2, 3);
    expect(transpose(pixelRows).some(isSolid)).toBe(true);
  });

  test('blocks leave no seam', () => {
    const output = '█\x1b[1m█\x1b[0m█\n███\n\x1b[7m   ';
    expect(renderOutput(output, options).getColors(0, 3, 3)).toEqual([foreground]);
  });
});

test('every box, block and powerline separator is drawn', () => {
  const createRange = (start, end) =>
    Array.from({ length: end - start }, (_, index) => String.fromCharCode(start + index));
  const characters = [...createRange(0x2500, 0x25a0), ...createRange(0xe0b0, 0xe0c0)];
  const blankCharacters = characters.filter(
    character => countInk(renderOutput(character).getPixelRows(0)) === 0,
  );
  expect(blankCharacters).toEqual([]);
});

test('the cursor covers a wide character and shows it in the background colour', () => {
  const spans = [{ displayIndex: 0, startCol: 0, endCol: 1 }];
  const { getColors } = renderOutput('国', {
    highlights: [{ spans, band: 'solid', color: cursor }],
  });
  expect(getColors(1)).toEqual(expect.arrayContaining([cursor, background]));
  expect(getColors(0, 2)).not.toContain(foreground);
});
