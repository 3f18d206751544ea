import { FrameKind, getRowText, MAX_BODY_BYTE_COUNT } from '@roamtab/protocol';
import { randomBytes } from 'node:crypto';
import { connectClient } from '../../../test/fakeRelay/connectClient';
import {
  createRow,
  createScreen,
  FakeScreenStream,
} from '../../../test/fakeRelay/FakeScreenStream';
import { TAB_ID } from '../../../test/fakeRelay/records';
import { ScreenStream } from './screenStream';

const firstScreen = createScreen(['$ make', ''], { historyEndIndex: 5000 });
const secondScreen = createScreen(['$ make', 'done'], { historyEndIndex: 5000, seq: 2 });

async function openStream() {
  const { client, fakeRelay } = await connectClient();
  const stream = new ScreenStream(client, TAB_ID);
  stream.openStream();
  const answerResume = () => new FakeScreenStream(fakeRelay.getLastMessage('resume').streamId);
  async function deliverFrame(frame) {
    fakeRelay.sendFrame(frame);
    await jest.advanceTimersByTimeAsync(0);
  }
  const script = answerResume();
  await deliverFrame(script.createSnapshot(firstScreen));
  return { stream, fakeRelay, script, deliverFrame, answerResume };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a delta is applied to the snapshot', async () => {
  const { stream, script, deliverFrame } = await openStream();

  await deliverFrame(script.createDelta(firstScreen, secondScreen));

  expect(stream.store.getState()).toEqual({ screen: secondScreen, isCurrent: true });
});

test('opening a tab fetches no history before the current screen needs it', async () => {
  const { fakeRelay } = await openStream();

  expect(fakeRelay.getMessages('history')).toEqual([]);
});

test('the screen is stale from a dropped socket until the first frame after the resume', async () => {
  const { stream, fakeRelay, deliverFrame, answerResume } = await openStream();

  fakeRelay.dropSocket();
  await jest.advanceTimersByTimeAsync(1000);
  expect(stream.store.getState().isCurrent).toBe(false);
  await deliverFrame(answerResume().createDelta(firstScreen, secondScreen));

  expect(stream.store.getState()).toEqual({ screen: secondScreen, isCurrent: true });
});

test('a new socket resumes without waiting for hello_ack', async () => {
  const { fakeRelay } = await openStream();
  fakeRelay.shouldAcknowledgeHello = false;

  fakeRelay.dropSocket();
  await jest.advanceTimersByTimeAsync(1000);

  expect(fakeRelay.receivedMessages.slice(-2).map(({ type }) => type)).toEqual(['hello', 'resume']);
});

test('a stream that is closed before hello_ack is closed on the agent too', async () => {
  const { stream, fakeRelay } = await openStream();
  fakeRelay.shouldAcknowledgeHello = false;
  fakeRelay.dropSocket();
  await jest.advanceTimersByTimeAsync(1000);

  stream.closeStream();

  expect(fakeRelay.getLastMessage('close_stream').streamId).toBe(2);
});

describe('while small frames arrive every 4 s for 36 s', () => {
  async function streamFrames() {
    const opened = await openStream();
    for (let index = 0; index < 9; index++) {
      await jest.advanceTimersByTimeAsync(4000);
      await opened.deliverFrame(opened.script.createDelta(firstScreen, firstScreen));
    }
    return opened;
  }

  test('neither the socket nor the stream is pinged', async () => {
    const { fakeRelay } = await streamFrames();

    expect([...fakeRelay.getMessages('ping'), ...fakeRelay.getMessages('stream_ping')]).toEqual([]);
  });

  test("acks prevent the agent's silence timeout", async () => {
    const { fakeRelay } = await streamFrames();

    expect(fakeRelay.getMessages('ack').map(ack => ack.frameIndex)).toEqual([3, 6, 9]);
  });

  test('the stream is pinged 10 s after the last one', async () => {
    const { fakeRelay } = await streamFrames();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(fakeRelay.getMessages('stream_ping')).toHaveLength(1);
  });
});

test('a lost history request is repeated while frames arrive', async () => {
  const { stream, fakeRelay, script, deliverFrame } = await openStream();
  stream.requestHistory(4900, 5000);

  for (let index = 0; index < 2; index++) {
    await jest.advanceTimersByTimeAsync(6000);
    await deliverFrame(script.createDelta(firstScreen, firstScreen));
  }

  expect(fakeRelay.getMessages('history')).toHaveLength(2);
});

test('reopening resumes from the last seq on a new stream', async () => {
  const { stream, fakeRelay } = await openStream();

  stream.closeStream();
  stream.openStream();

  expect(fakeRelay.getMessages('resume').map(({ streamId, seq }) => [streamId, seq])).toEqual([
    [1, undefined],
    [2, 1],
  ]);
});

test('a frame after a gap is not applied, and the stream resumes', async () => {
  const { stream, fakeRelay, script, deliverFrame } = await openStream();
  script.createDelta(firstScreen, firstScreen);

  await deliverFrame(script.createDelta(firstScreen, secondScreen));

  expect(stream.getScreen()).toEqual(firstScreen);
  expect(fakeRelay.getMessages('resume')).toHaveLength(2);
});

test('the heartbeat reveals a lost last frame', async () => {
  const { fakeRelay } = await openStream();
  await jest.advanceTimersByTimeAsync(10_000);

  const { streamId } = fakeRelay.getLastMessage('stream_ping');
  fakeRelay.sendMessage({ type: 'stream_pong', streamId, nextFrameIndex: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeRelay.getMessages('resume')).toHaveLength(2);
});

test('a stream that stops answering is no longer current', async () => {
  const { stream } = await openStream();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(stream.store.getState().isCurrent).toBe(false);
});

test('a repeated oversized frame backs off and leaves the socket open', async () => {
  const { fakeRelay, script, deliverFrame, answerResume } = await openStream();
  const oversizedBody = 'x'.repeat(MAX_BODY_BYTE_COUNT + 1);

  await deliverFrame(script.createFrame(FrameKind.delta, oversizedBody));
  await deliverFrame(answerResume().createFrame(FrameKind.snapshot, oversizedBody));

  expect(fakeRelay.getMessages('resume')).toHaveLength(2);
  expect(fakeRelay.getMessages('hello')).toHaveLength(1);
});

test('a large frame is acknowledged', async () => {
  const { fakeRelay, script, deliverFrame } = await openStream();
  const rowTexts = Array.from({ length: 200 }, () => randomBytes(20).toString('hex'));

  await deliverFrame(script.createDelta(firstScreen, createScreen(rowTexts, { seq: 2 })));

  expect(fakeRelay.getLastMessage('ack').frameIndex).toBe(1);
});

test('requested history is fetched page by page, newest first', async () => {
  const { stream, fakeRelay, script, deliverFrame } = await openStream();
  const rows = Array.from({ length: 500 }, (_, offset) => createRow(`line ${4500 + offset}`));

  stream.requestHistory(0, 5000);
  await deliverFrame(script.createHistoryPage({ epoch: 0, startIndex: 4500, rows }));

  expect(getRowText(stream.getHistoryRow(4999))).toBe('line 4999');
  expect(fakeRelay.getMessages('history').map(page => page.startIndex)).toEqual([4500, 4000]);
});

test('an unchanged size is not sent again', async () => {
  const { stream, fakeRelay } = await openStream();

  stream.setSize({ cols: 44, rows: 30 });
  stream.setSize({ cols: 44, rows: 30 });

  expect(fakeRelay.getMessages('resize')).toHaveLength(1);
});
