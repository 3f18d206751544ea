import { FrameKind, MAX_BODY_BYTE_COUNT } from '@roamtab/protocol';
import range from 'lodash/range';
import zlib from 'react-zlib-js';
import { FakeScreenStream } from '../../../test/fakeRelay/FakeScreenStream';
import { FrameInflater } from './frameInflater';

const MICROTASK_COUNT = 100;

/** No timer can fire while this runs. */
async function runMicrotasks() {
  for (let index = 0; index < MICROTASK_COUNT; index++) {
    await Promise.resolve();
  }
}

test.each([
  ['an echo', 'l'],
  ["a body larger than the library's buffer", 'line\n'.repeat(20_000)],
])('%s is inflated without waiting for a timer', async (_name, text) => {
  const { body } = new FakeScreenStream(1).createFrame(FrameKind.delta, text);

  const bytes = await Promise.race([new FrameInflater().inflateBody(body), runMicrotasks()]);

  expect(bytes).toEqual(Uint8Array.from(Buffer.from(text)));
});

test('a body of several slices is inflated whole', async () => {
  const text = range(5000).map(Math.sin).join('\n');
  const { body } = new FakeScreenStream(1).createFrame(FrameKind.delta, text);

  expect(Buffer.from(await new FrameInflater().inflateBody(body)).toString()).toBe(text);
});

test('an oversized body is rejected without being inflated to its end', async () => {
  const text = 'x'.repeat(4 * MAX_BODY_BYTE_COUNT);
  const { body } = new FakeScreenStream(1).createFrame(FrameKind.delta, text);
  const stream = zlib.createInflateRaw();
  jest.spyOn(zlib, 'createInflateRaw').mockReturnValueOnce(stream);
  let inflatedByteCount = 0;
  stream.on('data', chunk => (inflatedByteCount += chunk.length));

  await expect(new FrameInflater().inflateBody(body)).rejects.toThrow('inflates past');
  await runMicrotasks();

  expect(inflatedByteCount).toBeLessThan(text.length);
});
