import { ACK_THRESHOLD_BYTE_COUNT, incrementUint16 } from '@roamtab/protocol';

/** A quarter of a second at 256 kbit/s: the longest that a new screen queues behind old ones. */
const WINDOW_BYTE_COUNT = 4 * ACK_THRESHOLD_BYTE_COUNT;

/** Numbers the frames of one stream and counts their unacknowledged bytes. */
export class AckWindow {
  nextFrameIndex = 0;
  private readonly sentFrames: { frameIndex: number; byteCount: number }[] = [];
  private unacknowledgedByteCount = 0;

  /** While the window is open, a frame of any size may be sent. */
  isOpen(): boolean {
    return this.unacknowledgedByteCount < WINDOW_BYTE_COUNT;
  }

  addFrame(byteCount: number): void {
    this.sentFrames.push({ frameIndex: this.nextFrameIndex, byteCount });
    this.unacknowledgedByteCount += byteCount;
    this.nextFrameIndex = incrementUint16(this.nextFrameIndex);
  }

  /** Acknowledges all frames up to `frameIndex`. An index that is not outstanding is ignored. */
  acknowledgeFrames(frameIndex: number): void {
    const frameCount = this.sentFrames.findIndex(frame => frame.frameIndex === frameIndex) + 1;
    for (const { byteCount } of this.sentFrames.splice(0, frameCount)) {
      this.unacknowledgedByteCount -= byteCount;
    }
  }
}
