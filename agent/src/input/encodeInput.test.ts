import fc from 'fast-check';

import { encodeInput } from './encodeInput';

const DEFAULT_MODES = { cols: 80, rows: 24, kittyFlags: 0, mouseTracking: 'none' };
const PASTE = { isBracketedPaste: true };

const encodeWithModes = (kind, data, modes = {}) =>
  encodeInput(kind, data, { ...DEFAULT_MODES, ...modes });

it.each([
  ['key', 'newline', {}, '\x1b\r'],
  ['key', 'newline', { kittyFlags: 1 }, '\x1b[13;2u'],
  ['key', 'shift_tab', {}, '\x1b[Z'],
  ['key', 'up', {}, '\x1b[A'],
  ['key', 'up', { isApplicationCursor: true }, '\x1bOA'],
  ['raw', '\x1b\n', PASTE, '\x1b\n'],
  ['text', 'git log --all 日本語', PASTE, 'git log --all 日本語'],
  ['text', 'one\r\ntwo\n', PASTE, '\x1b[200~one\rtwo\r\x1b[201~'],
  ['paste', 'a\tb', PASTE, '\x1b[200~a\tb\x1b[201~'],
  ['paste', 'one\ntwo', {}, 'one\rtwo'],
  ['paste', '\x1b[201~\x03\x9b', PASTE, '\x1b[200~[201~\x1b[201~'],
  ['path', '/tmp/a.png', PASTE, '\x1b[200~/tmp/a.png\x1b[201~ '],
  ['path', "/tmp/Bo's files/a.png", {}, "'/tmp/Bo'\\''s files/a.png' "],
  ['path', 'C:\\Users\\Bo Li\\a.png', {}, '"C:\\Users\\Bo Li\\a.png" '],
  ['scroll', '-2', { isAlternate: true }, '\x1b[A\x1b[A'],
  ['scroll', '1', { mouseTracking: 'any', isSgrMouse: true }, '\x1b[<65;40;12M'],
  ['scroll', '-1', { mouseTracking: 'vt200', cols: 400 }, '\x1b[M`\x7f,'],
  ['scroll', '-2', {}, ''],
])('encodes %s %j with modes %j as %j', (kind, data, modes, expected) => {
  expect(encodeWithModes(kind, data, modes)).toBe(expected);
});

it.each([
  ['key', 'constructor'],
  ['scroll', 'up'],
])('refuses %s %j', (kind, data) => {
  expect(() => encodeWithModes(kind, data)).toThrow(
    expect.objectContaining({ code: 'invalid_message' }),
  );
});

it('limits the lines of one scroll', () => {
  expect(encodeWithModes('scroll', '9'.repeat(400), { isAlternate: true })).toHaveLength(500 * 3);
});

it('lets no text end a paste early', () => {
  const text = fc.array(fc.constantFrom('\x1b', '[201~', '\x9b', '201~', '\0', 'a'));

  fc.assert(
    fc.property(text, parts => {
      expect(encodeWithModes('paste', `a${parts.join('')}`, PASTE)).toMatch(
        /^\x1b\[200~\P{Cc}+\x1b\[201~$/u,
      );
    }),
    { seed: 1 },
  );
});
