export const FrameKind = {
  snapshot: 1,
  delta: 2,
  history: 3,
  uploadChunk: 4,
  list: 5,
  message: 6,
} as const;

export type FrameKind = (typeof FrameKind)[keyof typeof FrameKind];

export const FRAME_HEADER_BYTE_COUNT = 5;

export interface Frame {
  kind: FrameKind;
  streamId: number;
  frameIndex: number;
  body: Uint8Array;
}

/** Stream ids and frame indexes are 16 bits wide and wrap. */
export function incrementUint16(value: number): number {
  return (value + 1) & 0xffff;
}

function isFrameKind(value: number): value is FrameKind {
  return value >= FrameKind.snapshot && value <= FrameKind.message;
}

export function encodeFrame({ kind, streamId, frameIndex, body }: Frame): Uint8Array {
  const bytes = new Uint8Array(FRAME_HEADER_BYTE_COUNT + body.length);
  const header = new DataView(bytes.buffer);
  header.setUint8(0, kind);
  header.setUint16(1, streamId);
  header.setUint16(3, frameIndex);
  bytes.set(body, FRAME_HEADER_BYTE_COUNT);
  return bytes;
}

/** Returns null if `bytes` is shorter than a header or has an unknown kind. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length < FRAME_HEADER_BYTE_COUNT) {
    return null;
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const kind = header.getUint8(0);
  if (!isFrameKind(kind)) {
    return null;
  }
  return {
    kind,
    streamId: header.getUint16(1),
    frameIndex: header.getUint16(3),
    body: bytes.subarray(FRAME_HEADER_BYTE_COUNT),
  };
}
