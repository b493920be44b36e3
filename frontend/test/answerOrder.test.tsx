import { ApiError } from '@dry-run/domain';
import { screen } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { startTypedTask } from './steps/takeTest';

installFakeTimers();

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
