import { expect, it } from 'vitest';

import { createJoinLink, parseJoinCode } from './joinCode';

it.each([
  { description: 'as printed', input: 'K7M4QX', expected: 'K7M4QX' },
  { description: 'lower case', input: 'k7m4qx', expected: 'K7M4QX' },
  { description: 'spaces', input: ' K7M 4QX ', expected: 'K7M4QX' },
  { description: 'hyphen', input: 'K7M-4QX', expected: 'K7M4QX' },
  { description: 'Cyrillic look-alikes', input: '\u041a7\u041c4Q\u0425', expected: 'K7M4QX' },
  { description: 'scanned link', input: 'dryrun://join?code=K7M4QX', expected: 'K7M4QX' },
  { description: 'five characters', input: 'K7M4Q', expected: null },
  { description: 'QR code of something else', input: 'https://example.com/menu', expected: null },
  { description: 'lower-case Cyrillic and a dash', input: 'к7м–4qх', expected: 'K7M4QX' },
  {
    description: 'pasted invitation',
    input: 'Open dryrun://join?code=K7M4QX.',
    expected: 'K7M4QX',
  },
  { description: 'code line of an invitation', input: 'Code: K7M4QX', expected: 'K7M4QX' },
  { description: 'label of the share screen', input: 'Join code K7M4QX', expected: 'K7M4QX' },
  { description: 'quotation marks', input: '“K7M4QX”', expected: 'K7M4QX' },
  { description: 'number sign', input: '#K7M4QX', expected: 'K7M4QX' },
  { description: 'link with a longer code', input: 'dryrun://join?code=K7M4QXB', expected: null },
  { description: 'character outside the alphabet', input: 'K7M4Q0', expected: null },
])('parses $description', ({ input, expected }) => {
  expect(parseJoinCode(input)).toBe(expected);
});

it('parses the link that it creates', () => {
  expect(parseJoinCode(createJoinLink('K7M4QX'))).toBe('K7M4QX');
});
