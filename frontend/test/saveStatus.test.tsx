import { ApiError } from '@dry-run/domain';
import { screen } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { answerCorrectly, startTest } from './steps/takeTest';

installFakeTimers();

it.each([
  ['NO_CONNECTION', 'Offline. Answers are kept on this phone.'],
  ['DATABASE_UNAVAILABLE', 'Not synced. Answers are kept on this phone.'],
  ['TIMEOUT', 'Not synced. Answers are kept on this phone.'],
])('describes a save that failed with %s as "%s"', async (code, expectedText) => {
  const { device, tasks } = await startTest();
  jest.spyOn(device.apiClient, 'saveAnswers').mockRejectedValue(new ApiError(code, code));

  await answerCorrectly(tasks[0]);
  await advanceTime({ seconds: 2 });

  expect(screen.getByText(expectedText)).toBeVisible();
});
