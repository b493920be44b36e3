/** Returns the first result of `mapItem` that is not null, without mapping the later `items`. */
export function findFirstResult<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result | null
): Result | null {
  for (const item of items) {
    const result = mapItem(item);
    if (result !== null) {
      return result;
    }
  }
  return null;
}
