import os from 'node:os';

import { getRowText } from '@roamtab/protocol';

import { Emulator } from '../emulator';

const actualPlatform = process.platform;
const setPlatform = value => Object.defineProperty(process, 'platform', { value });

afterEach(() => {
  setPlatform(actualPlatform);
  jest.restoreAllMocks();
});

test.each([
  ['win32', 'keeps', ['b', 'c', '']],
  ['linux', 'takes back', ['a', 'b', 'c']],
])('a terminal that grows on %s %s its scrollback', (platform, _action, expectedTexts) => {
  setPlatform(platform);
  jest.spyOn(os, 'release').mockReturnValue('10.0.22631');
  const emulator = new Emulator(10, 2);
  emulator.write('a\r\nb\r\nc');

  emulator.resize(10, 3);

  expect(emulator.getScreen().rows.map(getRowText)).toEqual(expectedTexts);
});
