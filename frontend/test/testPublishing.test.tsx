import { screen, userEvent } from '@testing-library/react-native';

import { installFakeTimers } from './steps/fakeTimers';
import { createTeacherDevice, pressControl } from './steps/manageTests';
import { pressButton } from './steps/pressButton';
import { pickDateTime } from './support/deviceEvents';

installFakeTimers();

async function chooseClosingDate() {
  const device = await createTeacherDevice();
  const { test } = await device.createDraft({ timeLimitMin: 20 });
  const openUntil = device.clock.getTimestampIn({ minutes: 60 });
  await device.launchApp(`/tests/${test.id}`);
  await pressButton('Publish');
  await pressControl('radio', /^On a date/);
  await pickDateTime(new Date(openUntil));
  return { device, test, openUntil };
}

it('opens the test until the chosen date, and shows its code', async () => {
  const { device, test, openUntil } = await chooseClosingDate();

  await pressButton('Publish now');

  expect(await screen.findByText(test.joinCode)).toBeVisible();
  expect(await device.listTests()).toMatchObject([{ state: 'open', openUntil }]);
});

it('ignores the second tap of a double tap on Publish', async () => {
  const device = await createTeacherDevice();
  const { test } = await device.createDraft();
  await device.launchApp(`/tests/${test.id}`);

  await pressButton('Publish');
  await userEvent.press(screen.getByRole('button', { name: 'Publish now' }));

  expect(await device.listTests()).toMatchObject([{ state: 'draft' }]);
});

it('reports a date that has passed', async () => {
  const { device } = await chooseClosingDate();
  device.clock.advanceBy({ days: 1 });

  await pressButton('Publish now');

  expect(await screen.findByText('That closing time has passed')).toBeVisible();
});
