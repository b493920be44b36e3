import { isAnswered, mergeAnswers, type StudentTask } from '@dry-run/domain';

import type { StoredParticipation } from './storedParticipation';

export interface GivenAnswer {
  task: StudentTask;
  taskIndex: number;
  given: string;
}

export function listGivenAnswers({ tasks, answers }: StoredParticipation): GivenAnswer[] {
  return tasks.map((task, taskIndex) => ({ task, taskIndex, given: answers[task.id] ?? '' }));
}

export function countAnsweredTasks({ answers }: StoredParticipation): number {
  return Object.values(answers).filter(isAnswered).length;
}

export function listCountedAnswers(participation: StoredParticipation): GivenAnswer[] {
  const { submission } = participation;
  return submission
    ? listGivenAnswers({ ...participation, answers: mergeAnswers({}, submission.answers) })
    : [];
}

/** Returns this phone's answers that are not in the submission that counts. */
export function listUncountedAnswers(participation: StoredParticipation): GivenAnswer[] {
  const countedAnswers = mergeAnswers({}, participation.submission?.answers ?? []);
  return listGivenAnswers(participation).filter(
    ({ task, given }) => isAnswered(given) && given !== countedAnswers[task.id]
  );
}
