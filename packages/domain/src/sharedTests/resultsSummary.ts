import { TOPIC_IDS, type TopicId } from '@dry-run/engine';

import type { TaskOutline } from '../schemas/results';
import type { GradedAnswer, Submission } from '../schemas/submission';

export interface MisconceptionCount {
  misconceptionId: string;
  studentCount: number;
}

export interface TaskSummary {
  taskId: string;
  /** The task's position in the test, from 1. */
  taskNumber: number;
  topic: TopicId;
  correctCount: number;
  correctPercent: number;
  commonMisconception: MisconceptionCount | null;
}

export interface TopicSummary {
  topic: TopicId;
  taskCount: number;
  correctPercent: number;
}

/** Percentages run from 0 to 100 and are unrounded. */
export interface ResultsSummary {
  averagePercent: number | null;
  tasks: TaskSummary[];
  topics: TopicSummary[];
}

interface GradedResults {
  tasks: readonly TaskOutline[];
  submissions: readonly Pick<Submission, 'score' | 'answers'>[];
}

function calculatePercent(count: number, total: number): number {
  return total === 0 ? 0 : (100 * count) / total;
}

export function calculateAveragePercent(
  submissions: readonly { score: number }[],
  taskCount: number
): number | null {
  if (submissions.length === 0) {
    return null;
  }
  const scoreSum = submissions.reduce((sum, { score }) => sum + score, 0);
  return calculatePercent(scoreSum, submissions.length * taskCount);
}

/** A tie goes to the smaller ID, so that the result does not change between refreshes. */
function findCommonMisconception(answers: readonly GradedAnswer[]): MisconceptionCount | null {
  const counts = new Map<string, number>();
  for (const misconceptionId of answers.flatMap(answer => answer.misconceptionId ?? []).sort()) {
    counts.set(misconceptionId, (counts.get(misconceptionId) ?? 0) + 1);
  }
  const [mostCommon] = [...counts]
    .map(([misconceptionId, studentCount]) => ({ misconceptionId, studentCount }))
    .sort((left, right) => right.studentCount - left.studentCount);
  return mostCommon ?? null;
}

function summarizeTasks({ tasks, submissions }: GradedResults): TaskSummary[] {
  const answersByTaskId = new Map<string, GradedAnswer[]>(tasks.map(task => [task.id, []]));
  for (const answer of submissions.flatMap(submission => submission.answers)) {
    answersByTaskId.get(answer.taskId)?.push(answer);
  }
  return tasks.map(({ id, topic }, index) => {
    const answers = answersByTaskId.get(id) ?? [];
    const correctCount = answers.filter(answer => answer.correct).length;
    return {
      taskId: id,
      taskNumber: index + 1,
      topic,
      correctCount,
      correctPercent: calculatePercent(correctCount, submissions.length),
      commonMisconception: findCommonMisconception(answers),
    };
  });
}

function summarizeTopics(tasks: readonly TaskSummary[], submissionCount: number): TopicSummary[] {
  return TOPIC_IDS.map(topic => {
    const topicTasks = tasks.filter(task => task.topic === topic);
    const correctCount = topicTasks.reduce((sum, task) => sum + task.correctCount, 0);
    const correctPercent = calculatePercent(correctCount, topicTasks.length * submissionCount);
    return { topic, taskCount: topicTasks.length, correctPercent };
  }).filter(summary => summary.taskCount > 0);
}

/** Answers are matched by task ID, which is the same in every shuffled variant. */
export function summarizeResults(results: GradedResults): ResultsSummary {
  const tasks = summarizeTasks(results);
  return {
    averagePercent: calculateAveragePercent(results.submissions, tasks.length),
    tasks,
    topics: summarizeTopics(tasks, results.submissions.length),
  };
}
