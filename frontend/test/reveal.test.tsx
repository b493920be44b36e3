import { createJoinLink, createTestAnswerId } from '@dry-run/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import {
  answerCorrectly,
  finishTestOffline,
  startTest,
  submitTest,
  type Classroom,
} from './steps/takeTest';
import { openTab } from './steps/userInput';
import { setAppState } from './support/deviceEvents';

installFakeTimers();

async function submitWithoutShuffle() {
  const classroom = await startTest({ shuffle: false });
  await answerCorrectly(classroom.tasks[0]);
  await submitTest();
  await screen.findByText('Correct answers appear when the test closes');
  return classroom;
}

async function listStoredAnswerIds({ database }: Classroom['device']) {
  const rows = await database.getAllAsync('SELECT id FROM answers ORDER BY task_index', []);
  return rows.map(row => row.id);
}

async function deleteAttempt(device: Classroom['device']) {
  await device.launchApp('/history');
  await fireEventAsync(await screen.findByRole('button', { name: /Loops check/ }), 'longPress');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('No attempts yet');
}

describe('with shuffle on', () => {
  it('shows the correct answers on submission', async () => {
    await startTest({ shuffle: true });

    await submitTest();

    expect(await screen.findAllByRole('button', { name: /the correct answer is/ })).toHaveLength(5);
  });

  it('leaves no listing in async-storage', async () => {
    await startTest({ shuffle: true });

    await submitTest();

    await screen.findByText('Wrong tasks');
    const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedRows.join()).not.toContain('"code"');
  });
});

describe('with shuffle off, before closing', () => {
  it('shows the score', async () => {
    await submitWithoutShuffle();

    expect(screen.getByLabelText('Score: 1 of 5')).toBeOnTheScreen();
  });

  it('offers no verdict, trace, retry or copy', async () => {
    await submitWithoutShuffle();

    await pressButton(/^Task 2,/);

    expect(
      screen.queryByRole('button', { name: /correct|Step through|Retry|Copy/ })
    ).not.toBeOnTheScreen();
  });

  it('counts no answer toward the rating', async () => {
    const { device } = await submitWithoutShuffle();

    expect(await listStoredAnswerIds(device)).toEqual([]);
  });
});

describe('with shuffle off, after closing', () => {
  it('stores the answers on launch, under the IDs of the test and the task', async () => {
    const { device, test, tasks, closeTest } = await submitWithoutShuffle();
    await closeTest();

    await device.launchApp();
    await advanceTime({ seconds: 1 });

    const expectedIds = tasks.map(task => createTestAnswerId(test.id, task.id));
    expect(await listStoredAnswerIds(device)).toEqual(expectedIds);
  });

  it('reveals on return to the foreground', async () => {
    const { closeTest } = await submitWithoutShuffle();
    await setAppState('background');
    await closeTest();

    await setAppState('active');

    expect(await screen.findByText('Wrong tasks')).toBeOnTheScreen();
  });

  it('reveals when the attempt is opened', async () => {
    const { device, closeTest } = await submitWithoutShuffle();
    await device.launchApp('/history');
    await advanceTime({ seconds: 1 });
    await closeTest();

    await pressButton(/Loops check/);

    expect(await screen.findByText('Wrong tasks')).toBeOnTheScreen();
  });
});

describe('a removed attempt', () => {
  it('does not come back when its answers are revealed', async () => {
    const { device, closeTest } = await submitWithoutShuffle();
    await deleteAttempt(device);
    await closeTest();

    await device.launchApp('/history');
    await advanceTime({ seconds: 1 });

    expect(screen.getByText('No attempts yet')).toBeVisible();
    expect(await listStoredAnswerIds(device)).toEqual([]);
  });

  it('is delivered after a reset without returning to History', async () => {
    const { device, listSubmissions } = await finishTestOffline();
    await device.launchApp('/settings');
    await pressButton(/^Reset progress/);
    await pressButton('Reset');

    await device.networkStatus.setConnected(true);
    await advanceTime({ seconds: 1 });
    await openTab('History');

    expect(await listSubmissions()).toHaveLength(1);
    expect(await screen.findByText('No attempts yet')).toBeVisible();
  });

  it('comes back when the student enters the code again', async () => {
    const { device, test, closeTest } = await submitWithoutShuffle();
    await closeTest();
    await deleteAttempt(device);

    await device.launchApp(createJoinLink(test.joinCode));

    expect(await screen.findByText('Wrong tasks')).toBeOnTheScreen();
  });
});
