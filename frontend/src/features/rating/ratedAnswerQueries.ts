import { RATING_WINDOW_SIZE, type RatedAnswer } from '@dry-run/domain';
import { TOPIC_IDS } from '@dry-run/engine';

import type { SqlReader, SqlTransaction, SqlValue } from '../../services/database';

/** A cutoff that includes every answer, also one recorded while the phone's clock ran ahead. */
const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

type RatedAnswerRow = Omit<RatedAnswer, 'correct'> & { correct: 0 | 1 };

async function selectRatedAnswers(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[]
): Promise<RatedAnswer[]> {
  const rows = await reader.getAllAsync<RatedAnswerRow>(
    `SELECT id, topic, difficulty, correct, recorded_at AS recordedAt ${clauses}`,
    params
  );
  return rows.map(row => ({ ...row, correct: row.correct === 1 }));
}

/** Returns this phone's answers that were in a topic's rating window at any of the `cutoffs`. */
export function listOwnAnswers(
  reader: SqlReader,
  ownerId: string,
  cutoffs: readonly string[] = [MAX_TIMESTAMP]
): Promise<RatedAnswer[]> {
  return selectRatedAnswers(
    reader,
    `FROM answers WHERE rowid IN (
       SELECT answer.rowid
       FROM json_each(?2) AS topics CROSS JOIN json_each(?3) AS cutoffs CROSS JOIN answers AS answer
       WHERE answer.rowid IN (
         SELECT rowid FROM answers
         WHERE owner_id = ?1 AND topic = topics.value AND recorded_at <= cutoffs.value
         ORDER BY recorded_at DESC, answers.id DESC LIMIT ?4))`,
    [ownerId, JSON.stringify(TOPIC_IDS), JSON.stringify(cutoffs), RATING_WINDOW_SIZE]
  );
}

/** Returns `listOwnAnswers` and the answers from the owner's other devices. */
export async function listRatedAnswers(
  reader: SqlReader,
  ownerId: string,
  cutoffs?: readonly string[]
): Promise<RatedAnswer[]> {
  const ownAnswers = await listOwnAnswers(reader, ownerId, cutoffs);
  const remoteAnswers = await selectRatedAnswers(reader, 'FROM remote_answers WHERE owner_id = ?', [
    ownerId,
  ]);
  return [...ownAnswers, ...remoteAnswers];
}

export async function replaceRemoteAnswers(
  transaction: SqlTransaction,
  ownerId: string,
  answers: readonly RatedAnswer[]
): Promise<void> {
  await transaction.runAsync('DELETE FROM remote_answers WHERE owner_id = ?', [ownerId]);
  await transaction.runAsync(
    `INSERT INTO remote_answers (owner_id, id, topic, difficulty, correct, recorded_at)
     SELECT ?, value ->> 'id', value ->> 'topic', value ->> 'difficulty', value ->> 'correct',
       value ->> 'recordedAt'
     FROM json_each(?)`,
    [ownerId, JSON.stringify(answers)]
  );
}
