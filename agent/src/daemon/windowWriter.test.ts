import { EventEmitter } from 'node:events';

import { MAX_BACKLOG_BYTE_COUNT, WindowWriter } from './windowWriter';

const CHUNK = 'x'.repeat(64 * 1024);

/** A writer to a window that reads only when `drain` is called. */
function createWriter(scrollbackText = 'scrollback') {
  const socket = Object.assign(new EventEmitter(), { writableLength: 0 });
  const writtenTexts = [];
  const sendBytes = bytes => {
    socket.writableLength += bytes.length;
    writtenTexts.push(bytes.toString());
  };
  const serializeForWindow = ({ includesScrollback }) =>
    includesScrollback ? scrollbackText : 'screen';
  const writer = new WindowWriter({ socket, sendBytes }, { serializeForWindow });
  return {
    writer,
    socket,
    writtenTexts,
    flood: () => Array.from({ length: 100 }, () => writer.writeOutput(CHUNK)),
    drain() {
      socket.writableLength = 0;
      writtenTexts.length = 0;
      socket.emit('drain');
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the backlog of a window that does not read is bounded', () => {
  const { socket, flood } = createWriter();

  flood();

  expect(socket.writableLength).toBeLessThanOrEqual(MAX_BACKLOG_BYTE_COUNT + CHUNK.length);
});

test('a window that reads again gets the screen, then live output', () => {
  const { writer, writtenTexts, flood, drain } = createWriter();
  flood();

  drain();
  writer.writeOutput('live');

  expect(writtenTexts).toEqual(['screen', 'live']);
});

test('the skipped scrollback follows once the flood has ended', () => {
  const { writtenTexts, flood, drain } = createWriter();
  flood();
  drain();

  jest.runAllTimers();

  expect(writtenTexts).toEqual(['screen', 'scrollback']);
});

test('a large snapshot does not make the window count as stalled', () => {
  const { writer, writtenTexts } = createWriter('x'.repeat(2 * MAX_BACKLOG_BYTE_COUNT));

  writer.redraw({ includesScrollback: true });
  writer.writeOutput('live');

  expect(writtenTexts.at(-1)).toBe('live');
});

test('the screen is redrawn after a notice', () => {
  const { writer, writtenTexts } = createWriter();

  writer.showNotice('Signed out');
  jest.runAllTimers();

  expect(writtenTexts).toEqual([expect.stringContaining('Signed out'), 'screen']);
});
