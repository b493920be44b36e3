import { screen } from '@testing-library/react-native';

import { storePractice } from './fixtures/practiceHistory';
import { pressButton } from './steps/pressButton';
import { createDevice, renderApp } from './support/renderApp';

async function openHome(outcomes) {
  const device = await createDevice();
  await storePractice(device.database, { outcomes });
  await device.launchApp();
}

it('shows the overall rating', async () => {
  await openHome([true, true, true, true, false]);

  expect(await screen.findByLabelText('Overall rating 80 of 100')).toBeVisible();
});

it('starts the weakest topic at a difficulty that fits its score', async () => {
  await openHome([true, true, true, false, false]);

  await pressButton('Conditions, rating 60');

  expect(await screen.findByText('Difficulty 2')).toBeVisible();
});

it('starts a practice of the mistakes', async () => {
  await openHome([true, true, true, true, false]);

  await pressButton(/Retry 1 mistake/);

  expect(await screen.findByRole('progressbar', { name: 'Task 1 of 1' })).toBeVisible();
});

it('is reached from an unknown link', async () => {
  await renderApp({ initialUrl: '/no-such-screen' });

  await pressButton('Go to Home');

  expect(await screen.findByText('Your rating')).toBeVisible();
});

it('opens on retry after the database failed to open', async () => {
  const device = await createDevice();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(device.database, 'runTransaction')
    .mockRejectedValueOnce(new Error('database is locked'));
  await device.launchApp();

  await pressButton('Try again');

  expect(await screen.findByText('Your rating')).toBeVisible();
  logError.mockRestore();
});
