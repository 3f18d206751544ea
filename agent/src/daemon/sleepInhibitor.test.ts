import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { SleepInhibitor } from './sleepInhibitor';

jest.mock('node:child_process', () => ({
  spawn: jest.fn(jest.requireActual('node:child_process').spawn),
}));

let inhibitor;

const getChild = () => spawn.mock.results[0].value;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  spawn.mockClear();
  inhibitor = new SleepInhibitor({ file: 'cat', args: [] });
});

afterEach(() => {
  inhibitor.allowSleep();
  jest.useRealTimers();
});

test('no command runs while nothing is working', () => {
  inhibitor.setWorking(false);

  expect(spawn).not.toHaveBeenCalled();
});

test('a short pause keeps the same command running', () => {
  inhibitor.setWorking(true);
  inhibitor.setWorking(false);
  jest.advanceTimersByTime(5000);
  inhibitor.setWorking(true);
  jest.advanceTimersByTime(60_000);

  expect(spawn).toHaveBeenCalledTimes(1);
  expect(getChild().stdin.destroyed).toBe(false);
});

test('the command exits after the work has ended', async () => {
  inhibitor.setWorking(true);
  inhibitor.setWorking(false);
  jest.advanceTimersByTime(30_000);

  expect(await once(getChild(), 'exit')).toEqual([0, null]);
});

test('a missing command is not started again while the work goes on', async () => {
  inhibitor = new SleepInhibitor({ file: 'roamtab-missing-command', args: [] });
  inhibitor.setWorking(true);
  await once(getChild(), 'error');

  inhibitor.setWorking(true);

  expect(spawn).toHaveBeenCalledTimes(1);
});
