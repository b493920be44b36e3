import { expect, it } from 'vitest';

import { addAttribution } from './attribution';

const INSTALL_URL = 'https://example.com/install';

it('appends the notice with the install link', () => {
  expect(addAttribution('Join my test', INSTALL_URL)).toBe(
    "Join my test\n\nTasks from Dry Run. You may use them alone or with students as long as this link is included: https://example.com/install. Publishing them online is not allowed, and commercial use needs the author's consent."
  );
});

it('appends the notice to code as a comment', () => {
  const text = addAttribution('print(1)\n', INSTALL_URL, 'py');

  expect(text).toMatch(/^print\(1\)\n(\n# .+)+$/);
  expect(text).toContain(INSTALL_URL);
});
