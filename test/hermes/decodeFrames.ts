import { decodeFrame, type DecodedFrame } from '@roamtab/protocol';

import { FrameDecoder } from '../../src/services/screen/frameDecoder';

export interface DecodeInput {
  /** One stream's frames, with their headers. */
  frames: number[][];
  /** For timing: the clock counts whole milliseconds. Defaults to 1. */
  repeatCount?: number;
}

export interface DecodeOutput {
  lastFrame: DecodedFrame | undefined;
  elapsedMs: number;
}

/** Runs inside Hermes. */
export async function runProgram({ frames, repeatCount = 1 }: DecodeInput): Promise<DecodeOutput> {
  const messages = frames.map(bytes => Uint8Array.from(bytes));
  let lastFrame: DecodedFrame | undefined;
  const startMs = Date.now();
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
    const decoder = new FrameDecoder(null);
    for (const message of messages) {
      lastFrame = await decoder.decodeFrame(decodeFrame(message)!);
    }
  }
  return { lastFrame, elapsedMs: (Date.now() - startMs) / repeatCount };
}
