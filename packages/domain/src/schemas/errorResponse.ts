import { z } from 'zod';

import { studentSubmissionSchema } from './submission';

const serverErrorCodeSchema = z.enum([
  'ALREADY_SUBMITTED',
  'BODY_TOO_LARGE',
  'DATABASE_UNAVAILABLE',
  'INTERNAL_ERROR',
  'INVALID_INPUT',
  'INVALID_SIGN_IN_CODE',
  'INVALID_TEST_STATE',
  'MAIL_UNAVAILABLE',
  'NO_MATCHING_TEMPLATE',
  'NOT_TEST_OWNER',
  'OPEN_UNTIL_PASSED',
  'PARTICIPATION_NOT_FOUND',
  'RATE_LIMITED',
  'ROUTE_NOT_FOUND',
  'SUBMISSION_NOT_FOUND',
  'TEST_CLOSED',
  'TEST_FULL',
  'TEST_NOT_FOUND',
  'TIME_EXPIRED',
  'TOO_MANY_TESTS',
  'UNAUTHENTICATED',
]);
export type ServerErrorCode = z.infer<typeof serverErrorCodeSchema>;

export const errorResponseSchema = z.object({
  code: serverErrorCodeSchema,
  message: z.string(),
  /** The path of the invalid input, such as `answers.0.given`. */
  field: z.string().optional(),
  /** With TEST_CLOSED: the test's ID and state. */
  id: z.string().optional(),
  state: z.literal('closed').optional(),
  /** With ALREADY_SUBMITTED and TEST_CLOSED: the submission that counts, if any. */
  submission: studentSubmissionSchema.optional(),
  /** With RATE_LIMITED. */
  retryAfterSec: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
