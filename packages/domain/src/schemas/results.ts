import { z } from 'zod';

import { timestampSchema } from './fields';
import { testSchema } from './sharedTest';
import { submissionSchema } from './submission';
import { generatedTaskSchema, studentTaskSchema } from './task';

const taskOutlineSchema = studentTaskSchema.pick({ id: true, topic: true });
export type TaskOutline = z.infer<typeof taskOutlineSchema>;

/** A participant who has no submission. */
const participantSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  startedAt: timestampSchema,
  answeredCount: z.int(),
  /** 'timed-out' can still deliver; 'not-submitted' saved no answer before the test closed. */
  status: z.enum(['working', 'timed-out', 'not-submitted']),
});
export type Participant = z.infer<typeof participantSchema>;

export const testResultsSchema = z.object({
  test: testSchema,
  /** In the test's own order, which numbers the tasks in charts and exports. */
  tasks: z.array(taskOutlineSchema),
  submissions: z.array(submissionSchema),
  participants: z.array(participantSchema),
  /** True if the scores are final but a later request will add `misconceptionId` values. */
  isDiagnosisPending: z.boolean().optional(),
});
export type TestResults = z.infer<typeof testResultsSchema>;

export const submissionDetailSchema = z.object({
  submission: submissionSchema,
  tasks: z.array(generatedTaskSchema),
});
export type SubmissionDetail = z.infer<typeof submissionDetailSchema>;
