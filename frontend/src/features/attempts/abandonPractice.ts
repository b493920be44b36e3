import type { SqlTransaction } from '../../services/database';
import { listAnsweredTasks } from './answerQueries';
import { listTopics } from './attempt';
import { deleteAttempt, findUnfinishedPractice, saveAttempt } from './attemptQueries';
import { deleteUnansweredTasks } from './taskQueries';

/** Ends the owner's unfinished practice, if any. Its answers count; without any it is deleted. */
export async function abandonPractice(transaction: SqlTransaction, ownerId: string): Promise<void> {
  const attempt = await findUnfinishedPractice(transaction, ownerId);
  if (attempt === null) {
    return;
  }
  const answers = await listAnsweredTasks(transaction, attempt.id);
  const lastAnswer = answers.at(-1);
  if (lastAnswer === undefined) {
    await deleteAttempt(transaction, attempt.id);
    return;
  }
  await deleteUnansweredTasks(transaction, attempt.id);
  await saveAttempt(transaction, {
    ...attempt,
    state: 'abandoned',
    topics: listTopics(answers.map(answer => answer.task)),
    taskCount: answers.length,
    finishedAt: lastAnswer.recordedAt,
  });
}
