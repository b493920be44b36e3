import type { RatedAnswer } from '@dry-run/domain';

import type { SqlTransaction } from '../../services/database';

/** Replaces the times that a fast clock gave this phone's answers with the server's capped ones. */
export async function applyCappedTimes(
  transaction: SqlTransaction,
  ownerId: string,
  uploadedAnswers: readonly RatedAnswer[],
  storedAnswers: readonly RatedAnswer[]
): Promise<void> {
  const storedTimes = new Map(storedAnswers.map(answer => [answer.id, answer.recordedAt]));
  const uploadedIdsJson = JSON.stringify(uploadedAnswers.map(answer => answer.id));
  for (const { id, topic, recordedAt } of uploadedAnswers) {
    const cappedAt = storedTimes.get(id) ?? recordedAt;
    if (cappedAt < recordedAt) {
      // Answers that were too old for the upload must stay older, or they would re-enter the window.
      const precedingTime = new Date(Date.parse(cappedAt) - 1).toISOString();
      await transaction.runAsync(
        `UPDATE answers SET recorded_at = CASE WHEN id = ?3 THEN ?4 ELSE ?6 END
         WHERE owner_id = ?1 AND topic = ?2 AND recorded_at BETWEEN ?4 AND ?5
           AND (id = ?3 OR id NOT IN (SELECT value FROM json_each(?7)))`,
        [ownerId, topic, id, cappedAt, recordedAt, precedingTime, uploadedIdsJson]
      );
    }
  }
}
