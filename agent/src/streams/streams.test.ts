import { constants, inflateRawSync } from 'node:zlib';
import {
  decodeFrame,
  DEFLATE_FLUSH_TRAILER,
  FrameKind,
  getRowText,
  ScreenDecoder,
} from '@roamtab/protocol';
import fc from 'fast-check';
import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';
import { Emulator } from '../emulator';
import { ScreenPublisher } from './screenPublisher';
import { StreamManager } from './streamManager';

const PEER_ID = 7;
const TAB_ID = 'tab';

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

function createTab(cols = 80, rows = 24) {
  const emulator = new Emulator(cols, rows);
  const publisher = new ScreenPublisher(emulator);
  const phones = new Map();
  const sendStreamClosed = jest.fn();
  const onViewerLeft = jest.fn();
  const manager = new StreamManager({
    sendFrame: (peerId, bytes) => phones.get(peerId).receiveFrame(bytes),
    sendStreamClosed,
    onViewerLeft,
  });
  const resume = ({ peerId = PEER_ID, streamId = 0, screen = null } = {}) => {
    phones.set(peerId, new FakePhone(screen));
    manager.resumeStream(peerId, { tabId: TAB_ID, streamId, seq: screen?.seq }, publisher);
    return phones.get(peerId);
  };
  const acknowledge = (peerId = PEER_ID) =>
    manager.acknowledgeFrames(peerId, phones.get(peerId).frames.at(-1));
  /** Writes `getOutput(index)` every `intervalMs`, and calls `afterWrite` each time. */
  const play = ({ count, intervalMs }, getOutput, afterWrite = acknowledge) => {
    for (let index = 0; index < count; index += 1) {
      emulator.write(getOutput(index));
      jest.advanceTimersByTime(intervalMs);
      afterWrite();
    }
  };
  return {
    emulator,
    publisher,
    manager,
    resume,
    acknowledge,
    play,
    sendStreamClosed,
    onViewerLeft,
  };
}

const getSpinner = index => `\r${'⠋⠙⠹⠸⠼⠴⠦⠧⠇⠏⠿'[index % 11]} Working`;
const getFlood = index =>
  Array.from({ length: 24 }, (_, line) => `${Math.sin(index * 24 + line)} line\r\n`).join('');
