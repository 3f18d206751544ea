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
    const { emulator, streams, resume, acknowledge } = createTab(24, 6);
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
    streams.closeAllStreams();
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
    const { emulator, streams, resume } = createTab();
    const { screen } = resume();
    streams.closeStream(0);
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
    const { streams, resume, onViewerLeft } = createTab();
    resume({ streamId: 1 });
    resume({ streamId: 2 });
    expect(() => streams.answerPing({ streamId: 1 })).toThrow('Stream 1 is not open');
    expect(onViewerLeft).not.toHaveBeenCalled();
  });
});

describe('a viewer that stops acknowledging', () => {
  function stallViewer() {
    const tab = createTab();
    const stalledPhone = tab.resume();
    const otherPeer = connectPeer(tab.publisher);
    const otherPhone = otherPeer.resume();
    tab.play({ count: 100, intervalMs: 200 }, getFlood, otherPeer.acknowledge);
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
    const { emulator, streams, resume } = createTab(80, 1);
    emulator.write('a\r\nb\r\nc\r\n');
    const phone = resume();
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
    const { emulator, resume, play } = createTab(80, 2);
    emulator.write('a\r\nb');
    const phone = resume();
    play({ count: 1, intervalMs: 2 }, () => ' changed\r\n\r\n');
    expect(phone.pages.map(page => page.rows.map(getRowText))).toEqual([['a']]);
  });
});

describe('liveness', () => {
  test('a ping reports the next frame index', () => {
    const { streams, resume } = createTab();
    resume({ streamId: 3 });
    expect(streams.answerPing({ streamId: 3 })).toMatchObject({ nextFrameIndex: 1 });
  });

  test('a stream closes 30 s after its last message', () => {
    const { streams, resume, sendStreamClosed, onViewerLeft } = createTab();
    resume();
    jest.advanceTimersByTime(20_000);
    streams.answerPing({ streamId: 0 });
    jest.advanceTimersByTime(29_999);
    expect(sendStreamClosed).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(sendStreamClosed.mock.calls).toMatchObject([[{ reason: 'timeout' }]]);
    expect(onViewerLeft).toHaveBeenCalledWith(TAB_ID);
  });

  test('closing the tab sends its last screen and closes the stream', () => {
    const { emulator, publisher, resume, sendStreamClosed } = createTab();
    const phone = resume();
    emulator.write('logout');
    publisher.dispose();
    expect(getFirstText(phone)).toBe('logout');
    expect(sendStreamClosed.mock.calls).toMatchObject([[{ reason: 'tab_closed' }]]);
  });
});
