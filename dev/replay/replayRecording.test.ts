import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readRecording } from './recording';
import { replayRecording } from './replayRecording';

const HEADER = '{"version":2,"width":40,"height":3,"duration":5}';
const OUTPUT = '"o","See https://example.com/a.\\r\\nGo? [y/n] "';

let path;
beforeAll(() => (path = join(mkdtempSync(join(tmpdir(), 'roamtab-replay-')), 'sample.cast')));
afterAll(() => rmSync(join(path, '..'), { recursive: true }));

async function replayText(text) {
  writeFileSync(path, text);
  return replayRecording(readRecording(path));
}

it('gives the states, the decoded screen, its links and the prompts', async () => {
  expect(await replayText(`${HEADER}\n[1,${OUTPUT}]\n`)).toEqual({
    states: [
      { elapsedSeconds: 0, state: 'running' },
      { elapsedSeconds: 3.1, state: 'waiting' },
    ],
    downstreamBytes: expect.any(Number),
    rowTexts: ['See https://example.com/a.', 'Go? [y/n]', ''],
    cursorRow: 1,
    cursorCol: 10,
    links: ['https://example.com/a'],
    prompts: [{ elapsedSeconds: 3.1, question: 'Go? [y/n]', options: ['Yes', 'No'] }],
  });
});

it.each([
  ['a byte order mark, CRLF and blank lines', `\ufeff${HEADER}\r\n\r\n[1,${OUTPUT}]\r\n`],
  ['version 3', `{"version":3,"term":{"cols":40,"rows":3}}\n[1,${OUTPUT}]\n[4,"x","0"]`],
])('gives the same result for %s', async (_name, text) => {
  expect(await replayText(text)).toEqual(await replayText(`${HEADER}\n[1,${OUTPUT}]`));
});

it('applies a resize', async () => {
  expect((await replayText(`${HEADER}\n[1,"r","20x7"]`)).rowTexts).toHaveLength(7);
});

it.each([
  ['', 'the file is empty'],
  ['{"version":1}', ':1: version: expected an asciicast header'],
  ['{"version":2,"width":0,"height":3}', ':1: width: '],
  [`${HEADER}\n[1,"o","cut`, ':2: invalid JSON'],
  [`${HEADER}\n[1e99,"o",""]`, ':2: '],
  [`${HEADER}\n[1,"r","wide"]`, ':2: cols: '],
])('names the fault in %j', async (text, message) => {
  await expect(replayText(text)).rejects.toThrow(message);
});
