import { selectCompactOptions } from './compactOptions';

test.each([
  ['three options all fit', ['Yes', "Yes, and don't ask again", 'No, and tell me why'], [0, 1, 2]],
  ['five short options all fit', ['y', 'n', 'a', 'd', 'q'], [0, 1, 2, 3, 4]],
  [
    'a longer menu keeps its first and last options',
    ['Allow once', 'Allow always', 'Modify with editor', 'No, suggest changes'],
    [0, 3],
  ],
  [
    'labels that differ only past their visible start get no button',
    ['Use the database in staging', 'Use the database in production'],
    [],
  ],
  [
    'the first option gets no button if the last one is ambiguous',
    ['Yes', 'No, and keep the branch', 'No, and keep the commits'],
    [],
  ],
])('%s', (_title, labels, expectedIndexes) => {
  expect(selectCompactOptions(labels)).toEqual(expectedIndexes);
});
