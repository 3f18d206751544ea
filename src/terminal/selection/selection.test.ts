import { emulateBuffer, createNumberedLines } from '../../../test/support/FakeScreenSource';
import { getRangeText, getWordRange } from './selection';

function getWordAt(output, lineIndex, col, cols = 80) {
  const buffer = emulateBuffer(output, cols);
  return getRangeText(buffer, getWordRange(buffer, { lineIndex, col }));
}

function copyRange(buffer, [startIndex, startCol], [endIndex, endCol]) {
  return getRangeText(buffer, {
    start: { lineIndex: startIndex, col: startCol },
    end: { lineIndex: endIndex, col: endCol },
  });
}

test.each([
  ['run the tests', 5, 'the'],
  ['edit "src/app/App.tsx:12" now', 9, 'src/app/App.tsx:12'],
  ['use --dry-run.', 6, '--dry-run'],
  ['文件：测试，完成', 7, '测试'],
  ['see https://a.io/x_(y), then', 8, 'https://a.io/x_(y)'],
])('a long press in %s at column %i selects %s', (output, col, expectedWord) => {
  expect(getWordAt(output, 0, col)).toBe(expectedWord);
});

test('a word is selected across a soft wrap', () => {
  expect(getWordAt('commit 0123456789abcdef done', 1, 2, 12)).toBe('0123456789abcdef');
});

test('a press on the second column of an emoji selects all of its code points', () => {
  expect(getWordAt('a 👨‍👩‍👧 b', 0, 3)).toBe('👨‍👩‍👧');
});

test('copying joins soft-wrapped rows and keeps line breaks', () => {
  const buffer = emulateBuffer('abcdefghijklmno\nnext', 10);
  expect(copyRange(buffer, [0, 2], [2, 3])).toBe('cdefghijklmno\nnex');
});

test('copying keeps a space that fell on the wrap', () => {
  expect(copyRange(emulateBuffer('git reset --hard', 10), [0, 0], [1, 10])).toBe(
    'git reset --hard',
  );
});

test('copying adds no space before a wide character that wrapped early', () => {
  expect(copyRange(emulateBuffer('a一二三四五六', 10), [0, 0], [1, 10])).toBe('a一二三四五六');
});

test('copying spans scrollback and screen', () => {
  const buffer = emulateBuffer(createNumberedLines(30));
  expect(copyRange(buffer, [0, 0], [29, 80])).toBe(createNumberedLines(30).trimEnd());
});
