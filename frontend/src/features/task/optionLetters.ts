/** Returns the letter of the multiple-choice option at `optionIndex`: A for 0. */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}
