import { FrameKind, getRowText } from '@roamtab/protocol';
import fc from 'fast-check';
import {
  connectPeer,
  createTab,
  getFirstText,
  getFlood,
  TAB_ID,
} from '../../../test/support/tabs/streamedTab';
import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("applying the frames always reproduces the agent's screen and scrollback", () => {
  const step = fc.oneof(
    { arbitrary: fc.record({ output: terminalOutputArbitrary }), weight: 8 },
    fc.record({ size: fc.tuple(fc.integer({ min: 2, max: 30 }), fc.integer({ min: 1, max: 9 })) }),
    fc.record({ isResumed: fc.constant(true) }),
  );
  const property = fc.property(fc.array(step, { maxLength: 20, size: 'max' }), steps => {
    const { emulator, streams, resumeStream, acknowledgeFrames } = createTab(24, 6);
    let phone = resumeStream();
    for (const { output, size, isResumed } of steps) {
      if (size) {
        emulator.resize(...size);
      }
      emulator.write(output ?? '');
      phone = isResumed ? resumeStream({ screen: phone.screen }) : phone;
      jest.advanceTimersByTime(200);
      acknowledgeFrames();
      expect(phone.screen).toEqual(emulator.getScreen());
      for (const page of phone.pages.splice(0)) {
        expect(page).toEqual(emulator.getHistoryPage(page.startIndex, page.rows.length));
      }
    }
    streams.closeAllStreams();
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('resume', () => {
  test('a new viewer gets the current screen at once, as one snapshot', () => {
    const { emulator, resumeStream } = createTab();
    emulator.write(getFlood(0).repeat(100));
    const phone = resumeStream();
    expect(phone.frames).toMatchObject([{ kind: FrameKind.snapshot, frameIndex: 0 }]);
    expect(phone.screen).toEqual(emulator.getScreen());
  });

  test.each([
    ['the current screen', ''],
    ['an earlier screen', 'more'],
  ])('a viewer that has %s gets a delta', (_name, output) => {
    const { emulator, streams, resumeStream } = createTab();
    const { screen } = resumeStream();
    streams.closeStream(0);
    emulator.write(output);
    const phone = resumeStream({ screen });
    expect([phone.frames[0].kind, getFirstText(phone)]).toEqual([FrameKind.delta, output]);
  });

  test('a viewer with an unknown seq gets a snapshot', () => {
    const { emulator, resumeStream } = createTab();
    const phone = resumeStream({ screen: { ...emulator.getScreen(), seq: 99 } });
    expect(phone.frames[0].kind).toBe(FrameKind.snapshot);
  });

  test("it replaces the phone's earlier stream of the tab without leaving the tab", () => {
    const { streams, resumeStream, onViewerLeft } = createTab();
    resumeStream({ streamId: 1 });
    resumeStream({ streamId: 2 });
    expect(() => streams.answerPing({ streamId: 1 })).toThrow('Stream 1 is not open');
    expect(onViewerLeft).not.toHaveBeenCalled();
  });
});

describe('a viewer that stops acknowledging', () => {
  function stallViewer() {
    const tab = createTab();
    const stalledPhone = tab.resumeStream();
    const otherPeer = connectPeer(tab.publisher);
    const otherPhone = otherPeer.resumeStream();
    tab.playOutput({ count: 100, intervalMs: 200 }, getFlood, otherPeer.acknowledgeFrames);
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
    const { emulator, stalledPhone, acknowledgeFrames } = stallViewer();
    const frameCount = stalledPhone.frames.length;
    acknowledgeFrames();
    expect(stalledPhone.frames).toHaveLength(frameCount + 1);
    expect(stalledPhone.screen).toEqual(emulator.getScreen());
  });
});

describe('history', () => {
  function requestHistory(request) {
    const { emulator, streams, resumeStream } = createTab(80, 1);
    emulator.write('a\r\nb\r\nc\r\n');
    const phone = resumeStream();
    streams.requestHistory({ streamId: 0, startIndex: 1, lineCount: 5, ...request });
    return phone.pages[0];
  }

  test('a request gets the lines that exist', () => {
    expect(requestHistory({ epoch: 0 }).rows.map(getRowText)).toEqual(['b', 'c']);
  });

  test('a request for another epoch gets an empty page', () => {
    expect(requestHistory({ epoch: 5 })).toMatchObject({ epoch: 0, rows: [] });
  });

  test('rows that scroll off the screen need no request', () => {
    const { emulator, resumeStream, playOutput } = createTab(80, 2);
    emulator.write('a\r\nb');
    const phone = resumeStream();
    playOutput({ count: 1, intervalMs: 2 }, () => ' changed\r\n\r\n');
    expect(phone.pages.map(page => page.rows.map(getRowText))).toEqual([['a']]);
  });
});

describe('liveness', () => {
  test('a ping reports the next frame index', () => {
    const { streams, resumeStream } = createTab();
    resumeStream({ streamId: 3 });
    expect(streams.answerPing({ streamId: 3 })).toMatchObject({ nextFrameIndex: 1 });
  });

  test('a stream closes 30 s after its last message', () => {
    const { streams, resumeStream, sendStreamClosed, onViewerLeft } = createTab();
    resumeStream();
    jest.advanceTimersByTime(20_000);
    streams.answerPing({ streamId: 0 });
    jest.advanceTimersByTime(29_999);
    expect(sendStreamClosed).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(sendStreamClosed.mock.calls).toMatchObject([[{ reason: 'timeout' }]]);
    expect(onViewerLeft).toHaveBeenCalledWith(TAB_ID);
  });

  test('closing the tab sends its last screen and closes the stream', () => {
    const { emulator, publisher, resumeStream, sendStreamClosed } = createTab();
    const phone = resumeStream();
    emulator.write('logout');
    publisher.dispose();
    expect(getFirstText(phone)).toBe('logout');
    expect(sendStreamClosed.mock.calls).toMatchObject([[{ reason: 'tab_closed' }]]);
  });
});
