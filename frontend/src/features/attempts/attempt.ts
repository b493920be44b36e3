import type { GeneratedTask, TopicId } from '@dry-run/engine';

export interface Attempt {
  id: string;
  ownerId: string;
  mode: 'practice' | 'test';
  state: 'in_progress' | 'finished' | 'abandoned';
  testId: string | null;
  /** The test's title; null for practice. */
  title: string | null;
  topics: TopicId[];
  /** For an abandoned attempt, only the answered tasks. */
  taskCount: number;
  /** Null until the server has graded a test. */
  correctCount: number | null;
  durationMs: number;
  startedAt: string;
  finishedAt: string | null;
}

export interface Answer {
  /** The rating counts an answer once per ID, across devices. */
  id: string;
  taskIndex: number;
  /** Empty for a skipped or unanswered task. */
  given: string;
  correct: boolean;
  misconceptionId: string | null;
  ms: number;
  recordedAt: string;
}

export interface AnsweredTask extends Answer {
  task: GeneratedTask;
}

export function listTopics(tasks: readonly { topic: TopicId }[]): TopicId[] {
  return [...new Set(tasks.map(task => task.topic))];
}
