import { FrameKind } from '@roamtab/protocol';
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
