import { SendWindow } from './sendWindow';

test.each([
  [125, 100, 20_125],
  [12_500, 50, 1_387_500],
])(
  'at %i bytes/ms and a %i ms round trip, the window holds that plus 60 ms of data',
  (bytesPerMs, roundTripMs, expectedByteCount) => {
    const window = new SendWindow(roundTripMs);

    for (let nowMs = 0; nowMs < 1000; nowMs++) {
      window.recordAck(bytesPerMs * nowMs, nowMs);
    }

    expect(window.byteCount).toBe(expectedByteCount);
  },
);

test('the window shrinks to its minimum when the link stalls', () => {
  const window = new SendWindow(100);
  window.recordAck(1_000_000, 0);

  window.recordAck(1_000_100, 5000);

  expect(window.byteCount).toBe(8192);
});

test('a slow first reply does not lengthen the queue of the whole upload', () => {
  const window = new SendWindow(900);
  window.recordChunk(125, 0);

  for (let nowMs = 100; nowMs < 2000; nowMs++) {
    window.recordAck(125 * (nowMs - 99), nowMs);
  }

  expect(window.byteCount).toBe(20_125);
});
