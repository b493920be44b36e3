/** A test title of MAX_TITLE_LENGTH characters. */
export const LONG_TITLE =
  'End-of-term check on loops, conditions and two-dimensional arrays for class 9B-2';

/** A display name of MAX_DISPLAY_NAME_LENGTH characters. */
export const LONG_NAME = 'Student 01 of the Thursday evening group';
