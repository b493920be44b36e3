import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { storePractice } from './fixtures/practiceHistory';
import { installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { enterText, openTab } from './steps/userInput';
import { createDevice, renderApp } from './support/renderApp';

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
  ['Add it', 'Overall rating 100 of 100'],
  ['Keep separate', 'No overall rating yet'],
])('after "%s", Home shows "%s"', async (buttonLabel, expectedLabel) => {
  await openImportStep();

  await pressButton(buttonLabel);
  await openTab('Home');

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it.each([
  ['Add it', 'Student 07'],
  ['Keep separate', ''],
])('after "%s", gives the account the display name "%s"', async (buttonLabel, expectedName) => {
  await openImportStep();

  await pressButton(buttonLabel);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(expectedName);
});

it('says that practice older than the account’s reset does not count', async () => {
  await openImportStep();

  expect(await screen.findByText(/unless you have reset your progress since/)).toBeVisible();
});

describe('a local display name without local practice', () => {
  async function signInWithLocalName() {
    const device = await renderApp({ initialUrl: '/settings' });
    await enterText('Display name', 'Student 07');
    await pressButton(/^Sign in/);
    await completeSignIn(device.apiClient, STUDENT_EMAIL);
    return device;
  }

  it('moves to the account that signs in', async () => {
    await signInWithLocalName();

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Student 07');
  });

  it('is not inherited by the next account on the phone', async () => {
    const device = await signInWithLocalName();

    await device.launchApp('/sign-in');
    await completeSignIn(device.apiClient, 'other@example.com');
    await device.launchApp('/settings');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
  });
});
