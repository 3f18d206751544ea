import fc from 'fast-check';
import { decodeFrame, encodeFrame, FrameKind, incrementUint16 } from './frame';

const uint16 = fc.integer({ min: 0, max: 0xffff });

test('a frame survives encoding and decoding', () => {
  const frames = fc.record({
    kind: fc.constantFrom(...Object.values(FrameKind)),
    streamId: uint16,
    frameIndex: uint16,
    body: fc.uint8Array(),
  });
  fc.assert(
    fc.property(frames, frame => {
      expect(decodeFrame(encodeFrame(frame))).toEqual(frame);
    }),
    { seed: 1 },
  );
});

test('arbitrary bytes decode to null or to a frame of the same bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      const frame = decodeFrame(bytes);
      expect(frame ? encodeFrame(frame) : bytes).toEqual(bytes);
    }),
    { seed: 1 },
  );
});

test('an unknown kind is refused', () => {
  expect(decodeFrame(Uint8Array.of(9, 0, 0, 0, 0))).toBeNull();
});

test('a 16-bit counter wraps to zero', () => {
  expect(incrementUint16(0xffff)).toBe(0);
});
