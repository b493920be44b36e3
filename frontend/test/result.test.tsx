import { screen } from '@testing-library/react-native';

import { storePractice } from './fixtures/practiceHistory';
import { createDevice } from './support/renderApp';

async function openResult(fixture = {}) {
  const device = await createDevice();
  const attemptId = await storePractice(device.database, fixture);
  await device.launchApp(`/attempts/${attemptId}`);
}

it('shows the streak for an attempt that ended today', async () => {
  await openResult();

  expect(await screen.findByLabelText('1-day streak')).toBeOnTheScreen();
});

it('shows the date of an attempt from an earlier day', async () => {
  await openResult({ startedAt: new Date(2020, 2, 2, 17, 5) });

  expect(await screen.findByText('Mon 2 Mar 2020, 17:05')).toBeOnTheScreen();
});
