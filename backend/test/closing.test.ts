import { TOPIC_IDS } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { startBackendFixture } from './backendFixture';

const { database, startParticipation } = await startBackendFixture();

it('returns the grades of 1,000 participants who never submitted in the first response', async () => {
  const settings = { count: 50, topics: [...TOPIC_IDS] };
  const { test, tasks, student, closeTest, getResults } = await startParticipation(settings);
  await student.saveAnswers(tasks.map(task => ({ taskId: task.id, given: '987654' })));
  await database.runQuery(`
    WITH students AS (
      INSERT INTO users (email, created_at)
      SELECT index || '@example.com', now() FROM generate_series(1, 999) index RETURNING id
    )
    INSERT INTO participations (id, test_id, user_id, display_name, started_at, tasks, saved_answers)
    SELECT students.id, test_id, students.id, students.id, started_at, tasks, saved_answers
    FROM students, participations WHERE test_id = '${test.id}'`);

  await closeTest();

  expect((await getResults()).submissions).toHaveLength(1000);
}, 60_000);
