import { expect, it } from 'vitest';
import { formatComment } from './comments';

it.each([
  ['py', '# a\n#\n# b'],
  ['pas', '// a\n//\n// b'],
])('comments out every line in %s', (lang, expected) => {
  expect(formatComment('a\n\nb', lang)).toBe(expected);
});
