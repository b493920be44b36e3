import { studentSubmissionSchema, studentTaskSchema } from '@dry-run/domain';
import { z } from 'zod';

import { testTimerSchema } from './testTimer';

/** The only refusals that take a submission out of the queue. */
export const REJECTION_CODES = ['ALREADY_SUBMITTED', 'TEST_CLOSED', 'TEST_NOT_FOUND'] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** One account's copy of one test on this phone. Those with status 'queued' are the queue. */
export const storedParticipationSchema = z.object({
  ownerId: z.string(),
  testId: z.string(),
  /** Identifies this phone's submission, and its attempt in History. */
  attemptId: z.string(),
  title: z.string(),
  timeLimitMin: z.int(),
  startedAt: z.string(),
  status: z.enum(['running', 'queued', 'delivered', 'rejected']),
  /** Emptied, with `answers`, on reveal, unless some answers did not count. */
  tasks: z.array(studentTaskSchema),
  taskIndex: z.int(),
  answers: z.record(z.string(), z.string()),
  /** The tasks whose current answer the server has not confirmed. */
  unsavedTaskIds: z.array(z.string()),
  /** The highest revision that this phone has sent in a save, or received in a conflict. */
  revision: z.int().default(0),
  /** True after the server has lost the participation. Nothing is sent until it is started again. */
  isMissingOnServer: z.boolean().default(false),
  timer: testTimerSchema,
  /** `endedBy` and `durationSec` are set when the submission is queued. */
  endedBy: z.enum(['student', 'timeout']).optional(),
  durationSec: z.int(),
  rejectionCode: z.enum(REJECTION_CODES).nullable(),
  /** The submission that counts. After a rejection it is not this phone's. */
  submission: studentSubmissionSchema.nullable(),
  /** 'unknown' until the server has been asked; 'unavailable' if it no longer has the answers. */
  revealState: z.enum(['unknown', 'hidden', 'revealed', 'unavailable']),
  /** Stays true after the attempt is deleted, so that it is never inserted again. */
  wasAddedToHistory: z.boolean(),
  isOutcomeSeen: z.boolean(),
});
export type StoredParticipation = z.infer<typeof storedParticipationSchema>;

export type ParticipationKey = Pick<StoredParticipation, 'ownerId' | 'testId'>;

export interface ParticipationProps {
  participation: StoredParticipation;
}

export function isUnsent({ status }: StoredParticipation): boolean {
  return status === 'running' || status === 'queued';
}

/** Returns true until the answers are revealed or the test is deleted. */
export function needsSync({ revealState }: StoredParticipation): boolean {
  return revealState === 'unknown' || revealState === 'hidden';
}
