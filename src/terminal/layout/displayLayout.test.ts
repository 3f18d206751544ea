import { getRowText } from '@roamtab/protocol';
import fc from 'fast-check';

import { emulateBuffer } from '../../../test/support/FakeScreenSource';
import { findLinks } from '../links/findLinks';
import { getRowCells, readRowText } from '../text/rowText';
import { DisplayLayout } from './displayLayout';
import { getCellPosition, getDisplayCell, getDisplaySpans } from './displayWindow';

const ORIGIN = { lineIndex: 0, displayIndex: 0 };

const wrapBuffer = (buffer, cols) =>
  new DisplayLayout(buffer, cols).readWindow(ORIGIN, 0, Infinity);

function getWrappedTexts(output, cols = 20) {
  const texts = wrapBuffer(emulateBuffer(output, 50), cols).lines.map(({ row }) => getRowText(row));
  return texts.map(text => text.trimEnd()).filter(Boolean);
}

test('wraps between words, across the soft wraps of the desktop', () => {
  expect(getWrappedTexts('The relay forwards frames that it never decodes whatsoever')).toEqual([
    'The relay forwards',
    'frames that it never',
    'decodes whatsoever',
  ]);
});

test('aligns the continuation of a list item with its text', () => {
  expect(getWrappedTexts('  - first second third fourth')).toEqual([
    '  - first second',
    '    third fourth',
  ]);
});

test('narrows a box instead of wrapping its border', () => {
  expect(getWrappedTexts(`╭${'─'.repeat(48)}╮\n│ ${'Allow?'.padEnd(47)}│`)).toEqual([
    `╭${'─'.repeat(18)}╮`,
    `│ ${'Allow?'.padEnd(17)}│`,
  ]);
});

test('keeps colours', () => {
  const { lines } = wrapBuffer(emulateBuffer(`${'a'.repeat(15)} \x1b[31mred text`), 17);
  expect(lines[1].row.spans).toMatchObject([{ text: 'red text', style: { foreground: 1 } }]);
});

test('keeps a link tappable on each of its lines', () => {
  const buffer = emulateBuffer('https://example.com/0123456789');
  const [link] = findLinks(buffer, 0, 1);
  expect(getDisplaySpans(wrapBuffer(buffer, 20), link.ranges[0])).toEqual([
    { displayIndex: 0, startCol: 0, endCol: 20 },
    { displayIndex: 1, startCol: 0, endCol: 10 },
  ]);
});

test('an unchanged line keeps its row identity', () => {
  const buffer = emulateBuffer('word '.repeat(12));
  expect(wrapBuffer(buffer, 20).lines[1].row).toBe(wrapBuffer(buffer, 20).lines[1].row);
});

test('a line of thousands of rows is laid out only near the window', () => {
  const layout = new DisplayLayout(emulateBuffer('x'.repeat(80 * 3000)), 40);
  expect(layout.readWindow(ORIGIN, 3000, 3040).lines.length).toBeLessThan(200);
});

test('every character fits the width and maps back to its cell', () => {
  const token = fc.constantFrom(
    'a',
    'word',
    'x'.repeat(30),
    ' ',
    ' '.repeat(9),
    '中文',
    '😀',
    '𝐀',
    'e\u0301',
    '- ',
    '\n',
  );
  const property = fc.property(
    fc.array(token, { maxLength: 60, size: 'max' }),
    fc.integer({ min: 4, max: 39 }),
    (tokens, cols) => {
      const buffer = emulateBuffer(tokens.join(''), 40);
      const window = wrapBuffer(buffer, cols);
      window.lines.forEach(({ row }) =>
        expect(readRowText(row).colCount).toBeLessThanOrEqual(cols),
      );
      for (let lineIndex = 0; lineIndex < buffer.endIndex; lineIndex++) {
        for (const { text, col } of getRowCells(buffer.getRow(lineIndex)).filter(
          cell => cell.text !== ' ',
        )) {
          const cell = getDisplayCell(window, { lineIndex, col });
          const shownCells = getRowCells(window.lines[cell.displayIndex].row);
          expect(shownCells.find(shown => shown.col === cell.col)?.text).toBe(text);
          expect(getCellPosition(window, cell)).toEqual({ lineIndex, col });
        }
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});
