import { createInputError } from '@dry-run/domain';
import { expect, it } from 'vitest';

import { describeError } from './describeError';

it('names the email address when the mail server rejects it', () => {
  const error = createInputError('email', 'The mail server does not accept this address');

  expect(describeError(error).title).toBe('This address does not take email');
});
