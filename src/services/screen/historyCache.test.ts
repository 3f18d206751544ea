import { createRow, createScreen } from '../../../test/fakeRelay/FakeScreenStream';
import { HistoryCache } from './historyCache';

function createCache() {
  const cache = new HistoryCache();
  cache.setBounds(createScreen([], { historyStartIndex: 150, historyEndIndex: 400 }));
  cache.addPage({ epoch: 0, startIndex: 398, rows: [createRow('a'), createRow('b')] });
  return cache;
}

test('a missing range is aligned, and leaves out cached lines', () => {
  expect(createCache().findMissingRange(350, 400)).toEqual({
    epoch: 0,
    startIndex: 300,
    lineCount: 98,
  });
});

test('lines that the computer no longer has are not missing', () => {
  expect(createCache().findMissingRange(0, 150)).toBeNull();
});

test('an empty range is not widened by the alignment', () => {
  expect(createCache().findMissingRange(350, 350)).toBeNull();
});

test('a new epoch empties the cache', () => {
  const cache = createCache();

  cache.setBounds(createScreen([], { historyEpoch: 1, historyEndIndex: 400 }));

  expect(cache.getRow(399)).toBeUndefined();
});

test('a page of an older epoch is ignored', () => {
  const cache = createCache();
  cache.setBounds(createScreen([], { historyEpoch: 1, historyEndIndex: 400 }));

  cache.addPage({ epoch: 0, startIndex: 0, rows: [createRow('old')] });

  expect(cache.getRow(0)).toBeUndefined();
});

test('trimmed lines are dropped', () => {
  const cache = createCache();

  cache.setBounds(createScreen([], { historyStartIndex: 399, historyEndIndex: 5399 }));

  expect([cache.getRow(398), cache.getRow(399)]).toEqual([undefined, createRow('b')]);
});
