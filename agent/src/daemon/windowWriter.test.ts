import { EventEmitter } from 'node:events';

import { MAX_BACKLOG_LENGTH, WindowWriter } from './windowWriter';

const CHUNK = 'x'.repeat(64 * 1024);

/** A writer to a window that reads only when `drainSocket` is called. */
function createWriter(scrollbackText = 'scrollback') {
  const socket = Object.assign(new EventEmitter(), { writableLength: 0, writableNeedDrain: false });
  const writtenTexts = [];
  const sendBytes = bytes => {
    socket.writableLength += bytes.length;
    socket.writableNeedDrain = socket.writableLength >= CHUNK.length;
    writtenTexts.push(bytes.toString());
  };
  const serializeSnapshot = ({ includesScrollback }) =>
    includesScrollback ? scrollbackText : 'screen';
  const writer = new WindowWriter({ socket, sendBytes }, serializeSnapshot);
  return {
    writer,
    socket,
    writtenTexts,
    writeFlood: () => Array.from({ length: 100 }, () => writer.writeOutput(CHUNK)),
    drainSocket() {
      socket.writableLength = 0;
      socket.writableNeedDrain = false;
      writtenTexts.length = 0;
      socket.emit('drain');
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('nothing more is written to a window that does not read', () => {
  const { socket, writeFlood } = createWriter();

  writeFlood();

  expect(socket.writableLength).toBeLessThanOrEqual(CHUNK.length);
});

test('a window that reads again gets the screen, then live output', () => {
  const { writer, writtenTexts, writeFlood, drainSocket } = createWriter();
  writeFlood();

  drainSocket();
  writer.writeOutput('live');

  expect(writtenTexts).toEqual(['screen', 'live']);
});

test('the skipped scrollback follows once the flood has ended', () => {
  const { writtenTexts, writeFlood, drainSocket } = createWriter();
  writeFlood();
  drainSocket();

  jest.runAllTimers();

  expect(writtenTexts).toEqual(['screen', 'scrollback']);
});

test('a large snapshot does not make the window skip what follows', () => {
  const { writer, writtenTexts, drainSocket } = createWriter('x'.repeat(2 * MAX_BACKLOG_LENGTH));
  writer.redrawWindow({ includesScrollback: true });
  writer.writeOutput('first');
  writer.writeOutput('second');

  drainSocket();

  expect(writtenTexts).toEqual(['first', 'second']);
});

test('dropping the backlog skips to the screen', () => {
  const { writer, writtenTexts, drainSocket } = createWriter();
  writer.writeOutput(CHUNK);
  writer.writeOutput('behind');

  writer.dropBacklog();
  drainSocket();

  expect(writtenTexts).toEqual(['screen']);
});

test('a window that keeps up has nothing to drop', () => {
  const { writer, writtenTexts } = createWriter();

  writer.dropBacklog();
  writer.writeOutput('^C');

  expect(writtenTexts).toEqual(['^C']);
});

test('a tab that closes during a flood leaves its last lines in the window', () => {
  const { writer, writtenTexts, writeFlood } = createWriter();
  writeFlood();

  writer.flushOutput();

  expect(writtenTexts.at(-1)).toBe('scrollback');
});

test('the screen is redrawn after a notice', () => {
  const { writer, writtenTexts } = createWriter();

  writer.showNotice('Signed out', 0);
  jest.runAllTimers();

  expect(writtenTexts).toEqual([expect.stringContaining('Signed out'), 'screen']);
});

describe('the reads of a flood', () => {
  const output = 'x'.repeat(4096);

  test('are sent together', () => {
    const { writer, writtenTexts } = createWriter();

    writer.writeOutput(output);
    writer.writeOutput(output);
    jest.runAllTimers();

    expect(writtenTexts).toEqual([output + output]);
  });

  test('do not delay the short output that follows them', () => {
    const { writer, writtenTexts } = createWriter();

    writer.writeOutput(output);
    writer.writeOutput('$ ');

    expect(writtenTexts).toEqual([`${output}$ `]);
  });

  test('reach the window when the tab closes', () => {
    const { writer, writtenTexts } = createWriter();

    writer.writeOutput(output);
    writer.flushOutput();

    expect(writtenTexts).toEqual([output]);
  });
});
