import type { GeneratedTask, ResultType } from '../task';

/** Hyphens, dashes and minus signs that NFKC does not map to U+002D. */
const MINUS_VARIANTS = /[\u02d7\u2010-\u2015\u2043\u2212\u2796]/g;
/** Zero-width and direction marks, which keyboards and pasted text insert invisibly. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f/g;
const INTEGER_PATTERN = /^([+-]?)(\d+)$/;
const REAL_PATTERN = /^([+-]?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

/** Returns the shortest spelling of a token that matches `pattern`, and any other token as is. */
function normalizeNumber(token: string, pattern: RegExp): string {
  const match = pattern.exec(token);
  if (match === null) {
    return token;
  }
  const [, sign, integerDigits = '', fractionDigits = ''] = match;
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  const magnitude = fractionPart === '' ? integerPart : `${integerPart}.${fractionPart}`;
  return sign === '-' && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** Returns the canonical form of `answer`: two answers match when their forms are equal. */
export function normalizeAnswer(answer: string, resultType: ResultType): string {
  const tokens = answer
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(MINUS_VARIANTS, '-')
    .trim()
    .split(/\s+/);
  if (resultType === 'text') {
    return tokens.join(' ');
  }
  const pattern = resultType === 'real' ? REAL_PATTERN : INTEGER_PATTERN;
  return tokens.map(token => normalizeNumber(token, pattern)).join(' ');
}

export function isAnswerCorrect(
  { expected, resultType }: Pick<GeneratedTask, 'expected' | 'resultType'>,
  given: string
): boolean {
  return normalizeAnswer(given, resultType) === normalizeAnswer(expected, resultType);
}
