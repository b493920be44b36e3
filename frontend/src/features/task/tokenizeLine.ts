import type { Lang } from '@dry-run/engine';

export type TokenKind =
  'keyword' | 'number' | 'string' | 'function' | 'identifier' | 'symbol' | 'whitespace';

export interface Token {
  kind: TokenKind;
  text: string;
}

function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(' ').split(' '));
}

const C_FAMILY_KEYWORDS =
  'break continue do double else false for if int long return true void while';

const KEYWORDS: Record<Lang, ReadonlySet<string>> = {
  py: createWordSet(
    'and break continue def elif else False for global if in not or pass return True while'
  ),
  cpp: createWordSet(C_FAMILY_KEYWORDS, 'auto bool const string vector'),
  java: createWordSet(C_FAMILY_KEYWORDS, 'boolean class final new public static String'),
  pas: createWordSet(
    'and array begin boolean break const continue div do downto else end exit false for forward',
    'function if integer longint mod not of or procedure real string then to true type var while'
  ),
};

/** C++ streams, which are coloured like the other languages' input and output functions. */
const STREAM_NAMES = createWordSet('cin cout endl');

// In order: a string, a number, a word, whitespace, a compound operator, any other character.
const TOKEN_PATTERN =
  /"[^"]*"|'[^']*'|\d+(?:\.\d+)?|\w+|\s+|\/\/=?|[-+*/%<>=!:]=|<>|<<|>>|&&|\|\||\+\+|--|\.\.|[^]/g;

function classifyToken(text: string, nextText: string | undefined, lang: Lang): TokenKind {
  if (/^\s/.test(text)) {
    return 'whitespace';
  }
  if (/^["']/.test(text)) {
    return 'string';
  }
  if (/^\d/.test(text)) {
    return 'number';
  }
  if (/^\W/.test(text)) {
    return 'symbol';
  }
  if (KEYWORDS[lang].has(text)) {
    return 'keyword';
  }
  return nextText === '(' || STREAM_NAMES.has(text) ? 'function' : 'identifier';
}

/** Splits one line of a listing into tokens whose texts join back into `line`. */
export function tokenizeLine(line: string, lang: Lang): Token[] {
  const texts = line.match(TOKEN_PATTERN) ?? [];
  return texts.map((text, index) => ({ kind: classifyToken(text, texts[index + 1], lang), text }));
}
