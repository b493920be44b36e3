import type { TestCreation } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { createFakeStore } from '../../../dev/fakeApi/fakeStore';
import { STUDENT_EMAIL } from '../../../dev/fakeApi/testLogins';
import { createScenarios } from '../../../test/support/scenarios';
import { createDevice } from '../support/renderApp';
import { pressButton } from './pressButton';
import { enterText } from './userInput';

/** Publishes a test, and creates a device that is neither running nor signed in. */
export async function createClassroom(settings: Partial<TestCreation> = {}) {
  const originMs = Date.now() - performance.now();
  const clock = { getNow: () => new Date(originMs + performance.now()) };
  const store = createFakeStore();
  const api = createFakeApi({ store, clock });
  const server = createScenarios(api, api.readSignInCode);
  const device = await createDevice({
    createApi: options => createFakeApi({ ...options, store, clock }),
  });
  return { ...(await server.publishTest(settings)), server, device };
}

export type Classroom = Awaited<ReturnType<typeof createClassroom>>;

/** Launches the app signed in, and goes through Join to the first task. */
export async function joinTest(classroom: Classroom) {
  const { device, server, test } = classroom;
  const { token } = await device.storeSession(STUDENT_EMAIL);
  await device.launchApp(`dryrun://join?code=${test.joinCode}`);
  await enterText('Display name', 'Student 01');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'All tasks' });
  return {
    ...classroom,
    getParticipation: () => server.api.getParticipation(token, test.id),
    revokeToken: () => server.api.signOut(token),
    listSubmissions: async () => (await classroom.getResults()).submissions,
  };
}

export async function startTest(settings: Partial<TestCreation> = {}) {
  return joinTest(await createClassroom(settings));
}

async function openTask(taskIndex: number) {
  await pressButton('All tasks');
  await pressButton(new RegExp(`^Task ${taskIndex + 1},`));
}

/** Answers `task`, which must be on screen. */
export async function answerCorrectly({ options, expected }: GeneratedTask) {
  if (options) {
    await fireEventAsync.press(screen.getAllByRole('radio')[options.indexOf(expected)]);
  } else {
    await enterText('Your answer', expected);
  }
}

/** Starts a test that uses every for-loop template, and opens a task that has a typed answer. */
export async function startTypedTask(settings: Partial<TestCreation> = {}) {
  const started = await startTest({ count: 20, ...settings });
  const taskIndex = started.tasks.findIndex(task => !task.options);
  await openTask(taskIndex);
  return { ...started, taskId: started.tasks[taskIndex].id };
}

export async function submitTest() {
  await pressButton('All tasks');
  await pressButton('Submit test');
  await pressButton('Submit');
}

/** Starts a test, then answers its first task correctly and submits in airplane mode. */
export async function finishTestOffline(settings: Partial<TestCreation> = {}) {
  const started = await startTest(settings);
  await started.device.networkStatus.setConnected(false);
  await answerCorrectly(started.tasks[0]);
  await submitTest();
  await screen.findByText('Waiting to send');
  return started;
}
