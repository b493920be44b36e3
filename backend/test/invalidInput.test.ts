import { describe, expect, it } from 'vitest';

import { createSubmissionRequest, DEFAULT_TEST_SETTINGS } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

const { sendRequest, startParticipation } = await startBackendFixture();
const { teacher, test } = await startParticipation();
const { token } = teacher;

const TIMESTAMP = '2100-01-01T00:00:00Z';
const ANSWERS = [{ taskId: 'task-1', given: '1' }];
const VALID_BODIES = {
  'POST /auth/request': { email: 'student@example.com' },
  'POST /auth/verify': { email: 'student@example.com', code: '123456' },
  'POST /tests': { ...DEFAULT_TEST_SETTINGS, difficulty: 1, openUntil: TIMESTAMP },
  'PATCH /tests/:id': { title: 'Renamed', state: 'open', openUntil: TIMESTAMP },
  'POST /tests/:id/participation': { displayName: 'Student 01' },
  'PUT /tests/:id/participation/answers': { answers: ANSWERS },
  'POST /tests/:id/submissions': createSubmissionRequest({ answers: ANSWERS, endedBy: 'student' }),
  'PUT /rating': {
    deviceId: 'phone',
    resetAt: TIMESTAMP,
    answers: [{ id: 'a', topic: 'math', difficulty: 1, correct: true, recordedAt: TIMESTAMP }],
  },
};
const INVALID_VALUES = ['a\0b', 'a\ud800b', 'x'.repeat(300), -1, { nested: true }];

function listFieldPaths(value, path = []) {
  if (typeof value !== 'object') {
    return [path.join('.')];
  }
  return Object.entries(value).flatMap(([key, child]) => listFieldPaths(child, [...path, key]));
}

function replaceField(body, field, value) {
  const copy = structuredClone(body);
  const keys = field.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return copy;
}

function expectFieldError(response, field, statusCode = 400) {
  expect({ statusCode: response.statusCode, ...response.json() }).toMatchObject({
    statusCode,
    field,
    message: expect.stringContaining(field),
  });
}

describe.each(Object.entries(VALID_BODIES))('%s', (routePattern, validBody) => {
  const route = routePattern.replace(':id', test.id);

  it.each(listFieldPaths(validBody))(
    'names %s for a NUL, a lone surrogate, excess length or a wrong type',
    async field => {
      for (const value of INVALID_VALUES) {
        const body = replaceField(validBody, field, value);
        expectFieldError(await sendRequest(route, { token, body }), field);
      }
    }
  );

  it.each(['', '{"a":', 'null', '[]', '{"__proto__":{}}'])('refuses the body %j', async body => {
    const headers = { 'content-type': 'application/json' };

    expectFieldError(await sendRequest(route, { token, body, headers }), 'body');
  });

  it('refuses a body over 128 KiB', async () => {
    const body = { ...validBody, padding: 'x'.repeat(128 * 1024) };

    expectFieldError(await sendRequest(route, { token, body }), 'body', 413);
  });
});

it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2100-02-30T00:00:00Z'])(
  'refuses the time %s',
  async resetAt => {
    const body = { deviceId: 'phone', answers: [], resetAt };

    expectFieldError(await sendRequest('PUT /rating', { token, body }), 'resetAt');
  }
);

it.each([
  ['id', 'GET /tests/not-a-uuid/submissions'],
  ['id', 'DELETE /tests/%00'],
  ['submissionId', `GET /tests/${test.id}/submissions/1`],
  ['variantCount', `GET /tests/${test.id}/variants?variantCount=many`],
  ['url', 'GET /tests/by-code/%E0%A4%A'],
  ['url', `GET /tests/by-code/${'x'.repeat(500)}`],
])('names the malformed %s in a URL', async (field, route) => {
  expectFieldError(await sendRequest(route, { token }), field);
});

it('saves answers under a test ID in upper case', async () => {
  const { test, student } = await startParticipation();

  const response = await sendRequest(`PUT /tests/${test.id.toUpperCase()}/participation/answers`, {
    token: student.token,
    body: { answers: ANSWERS },
  });

  expect(response.statusCode).toBe(200);
});
