import { getInputWarning } from './inputWarning';

test('100 KB needs no confirmation', () => {
  expect(getInputWarning('x'.repeat(102_400), true)).toBeNull();
});

test('the size is counted in bytes, not characters', () => {
  expect(getInputWarning('字'.repeat(40_000), true)).toEqual({
    reason: 'large',
    kilobyteCount: 118,
  });
});

test.each(['ls\nls', 'ls\r\n', 'ls\r'])('%j needs confirmation without bracketed paste', text => {
  expect(getInputWarning(text, false)).toEqual({ reason: 'multiline' });
});

test('several lines need no confirmation with bracketed paste', () => {
  expect(getInputWarning('ls\nls', true)).toBeNull();
});
