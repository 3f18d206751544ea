import fc from 'fast-check';

const text = fc.oneof(
  fc.constantFrom('a', ' ', 'word ', 'the quick brown fox ', '漢字', '😀', '𝒳', '⏺', '─│'),
  fc.constantFrom('e\u0301', '👩‍💻', '🇯🇵', '❤️', '\r\n', '\r\n\r\n\r\n', '\r', '\b', '\t'),
);

const style = fc
  .constantFrom('0', '1', '2;3', '4', '7', '9', '31', '94', '44', '38;5;200', '48;2;1;2;3')
  .map(params => `\x1b[${params}m`);

const edit = fc
  .tuple(fc.nat(4), fc.constantFrom(...'ABCDJKLMPSTX@'))
  .map(([count, final]) => `\x1b[${count}${final}`);

const position = fc
  .tuple(fc.nat(9), fc.nat(25), fc.constantFrom('H', 'H', 'r'))
  .map(([first, second, final]) => `\x1b[${first};${second}${final}`);

const mode = fc
  .tuple(fc.constantFrom(1, 7, 25, 1000, 1004, 1006, 1049, 2004), fc.constantFrom('h', 'l'))
  .map(([number, final]) => `\x1b[?${number}${final}`);

const other = fc.constantFrom(
  '\x1b]8;;https://a.test/\x1b\\',
  '\x1b]8;id=1;https://b.test/\x07',
  '\x1b]8;;\x1b\\',
  '\x1bM',
  '\x1b[>1u',
  '\x1b[<u',
  '\x1bc',
);

/** Output of a program that prints, styles, edits, scrolls and switches modes. */
export const terminalOutputArbitrary = fc
  .array(fc.oneof({ arbitrary: text, weight: 8 }, style, edit, position, mode, other), {
    maxLength: 25,
    size: 'max',
  })
  .map(parts => parts.join(''));
