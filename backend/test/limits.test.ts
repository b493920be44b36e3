import { beforeAll, describe, expect, it } from 'vitest';

import { expectRefusal } from '../../test/support/expectRefusal';
import { DEFAULT_TEST_SETTINGS } from '../../test/support/scenarios';
import { startBackendFixture } from './backendFixture';

// Requests are injected in process: these documentation addresses are only labels.
const PROXY_ADDRESS = '192.0.2.1';

const backend = await startBackendFixture({ trustProxy: PROXY_ADDRESS });
const { api, database, sendRequest } = backend;

function lookUpCode(remoteAddress, forwardedAddress) {
  const headers = { 'x-forwarded-for': forwardedAddress };
  return sendRequest('GET /tests/by-code/unknown', { remoteAddress, headers });
}

async function exhaustRateLimit(remoteAddress, forwardedAddress) {
  for (let index = 0; index < 1200; index += 1) {
    expect((await lookUpCode(remoteAddress, forwardedAddress)).statusCode).toBe(404);
  }
}

it('limits an address whatever X-Forwarded-For it sends', async () => {
  await exhaustRateLimit('192.0.2.2', '198.51.100.1');

  const response = await lookUpCode('192.0.2.2', '198.51.100.2');

  expect(response.statusCode).toBe(429);
  expect(response.json()).toMatchObject({
    code: 'RATE_LIMITED',
    retryAfterSec: Number(response.headers['retry-after']),
  });
});

it('limits each address behind the trusted proxy separately', async () => {
  await exhaustRateLimit(PROXY_ADDRESS, '198.51.100.3');

  expect((await lookUpCode(PROXY_ADDRESS, '198.51.100.3')).statusCode).toBe(429);
  expect((await lookUpCode(PROXY_ADDRESS, '198.51.100.4')).statusCode).toBe(404);
});

it('limits one account without affecting a classmate at the same address', async () => {
  const [student, classmate] = [await backend.signIn(), await backend.signIn()];
  for (let index = 0; index < 1200; index += 1) {
    await sendRequest('GET /rating', { token: student.token });
  }

  await expectRefusal(api.getRating(student.token), 'RATE_LIMITED');
  expect(await api.getRating(classmate.token)).toHaveProperty('ratings');
});

describe('after 1,200 failed authentications from an address', () => {
  async function getStatusCode(token, remoteAddress = '192.0.2.3') {
    return (await sendRequest('GET /rating', { token, remoteAddress })).statusCode;
  }

  beforeAll(async () => {
    for (let index = 0; index < 1200; index += 1) {
      expect(await getStatusCode('unknown')).toBe(401);
    }
  });

  it.each(['unknown', undefined])('limits a request whose token is %s', async token => {
    expect(await getStatusCode(token)).toBe(429);
  });

  it('accepts a valid token from that address', async () => {
    const { token } = await backend.signIn();

    expect(await getStatusCode(token)).toBe(200);
  });

  it('does not limit another address', async () => {
    expect(await getStatusCode('unknown', '192.0.2.4')).toBe(401);
  });
});

it('admits 1,000 participants and no more', async () => {
  const { test } = await backend.publishTest();
  await database.runQuery(`
    WITH students AS (
      INSERT INTO users (email, created_at)
      SELECT index || '@example.com', now() FROM generate_series(1, 999) index RETURNING id
    )
    INSERT INTO participations (id, test_id, user_id, display_name, started_at, tasks, saved_answers)
    SELECT id, '${test.id}', id, id, now(), '[]', '{}' FROM students`);

  await backend.joinStudent(test.id);

  await expectRefusal(backend.joinStudent(test.id), 'TEST_FULL');
});

it('stores 1,000 tests in an account and no more', async () => {
  const { token, userId } = await backend.signIn();
  await database.runQuery(`
    INSERT INTO tests (id, owner_id, title, topics, langs, difficulty, count, time_limit_min,
      shuffle, seed, join_code, tasks, created_at, is_closed_by_owner)
    SELECT gen_random_uuid(), '${userId}', 'Draft', '{math}', '{py}', 'mixed', 5, 0,
      false, 1, index, '[]', now(), false FROM generate_series(1, 999) index`);

  await api.createTest(token, DEFAULT_TEST_SETTINGS);

  await expectRefusal(api.createTest(token, DEFAULT_TEST_SETTINGS), 'TOO_MANY_TESTS');
});
