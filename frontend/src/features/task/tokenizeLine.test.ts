import { ALL_LANGUAGES, generateTask, MAX_SEED, TEMPLATES } from '@dry-run/engine';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { tokenizeLine } from './tokenizeLine';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function joinTokens(line, lang) {
  return tokenizeLine(line, lang)
    .map(token => token.text)
    .join('');
}

it('gives tokens that join back into a generated listing', () => {
  const property = fc.property(
    fc.constantFrom(...TEMPLATES),
    fc.nat(MAX_SEED),
    (template, seed) => {
      for (const lang of template.languages) {
        const lines = generateTask({ templateId: template.id, lang, seed }).code.split('\n');
        expect(lines.map(line => joinTokens(line, lang))).toEqual(lines);
      }
    }
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives tokens that join back into arbitrary text', () => {
  const property = fc.property(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...ALL_LANGUAGES),
    (line, lang) => {
      expect(joinTokens(line, lang)).toBe(line);
    }
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  { lang: 'pas', line: 'a div 2', text: 'div', kind: 'keyword' },
  { lang: 'py', line: 'div = 2', text: 'div', kind: 'identifier' },
  { lang: 'cpp', line: 'while(a)', text: 'while', kind: 'keyword' },
  { lang: 'py', line: 'print(a)', text: 'print', kind: 'function' },
  { lang: 'java', line: 'a + " if "', text: '" if "', kind: 'string' },
  { lang: 'py', line: 'x = 2.5', text: '2.5', kind: 'number' },
  { lang: 'pas', line: 'array[0..5]', text: '..', kind: 'symbol' },
])('reads $text in $lang $line as a $kind', ({ lang, line, text, kind }) => {
  expect(tokenizeLine(line, lang)).toContainEqual({ text, kind });
});
