import { SendWindow } from './sendWindow';

const DURATION_MS = 30_000;
/** TLS, WebSocket and frame headers. */
const CHUNK_OVERHEAD_BYTE_COUNT = 35;

/** Sends through a link for `DURATION_MS`. The first ack is late by `wakeUpMs`. */
function simulateUpload({ bytesPerMs, roundTripMs, wakeUpMs = 0 }) {
  const window = new SendWindow();
  const acks = [];
  const queueDelaysMs = [];
  let transmissionEndMs = wakeUpMs;
  let ackedByteCount = 0;
  for (let nowMs = 0; nowMs < DURATION_MS; nowMs++) {
    while (acks[0]?.atMs <= nowMs) {
      ackedByteCount = acks.shift().byteCount;
      window.recordAck(ackedByteCount, nowMs);
    }
    while (window.isOpen) {
      const byteCount = window.chunkByteCount;
      window.recordChunk(byteCount, nowMs);
      transmissionEndMs =
        Math.max(transmissionEndMs, nowMs) + (byteCount + CHUNK_OVERHEAD_BYTE_COUNT) / bytesPerMs;
      acks.push({ atMs: transmissionEndMs + roundTripMs, byteCount: window.sentByteCount });
    }
    queueDelaysMs.push(transmissionEndMs - nowMs);
  }
  return {
    utilization: ackedByteCount / (bytesPerMs * DURATION_MS),
    maxQueueDelayMs: Math.max(...queueDelaysMs.slice(DURATION_MS / 2)),
  };
}

describe.each([
  { bytesPerMs: 32, roundTripMs: 100 },
  { bytesPerMs: 32, roundTripMs: 300 },
  { bytesPerMs: 125, roundTripMs: 100 },
  { bytesPerMs: 125, roundTripMs: 300 },
  { bytesPerMs: 12_500, roundTripMs: 50 },
])('at $bytesPerMs bytes/ms and a round trip of $roundTripMs ms', link => {
  test("an upload gets 90% of the link's rate", () => {
    expect(simulateUpload(link).utilization).toBeGreaterThan(0.9);
  });

  test('a keystroke queues for under 135 ms', () => {
    expect(simulateUpload(link).maxQueueDelayMs).toBeLessThan(135);
  });
});

test('a slow first ack does not lengthen the queue of the whole upload', () => {
  const link = { bytesPerMs: 125, roundTripMs: 100, wakeUpMs: 800 };

  expect(simulateUpload(link).maxQueueDelayMs).toBeLessThan(135);
});

test('the window shrinks to its minimum when the link stalls', () => {
  const window = new SendWindow();
  window.recordChunk(1_000_000, 0);
  window.recordAck(1_000_000, 100);

  window.recordAck(1_000_100, 5000);

  expect(window.byteCount).toBe(new SendWindow().byteCount);
});
