import { ApiError, createJoinLink } from '@dry-run/domain';
import { act, screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { answerCorrectly, createClassroom, startTest } from './steps/takeTest';
import { enterText } from './steps/userInput';
import { scanQrCode } from './support/deviceEvents';
import { renderApp } from './support/renderApp';

installFakeTimers();

async function openJoin(settings = {}) {
  const classroom = await createClassroom(settings);
  await classroom.device.launchApp('/join');
  return classroom;
}

describe('before sign-in', () => {
  it.each(['BBBBBB', 'AEIOU0'])('reports the unknown code %s', async code => {
    await openJoin();

    await enterText('Join code', code);

    expect(await screen.findByText('No test with this code')).toBeVisible();
  });

  it('reports a closed test', async () => {
    const { test, closeTest } = await openJoin();
    await closeTest();

    await enterText('Join code', test.joinCode);

    expect(await screen.findByText('This test is closed')).toBeVisible();
  });

  it('clears the code of a closed test on request', async () => {
    const { test, closeTest } = await openJoin();
    await closeTest();
    await enterText('Join code', test.joinCode);

    await pressButton('Use another code');

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('');
  });

  it('shows "Connection needed" as soon as Join opens offline', async () => {
    await renderApp({ initialUrl: '/join', isConnected: false });

    expect(await screen.findByText('Connection needed')).toBeVisible();
  });

  it('offers a retry when the request times out on a connected network', async () => {
    const { device, test } = await openJoin();
    jest
      .spyOn(device.apiClient, 'getTestByCode')
      .mockRejectedValueOnce(new ApiError('TIMEOUT', 'No response within 10000 ms'));
    await enterText('Join code', test.joinCode);
    await screen.findByText('Connection needed');

    await pressButton('Try again');

    expect(await screen.findByText('Loops check')).toBeVisible();
  });

  it('asks for the rest of an incomplete code', async () => {
    await openJoin();
    await enterText('Join code', 'K7M4Q');

    await pressButton('Continue');

    expect(screen.getByText('Enter all 6 characters')).toBeVisible();
  });

  it('accepts a pasted code in lower case with a hyphen', async () => {
    const { test } = await openJoin();

    await enterText('Join code', test.joinCode.toLowerCase().replace(/^.../, ' $&-'));

    expect(await screen.findByText('Loops check')).toBeVisible();
  });

  it('shows the test of a join link at cold start', async () => {
    const { device, test } = await createClassroom({ count: 7, timeLimitMin: 20 });

    await device.launchApp(createJoinLink(test.joinCode));

    expect(await screen.findByText('Loops check')).toBeVisible();
    expect(screen.getByText('7 tasks')).toBeVisible();
    expect(screen.getByText('20 min')).toBeVisible();
  });
});

describe('starting', () => {
  async function signInFromJoin() {
    const classroom = await openJoin();
    await enterText('Join code', classroom.test.joinCode);
    await pressButton('Sign in to start');
    await completeSignIn(classroom.device.apiClient, STUDENT_EMAIL);
    return classroom;
  }

  it('does not start the test on return from sign-in', async () => {
    const { getResults } = await signInFromJoin();

    await screen.findByRole('button', { name: 'Start' });
    expect((await getResults()).participants).toEqual([]);
  });

  it('disables Start when the test has closed since its preview', async () => {
    const { closeTest } = await signInFromJoin();
    await enterText('Display name', 'Student 01');
    await advanceTime({ seconds: 1 });
    await closeTest();

    await pressButton('Start');

    await screen.findByText('This test is closed');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('requires a display name', async () => {
    await signInFromJoin();

    await pressButton('Start');

    expect(await screen.findByText('Enter your name')).toBeVisible();
  });
});

describe('scanning', () => {
  it('does not ask for the camera when Join opens', async () => {
    const { device } = await openJoin();

    await screen.findByText('Enter the code');
    expect(device.qrScanner.requestPermission).not.toHaveBeenCalled();
  });

  it('looks a code up once although the scanner fires for every frame', async () => {
    const { device, test } = await openJoin();
    const getTestByCode = jest.spyOn(device.apiClient, 'getTestByCode');
    await pressButton('Scan QR code');
    const { onScan } = (await screen.findByTestId('qr-scanner')).props;

    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      await act(async () => onScan(createJoinLink(test.joinCode)));
    }

    await screen.findByText('Loops check');
    expect(getTestByCode).toHaveBeenCalledTimes(1);
  });

  it('keeps scanning after a QR code of something else', async () => {
    const { test } = await openJoin();
    await pressButton('Scan QR code');
    await scanQrCode('https://example.com/menu');
    await screen.findByText('That QR code is not a Dry Run test');

    await scanQrCode(createJoinLink(test.joinCode));

    expect(await screen.findByText('Loops check')).toBeVisible();
  });

  it('falls back to typing when the camera is refused', async () => {
    const { device } = await openJoin();
    device.qrScanner.requestPermission.mockResolvedValue('denied');

    await pressButton('Scan QR code');

    expect(await screen.findByText('No access to the camera')).toBeVisible();
    expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
  });

  it('offers the phone’s settings when the camera is refused permanently', async () => {
    const { device } = await openJoin();
    device.qrScanner.requestPermission.mockResolvedValue('blocked');

    await pressButton('Scan QR code');

    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeVisible();
  });
});

describe('joining again', () => {
  it('keeps an answer that the server has not received', async () => {
    const { device, test, tasks } = await startTest();
    jest.spyOn(device.apiClient, 'saveAnswers').mockReturnValue(new Promise(() => {}));
    await answerCorrectly(tasks[0]);

    await device.launchApp(createJoinLink(test.joinCode));
    await pressButton('All tasks');

    expect(screen.getByText('1 of 5 answered')).toBeVisible();
  });

  it('resumes with the answers saved from another phone', async () => {
    const { device, server, test, correctAnswers } = await createClassroom();
    const otherPhone = await server.joinStudent(test.id, 'Student 01', STUDENT_EMAIL);
    await otherPhone.saveAnswers(correctAnswers.slice(0, 2));
    await device.storeSession(STUDENT_EMAIL);

    await device.launchApp(createJoinLink(test.joinCode));
    await pressButton('All tasks');

    expect(screen.getByText('2 of 5 answered')).toBeVisible();
  });

  it('shows the result of a closed test after sign-in', async () => {
    const { device, server, test, correctAnswers, closeTest } = await openJoin();
    const otherPhone = await server.joinStudent(test.id, 'Student 01', STUDENT_EMAIL);
    await otherPhone.submitTest({ answers: correctAnswers.slice(0, 3) });
    await closeTest();
    await enterText('Join code', test.joinCode);

    await pressButton('Sign in to see it');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);

    expect(await screen.findByLabelText('Score: 3 of 5')).toBeOnTheScreen();
  });
});
