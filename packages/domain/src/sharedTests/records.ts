import type { GeneratedTask } from '@dry-run/engine';

import type { TestSettings } from '../schemas/sharedTest';
import type { Submission } from '../schemas/submission';

/** The signed-in user and the arrival time of a request. The clock is read once per request. */
export interface Caller {
  userId: string;
  now: Date;
}

/** A stored test. Its state is derived from `publishedAt` and `closesAt`. */
export interface TestRecord extends Omit<TestSettings, 'openUntil'> {
  id: string;
  ownerId: string;
  seed: number;
  joinCode: string;
  createdAt: Date;
  publishedAt: Date | null;
  openUntil: Date | null;
  /** The latest start of a participant other than the owner. It outlives that account. */
  lastStartedAt: Date | null;
  closesAt: Date | null;
  /** True once a request has closed the test or found it closed. `closesAt` then never moves. */
  isClosingFinal: boolean;
}

export type AnswersByTaskId = Record<string, string>;

export interface ParticipationRecord {
  /** Also the ID of its submission. */
  id: string;
  testId: string;
  userId: string;
  displayName: string;
  startedAt: Date;
  savedAnswers: AnswersByTaskId;
  /** The highest `revision` among the applied saves, or 0. */
  savedRevision: number;
  submission: Submission | null;
}

/** Tasks are most of a record's size, so a rule asks for them only if it reads them. */
export type WithTasks<StoredRecord> = StoredRecord & { tasks: GeneratedTask[] };
