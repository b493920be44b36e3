import { ApiError } from '../api/apiError';
import type { StudentSubmission } from '../schemas/submission';
import type { TestRecord } from './records';

function createTestNotFoundError(): ApiError {
  return new ApiError('TEST_NOT_FOUND', 'No test has this ID or join code');
}

export function createTestClosedError(test: TestRecord, submission?: StudentSubmission): ApiError {
  return new ApiError('TEST_CLOSED', 'This test is closed', {
    id: test.id,
    state: 'closed',
    submission,
  });
}

export function assertOwnedTest<StoredTest extends TestRecord>(
  test: StoredTest | undefined,
  userId: string
): asserts test is StoredTest {
  if (!test) {
    throw createTestNotFoundError();
  }
  if (test.ownerId !== userId) {
    throw new ApiError('NOT_TEST_OWNER', `Test ${test.id} belongs to another account`);
  }
}

/** To a student, a draft does not exist. */
export function assertPublishedTest<StoredTest extends TestRecord>(
  test: StoredTest | undefined
): asserts test is StoredTest {
  if (!test?.publishedAt) {
    throw createTestNotFoundError();
  }
}

export function assertJoined<StoredParticipation>(
  participation: StoredParticipation | null | undefined
): asserts participation is StoredParticipation {
  if (!participation) {
    throw new ApiError('PARTICIPATION_NOT_FOUND', 'This account has not started the test');
  }
}
