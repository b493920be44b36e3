import { z } from 'zod';

import { MAX_TASK_COUNT } from '../limits';
import { givenAnswerSchema, opaqueIdSchema, timestampSchema } from './fields';
import { hiddenTasksSchema, revealedTasksSchema } from './task';

const taskAnswerSchema = z.object({ taskId: opaqueIdSchema, given: givenAnswerSchema });
export type TaskAnswer = z.infer<typeof taskAnswerSchema>;

export const taskAnswerListSchema = z.array(taskAnswerSchema).max(MAX_TASK_COUNT);

const endReasonSchema = z.enum(['student', 'timeout', 'closing']);

export const submissionRequestSchema = z.object({
  attemptId: opaqueIdSchema,
  durationSec: z.number().min(0),
  answers: taskAnswerListSchema,
  /** 'student' keeps a test that was finished offline, in time, from being listed as a timeout. */
  endedBy: endReasonSchema.exclude(['closing']).optional(),
});
export type SubmissionRequest = z.infer<typeof submissionRequestSchema>;

const gradedAnswerSchema = z.object({
  taskId: z.string(),
  /** Empty for an unanswered task. */
  given: z.string(),
  correct: z.boolean(),
  misconceptionId: z.string().nullable(),
});
export type GradedAnswer = z.infer<typeof gradedAnswerSchema>;

/** A submission as the test's owner sees it. */
export const submissionSchema = z.object({
  id: z.string(),
  testId: z.string(),
  userId: z.string(),
  /** Null when the saved answers were graded at closing. */
  attemptId: z.string().nullable(),
  displayName: z.string(),
  score: z.int(),
  total: z.int(),
  durationSec: z.int(),
  submittedAt: timestampSchema,
  endedBy: endReasonSchema,
  /** Seconds past the student's deadline, or 0 if it arrived within the delivery grace period. */
  lateSec: z.int(),
  /** One for every task, in the student's own order. */
  answers: z.array(gradedAnswerSchema),
});
export type Submission = z.infer<typeof submissionSchema>;

/** A student's own submission. `correct` is absent until the answers are revealed. */
export const studentSubmissionSchema = submissionSchema.omit({ lateSec: true }).extend({
  answers: z.array(gradedAnswerSchema.omit({ misconceptionId: true }).partial({ correct: true })),
});
export type StudentSubmission = z.infer<typeof studentSubmissionSchema>;

export const submissionReceiptSchema = z.discriminatedUnion('isRevealed', [
  hiddenTasksSchema.extend({ submission: studentSubmissionSchema }),
  revealedTasksSchema.extend({ submission: studentSubmissionSchema }),
]);
export type SubmissionReceipt = z.infer<typeof submissionReceiptSchema>;
