import { ApiError } from '@dry-run/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { storePractice } from './fixtures/practiceHistory';
import { installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { startTest, submitTest } from './steps/takeTest';
import { createDevice } from './support/renderApp';

installFakeTimers();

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

  it('deletes the exported gradebooks and PDFs', async () => {
    const { device } = await deleteAccountAfterTest();

    await screen.findByText('Sign in');
    expect(device.deleteExportFiles).toHaveBeenCalled();
  });

  it('deletes nothing offline', async () => {
    const { device } = await deleteAccountAfterTest({ isConnected: false });

    await screen.findByText('Connection needed');
    expect(await device.database.getAllAsync('SELECT id FROM attempts', [])).toHaveLength(1);
  });
});

async function createDeviceWithPractice() {
  const device = await createDevice();
  const { userId, token } = await device.storeSession(STUDENT_EMAIL);
  await storePractice(device.database, { ownerId: userId });
  return { device, token };
}

describe('a lost response to deleting the account', () => {
  async function deleteAccountWithTimeout() {
    const { device, token } = await createDeviceWithPractice();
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

    expect(await screen.findByText('It may still be on the server')).toBeVisible();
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

describe('signing in to an account that the server has lost', () => {
  async function signInWithNewUserId({ device, token }) {
    await device.apiClient.deleteAccount(token);
    await device.launchApp('/sign-in');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);
  }

  it('keeps the practice', async () => {
    await signInWithNewUserId(await createDeviceWithPractice());

    expect(await screen.findByLabelText('Overall rating 100 of 100')).toBeVisible();
  });

  it('keeps the practice after a deletion that failed offline', async () => {
    const { device, token } = await createDeviceWithPractice();
    await device.launchApp('/settings');
    await device.networkStatus.setConnected(false);
    await pressButton(/^Delete account/);
    await pressButton('Delete');
    await screen.findByText('Connection needed');
    await device.networkStatus.setConnected(true);

    await signInWithNewUserId({ device, token });

    expect(await screen.findByLabelText('Overall rating 100 of 100')).toBeVisible();
  });
});

it('offers sign-in before a deletion when the token has expired', async () => {
  const device = await createDevice();
  await device.storeSession(STUDENT_EMAIL);
  await device.tokenStore.deleteToken();
  await device.launchApp('/settings');
  await pressButton(/^Delete account/);

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(STUDENT_EMAIL);
});
