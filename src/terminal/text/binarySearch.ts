/** `isAfter` must be false for a prefix of `items` and true for the rest. Returns that prefix's length. */
export function findFirstIndex<Item>(
  items: readonly Item[],
  isAfter: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isAfter(items[middle]!)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
