import { suggestLabel } from './savedDirectories';

test.each([
  ['~/code/shop/', 'shop'],
  [' "~/My Project" ', 'My Project'],
  [`/${'x'.repeat(60)}`, 'x'.repeat(40)],
  [`/${'x'.repeat(39)}😀`, 'x'.repeat(39)],
])('the label suggested for %s is %s', (path, expected) => {
  expect(suggestLabel(path)).toBe(expected);
});
