import { ApiError } from '@dry-run/domain';
import { act, screen } from '@testing-library/react-native';

import { STUDENT_EMAIL, TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { startSession } from '../src/features/session/sessionStore';
import { createTeacherDevice } from './steps/manageTests';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { renderApp } from './support/renderApp';

async function requestDeletion(menuLabel = 'Actions for Loops check') {
  await pressButton(menuLabel);
  await pressButton('Delete');
}

it('offers sign-in and Join while signed out', async () => {
  await renderApp({ initialUrl: '/tests' });

  expect(await screen.findByText('Sign in to create tests')).toBeVisible();
  expect(screen.getByText('Join a test')).toBeVisible();
});

it('shows a skeleton until the list has loaded', async () => {
  const device = await createTeacherDevice();
  jest.spyOn(device.apiClient, 'listTests').mockReturnValue(new Promise(() => {}));

  await device.launchApp('/tests');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('reports a missing connection, and loads the list on reconnect', async () => {
  const device = await createTeacherDevice();
  await device.networkStatus.setConnected(false);
  await device.launchApp('/tests');
  expect(await screen.findByText('Connection needed')).toBeVisible();

  await device.networkStatus.setConnected(true);

  expect(await screen.findByText('No tests yet')).toBeVisible();
});

it('loads the list after an expired session is renewed', async () => {
  const device = await createTeacherDevice();
  await device.createDraft();
  await device.apiClient.signOut(await device.tokenStore.readToken());
  await device.launchApp('/tests');

  await pressButton('Sign in');
  await completeSignIn(device.apiClient, TEACHER_EMAIL);

  expect(await screen.findByText('Loops check')).toBeVisible();
});

it('shows no cached test to the next account', async () => {
  const device = await createTeacherDevice();
  await device.createDraft();
  await device.launchApp('/tests');
  await screen.findByText('Loops check');
  const { userId, token } = device.apiClient.createSession(STUDENT_EMAIL);
  await device.networkStatus.setConnected(false);

  await act(() => startSession(device.tokenStore, { userId, email: STUDENT_EMAIL }, token));

  expect(await screen.findByText('Connection needed')).toBeVisible();
  expect(screen.queryByText('Loops check')).not.toBeOnTheScreen();
});

it('does not open a test of another account', async () => {
  const device = await createTeacherDevice();
  const { test } = await device.server.publishTest();

  await device.launchApp(`/tests/${test.id}`);

  expect(await screen.findByText('This test was not found')).toBeVisible();
});

describe('deletion', () => {
  it('says how many submissions will be lost, and keeps the test on Cancel', async () => {
    const device = await createTeacherDevice();
    const { test } = await device.publishTest();
    await (await device.server.joinStudent(test.id)).submitTest();
    await device.launchApp('/tests');

    await requestDeletion();
    expect(screen.getByText(/its 1 submission will be lost/)).toBeVisible();
    await pressButton('Cancel');

    expect(await device.listTests()).toHaveLength(1);
  });

  it('returns from the deleted test to the list', async () => {
    const device = await createTeacherDevice();
    await device.createDraft();
    await device.launchApp('/tests');
    await pressButton(/Preview and publish/);

    await requestDeletion('Test actions');
    await pressButton('Delete test');

    expect(await screen.findByText('No tests yet')).toBeVisible();
    expect(await device.listTests()).toEqual([]);
  });

  it('succeeds on a retry after a lost response', async () => {
    const device = await createTeacherDevice();
    await device.createDraft();
    const { deleteTest } = device.apiClient;
    jest.spyOn(device.apiClient, 'deleteTest').mockImplementationOnce(async (token, testId) => {
      await deleteTest(token, testId);
      throw new ApiError('TIMEOUT', 'The response was lost');
    });
    await device.launchApp('/tests');
    await requestDeletion();
    await pressButton('Delete test');
    await screen.findByText('Connection needed');

    await pressButton('Delete test');

    expect(await screen.findByText('No tests yet')).toBeVisible();
  });
});
