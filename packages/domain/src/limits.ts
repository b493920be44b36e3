export const MIN_TASK_COUNT = 5;
export const MAX_TASK_COUNT = 50;
export const MIN_TIME_LIMIT_MIN = 5;
export const MAX_TIME_LIMIT_MIN = 90;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_ANSWER_LENGTH = 200;
export const MAX_VARIANT_COUNT = 40;
export const MAX_REQUEST_BODY_BYTES = 128 * 1024;
export const MAX_PARTICIPANT_COUNT = 1000;
export const MAX_TESTS_PER_ACCOUNT = 1000;
export const MAX_RATING_DEVICE_COUNT = 10;

/** The number of most recent answers that count toward a topic's score. */
export const RATING_WINDOW_SIZE = 20;
/** The number of answers below which a topic has no score. */
export const MIN_RATED_ANSWER_COUNT = 5;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const MAX_SIGN_IN_CODE_TRY_COUNT = 5;
