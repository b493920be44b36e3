/** Returns whether `values` are in ascending or in descending order. */
export function isSorted(values: readonly number[]): boolean {
  const ascending = [...values].sort((first, second) => first - second);
  return [ascending.join(), ascending.reverse().join()].includes(values.join());
}
