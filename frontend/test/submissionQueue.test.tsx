import { ApiError } from '@dry-run/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { answerCorrectly, finishTestOffline, startTest, submitTest } from './steps/takeTest';
import { openTab } from './steps/userInput';
import { setAppState } from './support/deviceEvents';

installFakeTimers();

async function submitWithOneTimeout() {
  const classroom = await startTest();
  jest
    .spyOn(classroom.device.apiClient, 'submitTest')
    .mockRejectedValueOnce(new ApiError('TIMEOUT', 'No response within 10000 ms'));
  await submitTest();
  await screen.findByText('Waiting to send');
  return classroom;
}

describe('a queued submission', () => {
  it('is delivered on reconnect before closing', async () => {
    const { device, listSubmissions } = await finishTestOffline();

    await device.networkStatus.setConnected(true);
    await advanceTime({ seconds: 1 });

    expect(screen.getByText('Delivered')).toBeOnTheScreen();
    expect(await listSubmissions()).toMatchObject([{ score: 1, endedBy: 'student' }]);
  });

  it('is delivered on the next launch', async () => {
    const { device, listSubmissions } = await submitWithOneTimeout();

    await device.launchApp();
    await advanceTime({ seconds: 1 });

    expect(await listSubmissions()).toHaveLength(1);
  });

  it('is delivered on reconnect after a relaunch offline', async () => {
    const { device, listSubmissions } = await finishTestOffline();
    await device.launchApp();
    await screen.findByText('Test waiting to send');

    await device.networkStatus.setConnected(true);
    await advanceTime({ seconds: 1 });

    expect(await listSubmissions()).toMatchObject([{ score: 1 }]);
  });

  it('is delivered on return to the foreground', async () => {
    const { listSubmissions } = await submitWithOneTimeout();

    await setAppState('background');
    await setAppState('active');
    await advanceTime({ seconds: 1 });

    expect(await listSubmissions()).toHaveLength(1);
  });

  it('is retried on an interval when no reconnect event comes', async () => {
    const { listSubmissions } = await submitWithOneTimeout();

    await advanceTime({ seconds: 11 });

    expect(await listSubmissions()).toHaveLength(1);
  });

  it('shows as waiting in History', async () => {
    const { device } = await finishTestOffline();

    await device.launchApp('/history');

    expect(await screen.findByText('Waiting to send')).toBeVisible();
  });

  it('ends as a success when a retry follows a lost response', async () => {
    const { device, server, listSubmissions } = await startTest();
    jest.spyOn(device.apiClient, 'submitTest').mockImplementationOnce(async (...request) => {
      await server.api.submitTest(...request);
      throw new ApiError('TIMEOUT', 'No response within 10000 ms');
    });
    await submitTest();
    await screen.findByText('Waiting to send');

    await pressButton('Send now');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
    expect(await listSubmissions()).toHaveLength(1);
  });

  it('waits for its owner to sign in again after the token expires', async () => {
    const { device, revokeToken } = await finishTestOffline();
    await revokeToken();
    await device.networkStatus.setConnected(true);
    await screen.findByText('Sign in to send');

    await pressButton('Sign in');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);

    expect(await screen.findByLabelText('Score: 1 of 5')).toBeOnTheScreen();
  });

  it('is delivered although the phone’s database fails', async () => {
    const { device, listSubmissions } = await startTest();
    jest.spyOn(device.database, 'runTransaction').mockRejectedValue(new Error('Disk is full'));

    await submitTest();

    await waitFor(async () => expect(await listSubmissions()).toHaveLength(1));
  });
});

describe('a rejected submission', () => {
  async function reconnectAfterClosing() {
    const { device, closeTest } = await finishTestOffline();
    await pressButton('Leave');
    await closeTest();
    await device.networkStatus.setConnected(true);
  }

  it('is reported on Home until its notice has been seen', async () => {
    await reconnectAfterClosing();

    await pressButton(/^Submission rejected/);
    await screen.findByText('This test is closed');
    await pressButton('Close');

    await screen.findByText('Your rating');
    expect(screen.queryByText('Submission rejected')).not.toBeOnTheScreen();
  });

  it('keeps its answers readable from History', async () => {
    await reconnectAfterClosing();
    await openTab('History');

    await pressButton(/Rejected/);

    expect(await screen.findByRole('button', { name: /^Task 1, .*You answered/ })).toBeVisible();
  });

  it('shows the score of the answers that were saved before closing', async () => {
    const { device, tasks, closeTest } = await startTest();
    await answerCorrectly(tasks[0]);
    await advanceTime({ seconds: 2 });
    await device.networkStatus.setConnected(false);
    await pressButton('Next');
    await answerCorrectly(tasks[1]);
    await submitTest();

    await closeTest();
    await device.networkStatus.setConnected(true);

    expect(await screen.findByLabelText('Score: 1 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Answers that did not count')).toBeVisible();
  });

  it('says that every answer counts when all were saved before closing', async () => {
    const { device, tasks, closeTest } = await startTest();
    await answerCorrectly(tasks[0]);
    await advanceTime({ seconds: 2 });
    await device.networkStatus.setConnected(false);
    await submitTest();

    await closeTest();
    await device.networkStatus.setConnected(true);

    expect(await screen.findByText(/^All the answers you gave were saved/)).toBeVisible();
  });

  it('shows what counted when another phone submitted first', async () => {
    const { device, server, test, correctAnswers } = await finishTestOffline();
    const otherPhone = await server.joinStudent(test.id, 'Student 01', STUDENT_EMAIL);
    await otherPhone.submitTest({ answers: correctAnswers });

    await device.networkStatus.setConnected(true);

    expect(await screen.findByText('You have already submitted this test')).toBeVisible();
    expect(screen.getByLabelText('Score: 5 of 5')).toBeOnTheScreen();
  });

  it('says that the test was deleted', async () => {
    const { device, server, teacher, test } = await finishTestOffline();
    await server.api.deleteTest(teacher.token, test.id);

    await device.networkStatus.setConnected(true);

    expect(await screen.findByText('This test no longer exists')).toBeVisible();
  });
});

it('shows a running test as delivered once another phone has submitted it', async () => {
  const { server, test } = await startTest();
  const otherPhone = await server.joinStudent(test.id, 'Student 01', STUDENT_EMAIL);

  await otherPhone.submitTest();
  await advanceTime({ seconds: 31 });

  expect(screen.getByText('Delivered')).toBeOnTheScreen();
});

describe('a running test that the teacher closes', () => {
  it('ends within a polling interval', async () => {
    const { closeTest } = await startTest();

    await closeTest();
    await advanceTime({ seconds: 31 });

    expect(screen.getByText('This test is closed')).toBeVisible();
  });

  async function closeAfterSavedAnswer() {
    const classroom = await startTest();
    await answerCorrectly(classroom.tasks[0]);
    await advanceTime({ seconds: 2 });
    await classroom.closeTest();
    return classroom;
  }

  it('shows as closed, not as rejected, if every answer counted', async () => {
    await closeAfterSavedAnswer();

    await advanceTime({ seconds: 31 });

    expect(screen.getByText('Test closed')).toBeOnTheScreen();
  });

  it('shows as rejected if an answer did not count', async () => {
    const { tasks } = await closeAfterSavedAnswer();

    await pressButton('Next');
    await answerCorrectly(tasks[1]);
    await advanceTime({ seconds: 2 });

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });
});
