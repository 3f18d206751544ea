const MAX_LONG_OPTION_COUNT = 3;
const MAX_SHORT_OPTION_COUNT = 5;
/** A label of up to this many characters, such as "Yes", is never truncated. */
export const MAX_SHORT_LABEL_LENGTH = 6;
/** The characters of a label that a third of a 360 dp row shows with large text. */
const VISIBLE_LABEL_LENGTH = 16;

/**
 * Returns the indexes of the options that get a button in a single row. The first and the last,
 * which usually accept and refuse, are shown together or not at all. A label that could be truncated
 * to the same text as another is left to the full list.
 */
export function selectCompactOptions(labels: readonly string[]): number[] {
  const prefixes = labels.map(label => label.slice(0, VISIBLE_LABEL_LENGTH));
  const isDistinct = (index: number): boolean =>
    prefixes.filter(prefix => prefix === prefixes[index]).length === 1;
  const maxCount = labels.every(label => label.length <= MAX_SHORT_LABEL_LENGTH)
    ? MAX_SHORT_OPTION_COUNT
    : MAX_LONG_OPTION_COUNT;
  const allIndexes = labels.map((_, index) => index);
  if (labels.length <= maxCount && allIndexes.every(isDistinct)) {
    return allIndexes;
  }
  const outerIndexes = [0, labels.length - 1];
  return outerIndexes.every(isDistinct) ? outerIndexes : [];
}
