import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { createDevice } from './support/renderApp';

/** A row as version 1.0.0 stores it. Never edit it: every later version must still send it. */
const QUEUED_ROW = {
  testId: 'test',
  attemptId: 'attempt',
  title: 'Loops check',
  timeLimitMin: 5,
  startedAt: '2027-01-09T09:00:00.000Z',
  status: 'queued',
  tasks: [
    {
      id: 'task',
      topic: 'math',
      difficulty: 1,
      lang: 'py',
      code: 'print(3 + 4)',
      question: 'What will be printed?',
    },
  ],
  taskIndex: 0,
  answers: { task: '7' },
  unsavedTaskIds: ['task'],
  timer: {
    elapsedMs: 60_000,
    remainingMs: 240_000,
    reading: { wallClockMs: 1_799_485_260_000, monotonicMs: 90_000, isForeground: true },
  },
  endedBy: 'student',
  durationSec: 60,
  rejectionCode: null,
  submission: null,
  revealState: 'unknown',
  wasAddedToHistory: true,
  isOutcomeSeen: false,
};

async function storeQueuedRow() {
  const device = await createDevice({ isConnected: false });
  const { userId, token } = await device.storeSession(STUDENT_EMAIL);
  const rowJson = JSON.stringify({ ...QUEUED_ROW, ownerId: userId });
  await AsyncStorage.setItem(`participation/${userId}/test`, rowJson);
  return { device, userId, token, submitTest: jest.spyOn(device.apiClient, 'submitTest') };
}

it('sends a submission that version 1.0.0 queued', async () => {
  const { device, token, submitTest } = await storeQueuedRow();

  await device.launchApp();

  await waitFor(() =>
    expect(submitTest).toHaveBeenCalledWith(token, 'test', {
      attemptId: 'attempt',
      durationSec: 60,
      endedBy: 'student',
      answers: [{ taskId: 'task', given: '7' }],
    })
  );
});

it.each(['{"testId":"oth', '{}'])('sends a submission beside the corrupt row %s', async rowJson => {
  const { device, userId, submitTest } = await storeQueuedRow();
  await AsyncStorage.setItem(`participation/${userId}/other`, rowJson);

  await device.launchApp();

  await waitFor(() => expect(submitTest).toHaveBeenCalled());
});
