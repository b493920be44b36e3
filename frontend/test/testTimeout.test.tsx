import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers, shiftDeviceClock } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import {
  answerCorrectly,
  createClassroom,
  joinTest,
  startTest,
  startTypedTask,
} from './steps/takeTest';
import { setAppState } from './support/deviceEvents';

installFakeTimers();

const FIVE_MINUTES = { timeLimitMin: 5 };
const ABOUT_FOUR_MINUTES = /4:0[01]|3:5\d/;

describe('at timeout', () => {
  it('submits the answer being typed', async () => {
    const { device, listSubmissions, taskId } = await startTypedTask(FIVE_MINUTES);
    jest.spyOn(device.apiClient, 'saveAnswers').mockRejectedValue(new Error('Request failed'));
    await pressButton('7');

    await advanceTime({ minutes: 5 });

    await screen.findByText('Time ran out');
    const [{ answers }] = await listSubmissions();
    expect(answers).toContainEqual(expect.objectContaining({ taskId, given: '7' }));
  });

  it('submits while another screen is shown', async () => {
    const { device, listSubmissions } = await startTest(FIVE_MINUTES);
    await device.launchApp('/settings');

    await advanceTime({ minutes: 5, seconds: 2 });

    expect(await listSubmissions()).toMatchObject([{ endedBy: 'timeout', durationSec: 300 }]);
  });

  it('submits on the next launch', async () => {
    const { device, tasks, listSubmissions } = await startTest(FIVE_MINUTES);
    await answerCorrectly(tasks[0]);
    await screen.unmountAsync();
    jest.advanceTimersByTime(6 * 60_000);

    await device.launchApp();

    await screen.findByText('Test delivered');
    expect(await listSubmissions()).toMatchObject([{ endedBy: 'timeout', score: 1 }]);
  });

  it('queues the submission offline', async () => {
    const { device } = await startTest(FIVE_MINUTES);
    await device.networkStatus.setConnected(false);

    await advanceTime({ minutes: 5 });

    expect(await screen.findByText('Waiting to send')).toBeVisible();
  });

  it('does not overwrite a newer answer from another phone', async () => {
    const { device, server, test, taskId, listSubmissions } = await startTypedTask(FIVE_MINUTES);
    await pressButton('7');
    await advanceTime({ seconds: 2 });
    await device.networkStatus.setConnected(false);
    const otherPhone = await server.joinStudent(test.id, 'Student 01', STUDENT_EMAIL);
    await otherPhone.saveAnswers([{ taskId, given: '8' }]);

    await advanceTime({ minutes: 5 });
    await device.networkStatus.setConnected(true);

    await screen.findByText('Delivered');
    const [{ answers }] = await listSubmissions();
    expect(answers).toContainEqual(expect.objectContaining({ taskId, given: '8' }));
  });
});

describe.each([10, -10])('a device clock that is %i minutes off', minutes => {
  it('does not affect the remaining time when it is wrong from the start', async () => {
    const classroom = await createClassroom(FIVE_MINUTES);
    shiftDeviceClock({ minutes });
    await joinTest(classroom);

    await advanceTime({ minutes: 1 });

    expect(screen.getByRole('timer')).toHaveTextContent(ABOUT_FOUR_MINUTES);
  });

  it('does not affect the remaining time when it changes offline', async () => {
    const { device } = await startTest(FIVE_MINUTES);
    await device.networkStatus.setConnected(false);

    shiftDeviceClock({ minutes });
    await advanceTime({ minutes: 1 });

    expect(screen.getByRole('timer')).toHaveTextContent(ABOUT_FOUR_MINUTES);
  });

  it('does not affect the remaining time when it changes in the background', async () => {
    await startTest(FIVE_MINUTES);
    await advanceTime({ minutes: 1 });

    await setAppState('background');
    shiftDeviceClock({ minutes });
    await setAppState('active');
    await advanceTime({ seconds: 1 });

    expect(screen.getByRole('timer')).toHaveTextContent(ABOUT_FOUR_MINUTES);
  });
});
