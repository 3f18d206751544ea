import { isUserInput } from './userInput';

it.each([
  ['a letter', 'a'],
  ['Escape', '\x1b'],
  ['an arrow', '\x1b[A'],
  ['a kitty key press', '\x1b[13;2u'],
  ['a click', '\x1b[<0;5;5M'],
  ['a key after a report', '\x1b[Iq'],
])('counts %s as user input', (_name, data) => {
  expect(isUserInput(data)).toBe(true);
});

it.each([
  ['focus reports', '\x1b[O\x1b[I'],
  ['a wheel report', '\x1b[<64;5;5M'],
  ['a legacy wheel report', '\x1b[M`%%'],
  ['mouse motion', '\x1b[<35;5;5M'],
  ['a key release', '\x1b[97;1:3u'],
  ['query replies', '\x1b[?62;22c\x1b[12;1R\x1b[?2026;2$y\x1b[?0u\x1b]11;rgb:0/0/0\x1b\\'],
])('does not count %s as user input', (_name, data) => {
  expect(isUserInput(data)).toBe(false);
});
