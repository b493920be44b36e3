/** Returns a random integer from 0 up to, but not including, `limit`. */
export type DrawInteger = (limit: number) => number;

export function generateRandomText(
  alphabet: string,
  length: number,
  drawInteger: DrawInteger
): string {
  return Array.from({ length }, () => alphabet.charAt(drawInteger(alphabet.length))).join('');
}
