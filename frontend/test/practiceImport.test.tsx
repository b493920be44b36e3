import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { storePractice } from './fixtures/practiceHistory';
import { installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { enterText } from './steps/userInput';
import { createDevice } from './support/renderApp';

installFakeTimers();

async function openImportStep() {
  const device = await createDevice();
  await storePractice(device.database);
  await device.launchApp('/settings');
  await enterText('Display name', 'Student 07');
  await pressButton(/^Sign in/);
  await completeSignIn(device.apiClient, STUDENT_EMAIL);
}

it.each([
  ['Add it', 'Student 07'],
  ['Keep separate', ''],
])('after "%s", gives the account the display name "%s"', async (buttonLabel, expectedName) => {
  await openImportStep();

  await pressButton(buttonLabel);

  expect((await screen.findByLabelText('Display name')).props.value).toBe(expectedName);
});

it('says that practice older than the account’s reset does not count', async () => {
  await openImportStep();

  expect(await screen.findByText(/unless you have reset your progress since/)).toBeVisible();
});
