import fc from 'fast-check';
import { encodeFrame } from '@roamtab/protocol';

import { decodePeerFrame, encodePeerFrame } from './peerFrame';

test('arbitrary bytes decode to null or to a peer frame of the same bytes', () => {
  // Small values reach the valid frame kinds.
  const anyBytes = fc.oneof(fc.uint8Array(), fc.uint8Array({ max: 7, maxLength: 32, size: 'max' }));
  fc.assert(
    fc.property(anyBytes, bytes => {
      // A pooled Buffer, as `ws` delivers it, has a byte offset.
      const message = Buffer.from(bytes);

      const decoded = decodePeerFrame(message);

      expect(
        decoded ? encodePeerFrame(decoded.peerId, encodeFrame(decoded.frame)) : message,
      ).toEqual(message);
    }),
    { seed: 1, numRuns: 500 },
  );
});
