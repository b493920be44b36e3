import { expect, it } from 'vitest';

import { displayNameSchema } from './fields';

it.each([
  ['  Student\u00a0 01\n', 'Student 01'],
  ['Ученик "1", 9Б', 'Ученик "1", 9Б'],
  ['👩‍💻', '👩‍💻'],
  ['=1+1', '=1+1'],
])('accepts the name %j as %j', (input, expected) => {
  expect(displayNameSchema.parse(input)).toBe(expected);
});

it.each([
  [' \u200b ', 'Enter your name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  ['a\u0007', 'This has a character that can’t be saved. Type it again.'],
])('refuses the name %j', (input, message) => {
  expect(displayNameSchema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
