import { PassThrough } from 'node:stream';

import fc from 'fast-check';

import { Channel } from './channel';

/** Returns what a channel emits for `bytes`, which arrive in chunks of `chunkLength`. */
function receiveBytes(bytes, chunkLength) {
  const socket = new PassThrough();
  const events = [];
  new Channel(socket)
    .on('message', message => events.push(message))
    .on('bytes', body => events.push(body));
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    socket.emit('data', bytes.subarray(offset, offset + chunkLength));
  }
  return { events, isDestroyed: socket.destroyed };
}

function encodeEvents(events) {
  const frames = [];
  const channel = new Channel({ on() {}, writable: true, write: frame => frames.push(frame) });
  for (const event of events) {
    if (Buffer.isBuffer(event)) {
      channel.sendBytes(event);
    } else {
      channel.sendMessage(event);
    }
  }
  return Buffer.concat(frames);
}

test('messages and bytes arrive whole and in order, however the stream is split', () => {
  const anyEvent = fc.oneof(
    fc.string({ unit: 'binary' }).map(text => ({ text })),
    fc.uint8Array({ minLength: 1 }).map(bytes => Buffer.from(bytes)),
  );
  fc.assert(
    fc.property(fc.array(anyEvent), fc.integer({ min: 1, max: 64 }), (events, chunkLength) => {
      expect(receiveBytes(encodeEvents(events), chunkLength).events).toEqual(events);
    }),
    { seed: 1 },
  );
});

test.each([
  ['an oversized length', [1, 0xff, 0xff, 0xff, 0xff]],
  ['a message that is not JSON', [0, 0, 0, 0, 1, 0x7b]],
])('%s closes the connection before any later frame', (_name, bytes) => {
  const stream = Buffer.concat([Buffer.from(bytes), encodeEvents([{ type: 'list' }])]);

  expect(receiveBytes(stream, stream.length)).toEqual({ events: [], isDestroyed: true });
});
