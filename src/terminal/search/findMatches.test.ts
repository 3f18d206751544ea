import { emulateBuffer, createNumberedLines } from '../../../test/support/FakeScreenSource';
import { findMatches } from './findMatches';

test.each([
  ['in any letter case', 'Error ERROR error', 'erRor', 3],
  ['as text, not as a pattern', 'a.*b ab [x]', '.*', 1],
  ['with quotes that the keyboard curled', `can't open "a"`, 'can’t open “a”', 1],
  ['with composed and decomposed accents', 'caf\u00e9 cafe\u0301', 'caf\u00e9', 2],
  ['nothing for a blank query', 'a b', ' ', 0],
])('matches %s', (_, output, query, expectedCount) => {
  expect(findMatches(emulateBuffer(output), query)).toHaveLength(expectedCount);
});

test('a match spans a soft wrap', () => {
  expect(findMatches(emulateBuffer('0123456needle', 10), 'needle')).toEqual([
    { start: { lineIndex: 0, col: 7 }, end: { lineIndex: 1, col: 3 } },
  ]);
});

test('a match covers both columns of wide characters', () => {
  expect(findMatches(emulateBuffer('😀 构建失败'), '失败')).toEqual([
    { start: { lineIndex: 0, col: 7 }, end: { lineIndex: 0, col: 11 } },
  ]);
});

test('all 5,000 lines of scrollback are searched', () => {
  expect(findMatches(emulateBuffer(createNumberedLines(5009)), 'line')).toHaveLength(5009);
});
