import { encodeFrame, FrameKind, ScreenEncoder } from '@roamtab/protocol';
import { readFileSync } from 'node:fs';

import { Emulator } from '../../agent/src/emulator';
import { FrameDeflater } from '../../agent/src/streams/frameDeflater';
import { shouldSkipTest } from '../support/shouldSkipTest';
import type { DecodeOutput } from './decodeFrames';
import { runProgram as readText } from './readText';
import { bundleForHermes, isHermesAvailable, runInHermes } from './runInHermes';

const describeInHermes = shouldSkipTest(isHermesAvailable) ? describe.skip : describe;

jest.setTimeout(180_000);

/** One frame for each of `outputs`, as the agent encodes and compresses them. */
function createStream(cols, rows, outputs) {
  const emulator = new Emulator(cols, rows);
  const encoder = new ScreenEncoder();
  const deflater = new FrameDeflater();
  let screen;
  const frames = outputs.map((output, frameIndex) => {
    const previous = screen;
    emulator.write(output);
    screen = emulator.getScreen();
    const kind = previous ? FrameKind.delta : FrameKind.snapshot;
    const body = previous
      ? encoder.encodeDelta(previous, screen, 0)
      : encoder.encodeSnapshot(screen);
    return [...encodeFrame({ kind, streamId: 1, frameIndex, body: deflater.deflateBody(body) })];
  });
  return { frames, screen };
}

function createRecordedStream(name) {
  const text = readFileSync(`${__dirname}/../fixtures/recordings/${name}.cast`, 'utf8');
  const [header, ...events] = text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const outputs = events.filter(([, type]) => type === 'o').map(([, , output]) => output);
  // The last tenth is the tool's exit, which leaves a nearly blank screen.
  return createStream(header.width, header.height, outputs.slice(0, outputs.length * 0.9));
}

describeInHermes("the app's frame decoder in Hermes", () => {
  let bundle;
  beforeAll(async () => {
    bundle = await bundleForHermes(`${__dirname}/decodeFrames.ts`);
  });

  async function expectDecodedScreen({ frames, screen }) {
    const { lastFrame } = await runInHermes<DecodeOutput>(bundle, { frames });
    expect(lastFrame).toHaveProperty('screen', screen);
  }

  test.each(['codex-a', 'gemini-a', 'opencode-a'])('reproduces the screen of %s', name =>
    expectDecodedScreen(createRecordedStream(name)),
  );

  test('decodes wide characters, emoji sequences and combining marks', () =>
    expectDecodedScreen(createStream(40, 5, ['中文 😀 ', '👨‍👩‍👧 e\u0301 \x1b[38;2;1;2;3m⏺'])));

  test("decodes a snapshot larger than the inflater's buffer", () => {
    const cells = Array.from(
      { length: 200 * 15 },
      (_, index) => `\x1b[38;2;${index % 256};${index >> 8};9m字`,
    );
    return expectDecodedScreen(createStream(400, 15, [cells.join('')]));
  });

  test('rejects the frame after a gap', async () => {
    const { frames } = createStream(40, 5, ['a', 'b', 'c']);
    await expect(runInHermes(bundle, { frames: [frames[0], frames[2]] })).rejects.toThrow(
      /Frame 2 .* frame 1/,
    );
  });
});

describeInHermes("the grid's text functions in Hermes", () => {
  test('give the same links, matches and wrapping as in Node', async () => {
    const output = 'Café 中文 😀: open (https://example.com/wiki/终端?q=1), then CAFE\u0301 again';
    const { rows, cols } = createStream(50, 5, [output]).screen;
    const input = { rows: [...rows], cols, query: 'café', wrapCols: 20 };
    const bundle = await bundleForHermes(`${__dirname}/readText.ts`);
    const { elapsedMs: _, ...expected } = readText(input);
    expect(expected).toMatchObject({ urls: ['https://example.com/wiki/终端?q=1'], matchCount: 2 });
    expect(await runInHermes(bundle, input)).toMatchObject(expected);
  });
});
