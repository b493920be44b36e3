import type { TestCreation } from '@dry-run/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { TEACHER_EMAIL } from '../../../dev/fakeApi/testLogins';
import { createScenarios } from '../../../test/support/scenarios';
import { createTestClock } from '../../../test/support/testClock';
import { createDevice } from '../support/renderApp';

/** Creates a device that is signed in as the teacher and is not running. */
export async function createTeacherDevice() {
  const clock = createTestClock();
  const device = await createDevice({ createApi: options => createFakeApi({ ...options, clock }) });
  const { token } = await device.storeSession(TEACHER_EMAIL);
  const server = createScenarios(device.apiClient, device.apiClient.readSignInCode);
  return {
    ...device,
    clock,
    server,
    createDraft: (settings?: Partial<TestCreation>) => server.createDraft(settings, TEACHER_EMAIL),
    publishTest: (settings?: Partial<TestCreation>) => server.publishTest(settings, TEACHER_EMAIL),
    listTests: async () => (await device.apiClient.listTests(token)).tests,
  };
}

export async function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
