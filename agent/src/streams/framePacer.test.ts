import fc from 'fast-check';
import { createTab, getFirstText, getFlood } from '../../../test/support/tabs/streamedTab';

const getSpinner = index => `\r${'⠋⠙⠹⠸⠼⠴⠦⠧⠇⠏⠿'[index % 11]} Working`;
const getLastIntervalMs = ({ frames }) => frames.at(-1).timeMs - frames.at(-2).timeMs;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('output after idle time is sent at once', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 1, intervalMs: 2 }, () => 'done');
  expect(getFirstText(phone)).toBe('done');
});

test('the echo of a key is sent without a timer', () => {
  const { emulator, publisher, resumeStream } = createTab();
  const phone = resumeStream();
  publisher.recordInput();
  emulator.write('a');
  expect(getFirstText(phone)).toBe('a');
});

test.each([
  ['hides the cursor', '\x1b[?25la'],
  ['changes another row', 'a\x1b7\r\nb\x1b8'],
  ['is synchronized', '\x1b[?2026ha'],
])('a reaction to a key that %s waits for the rest of the redraw', (_name, output) => {
  const { emulator, publisher, resumeStream } = createTab();
  const phone = resumeStream();
  publisher.recordInput();
  emulator.write(output);
  expect(phone.frames).toHaveLength(1);
});

test('the reaction to input during a flood is sent at once', () => {
  const { publisher, resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 50, intervalMs: 1 }, getFlood);
  publisher.recordInput();
  playOutput({ count: 1, intervalMs: 2 }, () => '\x1bc^C');
  playOutput({ count: 1, intervalMs: 2 }, () => ' $');
  expect(getFirstText(phone)).toBe('^C $');
});

test('streaming text is sent ten times a second', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 100, intervalMs: 10 }, () => 'a');
  expect(getLastIntervalMs(phone)).toBe(100);
});

test.each([
  ['a spinner', getSpinner],
  ['a flood', getFlood],
])('%s is sent about five times a second', (_name, getOutput) => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 100, intervalMs: 10 }, getOutput);
  expect(getLastIntervalMs(phone)).toBe(190);
});

test('the last screen of a flood is sent 10 ms after its output stops', () => {
  const { emulator, resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 300, intervalMs: 1 }, getFlood);
  jest.advanceTimersByTime(10);
  expect(phone.screen).toEqual(emulator.getScreen());
});

test('a flood that never pauses is sent about five times a second', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 200, intervalMs: 5 }, getFlood);
  expect(getLastIntervalMs(phone)).toBe(185);
});

test('text that appears beside a held spinner does not wait for it', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 12, intervalMs: 10 }, getSpinner);
  playOutput({ count: 1, intervalMs: 50 }, () => ' on it');
  expect(getFirstText(phone)).toMatch(/on it$/);
});

test('a changed screen is never held longer than 200 ms', () => {
  const event = fc.tuple(
    fc.constantFrom(getSpinner, getFlood, () => 'word '),
    fc.constantFrom('', '', '\x1b[?2026h', '\x1b[?2026l'),
    fc.nat(150),
    fc.boolean(),
  );
  const property = fc.property(fc.array(event, { maxLength: 30, size: 'max' }), events => {
    const { emulator, publisher, streams, resumeStream, acknowledgeFrames } = createTab();
    const phone = resumeStream();
    events.forEach(([getOutput, mode, delayMs, isInput], index) => {
      if (isInput) {
        publisher.recordInput();
      }
      emulator.write(mode + getOutput(index));
      const { seq } = emulator.getScreen();
      setTimeout(() => expect(phone.screen.seq).toBeGreaterThanOrEqual(seq), 200);
      jest.advanceTimersByTime(delayMs);
      acknowledgeFrames();
    });
    jest.advanceTimersByTime(200);
    streams.closeAllStreams();
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a synchronized update is sent only once it is complete', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 1, intervalMs: 100 }, () => '\x1b[?2026hhalf');
  playOutput({ count: 1, intervalMs: 2 }, () => ' whole\x1b[?2026l');
  expect([phone.frames.length, getFirstText(phone)]).toEqual([2, 'half whole']);
});

test('output that leaves the screen unchanged sends nothing', () => {
  const { resumeStream, playOutput } = createTab();
  const phone = resumeStream();
  playOutput({ count: 10, intervalMs: 100 }, index => `\x1b]0;title ${index}\x07`);
  expect(phone.frames).toHaveLength(1);
});

test('a tab without viewers has no timers', () => {
  const { emulator, streams, resumeStream } = createTab();
  resumeStream();
  emulator.write('pending');
  streams.closeAllStreams();
  emulator.write('more');
  expect(jest.getTimerCount()).toBe(0);
});
