/** Adds `item` to `selection` or removes it. The result follows the order of `allItems`. */
export function toggleSelection<Item>(
  selection: readonly Item[],
  item: Item,
  allItems: readonly Item[]
): Item[] {
  if (selection.includes(item)) {
    return selection.filter(candidate => candidate !== item);
  }
  return allItems.filter(candidate => candidate === item || selection.includes(candidate));
}
