import { expect, it } from 'vitest';

import { expectRefusal } from '../../test/support/expectRefusal';
import { createSubmissionRequest } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const SECRET_FIELD =
  /"(seed|templateId|algorithm|params|expected|runnableSource|correct|misconceptionId|variantKey)"/;

const backend = await startBackendFixture();
const { api, database, sendRequest, startParticipation } = backend;

async function fetchStudentResponses(test, { token }) {
  const responses = await Promise.all([
    sendRequest(`GET /tests/by-code/${test.joinCode}`),
    sendRequest(`POST /tests/${test.id}/participation`, {
      token,
      body: { displayName: 'Student' },
    }),
    sendRequest(`GET /tests/${test.id}/participation`, { token }),
    sendRequest(`PUT /tests/${test.id}/participation/answers`, { token, body: { answers: [] } }),
    sendRequest(`GET /tests/${test.id}/variants`, { token }),
    sendRequest(`GET /tests/${test.id}/submissions`, { token }),
  ]);
  return responses.map(response => response.body).join('\n');
}

it.each([true, false])(
  'sends a working student no seed or answer when shuffle is %s',
  async shuffle => {
    const { test, tasks, student } = await startParticipation({ shuffle });

    const text = await fetchStudentResponses(test, student);

    expect(text).toContain('"question"');
    expect(text).not.toMatch(SECRET_FIELD);
    expect(text).not.toContain(tasks[0].templateId);
  }
);

it('sends no answer after a submission, in refusals either, while an unshuffled test is open', async () => {
  const { test, student } = await startParticipation({ shuffle: false });
  const request = { token: student.token, body: createSubmissionRequest() };

  const receipt = await sendRequest(`POST /tests/${test.id}/submissions`, request);
  const refusal = await sendRequest(`POST /tests/${test.id}/submissions`, request);

  expect([receipt.statusCode, refusal.statusCode]).toEqual([201, 409]);
  expect(receipt.body + refusal.body + (await fetchStudentResponses(test, student))).not.toMatch(
    SECRET_FIELD
  );
});

it('stores neither a sign-in code nor a token in plain text', async () => {
  const verification = await backend.requestCode();
  const { token } = await api.verifySignInCode(verification);

  const rows = JSON.stringify(await database.runQuery('SELECT * FROM sessions, sign_in_codes'));

  expect(rows).not.toContain(token);
  expect(rows).not.toContain(`"${verification.code}"`);
});

it('logs no code, token or email address, even when a query fails', async () => {
  const { teacher, test } = await backend.publishTest();
  await api.getTestByCode(test.joinCode);
  const { email, code } = await backend.requestCode();
  await database.runQuery(`ALTER TABLE users ADD CHECK (email <> '${email}')`);

  await expectRefusal(api.verifySignInCode({ email, code }), 'INTERNAL_ERROR');

  const log = backend.logLines.join('');
  expect(log).toContain('/tests/by-code/:code');
  expect(log).toContain('DrizzleQueryError');
  expect(log).not.toMatch(new RegExp(`@example|${teacher.token}|${test.joinCode}|\\b${code}\\b`));
});
