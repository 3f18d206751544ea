import { relative } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../stack/paths';
import { parseOptions } from './options';

test('stays on loopback by default', () => {
  expect(parseOptions([]).isOnLocalNetwork).toBe(false);
});

test('keeps the secrets outside the checkout, which Metro serves', () => {
  expect(relative(REPOSITORY_DIRECTORY, parseOptions([]).stateDirectory)).toMatch(/^\.\./);
});

test.each(['0', '65536', '80.5', 'http'])('refuses the port %s by its option name', port => {
  expect(() => parseOptions(['--relay-port', port])).toThrow('--relay-port must be an integer');
});

test('points to the help for an unknown option', () => {
  expect(() => parseOptions(['--lan'])).toThrow('--help');
});
