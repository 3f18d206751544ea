import { posix, win32 } from 'node:path';

import { getPathCandidates } from './pathCandidates';

test.each([
  ['', '/home/dev'],
  ['~', '/home/dev'],
  ['~/code/', '/home/dev/code'],
  ['～/代码', '/home/dev/代码'],
  ['code', '/home/dev/code'],
  ['  /srv/my app \r\n', '/srv/my app'],
  ['"/srv/my app"', '/srv/my app'],
  [" '~/my app/' ", '/home/dev/my app'],
  ['“~/my app”', '/home/dev/my app'],
  ['~/my\\ app', '/home/dev/my app'],
  ['~/"my app"/src', '/home/dev/my app/src'],
])('%j may mean %s', (typedPath, expectedPath) => {
  expect(getPathCandidates(typedPath, '/home/dev', posix)).toContain(expectedPath);
});

test.each([
  ['~\\code\\', 'C:\\Users\\dev\\code'],
  ['~/code', 'C:\\Users\\dev\\code'],
  ['"D:\\My Projects\\"', 'D:\\My Projects'],
  ['d:/work', 'd:\\work'],
  ['C:', 'C:\\'],
  ['\\\\server\\share\\work', '\\\\server\\share\\work'],
])('on Windows, %j may mean %s', (typedPath, expectedPath) => {
  expect(getPathCandidates(typedPath, 'C:\\Users\\dev', win32)).toContain(expectedPath);
});

test.each(['/srv/$HOME', '/srv/$(id)', '/srv/*', '/srv/~'])('%s is not expanded', typedPath => {
  expect(getPathCandidates(typedPath, '/home/dev', posix)).toEqual([typedPath]);
});
