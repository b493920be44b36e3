/** Returns a copy of `values` in ascending order. */
export function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}
