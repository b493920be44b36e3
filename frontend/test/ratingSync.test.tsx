import { ApiError } from '@dry-run/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createFakeStore } from '../../dev/fakeApi/fakeStore';
import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { createRatingUpload } from '../src/features/rating/syncRating';
import { createMigratedDatabase, storePractice } from './fixtures/practiceHistory';
import { pressButton } from './steps/pressButton';
import { signIn } from './steps/signIn';
import { setAppState } from './support/deviceEvents';
import { createDevice } from './support/renderApp';

/** Creates a phone that is not running, and the same account's tablet, which only calls the API. */
async function createTwoDevices() {
  const store = createFakeStore();
  const api = createFakeApi({ store });
  const { token, userId } = api.createSession(STUDENT_EMAIL);
  return {
    phone: await createDevice({ createApi: options => createFakeApi({ ...options, store }) }),

    async uploadTabletPractice() {
      const database = await createMigratedDatabase();
      await storePractice(database, { ownerId: userId, outcomes: [true, true, true, true, false] });
      await api.uploadRating(token, await createRatingUpload(database, userId, 'tablet'));
    },

    waitForServerAnswerCount: (expectedCount: number) =>
      waitFor(async () => {
        const { ratings } = await api.getRating(token);
        expect(ratings[0]?.answersCounted ?? 0).toBe(expectedCount);
      }),
  };
}

/** Launches the phone signed in, and waits until the first four answers of five have synced. */
async function launchSyncedPhone(initialUrl: string) {
  const devices = await createTwoDevices();
  const { phone } = devices;
  const { userId } = await phone.storeSession(STUDENT_EMAIL);
  await storePractice(phone.database, { ownerId: userId, outcomes: [true, true, true, true] });
  await phone.launchApp(initialUrl);
  await devices.waitForServerAnswerCount(4);
  return devices;
}

it('shows the rating of another device after sign-in', async () => {
  const { phone, uploadTabletPractice } = await createTwoDevices();
  await uploadTabletPractice();
  await phone.launchApp();

  await signIn(phone.apiClient, STUDENT_EMAIL);

  expect(await screen.findByLabelText('Overall rating 80 of 100')).toBeVisible();
});

it('merges the answers of another device on return to the foreground', async () => {
  const { uploadTabletPractice } = await launchSyncedPhone('/');
  await setAppState('background');
  await uploadTabletPractice();

  await setAppState('active');

  expect(await screen.findByLabelText('Overall rating 89 of 100')).toBeVisible();
});

it('uploads a practice after its last answer', async () => {
  const { waitForServerAnswerCount } = await launchSyncedPhone('/task');

  await pressButton('Skip');

  await waitForServerAnswerCount(5);
});

it('repeats an upload that fails while the phone reports a connection', async () => {
  const { phone, waitForServerAnswerCount } = await launchSyncedPhone('/task');
  jest
    .spyOn(phone.apiClient, 'uploadRating')
    .mockRejectedValueOnce(new ApiError('NO_CONNECTION', 'The request failed'));

  await pressButton('Skip');

  await waitForServerAnswerCount(5);
});

it('uploads the deletion of an attempt', async () => {
  const { waitForServerAnswerCount } = await launchSyncedPhone('/history');

  await fireEventAsync(await screen.findByRole('button', { name: /Conditions/ }), 'longPress');
  await pressButton('Delete');

  await waitForServerAnswerCount(0);
});

it('applies an offline reset to the answers of every device on reconnect', async () => {
  const { phone, uploadTabletPractice, waitForServerAnswerCount } =
    await launchSyncedPhone('/settings');
  await uploadTabletPractice();
  await phone.networkStatus.setConnected(false);
  await pressButton(/^Reset progress/);
  await pressButton('Reset');
  await screen.findByText('Your progress was reset');

  await phone.networkStatus.setConnected(true);

  await waitForServerAnswerCount(0);
});
