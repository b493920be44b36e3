import { expect, it } from 'vitest';

import { expectRefusal } from '../../test/support/expectRefusal';
import { createUniqueEmail, createWrongCode } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const backend = await startBackendFixture();
const { api, clock, requestCode, signIn, publishTest, joinStudent, startParticipation } = backend;

async function runConcurrently(callCount, makeCall) {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, (_, index) => makeCall(index))
  );
  return {
    values: results.filter(result => result.status === 'fulfilled').map(result => result.value),
    errors: results.filter(result => result.status === 'rejected').map(result => result.reason),
  };
}

it('stores one of 20 simultaneous submissions and returns it to the other 19', async () => {
  const { student, getResults } = await startParticipation();

  const { values, errors } = await runConcurrently(20, () => student.submitTest());

  const [{ submission }] = values;
  expect(errors).toMatchObject(
    Array(19).fill({ code: 'ALREADY_SUBMITTED', details: { submission } })
  );
  expect((await getResults()).submissions).toMatchObject([submission]);
});

it('returns the stored score to a submission that races a close', async () => {
  for (let round = 0; round < 20; round += 1) {
    const { student, correctAnswers, closeTest, getResults } = await startParticipation();
    await student.saveAnswers(correctAnswers.slice(0, 2));

    const closing = closeTest();
    await new Promise(resolve => setTimeout(resolve, round));
    const { submission } = await student
      .submitTest({ answers: correctAnswers })
      .catch(error => error.details);
    await closing;

    expect(submission.score).toBe(submission.endedBy === 'closing' ? 2 : 5);
    expect((await getResults()).submissions).toMatchObject([submission]);
  }
});

// Moving the clock back reproduces a request that arrived before a close and was handled after it.
it('counts a submission that arrived before a close but is processed after it', async () => {
  const { student, correctAnswers, closeTest, getResults } = await startParticipation();
  await student.saveAnswers(correctAnswers.slice(0, 1));
  await closeTest();

  clock.advanceBy({ seconds: -1 });
  await student.submitTest({ answers: correctAnswers });
  clock.advanceBy({ seconds: 1 });

  expect((await getResults()).submissions).toMatchObject([{ score: 5, endedBy: 'student' }]);
});

it('keeps a test closed when an earlier join is processed after the close', async () => {
  const { test, closeTest } = await publishTest({ timeLimitMin: 5 });
  await closeTest();
  clock.advanceBy({ seconds: -1 });

  await expectRefusal(joinStudent(test.id), 'TEST_CLOSED');
});

it('keeps a grade from closing when a later submission has read the test as open', async () => {
  const { test, student, correctAnswers, closeTest } = await startParticipation();
  await student.saveAnswers(correctAnswers.slice(0, 1));
  await closeTest();

  // Restores the value that a request reads just before the close commits.
  await backend.database.runQuery(`UPDATE tests SET closes_at = NULL WHERE id = '${test.id}'`);

  await expectRefusal(student.submitTest({ answers: correctAnswers }), 'TEST_CLOSED', {
    submission: { score: 1 },
  });
});

it('grades exactly the saves that were acknowledged while a submission raced them', async () => {
  const { student, correctAnswers } = await startParticipation({ count: 20 });

  const [saves, { submission }] = await Promise.all([
    runConcurrently(20, index => student.saveAnswers([correctAnswers[index]])),
    student.submitTest(),
  ]);

  expect(submission.score).toBe(saves.values.length);
});

it('keeps every one of 20 simultaneous saves', async () => {
  const { student, correctAnswers } = await startParticipation({ count: 20 });

  await Promise.all(correctAnswers.map(answer => student.saveAnswers([answer])));

  expect((await student.getParticipation()).answers).toEqual(correctAnswers);
});

it('isolates the simultaneous saves of students in different tests', async () => {
  const tests = [await publishTest(), await publishTest()];
  const students = await Promise.all(
    Array.from({ length: 10 }, (_, index) => joinStudent(tests[index % 2].test.id))
  );
  const answerLists = students.map((_, index) => [{ taskId: 'task-1', given: `${index}` }]);

  await Promise.all(students.map((student, index) => student.saveAnswers(answerLists[index])));

  const participations = await Promise.all(students.map(student => student.getParticipation()));
  expect(participations.map(participation => participation.answers)).toEqual(answerLists);
});

it('gives a code five tries among 20 simultaneous ones', async () => {
  const { email, code } = await requestCode();

  const { errors } = await runConcurrently(20, () =>
    api.verifySignInCode({ email, code: createWrongCode(code) })
  );

  expect(errors).toMatchObject(Array(20).fill({ code: 'INVALID_SIGN_IN_CODE' }));
  const [row] = await backend.database.runQuery(
    'SELECT try_count FROM sign_in_codes ORDER BY id DESC'
  );
  expect(row.try_count).toBe(5);
});

it('issues one token for 10 simultaneous uses of a code', async () => {
  const verification = await requestCode();

  const { values } = await runConcurrently(10, () => api.verifySignInCode(verification));

  expect(values).toHaveLength(1);
});

it('sends five codes for 20 simultaneous requests', async () => {
  const email = createUniqueEmail();

  const { errors } = await runConcurrently(20, () => api.requestSignInCode({ email }));

  expect(errors).toMatchObject(Array(15).fill({ code: 'RATE_LIMITED' }));
});

it('starts one participation for 10 simultaneous joins of one student', async () => {
  const { test } = await publishTest({ shuffle: true });
  const { token } = await signIn();

  const { values } = await runConcurrently(10, () =>
    api.joinTest(token, test.id, { displayName: 'Student' })
  );

  expect(values).toEqual(Array(10).fill(await api.getParticipation(token, test.id)));
});

it('numbers the display name of 10 simultaneous joins that repeat it', async () => {
  const { test } = await publishTest();

  const { values } = await runConcurrently(10, () => joinStudent(test.id, 'Student'));

  expect(new Set(values.map(student => student.participation.displayName)).size).toBe(10);
});

it('keeps the uploads of 10 devices that sync at once', async () => {
  const { token } = await signIn();

  await runConcurrently(10, index =>
    api.uploadRating(token, { deviceId: `device-${index}`, answers: [] })
  );

  expect((await api.getRating(token)).devices).toHaveLength(10);
});
