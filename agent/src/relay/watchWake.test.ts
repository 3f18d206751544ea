import { watchWake } from './watchWake';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a jump of the clock is reported once, and time that passes normally never', () => {
  const onWake = jest.fn();
  watchWake(onWake);

  jest.advanceTimersByTime(60_000);
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(60_000);

  expect(onWake).toHaveBeenCalledTimes(1);
});
