import { fireEvent, screen } from '@testing-library/react-native';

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
