/** Returns a copy of `values` in ascending order. */
export function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** Returns whether `values` are in ascending or in descending order. */
export function isSorted(values: readonly number[]): boolean {
  const ascending = sortAscending(values);
  return [ascending.join(), ascending.reverse().join()].includes(values.join());
}
