import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as codeListingModule from '../src/features/task/components/CodeListing';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { answerCorrectly, startTest, startTypedTask, submitTest } from './steps/takeTest';
import { enterText } from './steps/userInput';
import { setAppState } from './support/deviceEvents';

installFakeTimers();

/** Dispatches the action that Android's back button does. */
async function pressSystemBack() {
  await act(async () => router.back());
}

describe('answers', () => {
  it('resumes offline with the answer being typed after the app is killed', async () => {
    const { device } = await startTypedTask();
    await device.networkStatus.setConnected(false);
    await pressButton('4');
    await pressButton('2');

    await device.launchApp();
    await pressButton(/^Continue test/);

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('42');
  });

  it('saves consecutive key presses in one request', async () => {
    const { device, taskId } = await startTypedTask();
    const saveAnswers = jest.spyOn(device.apiClient, 'saveAnswers');

    await pressButton('4');
    await pressButton('2');
    await advanceTime({ seconds: 2 });

    const updates = saveAnswers.mock.calls.map(([, , update]) => update);
    expect(updates).toEqual([{ answers: [{ taskId, given: '42' }], revision: 1 }]);
  });

  it('saves at once when the app goes to the background', async () => {
    const { getParticipation, taskId } = await startTypedTask();
    await pressButton('4');

    await setAppState('background');

    expect((await getParticipation()).answers).toEqual([{ taskId, given: '4' }]);
  });

  it('sends one save at a time', async () => {
    const { device } = await startTypedTask();
    const saveAnswers = jest.spyOn(device.apiClient, 'saveAnswers');
    saveAnswers.mockReturnValue(new Promise(() => {}));

    await pressButton('4');
    await advanceTime({ seconds: 2 });
    await pressButton('2');
    await advanceTime({ seconds: 2 });

    expect(saveAnswers).toHaveBeenCalledTimes(1);
  });

  it('drops characters for which the server would refuse the submission', async () => {
    const { listSubmissions, taskId } = await startTypedTask();
    await enterText('Your answer', '4\u00002\ud83d');

    await submitTest();

    await screen.findByText('Delivered');
    const [{ answers }] = await listSubmissions();
    expect(answers).toContainEqual(expect.objectContaining({ taskId, given: '42' }));
  });

  it('reports an answer that the phone could not store', async () => {
    const { tasks } = await startTest();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

    await answerCorrectly(tasks[0]);

    expect(screen.getByText('Not saved on this phone')).toBeVisible();
  });
});

describe('the task screen', () => {
  it('has no Copy or Check button', async () => {
    await startTest();

    expect(screen.queryByRole('button', { name: /Copy|Check/ })).not.toBeOnTheScreen();
  });

  it('does not render the listing again for a key press, a tick or a sync', async () => {
    const renderListing = jest.spyOn(codeListingModule, 'CodeListing');
    await startTypedTask({ timeLimitMin: 5 });
    const renderCount = renderListing.mock.calls.length;

    await pressButton('4');
    await advanceTime({ seconds: 35 });

    expect(renderCount).toBeGreaterThan(0);
    expect(renderListing).toHaveBeenCalledTimes(renderCount);
  });

  it('counts the unanswered tasks before submitting', async () => {
    const { tasks } = await startTest();
    await answerCorrectly(tasks[0]);

    await pressButton('All tasks');
    await pressButton('Submit test');

    expect(screen.getByText(/^4 tasks without an answer will count as wrong/)).toBeVisible();
  });
});

describe('the back button', () => {
  it('leaves the test running after a confirmation', async () => {
    await startTest();

    await pressSystemBack();
    await pressButton('Leave');

    expect(await screen.findByText('Continue test')).toBeVisible();
  });

  it('returns from the overview to the task', async () => {
    await startTest();
    await pressButton('All tasks');

    await pressSystemBack();

    expect(await screen.findByLabelText('Task 1 of 5')).toBeVisible();
  });
});
