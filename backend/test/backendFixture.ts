import { afterAll } from 'vitest';

import { startTestBackend } from '../../test/support/testBackend';
import { createTestClock } from '../../test/support/testClock';

/** Starts a backend with a frozen clock for one test file. */
export async function startBackendFixture(options = {}) {
  const backend = await startTestBackend({
    clock: createTestClock({ isFrozen: true }),
    ...options,
  });
  afterAll(backend.stop);

  /** Returns the raw response to `route`, such as "GET /rating", with no client in between. */
  function sendRequest(route, { token, headers, ...request } = {}) {
    const [method, url] = route.split(' ');
    const authorization = token && { authorization: `Bearer ${token}` };
    return backend.app.inject({
      method,
      url,
      headers: { ...authorization, ...headers },
      ...request,
    });
  }

  return { ...backend, sendRequest };
}
