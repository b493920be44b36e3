import { ApiError } from '@dry-run/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { startPractice } from '../src/features/practice/practiceQueries';
import { LOCAL_OWNER_ID } from '../src/features/session/ownerId';
import { storePractice } from './fixtures/practiceHistory';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn, signIn } from './steps/signIn';
import { createClassroom, finishTestOffline, startTest, submitTest } from './steps/takeTest';
import { enterText, openTab } from './steps/userInput';
import { createDevice, renderApp } from './support/renderApp';

installFakeTimers();

async function signInWithLocalPractice() {
  const { device, tasks } = await createClassroom();
  const start = { id: 'attempt', ownerId: LOCAL_OWNER_ID, startedAt: new Date().toISOString() };
  await device.database.runTransaction(transaction => startPractice(transaction, start, tasks));
  await device.launchApp();
  await signIn(device.apiClient, STUDENT_EMAIL);
}

async function openSignOutWithQueuedTest() {
  const classroom = await finishTestOffline();
  await classroom.device.launchApp('/settings');
  await pressButton('Sign out');
  return classroom;
}

describe('signing in', () => {
  it('adds local practice to the account on request', async () => {
    await signInWithLocalPractice();

    await pressButton('Add it');

    expect(await screen.findByText('Continue practice')).toBeVisible();
  });

  it('keeps local practice out of the account on request', async () => {
    await signInWithLocalPractice();

    await pressButton('Keep separate');

    expect(await screen.findByText('No attempts yet — start practice')).toBeVisible();
  });

  it('copies the local display name to an account that has none', async () => {
    const device = await renderApp({ initialUrl: '/settings' });
    await enterText('Display name', 'Student 07');
    await pressButton(/^Sign in/);

    await completeSignIn(device.apiClient, STUDENT_EMAIL);

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Student 07');
  });
});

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

describe('deleting the account', () => {
  async function deleteAccountAfterTest({ isConnected = true } = {}) {
    const classroom = await startTest({ shuffle: true });
    await submitTest();
    await screen.findByText('Wrong tasks');
    await classroom.device.networkStatus.setConnected(isConnected);
    await classroom.device.launchApp('/settings');
    await pressButton(/^Delete account/);
    await pressButton('Delete');
    return classroom;
  }

  it('deletes its submissions on the server', async () => {
    const { listSubmissions } = await deleteAccountAfterTest();

    await screen.findByText('Sign in');
    expect(await listSubmissions()).toEqual([]);
  });

  it('deletes its data on the phone', async () => {
    const { device } = await deleteAccountAfterTest();

    await screen.findByText('Sign in');
    const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedRows)).not.toMatch(/Loops check|Student 01|example\.com/);
    expect(await device.database.getAllAsync('SELECT id FROM attempts', [])).toEqual([]);
    expect(await device.tokenStore.readToken()).toBeNull();
  });

  it('deletes nothing offline', async () => {
    const { device } = await deleteAccountAfterTest({ isConnected: false });

    await screen.findByText('Connection needed');
    expect(await device.database.getAllAsync('SELECT id FROM attempts', [])).toHaveLength(1);
  });
});

describe('a lost response to deleting the account', () => {
  async function deleteAccountWithTimeout() {
    const device = await createDevice();
    const { userId, token } = await device.storeSession(STUDENT_EMAIL);
    await storePractice(device.database, { ownerId: userId });
    await device.launchApp('/settings');
    jest
      .spyOn(device.apiClient, 'deleteAccount')
      .mockRejectedValueOnce(new ApiError('TIMEOUT', 'The request timed out'));
    await pressButton(/^Delete account/);
    await pressButton('Delete');
    await screen.findByText('Connection needed');
    await device.apiClient.deleteAccount(token);
    return device;
  }

  it('says on a retry that the deletion on the server is unconfirmed', async () => {
    await deleteAccountWithTimeout();

    await pressButton('Delete');

    expect(await screen.findByText(/cannot tell whether .+ was deleted/)).toBeVisible();
  });

  it('removes the data on the phone on request', async () => {
    const device = await deleteAccountWithTimeout();

    await pressButton('Delete');
    await pressButton('Remove');

    await screen.findByText('Sign in');
    expect(await device.database.getAllAsync('SELECT id FROM attempts', [])).toEqual([]);
  });

  it('removes the data on the phone when signing in again creates a new account', async () => {
    const device = await deleteAccountWithTimeout();

    await device.launchApp('/sign-in');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);

    expect(await device.database.getAllAsync('SELECT id FROM attempts', [])).toEqual([]);
  });
});
