import type { Lang } from '@dry-run/engine';

import { tokenizeLine, type Token } from './tokenizeLine';

// Screen readers skip most punctuation by default, which would change a program's meaning.
const SYMBOL_NAMES: Record<string, string> = {
  '+': 'plus',
  '-': 'minus',
  '*': 'times',
  '/': 'slash',
  '//': 'double slash',
  '%': 'percent',
  '=': 'equals',
  ':=': 'colon equals',
  '+=': 'plus equals',
  '-=': 'minus equals',
  '*=': 'times equals',
  '/=': 'slash equals',
  '//=': 'double slash equals',
  '%=': 'percent equals',
  '++': 'plus plus',
  '--': 'minus minus',
  '==': 'double equals',
  '!=': 'not equal to',
  '<>': 'not equal to',
  '<': 'less than',
  '<=': 'less than or equal to',
  '>': 'greater than',
  '>=': 'greater than or equal to',
  '&&': 'and',
  '||': 'or',
  '!': 'not',
  '&': 'ampersand',
  '<<': 'double less than',
  '>>': 'double greater than',
  '(': 'open parenthesis',
  ')': 'close parenthesis',
  '[': 'open bracket',
  ']': 'close bracket',
  '{': 'open brace',
  '}': 'close brace',
  ',': 'comma',
  '.': 'dot',
  '..': 'dot dot',
  ':': 'colon',
  ';': 'semicolon',
};

const INDENT_WIDTHS: Record<Lang, number> = { py: 4, cpp: 2, java: 2, pas: 2 };

function describeToken({ kind, text }: Token): string {
  if (kind === 'string') {
    const content = text.slice(1, -1);
    return `quote ${content === ' ' ? 'space' : content} quote`;
  }
  return kind === 'symbol' ? (SYMBOL_NAMES[text] ?? text) : text;
}

/** Returns `code` as a screen reader should say it, with its operators named. */
export function describeCode(code: string, lang: Lang): string {
  const tokens = tokenizeLine(code, lang).filter(token => token.kind !== 'whitespace');
  return tokens.map(describeToken).join(' ');
}

export function describeLine(line: string, lineNumber: number, lang: Lang): string {
  if (line.trim() === '') {
    return `Line ${lineNumber}, blank`;
  }
  const indentLevel = Math.floor(line.search(/\S/) / INDENT_WIDTHS[lang]);
  return `Line ${lineNumber}, indent ${indentLevel}: ${describeCode(line, lang)}`;
}
