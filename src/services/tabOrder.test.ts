import { createTab, createWaitingTab } from '../../test/fakeRelay/records';
import { sortTabs } from './tabOrder';

const getSortedTitles = tabs => sortTabs(tabs).map(tab => tab.title);

test('questions come before idle prompts, and those before other tabs', () => {
  const question = createWaitingTab({ title: 'question' });
  const idle = createWaitingTab({
    title: 'idle',
    prompt: { ...question.prompt, isQuestion: false },
  });
  expect(getSortedTitles([createTab({ title: 'shell' }), idle, question])).toEqual([
    'question',
    'idle',
    'shell',
  ]);
});

test('the longest wait comes first', () => {
  const tabs = [
    createWaitingTab({ title: 'new', waitingSince: '2027-01-01T12:05:00Z' }),
    createWaitingTab({ title: 'old', waitingSince: '2027-01-01T12:01:00Z' }),
  ];
  expect(getSortedTitles(tabs)).toEqual(['old', 'new']);
});

test('activity does not move a tab', () => {
  const tabs = [
    createTab({
      title: 'second',
      createdAt: '2027-01-01T12:01:00Z',
      lastActivityAt: '2027-01-02T00:00:00Z',
      state: 'running',
    }),
    createTab({ title: 'first' }),
  ];
  expect(getSortedTitles(tabs)).toEqual(['first', 'second']);
});
