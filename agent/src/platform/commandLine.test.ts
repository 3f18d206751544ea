import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { formatCommandLine } from './commandLine';

test('plain arguments are not quoted', () => {
  expect(formatCommandLine(['claude', '--model=opus', './文档'], 'linux')).toBe(
    'claude --model=opus ./文档',
  );
});

test('an assignment whose value needs quotes stays an assignment', () => {
  const line = formatCommandLine(['GREETING=good day', 'printenv', 'GREETING'], 'linux');

  expect(execFileSync('sh', ['-c', line]).toString()).toBe('good day\n');
});

test('every argument reaches the program unchanged through a POSIX shell', () => {
  const argument = fc.string({ unit: fc.constantFrom(...'a =\'"\\$`!*~#;&|(){}\n好') });
  fc.assert(
    fc.property(fc.array(argument, { minLength: 1 }), args => {
      const line = formatCommandLine(['printf', '%s\\0', ...args], 'linux');

      expect(execFileSync('sh', ['-c', line]).toString().split('\0').slice(0, -1)).toEqual(args);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('PowerShell gets the call operator before a quoted program', () => {
  expect(formatCommandLine(['C:\\Program Files\\tool.exe', "it's $5"], 'win32')).toBe(
    "& 'C:\\Program Files\\tool.exe' 'it''s $5'",
  );
});
