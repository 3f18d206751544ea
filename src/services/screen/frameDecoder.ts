import {
  type DecodedFrame,
  type Frame,
  incrementUint16,
  type Screen,
  ScreenDecodeError,
  ScreenDecoder,
} from '@roamtab/protocol';
import { FrameInflater } from './frameInflater';

/** Turns one stream's frames into screens and history pages. After one rejection, every later frame rejects. */
export class FrameDecoder {
  private readonly inflater = new FrameInflater();
  private readonly bodyDecoder: ScreenDecoder;
  private expectedFrameIndex = 0;
  private previousFrame: Promise<unknown> = Promise.resolve();

  /** `screen` is the one whose `seq` was sent in `resume`, if any. */
  constructor(screen: Screen | null) {
    this.bodyDecoder = new ScreenDecoder(screen);
  }

  get nextFrameIndex(): number {
    return this.expectedFrameIndex;
  }

  /** May be called without awaiting the previous frame: results arrive in order. */
  decodeFrame(frame: Frame): Promise<DecodedFrame> {
    const { expectedFrameIndex } = this;
    this.expectedFrameIndex = incrementUint16(expectedFrameIndex);
    const result = this.previousFrame.then(async () => {
      // Raw deflate has no checksum: after a gap it would produce wrong text, not an error.
      if (frame.frameIndex !== expectedFrameIndex) {
        throw new ScreenDecodeError(
          `Frame ${frame.frameIndex} arrived instead of frame ${expectedFrameIndex}.`,
        );
      }
      return this.bodyDecoder.decodeBody(frame.kind, await this.inflater.inflateBody(frame.body));
    });
    this.previousFrame = result;
    return result;
  }
}
