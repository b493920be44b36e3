import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../test/support/temporaryDatabase';
import journal from '../migrations/meta/_journal.json';
import { MIGRATIONS_DIRECTORY } from '../src/config';
import { startBackendFixture } from './backendFixture';

async function applyInitialMigration(databaseUrl) {
  const directory = mkdtempSync(join(tmpdir(), 'migrations-'));
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const initialJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  writeFileSync(join(directory, 'meta/_journal.json'), JSON.stringify(initialJournal));
  const executor = drizzle(databaseUrl);
  await migrate(executor, { migrationsFolder: directory });
  await executor.$client.end();
  rmSync(directory, { recursive: true });
}

const database = await createTemporaryDatabase();
await applyInitialMigration(database.url);
await database.runQuery(readFileSync(new URL('initialSchemaRows.sql', import.meta.url), 'utf8'));
const [test] = await database.runQuery('SELECT * FROM tests');
const [{ tasks, submission }] = await database.runQuery('SELECT * FROM participations');

const { api, signIn } = await startBackendFixture({ database });
const teacher = await signIn('teacher@example.com');
const student = await signIn('student@example.com');

it('lists a test that was stored under the initial schema', async () => {
  expect((await api.listTests(teacher.token)).tests).toMatchObject([
    {
      id: test.id,
      title: test.title,
      joinCode: test.join_code,
      closesAt: test.closes_at.toISOString(),
      submittedCount: 1,
    },
  ]);
});

it("returns that test's stored tasks as the first of its variants", async () => {
  const { variants } = await api.getVariants(teacher.token, test.id, 2);

  expect(variants).toEqual([{ tasks: test.tasks }, { tasks: expect.any(Array) }]);
});

it('returns its whole submission to the teacher', async () => {
  const detail = await api.getSubmission(teacher.token, test.id, submission.id);

  expect(detail).toEqual({ submission, tasks });
});

it('returns its participation to the student', async () => {
  expect(await api.getParticipation(student.token, test.id)).toMatchObject({
    displayName: 'Student 01',
    tasks,
    submission: { attemptId: submission.attemptId, score: 3 },
  });
});
