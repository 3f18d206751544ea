import { constants, inflateRawSync } from 'node:zlib';

import { decodeFrame, DEFLATE_FLUSH_TRAILER, getRowText, ScreenDecoder } from '@roamtab/protocol';

import { Emulator } from '../../../agent/src/emulator';
import { PeerStreams, ScreenPublisher } from '../../../agent/src/streams';

export const TAB_ID = 'tab';

/** Decodes one stream as a single deflate stream, like the app. */
class FakePhone {
  frames = [];
  pages = [];
  deflated = Buffer.alloc(0);
  inflatedByteCount = 0;

  constructor(screen) {
    this.screen = screen;
    this.decoder = new ScreenDecoder(screen);
  }

  receiveFrame(bytes) {
    const frame = decodeFrame(bytes);
    this.frames.push({ ...frame, timeMs: performance.now() });
    this.deflated = Buffer.concat([this.deflated, frame.body, Buffer.from(DEFLATE_FLUSH_TRAILER)]);
    const inflated = inflateRawSync(this.deflated, { finishFlush: constants.Z_SYNC_FLUSH });
    const body = inflated.subarray(this.inflatedByteCount);
    this.inflatedByteCount = inflated.length;
    const { screen, page, scrolledPage } = this.decoder.decodeBody(frame.kind, body);
    this.screen = screen ?? this.screen;
    this.pages.push(...[page, scrolledPage].filter(Boolean));
  }
}

/** The streams of one phone. `resume` returns a `FakePhone` that receives the new stream. */
export function connectPeer(publisher) {
  let phone;
  const sendStreamClosed = jest.fn();
  const onViewerLeft = jest.fn();
  const streams = new PeerStreams({
    sendFrame: bytes => phone.receiveFrame(bytes),
    sendStreamClosed,
    onViewerLeft,
  });
  const resumeStream = ({ streamId = 0, screen = null } = {}) => {
    phone = new FakePhone(screen);
    streams.resumeStream({ tabId: TAB_ID, streamId, seq: screen?.seq }, publisher);
    return phone;
  };
  const acknowledgeFrames = () => streams.acknowledgeFrames(phone.frames.at(-1));
  return { streams, resumeStream, acknowledgeFrames, sendStreamClosed, onViewerLeft };
}

/** An emulator with its publisher and one connected phone. Needs Jest's fake timers. */
export function createTab(cols = 80, rows = 24) {
  const emulator = new Emulator(cols, rows);
  const publisher = new ScreenPublisher(emulator);
  const peer = connectPeer(publisher);
  /** Writes `getOutput(index)` every `intervalMs`, and calls `afterWrite` each time. */
  const playOutput = ({ count, intervalMs }, getOutput, afterWrite = peer.acknowledgeFrames) => {
    for (let index = 0; index < count; index += 1) {
      emulator.write(getOutput(index));
      jest.advanceTimersByTime(intervalMs);
      afterWrite();
    }
  };
  return { emulator, publisher, playOutput, ...peer };
}

export const getFlood = index =>
  Array.from({ length: 24 }, (_, line) => `${Math.sin(index * 24 + line)} line\r\n`).join('');

export const getFirstText = ({ screen }) => getRowText(screen.rows[0]);
