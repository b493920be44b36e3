import { generateRandomText, type DrawInteger } from '../random';

export const JOIN_CODE_LENGTH = 6;

/** No vowels, so that a code spells no word, and no 0, 1, 5 or L, which are misread. */
const ALPHABET = 'BCDFGHJKMNPQRSTVWXZ2346789';
const JOIN_CODE = new RegExp(`^[${ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const JOIN_LINK = /dryrun:\/{2,3}join\/?\?(?:\S*&)?code=([\w-]*)/i;
/** Precedes the code in an invitation and on the share screen, and is often copied with it. */
const CODE_LABEL = /^\s*(?:join\s+)?code\b/i;
const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;

const LATIN_BY_CYRILLIC: Record<string, string> = {
  В: 'B',
  З: '3',
  К: 'K',
  М: 'M',
  Н: 'H',
  Р: 'P',
  С: 'C',
  Т: 'T',
  Х: 'X',
};

export function generateJoinCode(drawInteger: DrawInteger): string {
  return generateRandomText(ALPHABET, JOIN_CODE_LENGTH, drawInteger);
}

export function createJoinLink(joinCode: string): string {
  return `dryrun://join?code=${joinCode}`;
}

/** Normalizes a complete or partial code, or text that holds a join link, without validating it. */
export function normalizeJoinCode(input: string): string {
  const text = JOIN_LINK.exec(input)?.[1] ?? input.replace(CODE_LABEL, '');
  const characters = [...text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase()];
  return characters.map(character => LATIN_BY_CYRILLIC[character] ?? character).join('');
}

/** Returns the join code in typed, pasted or scanned `input`, or null if no test can have it. */
export function parseJoinCode(input: string): string | null {
  const code = normalizeJoinCode(input);
  return JOIN_CODE.test(code) ? code : null;
}
