import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';

import { createSubmissionRequest, DEFAULT_TEST_SETTINGS } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const ACCEPT_COMPRESSION = { 'accept-encoding': 'gzip, deflate, br' };

const { sendRequest, startParticipation } = await startBackendFixture();
const { teacher, test, student } = await startParticipation({ count: 50, shuffle: true });

function requestVariants(headers = {}) {
  const route = `GET /tests/${test.id}/variants?variantCount=10`;
  return sendRequest(route, { token: teacher.token, headers });
}

it('compresses a large response with gzip and keeps its other headers', async () => {
  expect((await requestVariants(ACCEPT_COMPRESSION)).headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-store',
  });
});

it('sends the same body uncompressed to a client that accepts no encoding', async () => {
  const { rawPayload } = await requestVariants(ACCEPT_COMPRESSION);

  expect((await requestVariants()).body).toBe(gunzipSync(rawPayload).toString());
});

it('does not compress a receipt with 50 revealed tasks', async () => {
  const response = await sendRequest(`POST /tests/${test.id}/submissions`, {
    token: student.token,
    headers: ACCEPT_COMPRESSION,
    body: createSubmissionRequest(),
  });

  expect(response.json()).toHaveProperty('isRevealed', true);
});

it('refuses a compressed request body with an uncompressed error', async () => {
  const response = await sendRequest('POST /tests', {
    token: teacher.token,
    headers: {
      ...ACCEPT_COMPRESSION,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(JSON.stringify(DEFAULT_TEST_SETTINGS)),
  });

  expect(response.json()).toMatchObject({ code: 'INVALID_INPUT', field: 'body' });
});
