import { getRowText } from '@roamtab/protocol';
import fc from 'fast-check';

import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';
import { Emulator } from '../emulator';
import { WindowMirror } from './windowMirror';

/** A tab of 10 × 4 cells in a window of `size`. `writeOutput` returns the frame that it drew. */
function createMirror(size) {
  const tab = new Emulator(10, 4);
  const window = new Emulator(size.cols, size.rows);
  const mirror = new WindowMirror(tab);
  tab.on('resize', convertRowOffset => mirror.recordResize(convertRowOffset));
  const writeOutput = output => {
    tab.write(output.replaceAll('\n', '\r\n'));
    const frame = mirror.serializeFrame(size, { includesScrollback: false });
    window.write(frame);
    return frame;
  };
  return { tab, window, writeOutput };
}

const getTexts = ({ rows }) => rows.map(getRowText);

test('a larger window shows every cell of any screen', () => {
  const getSpans = emulator => emulator.getScreen().rows.map(row => row.spans);
  const property = fc.property(fc.array(terminalOutputArbitrary, { maxLength: 3 }), outputs => {
    const { tab, window, writeOutput } = createMirror({ cols: 15, rows: 5 });

    outputs.forEach(writeOutput);

    expect(getSpans(window)).toEqual([...getSpans(tab), []]);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a narrower window shows the leftmost columns, without half of a wide character', () => {
  const { window, writeOutput } = createMirror({ cols: 5, rows: 4 });

  writeOutput('0123456789\n日本語');

  expect(getTexts(window.getScreen())).toEqual(['01234', '日本', '', '']);
});

test('a shorter window shows the rows down to the cursor', () => {
  const { window, writeOutput } = createMirror({ cols: 10, rows: 2 });

  writeOutput('a\nb\nc');

  expect(getTexts(window.getScreen())).toEqual(['b', 'c']);
  expect(window.getScreen()).toMatchObject({ cursorRow: 1, cursorCol: 1, isCursorVisible: true });
});

test("a larger window wraps at the tab's width", () => {
  const { window, writeOutput } = createMirror({ cols: 20, rows: 5 });

  writeOutput('0123456789abc');

  expect(getTexts(window.getScreen())).toEqual(['0123456789', 'abc', '', '', '']);
});

test("each line that scrolls off enters the window's scrollback once, wrapped at its width", () => {
  const { window, writeOutput } = createMirror({ cols: 6, rows: 3 });

  writeOutput('0123456789ab\nc\nd\ne\nf');
  writeOutput('\ng');

  expect(getTexts(window.getHistoryPage(0, 100))).toEqual(['012345', '6789ab', 'c']);
});

describe('a resize of the tab', () => {
  test.each([
    ['fewer rows', { cols: 10, rows: 2 }, ['0123456789', 'b', 'c']],
    ['fewer columns', { cols: 4, rows: 4 }, ['0123456789']],
  ])("to %s loses no line of the window's scrollback", (_name, { cols, rows }, expectedTexts) => {
    const { tab, window, writeOutput } = createMirror({ cols: 20, rows: 5 });
    writeOutput('0123456789\nb\nc\nd');

    tab.resize(cols, rows);
    writeOutput('\ne');

    expect(getTexts(window.getHistoryPage(0, 100))).toEqual(expectedTexts);
  });

  test("that is undone before any scroll repeats no line in the window's scrollback", () => {
    const { tab, window, writeOutput } = createMirror({ cols: 20, rows: 5 });
    writeOutput('a\n0123456789\n0123456789\nd\n');

    tab.resize(4, 2);
    writeOutput('');
    tab.resize(10, 4);
    writeOutput('e\n');

    expect(getTexts(window.getHistoryPage(0, 100))).toEqual(['a', '0123456789']);
  });
});

test('the window encodes input as the tab does', () => {
  const { tab, window, writeOutput } = createMirror({ cols: 5, rows: 2 });
  writeOutput('\x1b[?1002h');

  writeOutput('\x1b[?1002l\x1b[?1;2004h\x1b[>1u');

  expect(window.getModes()).toEqual(tab.getModes());
});

test('focus reporting is not turned on again by a later frame', () => {
  const { writeOutput } = createMirror({ cols: 5, rows: 2 });
  expect(writeOutput('\x1b[?1004h')).toContain('\x1b[?1004h');

  expect(writeOutput('text')).not.toContain('\x1b[?1004h');
});
