import fc from 'fast-check';

import { MenuKeyScanner } from './menuKeyScanner';

function scanChunks(chunks, menuKey = 'ctrl+\\') {
  const scanner = new MenuKeyScanner(menuKey);
  const results = chunks.map(chunk => scanner.scanChunk(Buffer.from(chunk, 'latin1')));
  return {
    input: results.map(({ input }) => input.toString('latin1')).join(''),
    textAfterKey: results.at(-1).bytesAfterKey?.toString('latin1') ?? null,
  };
}

test.each([
  ['the control character', '\x1c'],
  ['kitty', '\x1b[92;5u'],
  ['kitty with an event type', '\x1b[92;5:1u'],
  ['kitty with Num Lock', '\x1b[92;133u'],
  ['kitty with alternate keys', '\x1b[92:124;5u'],
  ['kitty on a non-Latin layout', '\x1b[1105::92;5u'],
  ['modifyOtherKeys', '\x1b[27;5;92~'],
])('the key is found as %s', (_encoding, sequence) => {
  expect(scanChunks([`ls${sequence}d`])).toEqual({ input: 'ls', textAfterKey: 'd' });
});

test.each([
  ['a backslash', '\x1b[92u'],
  ['Ctrl+Shift+\\', '\x1b[92;6u'],
  ['the release of the key', '\x1b[92;5:3u'],
  ['Escape', '\x1b'],
  ['Alt+[', '\x1b['],
  ['the key inside a paste', '\x1b[200~a\x1cb\x1b[201~'],
  ['invalid UTF-8', '\xff\xfe\xc3'],
])('%s is forwarded at once', (_name, sequence) => {
  expect(scanChunks([sequence])).toEqual({ input: sequence, textAfterKey: null });
});

test('a sequence split between chunks is found', () => {
  expect(scanChunks(['\x1b[92', ';5u'])).toEqual({ input: '', textAfterKey: '' });
});

test('another configured key replaces the default', () => {
  expect(scanChunks(['\x1c\x07'], 'ctrl+g')).toEqual({ input: '\x1c', textAfterKey: '' });
});

test('the key works again after a paste, wherever its end marker is split', () => {
  const text = 'text\x1c\x1b[201~';
  fc.assert(
    fc.property(fc.nat(text.length), index => {
      const chunks = ['\x1b[200~', text.slice(0, index), text.slice(index), '\x1c'];

      expect(scanChunks(chunks)).toEqual({ input: `\x1b[200~${text}`, textAfterKey: '' });
    }),
    { seed: 1 },
  );
});
