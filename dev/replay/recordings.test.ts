import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { zTabReport } from '@roamtab/protocol';

import { playRecording } from './playRecording';
import { readRecording } from './recording';

const DIRECTORY = join(__dirname, '../../test/fixtures/recordings');
const MAX_MARKER_DELAY_SECONDS = 4;
const BOUNDARY_TOLERANCE_SECONDS = 0.3;

const names = readdirSync(DIRECTORY)
  .filter(name => name.endsWith('.cast'))
  .map(name => name.replace('.cast', ''));

/** The reports that were current at some time between the two, in order. */
function getReportsBetween(reports, startSeconds, endSeconds) {
  const firstIndex = reports.findLastIndex(entry => entry.elapsedSeconds <= startSeconds);
  return reports.slice(firstIndex).filter(entry => entry.elapsedSeconds < endSeconds);
}

function isIntervalMet(reports, { startSeconds, endSeconds, expectedState }) {
  const fromSeconds = startSeconds + BOUNDARY_TOLERANCE_SECONDS;
  const toSeconds = endSeconds - BOUNDARY_TOLERANCE_SECONDS;
  const entries = fromSeconds < toSeconds ? getReportsBetween(reports, fromSeconds, toSeconds) : [];
  const isExpected = entry => entry.report.state === expectedState;
  if (expectedState !== 'waiting') {
    return entries.every(isExpected);
  }
  const markedEntries = entries.slice(entries.findIndex(isExpected));
  return (
    markedEntries.every(isExpected) &&
    markedEntries[0].elapsedSeconds <= startSeconds + MAX_MARKER_DELAY_SECONDS
  );
}

const APPROVAL_COMMAND = expect.arrayContaining([
  expect.stringMatching(/sleep \d && touch \w+\.txt$/),
]);
const CONFIRMATION = { question: expect.stringContaining('[y/N]'), options: ['Yes', 'No'] };
const EXPECTED_PROMPTS = {
  'codex-a': {
    question: 'Would you like to run the following command?',
    contextLines: APPROVAL_COMMAND,
    options: [
      'Yes, proceed (y)',
      expect.stringMatching(/^Yes, and don't ask again .* `sleep \d` \(p\)$/),
      'No, and tell Codex what to do differently (esc)',
    ],
  },
  'codex-trust-dialog': {
    question: 'Trust this folder?',
    contextLines: expect.arrayContaining(['/srv/demo-project']),
    options: ['Trust and continue', 'Back to Agent Command Center'],
  },
  'gemini-a': {
    question: 'Allow execution of [Shell]?',
    contextLines: APPROVAL_COMMAND,
    options: ['Allow once', 'Allow for this session', 'No, suggest changes (esc)'],
  },
  'opencode-a': {
    question: 'Permission required',
    contextLines: APPROVAL_COMMAND,
    options: ['Allow once', 'Allow always', 'Reject'],
  },
  'bash-read-builtin': CONFIRMATION,
  'bash-read-confirm': CONFIRMATION,
};

describe.each(names)('%s', name => {
  let reports;
  beforeAll(() => {
    ({ reports } = playRecording(readRecording(join(DIRECTORY, `${name}.cast`))));
  });

  it('has the labelled state in every interval', () => {
    const { intervals } = JSON.parse(readFileSync(join(DIRECTORY, `${name}.labels.json`), 'utf8'));

    expect(intervals.filter(interval => !isIntervalMet(reports, interval))).toEqual([]);
  });

  it('offers options for its approval dialog and nothing else', () => {
    const prompts = reports.map(({ report }) => report.prompt).filter(prompt => prompt?.options[0]);
    const promptsById = new Map(prompts.map(prompt => [prompt.id, prompt]));
    const expectedPrompt = EXPECTED_PROMPTS[name.replace(/-c$/, '-a')];

    expect([...promptsById.values()]).toMatchObject(expectedPrompt ? [expectedPrompt] : []);
  });

  it('sends only valid reports, and none for a spinner frame', () => {
    reports.forEach(({ report }) => zTabReport.parse(report));
    expect(reports.filter(({ report }) => /[⠁-⣿]|\[ . \]/.test(report.title))).toEqual([]);
    expect(reports.length).toBeLessThan(25);
  });
});
