import { afterAll } from 'vitest';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createScenarios } from '../support/scenarios';
import { startTestBackend } from '../support/testBackend';
import { createTestClock } from '../support/testClock';

/** Starts both implementations of ApiClient for one test file, each with a frozen clock. */
export async function startContractTargets() {
  const backend = await startTestBackend({ clock: createTestClock({ isFrozen: true }) });
  afterAll(backend.stop);

  const clock = createTestClock({ isFrozen: true });
  const fakeApi = createFakeApi({ clock });
  return [
    { name: 'backend', ...backend },
    { name: 'fake', clock, ...createScenarios(fakeApi, fakeApi.readSignInCode) },
  ];
}
