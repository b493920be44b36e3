import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { finishTestOffline, startTest } from './steps/takeTest';
import { openTab } from './steps/userInput';

installFakeTimers();

async function openSignOutWithQueuedTest() {
  const classroom = await finishTestOffline();
  await classroom.device.launchApp('/settings');
  await pressButton('Sign out');
  return classroom;
}

describe('signing out', () => {
  it('warns about a queued submission', async () => {
    await openSignOutWithQueuedTest();

    expect(screen.getByText('1 test not sent yet')).toBeVisible();
  });

  it('hides the account’s data, also offline', async () => {
    await openSignOutWithQueuedTest();

    await pressButton('Sign out anyway');
    await openTab('Home');

    expect(await screen.findByText('No attempts yet — start practice')).toBeVisible();
    expect(screen.queryByText('Loops check')).not.toBeOnTheScreen();
  });

  it('revokes the token on the server', async () => {
    const { device, getParticipation } = await startTest();
    await device.launchApp('/settings');

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await expect(getParticipation()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  it('reports a secure store that cannot delete the token', async () => {
    const { device } = await openSignOutWithQueuedTest();
    device.tokenStore.deleteToken.mockRejectedValueOnce(new Error('Keystore is unavailable'));

    await pressButton('Sign out anyway');

    expect(await screen.findByText('You are still signed in')).toBeVisible();
  });
});

describe('two accounts on one phone', () => {
  async function switchAccountWithQueuedTest() {
    const classroom = await openSignOutWithQueuedTest();
    const submitRequest = jest.spyOn(classroom.device.apiClient, 'submitTest');
    await pressButton('Sign out anyway');
    await pressButton(/^Sign in/);
    await classroom.device.networkStatus.setConnected(true);
    await completeSignIn(classroom.device.apiClient, 'other@example.com');
    return { ...classroom, submitRequest };
  }

  it('never sends a queued submission with the other account’s token', async () => {
    const { submitRequest } = await switchAccountWithQueuedTest();

    await advanceTime({ seconds: 30 });

    expect(submitRequest).not.toHaveBeenCalled();
  });

  it('sends a queued submission when its owner signs in again', async () => {
    const { device, listSubmissions } = await switchAccountWithQueuedTest();

    await device.launchApp('/sign-in');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);

    await screen.findByText('Test delivered');
    expect(await listSubmissions()).toMatchObject([{ displayName: 'Student 01', score: 1 }]);
  });
});
