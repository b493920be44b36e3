import { summarizeResults } from '@dry-run/domain';
import { expect, it } from 'vitest';

import { createSampleApi } from './sampleClass';
import { SAMPLE_JOIN_CODES, SAMPLE_SIGN_IN_CODE, TEACHER_EMAIL } from './testLogins';

const api = createSampleApi();

it('gives the test login an open, a draft and a closed test', async () => {
  await api.requestSignInCode({ email: TEACHER_EMAIL });
  const { token } = await api.verifySignInCode({ email: TEACHER_EMAIL, code: SAMPLE_SIGN_IN_CODE });

  expect((await api.listTests(token)).tests).toMatchObject([
    { state: 'open', submittedCount: 24, workingCount: 4 },
    { state: 'draft' },
    { state: 'closed', submittedCount: 12 },
  ]);
});

it('has wrong answers that misconceptions explain', async () => {
  const { id } = await api.getTestByCode(SAMPLE_JOIN_CODES.open);

  const results = await api.getResults(api.createSession(TEACHER_EMAIL).token, id);

  expect(summarizeResults(results).tasks.some(task => task.commonMisconception)).toBe(true);
});
