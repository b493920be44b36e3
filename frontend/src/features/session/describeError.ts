import {
  ApiError,
  MAX_PARTICIPANT_COUNT,
  MAX_TESTS_PER_ACCOUNT,
  type ApiErrorCode,
} from '@dry-run/domain';

import type { IconName } from '../../components/ui';
import { formatCount } from '../../formatting/formatCount';

interface ErrorDescription {
  icon: IconName;
  title: string;
  message: string;
}

const CONNECTION_NEEDED: ErrorDescription = {
  icon: 'wifi-off',
  title: 'Connection needed',
  message: 'Connect to Wi-Fi or mobile data, then try again.',
};
const SERVER_UNAVAILABLE: ErrorDescription = {
  icon: 'cloud-off',
  title: 'The server is not available',
  message: 'The problem is on our side. Try again in a minute.',
};
const REQUEST_REFUSED: ErrorDescription = {
  icon: 'alert-circle',
  title: 'The server could not accept this',
  message: 'Update Dry Run, then try again.',
};
const EMAIL_REJECTED: ErrorDescription = {
  icon: 'mail',
  title: 'This address does not take email',
  message: 'Check its spelling, or use another address.',
};
const STORAGE_FAILED: ErrorDescription = {
  icon: 'alert-circle',
  title: 'Something went wrong on this phone',
  message: 'Check that it has free space, then try again.',
};

const DESCRIPTIONS: Record<ApiErrorCode, ErrorDescription> = {
  NO_CONNECTION: CONNECTION_NEEDED,
  UNEXPECTED_RESPONSE: {
    ...CONNECTION_NEEDED,
    message: 'This network is not letting Dry Run through. Try another one, or mobile data.',
  },
  TIMEOUT: {
    ...CONNECTION_NEEDED,
    message: 'The server took too long to answer. Check your connection and try again.',
  },
  DATABASE_UNAVAILABLE: SERVER_UNAVAILABLE,
  INTERNAL_ERROR: SERVER_UNAVAILABLE,
  MAIL_UNAVAILABLE: { ...SERVER_UNAVAILABLE, title: 'The email could not be sent' },
  BODY_TOO_LARGE: REQUEST_REFUSED,
  INVALID_INPUT: REQUEST_REFUSED,
  ROUTE_NOT_FOUND: REQUEST_REFUSED,
  RATE_LIMITED: {
    icon: 'clock',
    title: 'Too many tries',
    message: 'Wait a little, then try again.',
  },
  UNAUTHENTICATED: { icon: 'lock', title: 'Sign in again', message: 'Your session has ended.' },
  INVALID_SIGN_IN_CODE: {
    icon: 'alert-circle',
    title: 'That code is wrong or has expired',
    message: 'Check the newest email, or ask for a new code.',
  },
  TEST_NOT_FOUND: {
    icon: 'search',
    title: 'This test no longer exists',
    message: 'Its owner has deleted it.',
  },
  TEST_CLOSED: {
    icon: 'lock',
    title: 'This test is closed',
    message: 'It no longer takes answers.',
  },
  TEST_FULL: {
    icon: 'users',
    title: 'This test is full',
    message: `A test takes up to ${MAX_PARTICIPANT_COUNT} students.`,
  },
  TIME_EXPIRED: { icon: 'clock', title: 'Time is up', message: 'Answers can no longer change.' },
  ALREADY_SUBMITTED: {
    icon: 'check-circle',
    title: 'You have already submitted this test',
    message: 'Only the first submission counts.',
  },
  PARTICIPATION_NOT_FOUND: {
    icon: 'search',
    title: 'Join this test again',
    message:
      'The server has no record that you started it. On Home, tap Join a test and enter its code.',
  },
  SUBMISSION_NOT_FOUND: {
    icon: 'search',
    title: 'This submission no longer exists',
    message: 'The student may have deleted their account.',
  },
  NOT_TEST_OWNER: {
    icon: 'lock',
    title: 'This test belongs to another account',
    message: 'Sign in with the account that made it.',
  },
  INVALID_TEST_STATE: {
    icon: 'lock',
    title: 'This can no longer be changed',
    message: 'The test has been published or closed since you opened it.',
  },
  NO_MATCHING_TEMPLATE: {
    icon: 'alert-circle',
    title: 'Pascal tasks are not yet available for these topics',
    message: 'Pick another topic or add a language.',
  },
  OPEN_UNTIL_PASSED: {
    icon: 'calendar',
    title: 'That closing time has passed',
    message: 'Pick a time in the future.',
  },
  TOO_MANY_TESTS: {
    icon: 'alert-circle',
    title: `An account holds up to ${MAX_TESTS_PER_ACCOUNT} tests`,
    message: 'Delete an old test to make room.',
  },
};

function formatRetryDelay(delaySec: number): string {
  const minuteCount = Math.ceil(delaySec / 60);
  return minuteCount < 60
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
}

export function describeErrorCode(code: ApiErrorCode): ErrorDescription {
  return DESCRIPTIONS[code];
}

/** Returns the user-facing text for `error`. Anything but an ApiError is a storage failure. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) {
    return STORAGE_FAILED;
  }
  if (error.code === 'INVALID_INPUT' && error.details.field === 'email') {
    return EMAIL_REJECTED;
  }
  const description = describeErrorCode(error.code);
  const { retryAfterSec } = error.details;
  if (retryAfterSec === undefined) {
    return description;
  }
  return { ...description, message: `Try again in ${formatRetryDelay(retryAfterSec)}.` };
}
