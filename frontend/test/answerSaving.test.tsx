import { ApiError } from '@dry-run/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { answerCorrectly, startTest, startTypedTask, submitTest } from './steps/takeTest';
import { enterText } from './steps/userInput';
import { setAppState } from './support/deviceEvents';

installFakeTimers();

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

  expect(screen.getByText('Not saved · keep Dry Run open')).toBeVisible();
});

it('keeps the newer answer when a save that timed out reaches the server late', async () => {
  const { device, server } = await startTypedTask();
  const saveAnswers = jest.spyOn(device.apiClient, 'saveAnswers');
  saveAnswers.mockRejectedValueOnce(new ApiError('TIMEOUT', 'The request timed out'));
  await pressButton('4');
  await advanceTime({ seconds: 2 });
  await pressButton('2');
  await advanceTime({ seconds: 2 });

  await server.api.saveAnswers(...saveAnswers.mock.calls[0]);
  await advanceTime({ seconds: 31 });

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('42');
});

it('saves an answer after another phone has saved a higher revision', async () => {
  const { device, server, test, taskId, getParticipation } = await startTypedTask();
  const update = { answers: [{ taskId, given: '1' }], revision: 7 };
  await server.api.saveAnswers(await device.tokenStore.readToken(), test.id, update);

  await pressButton('4');
  await advanceTime({ seconds: 2 });

  expect((await getParticipation()).answers).toEqual([{ taskId, given: '4' }]);
});

it('submits the answer of a save that is refused with TIME_EXPIRED', async () => {
  const { device, listSubmissions, taskId } = await startTypedTask({ timeLimitMin: 5 });
  const refusal = new ApiError('TIME_EXPIRED', 'The deadline has passed');
  jest.spyOn(device.apiClient, 'saveAnswers').mockRejectedValue(refusal);

  await pressButton('4');
  await advanceTime({ seconds: 2 });

  await screen.findByText('Delivered');
  const [{ answers }] = await listSubmissions();
  expect(answers).toContainEqual(expect.objectContaining({ taskId, given: '4' }));
});

it.each([
  ['NO_CONNECTION', 'Offline · saved on this phone'],
  ['DATABASE_UNAVAILABLE', 'Not synced · saved on this phone'],
  ['TIMEOUT', 'Not synced · saved on this phone'],
])('describes a save that failed with %s as "%s"', async (code, expectedText) => {
  const { device, tasks } = await startTest();
  jest.spyOn(device.apiClient, 'saveAnswers').mockRejectedValue(new ApiError(code, code));

  await answerCorrectly(tasks[0]);
  await advanceTime({ seconds: 2 });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('saves an answer after a session that ended during the test is renewed', async () => {
  const { device, test, revokeToken, taskId } = await startTypedTask();
  await revokeToken();
  await pressButton('4');
  await advanceTime({ seconds: 2 });

  await pressButton('Sign in');
  await completeSignIn(device.apiClient, STUDENT_EMAIL);
  await advanceTime({ seconds: 1 });

  const { token } = device.apiClient.createSession(STUDENT_EMAIL);
  const { answers } = await device.apiClient.getParticipation(token, test.id);
  expect(answers).toEqual([{ taskId, given: '4' }]);
});
