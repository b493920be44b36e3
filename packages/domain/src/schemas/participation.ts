import { z } from 'zod';

import { displayNameSchema, timestampSchema } from './fields';
import { testStateSchema } from './sharedTest';
import { studentSubmissionSchema, taskAnswerListSchema } from './submission';
import { hiddenTasksSchema, revealedTasksSchema } from './task';

export const joinRequestSchema = z.object({ displayName: displayNameSchema });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const answerUpdateSchema = z.object({
  answers: taskAnswerListSchema,
  /** Orders saves: the update is applied only if this exceeds every revision applied before. */
  revision: z.int32().positive().optional(),
});
export type AnswerUpdate = z.infer<typeof answerUpdateSchema>;

const remainingTimeSchema = z.object({
  /** Null when the student has no deadline. */
  remainingSec: z.int().nullable(),
});

export const saveReceiptSchema = remainingTimeSchema.extend({
  /** The stored revision, present only if it prevented the update. */
  conflictingRevision: z.int().optional(),
});
export type SaveReceipt = z.infer<typeof saveReceiptSchema>;

const participationFieldsSchema = remainingTimeSchema.extend({
  testId: z.string(),
  title: z.string(),
  state: testStateSchema,
  timeLimitMin: z.int(),
  shuffle: z.boolean(),
  /** The name that the teacher sees, numbered if another participant had it first. */
  displayName: z.string(),
  startedAt: timestampSchema,
  /** Seconds since `startedAt` by the server's clock. */
  elapsedSec: z.int(),
  answers: taskAnswerListSchema,
  submission: studentSubmissionSchema.nullable(),
});

export const participationSchema = z.discriminatedUnion('isRevealed', [
  participationFieldsSchema.extend(hiddenTasksSchema.shape),
  participationFieldsSchema.extend(revealedTasksSchema.shape),
]);
export type Participation = z.infer<typeof participationSchema>;
