import { ApiError, createInputError } from '@dry-run/domain';
import { expect, it } from 'vitest';

import { describeError } from './describeError';

it('names the email address when the mail server rejects it', () => {
  const error = createInputError('email', 'The mail server does not accept this address');

  expect(describeError(error).title).toBe('This address does not take email');
});

it.each([
  [600, 'Try again in 10 minutes.'],
  [14_400, 'Try again in 4 hours.'],
])('describes a retryAfterSec of %i as "%s"', (retryAfterSec, expectedMessage) => {
  const error = new ApiError('RATE_LIMITED', 'Too many requests', { retryAfterSec });

  expect(describeError(error).message).toBe(expectedMessage);
});
