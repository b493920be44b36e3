import { fireEvent, screen } from '@testing-library/react-native';

import { abandonPractice } from '../src/features/attempts/abandonPractice';
import { storePractice } from './fixtures/practiceHistory';
import { pressButton } from './steps/pressButton';
import { createDevice } from './support/renderApp';

const ATTEMPT_ROW_NAME = /4 of 5/;

let device;

beforeEach(async () => {
  device = await createDevice();
  await storePractice(device.database, {
    outcomes: [true, false, true, true, true],
    misconceptionId: 'loop-extra-iteration',
  });
  await device.launchApp('/history');
});

async function requestDeletion() {
  const row = await screen.findByRole('button', { name: ATTEMPT_ROW_NAME });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

it('opens the result of an attempt', async () => {
  await pressButton(ATTEMPT_ROW_NAME);

  expect(await screen.findByLabelText('Score: 4 of 5')).toBeOnTheScreen();
});

it('names the most frequent mistake', async () => {
  expect(await screen.findByText('Loop ran one step too far')).toBeVisible();
});

it('deletes an attempt through its accessibility action', async () => {
  await requestDeletion();

  await pressButton('Delete');

  expect(await screen.findByText('No attempts yet')).toBeVisible();
});

it('reports a deletion that failed', async () => {
  await requestDeletion();
  jest.spyOn(device.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Delete');

  expect(await screen.findByText('The attempt was not deleted')).toBeVisible();
});

it('marks a practice that was quit', async () => {
  await storePractice(device.database, { outcomes: [true] });
  await device.database.runTransaction(transaction => abandonPractice(transaction, 'local'));

  await device.launchApp('/history');

  expect(await screen.findByRole('button', { name: /Ended early/ })).toBeVisible();
});

it('shows one heading for the attempts of one day', async () => {
  await storePractice(device.database, { startedAt: new Date(2020, 2, 2, 9) });
  await storePractice(device.database, { startedAt: new Date(2020, 2, 2, 17) });

  await device.launchApp('/history');

  expect(await screen.findAllByText('2 March 2020')).toHaveLength(1);
});

it('lists the attempts on retry after a failed read', async () => {
  const readRows = jest
    .spyOn(device.database, 'getAllAsync')
    .mockRejectedValue(new Error('disk I/O error'));
  await device.launchApp('/history');
  await screen.findByText('Could not load your history');
  readRows.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: ATTEMPT_ROW_NAME })).toBeVisible();
});
