import { screen } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { createTeacherDevice } from './steps/manageTests';

installFakeTimers();

it('shows on the Share tab that the test has closed by itself', async () => {
  const device = await createTeacherDevice();
  const { test } = await device.publishTest({ timeLimitMin: 5 });
  await device.launchApp(`/tests/${test.id}`);
  await screen.findByText(test.joinCode);
  await device.server.joinStudent(test.id);

  device.clock.advanceBy({ minutes: 8 });
  await advanceTime({ seconds: 11 });

  expect(screen.getByText('This test is closed')).toBeVisible();
});
