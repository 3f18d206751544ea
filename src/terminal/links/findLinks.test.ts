import { emulateBuffer } from '../../../test/support/FakeScreenSource';
import { findLinkAt, findLinks } from './findLinks';

function findUrls(output, cols = 80) {
  const buffer = emulateBuffer(output, cols);
  return findLinks(buffer, buffer.startIndex, buffer.endIndex).map(link => link.url);
}

const createOsc8Link = (url, text) => `\x1b]8;;${url}\x1b\\${text}\x1b]8;;\x1b\\`;

test.each([
  ['See https://example.com/docs.', 'https://example.com/docs'],
  ['(http://127.0.0.1:8000/) ...', 'http://127.0.0.1:8000/'],
  ['[docs](https://example.com/a),[b]', 'https://example.com/a'],
  ['<https://example.com/?q=1&r=2#top>', 'https://example.com/?q=1&r=2#top'],
  [`url='https://example.com/a';`, 'https://example.com/a'],
  ['**https://example.com**', 'https://example.com'],
  ['│https://example.com/a│', 'https://example.com/a'],
  [
    'https://en.wikipedia.org/wiki/Shell_(computing)!',
    'https://en.wikipedia.org/wiki/Shell_(computing)',
  ],
  ['HTTP://[::1]:3000/a', 'HTTP://[::1]:3000/a'],
  ['请访问https://example.com/docs获取帮助。', 'https://example.com/docs'],
  ['https://zh.wikipedia.org/wiki/终端。', 'https://zh.wikipedia.org/wiki/终端'],
  ['https://de.wikipedia.org/wiki/Köln', 'https://de.wikipedia.org/wiki/Köln'],
])('finds the URL in %s without the punctuation around it', (output, expectedUrl) => {
  expect(findUrls(output)).toEqual([expectedUrl]);
});

test.each([
  'ftp://example.com',
  'file:///etc/passwd',
  'javascript:alert(1)',
  'https://',
  'http://...',
])('finds no link in %s', output => {
  expect(findUrls(output)).toEqual([]);
});

describe('a wrapped URL', () => {
  const url = 'https://example.com/oauth?client=abcdef0123456789&state=0123456789abcdef';

  test('is whole after soft wraps', () => {
    expect(findUrls(`Open this page: ${url} now`, 20)).toEqual([url]);
  });

  test('is whole after hard breaks at the right edge', () => {
    expect(findUrls(url.match(/.{1,30}/g).join('\n'), 30)).toEqual([url]);
  });

  test('is whole inside a bordered box', () => {
    const rows = url.match(/.{1,26}/g).map(text => `│ ${text.padEnd(26)} │`);
    expect(findUrls(rows.join('\n'), 30)).toEqual([url]);
  });

  test('opens whole from its last row', () => {
    expect(findLinkAt(emulateBuffer(url, 30), { lineIndex: 2, col: 3 })?.url).toBe(url);
  });

  test.each(['dev@host:~$ ls', 'dev$ ls', '$ ls', 'Done in 3s', '- next item', '\x1b[32mok'])(
    'ends at the right edge when the next row is %j',
    nextRow => {
      expect(findUrls(`https://example.com/a\n${nextRow}`, 21)).toEqual(['https://example.com/a']);
    },
  );

  test('stays apart from the URL on the next row', () => {
    expect(findUrls('https://example.com/a\nhttps://example.com/b', 21)).toHaveLength(2);
  });
});

test('locates a link by columns after wide characters', () => {
  const [link] = findLinks(emulateBuffer('中文😀 http://a.io'), 0, 1);
  expect(link.ranges).toEqual([
    { start: { lineIndex: 0, col: 7 }, end: { lineIndex: 0, col: 18 } },
  ]);
});

test('an OSC 8 link opens its target, not its text', () => {
  expect(findUrls(createOsc8Link('https://example.com/full', 'https://example.com/f…'))).toEqual([
    'https://example.com/full',
  ]);
});

test('an OSC 8 link of another scheme is not tappable', () => {
  expect(findUrls(createOsc8Link('file:///etc/passwd', 'passwd'))).toEqual([]);
});
