import { getBaseName, getDisplayPath, joinPath } from './displayPath';

test.each([
  ['/home/dev/shop', '/home/dev', '~/shop'],
  ['/home/dev', '/home/dev/', '~'],
  ['/home/developer', '/home/dev', '/home/developer'],
  ['/srv', '/', '/srv'],
  ['/srv', null, '/srv'],
  ['C:\\Users\\dev\\game', 'C:\\Users\\dev', '~\\game'],
])('%s with the home directory %s is shown as %s', (path, homeDirectory, expected) => {
  expect(getDisplayPath(path, homeDirectory)).toBe(expected);
});

test.each([
  ['/home/dev/项目/', '项目'],
  ['D:\\work\\game', 'game'],
  ['/', '/'],
])('the base name of %s is %s', (path, expected) => {
  expect(getBaseName(path)).toBe(expected);
});

test.each([
  ['/', '/src'],
  ['/home', '/home/src'],
  ['C:\\', 'C:\\src'],
  ['C:\\work', 'C:\\work\\src'],
])('joining %s and a name gives %s', (parentPath, expected) => {
  expect(joinPath(parentPath, 'src')).toBe(expected);
});
