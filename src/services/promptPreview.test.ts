import { createWaitingTab } from '../../test/fakeRelay/records';
import { getPromptPreview } from './promptPreview';

const createPreview = fields => getPromptPreview({ ...createWaitingTab().prompt, ...fields });
const contextLines = ['1', '2', '3', '4', '5', '6'];

test('a short prompt is shown whole', () => {
  expect(createPreview({})).toEqual({
    question: 'Run this command?',
    context: 'npm test',
    isTruncated: false,
  });
});

test('a change to approve keeps its first lines, and ends in an ellipsis', () => {
  expect(createPreview({ contextLines })).toMatchObject({
    context: '1\n2\n3\n4\n5\n…',
    isTruncated: true,
  });
});

test('a prompt without options keeps its last lines', () => {
  expect(createPreview({ contextLines, options: [] }).context).toBe('4\n5\n6');
});

test('one long line is cut between whole characters', () => {
  expect(createPreview({ contextLines: [`a${'😀'.repeat(300)}`] })).toMatchObject({
    context: `a${'😀'.repeat(239)}…`,
    isTruncated: true,
  });
});
