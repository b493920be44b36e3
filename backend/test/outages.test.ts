import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { expectRefusal } from '../../test/support/expectRefusal';
import { createUniqueEmail } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const backend = await startBackendFixture();
const { api, database, sendRequest, setMailAvailable } = backend;

it('reports 503 on /health while the database is down', async () => {
  await database.setAvailable(false);
  expect((await sendRequest('GET /health')).statusCode).toBe(503);

  await database.setAvailable(true);
  await expect.poll(async () => (await sendRequest('GET /health')).statusCode).toBe(200);
});

it('refuses a missing token without the database', async () => {
  await database.setAvailable(false);
  onTestFinished(() => database.setAvailable(true));

  expect((await sendRequest('GET /rating')).statusCode).toBe(401);
});

it('accepts the retry of a submission once the database is back', async () => {
  const { student, correctAnswers: answers } = await backend.startParticipation();
  await database.setAvailable(false);
  await expectRefusal(student.submitTest({ answers }), 'DATABASE_UNAVAILABLE');

  await database.setAvailable(true);

  expect((await student.submitTest({ answers })).submission.score).toBe(5);
});

it('recovers from a connection lost during a transaction', async () => {
  const { student } = await backend.startParticipation();
  const lockHolder = new pg.Client(database.url);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('BEGIN; SELECT id FROM participations FOR UPDATE');
  const terminateBlockedQuery = () =>
    database.runQuery(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);

  await Promise.all([
    expectRefusal(student.submitTest(), 'DATABASE_UNAVAILABLE'),
    expect.poll(terminateBlockedQuery, { timeout: 5000 }).toHaveLength(1),
  ]);
  await lockHolder.query('ROLLBACK');

  expect(await student.submitTest()).toHaveProperty('submission');
});

it('signs in once the mail server is back, however many requests failed', async () => {
  const email = createUniqueEmail();
  await setMailAvailable(false);
  for (let index = 0; index < 6; index += 1) {
    const response = await sendRequest('POST /auth/request', { body: { email } });
    expect([response.statusCode, response.json().code]).toEqual([503, 'MAIL_UNAVAILABLE']);
  }

  await setMailAvailable(true);

  expect(await backend.signIn(email)).toHaveProperty('token');
});

it('keeps the delivered code valid when its replacement cannot be sent', async () => {
  const verification = await backend.requestCode();
  await setMailAvailable(false);
  onTestFinished(() => setMailAvailable(true));

  await expectRefusal(backend.requestCode(verification.email), 'MAIL_UNAVAILABLE');

  expect(await api.verifySignInCode(verification)).toHaveProperty('token');
});
