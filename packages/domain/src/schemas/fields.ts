import { z } from 'zod';

import { MAX_ANSWER_LENGTH, MAX_DISPLAY_NAME_LENGTH, MAX_TITLE_LENGTH } from '../limits';

// PostgreSQL stores neither NUL nor a lone surrogate (Cs), so no text field accepts them.
const LONE_SURROGATE = /\p{Cs}/u;
const CONTROL_CHARACTER = /\p{Cc}/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
const UNSUPPORTED_CHARACTER_MESSAGE = 'This has a character that can’t be saved. Type it again.';

function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

function createLabelSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine(text => VISIBLE_CHARACTER.test(text), emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(
      text => isStorableText(text) && !CONTROL_CHARACTER.test(text),
      UNSUPPORTED_CHARACTER_MESSAGE
    );
}

export const titleSchema = createLabelSchema(MAX_TITLE_LENGTH, 'Enter a title');
export const displayNameSchema = createLabelSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name');

export const givenAnswerSchema = z
  .string()
  .max(MAX_ANSWER_LENGTH, `Use ${MAX_ANSWER_LENGTH} characters or fewer`)
  .refine(isStorableText, UNSUPPORTED_CHARACTER_MESSAGE);

/** An ID that a client chooses or echoes: of a task, an answer, an attempt or a device. */
export const opaqueIdSchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters');

// ISO 8601 allows years that PostgreSQL or `Date.prototype.toISOString` cannot round-trip.
function isStorableTime(timestamp: string): boolean {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= 1900 && year <= 2999;
}

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Expected an ISO 8601 date and time' })
  .refine(isStorableTime, 'Choose a year from 1900 to 2999');
