import { SendWindow } from './sendWindow';

test.each([
  [125, 100, 22_625],
  [12_500, 50, 1_637_500],
])(
  'at %i bytes/ms and a %i ms round trip, the window holds that plus 80 ms of data',
  (bytesPerMs, roundTripMs, expectedByteCount) => {
    const window = new SendWindow(roundTripMs);

    for (let nowMs = 0; nowMs < 1000; nowMs++) {
      window.recordAck(bytesPerMs, nowMs);
    }

    expect(window.byteCount).toBe(expectedByteCount);
  },
);

test('the window shrinks to its minimum when the link stalls', () => {
  const window = new SendWindow(100);
  window.recordAck(1_000_000, 0);

  window.recordAck(100, 5000);

  expect(window.byteCount).toBe(8192);
});
