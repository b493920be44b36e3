import { expect, it } from 'vitest';

import { createSubmissionRequest, DEFAULT_TEST_SETTINGS } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const { sendRequest, startParticipation } = await startBackendFixture();
const { teacher, test, student, closeTest } = await startParticipation();
await closeTest();

const openApiDocument = (await sendRequest('GET /openapi.json')).json();
const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    route: `${method.toUpperCase()} ${path}`,
    isPublic: security.length === 0,
  }))
);

it('documents exactly four public routes', () => {
  expect(operations.filter(({ isPublic }) => isPublic).map(({ route }) => route)).toEqual([
    'GET /health',
    'POST /auth/request',
    'POST /auth/verify',
    'GET /tests/by-code/{code}',
  ]);
});

it('documents the input rules of the shared schemas', () => {
  const { schema } = openApiDocument.paths['/tests'].post.requestBody.content['application/json'];

  expect(schema.properties).toMatchObject({
    title: { maxLength: 80 },
    count: { minimum: 5, maximum: 50 },
  });
});

it.each(operations.filter(({ isPublic }) => !isPublic))(
  '$route needs a token',
  async ({ route }) => {
    expect((await sendRequest(route.replaceAll(/{\w+}/g, test.id))).statusCode).toBe(401);
  }
);

it.each([
  [404, 'GET /unknown', undefined],
  [404, 'GET /tests/by-code/BBBBBB', undefined],
  [404, 'GET /tests/by-code/%00', undefined],
  [401, 'POST /auth/verify', { email: 'student@example.com', code: '123456' }],
  [201, 'POST /tests', DEFAULT_TEST_SETTINGS],
  [400, 'POST /tests', { ...DEFAULT_TEST_SETTINGS, topics: ['recursion'], langs: ['pas'] }],
  [409, 'GET /tests/by-code/:code', undefined],
  [409, 'POST /tests/:id/participation', { displayName: 'Student 01' }],
  [200, 'GET /tests/:id/participation', undefined],
  [403, 'PUT /tests/:id/participation/answers', { answers: [] }],
  [403, 'POST /tests/:id/submissions', createSubmissionRequest()],
  [403, 'GET /tests/:id/submissions', undefined],
])('answers a student of a closed test with %i on %s', async (statusCode, routePattern, body) => {
  const route = routePattern.replace(':id', test.id).replace(':code', test.joinCode);

  expect((await sendRequest(route, { token: student.token, body })).statusCode).toBe(statusCode);
});

it('answers a change that the state forbids with 409', async () => {
  const request = { token: teacher.token, body: { state: 'open' } };

  expect((await sendRequest(`PATCH /tests/${test.id}`, request)).statusCode).toBe(409);
});

it.each([
  ['GET /tests/mine', 200, teacher.token],
  ['GET /tests/mine', 401, undefined],
  ['GET /tests/by-code/unknown', 404, undefined],
])('forbids caching the response to %s with status %i', async (route, statusCode, token) => {
  const response = await sendRequest(route, { token });

  expect(response.statusCode).toBe(statusCode);
  expect(response.headers['cache-control']).toBe('no-store');
});
