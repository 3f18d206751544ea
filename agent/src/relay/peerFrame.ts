import { decodeFrame, type Frame } from '@roamtab/protocol';

const PEER_ID_BYTE_COUNT = 4;

/** Prefixes an encoded frame with the phone that it is for. */
export function encodePeerFrame(peerId: number, frameBytes: Uint8Array): Buffer {
  const bytes = Buffer.allocUnsafe(PEER_ID_BYTE_COUNT + frameBytes.length);
  bytes.writeUInt32BE(peerId);
  bytes.set(frameBytes, PEER_ID_BYTE_COUNT);
  return bytes;
}

/** Returns null for a malformed frame. */
export function decodePeerFrame(bytes: Uint8Array): { peerId: number; frame: Frame } | null {
  const frame = decodeFrame(bytes.subarray(PEER_ID_BYTE_COUNT));
  return frame && { peerId: new DataView(bytes.buffer, bytes.byteOffset).getUint32(0), frame };
}