const getFirstText = ({ screen }) => getRowText(screen.rows[0]);
const getLastIntervalMs = ({ frames }) => frames.at(-1).timeMs - frames.at(-2).timeMs;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("applying the frames always reproduces the agent's screen and scrollback", () => {
  const step = fc.oneof(
    { arbitrary: fc.record({ output: terminalOutputArbitrary }), weight: 8 },
    fc.record({ size: fc.tuple(fc.integer({ min: 2, max: 30 }), fc.integer({ min: 1, max: 9 })) }),
    fc.record({ isResumed: fc.constant(true) }),
  );
  const property = fc.property(fc.array(step, { maxLength: 20, size: 'max' }), steps => {
    const { emulator, manager, resume, acknowledge } = createTab(24, 6);
    let phone = resume();
    for (const { output, size, isResumed } of steps) {
      if (size) {
        emulator.resize(...size);
      }
      emulator.write(output ?? '');
      phone = isResumed ? resume({ screen: phone.screen }) : phone;
      jest.advanceTimersByTime(200);
      acknowledge();
      expect(phone.screen).toEqual(emulator.getScreen());
      for (const page of phone.pages.splice(0)) {
        expect(page).toEqual(emulator.getHistoryPage(page.startIndex, page.rows.length));
      }
    }
    manager.closeAllStreams();
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('resume', () => {
  test('a new viewer gets the current screen at once, as one snapshot', () => {
    const { emulator, resume } = createTab();
    emulator.write(getFlood(0).repeat(100));
    const phone = resume();
    expect(phone.frames).toMatchObject([{ kind: FrameKind.snapshot, frameIndex: 0 }]);
    expect(phone.screen).toEqual(emulator.getScreen());
  });

  test.each([
    ['the current screen', ''],
    ['an earlier screen', 'more'],
  ])('a viewer that has %s gets a delta', (_name, output) => {
    const { emulator, manager, resume } = createTab();
    const { screen } = resume();
    manager.closeStream(PEER_ID, 0);
    emulator.write(output);
    const phone = resume({ screen });
    expect([phone.frames[0].kind, getFirstText(phone)]).toEqual([FrameKind.delta, output]);
  });

  test('a viewer with an unknown seq gets a snapshot', () => {
    const { emulator, resume } = createTab();
    const phone = resume({ screen: { ...emulator.getScreen(), seq: 99 } });
    expect(phone.frames[0].kind).toBe(FrameKind.snapshot);
  });

  test("it replaces the phone's earlier stream of the tab without leaving the tab", () => {
    const { manager, resume, onViewerLeft } = createTab();
    resume({ streamId: 1 });
    resume({ streamId: 2 });
    expect(() => manager.answerPing(PEER_ID, { streamId: 1 })).toThrow('Stream 1 is not open');
    expect(onViewerLeft).not.toHaveBeenCalled();
  });
});

describe('pacing', () => {
  test('output after idle time is sent at once', () => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 1, intervalMs: 2 }, () => 'done');
    expect(getFirstText(phone)).toBe('done');
  });

  test('the reaction to input during a flood is sent at once', () => {
    const { publisher, resume, play } = createTab();
    const phone = resume();
    play({ count: 50, intervalMs: 1 }, getFlood);
    publisher.noteInput();
    play({ count: 1, intervalMs: 2 }, () => '\x1bc^C');
    play({ count: 1, intervalMs: 2 }, () => ' $');
    expect(getFirstText(phone)).toBe('^C $');
  });

  test('streaming text is sent ten times a second', () => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 100, intervalMs: 10 }, () => 'a');
    expect(getLastIntervalMs(phone)).toBe(100);
  });

  test.each([
    ['a spinner', getSpinner],
    ['a flood', getFlood],
  ])('%s is sent about five times a second', (_name, getOutput) => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 100, intervalMs: 10 }, getOutput);
    expect(getLastIntervalMs(phone)).toBe(190);
  });

  test('text that appears beside a held spinner does not wait for it', () => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 12, intervalMs: 10 }, getSpinner);
    play({ count: 1, intervalMs: 50 }, () => ' on it');
    expect(getFirstText(phone)).toMatch(/on it$/);
  });

  test('a changed screen is never held longer than 200 ms', () => {
    const event = fc.tuple(
      fc.constantFrom(getSpinner, getFlood, () => 'word '),
      fc.constantFrom('', '', '\x1b[?2026h', '\x1b[?2026l'),
      fc.nat(150),
      fc.boolean(),
    );
    const property = fc.property(fc.array(event, { maxLength: 30, size: 'max' }), events => {
      const { emulator, publisher, manager, resume, acknowledge } = createTab();
      const phone = resume();
      events.forEach(([getOutput, mode, delayMs, isInput], index) => {
        if (isInput) {
          publisher.noteInput();
        }
        emulator.write(mode + getOutput(index));
        const { seq } = emulator.getScreen();
        setTimeout(() => expect(phone.screen.seq).toBeGreaterThanOrEqual(seq), 200);
        jest.advanceTimersByTime(delayMs);
        acknowledge();
      });
      jest.advanceTimersByTime(200);
      manager.closeAllStreams();
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('a synchronized update is sent only once it is complete', () => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 1, intervalMs: 100 }, () => '\x1b[?2026hhalf');
    play({ count: 1, intervalMs: 2 }, () => ' whole\x1b[?2026l');
    expect([phone.frames.length, getFirstText(phone)]).toEqual([2, 'half whole']);
  });

  test('output that leaves the screen unchanged sends nothing', () => {
    const { resume, play } = createTab();
    const phone = resume();
    play({ count: 10, intervalMs: 100 }, index => `\x1b]0;title ${index}\x07`);
    expect(phone.frames).toHaveLength(1);
  });

  test('a tab without viewers has no timers', () => {
    const { emulator, manager, resume } = createTab();
    resume();
    emulator.write('pending');
    manager.closePeerStreams(PEER_ID);
    emulator.write('more');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a viewer that stops acknowledging', () => {
  function stallViewer() {
    const tab = createTab();
    const stalledPhone = tab.resume();
    const otherPhone = tab.resume({ peerId: 8 });
    tab.play({ count: 100, intervalMs: 200 }, getFlood, () => tab.acknowledge(8));
    return { ...tab, stalledPhone, otherPhone };
  }

  test('is sent a bounded number of bytes', () => {
    expect(stallViewer().stalledPhone.deflated.length).toBeLessThan(9000);
  });

  test('does not delay another viewer', () => {
    const { emulator, otherPhone } = stallViewer();
    expect(otherPhone.screen).toEqual(emulator.getScreen());
  });

  test('skips to the latest screen when it acknowledges', () => {
    const { emulator, stalledPhone, acknowledge } = stallViewer();
    const frameCount = stalledPhone.frames.length;
    acknowledge();
    expect(stalledPhone.frames).toHaveLength(frameCount + 1);
    expect(stalledPhone.screen).toEqual(emulator.getScreen());
  });
});

describe('history', () => {
  function requestHistory(request) {
    const { emulator, manager, resume } = createTab(80, 1);
    emulator.write('a\r\nb\r\nc\r\n');
    const phone = resume();
    manager.requestHistory(PEER_ID, { streamId: 0, startIndex: 1, lineCount: 5, ...request });
    return phone.pages[0];
  }

  test('a request gets the lines that exist', () => {
    expect(requestHistory({ epoch: 0 }).rows.map(getRowText)).toEqual(['b', 'c']);
  });

  test('a request for another epoch gets an empty page', () => {
    expect(requestHistory({ epoch: 5 })).toMatchObject({ epoch: 0, rows: [] });
  });

  test('rows that scroll off the screen need no request', () => {
    const { emulator, resume, play } = createTab(80, 2);
    emulator.write('a\r\nb');
    const phone = resume();
    play({ count: 1, intervalMs: 2 }, () => ' changed\r\n\r\n');
    expect(phone.pages.map(page => page.rows.map(getRowText))).toEqual([['a']]);
  });
});

describe('liveness', () => {
  test('a ping reports the next frame index', () => {
    const { manager, resume } = createTab();
    resume({ streamId: 3 });
    expect(manager.answerPing(PEER_ID, { streamId: 3 })).toMatchObject({ nextFrameIndex: 1 });
  });

  test('a stream closes 30 s after its last message', () => {
    const { manager, resume, sendStreamClosed, onViewerLeft } = createTab();
    resume();
    jest.advanceTimersByTime(20_000);
    manager.answerPing(PEER_ID, { streamId: 0 });
    jest.advanceTimersByTime(29_999);
    expect(sendStreamClosed).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(sendStreamClosed.mock.calls).toMatchObject([[PEER_ID, { reason: 'timeout' }]]);
    expect(onViewerLeft).toHaveBeenCalledWith(PEER_ID, TAB_ID);
  });

  test('closing the tab sends its last screen and closes the stream', () => {
    const { emulator, publisher, resume, sendStreamClosed } = createTab();
    const phone = resume();
    emulator.write('logout');
    publisher.dispose();
    expect(getFirstText(phone)).toBe('logout');
    expect(sendStreamClosed.mock.calls).toMatchObject([[PEER_ID, { reason: 'tab_closed' }]]);
  });
});
