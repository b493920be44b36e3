import { sortAscending } from './sortAscending';

/** Returns whether `values` are in ascending or in descending order. */
export function isSorted(values: readonly number[]): boolean {
  const ascending = sortAscending(values);
  return [ascending.join(), ascending.reverse().join()].includes(values.join());
}
