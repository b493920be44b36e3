import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { answerCorrectly, startTest } from './steps/takeTest';
import { enterText } from './steps/userInput';

installFakeTimers();

const NOTICE_TITLE = '1 test could not be opened';

async function launchWithCorruptRow() {
  const classroom = await startTest();
  await answerCorrectly(classroom.tasks[0]);
  await advanceTime({ seconds: 2 });
  const rowKey = (await AsyncStorage.getAllKeys()).find(key => key.startsWith('participation/'));
  await AsyncStorage.setItem(rowKey, '{"testId":');
  await classroom.device.launchApp();
  await screen.findByText(NOTICE_TITLE);
  return { ...classroom, rowKey };
}

async function joinAgain(joinCode: string) {
  await pressButton('Join again');
  await enterText('Join code', joinCode);
}

it('restores the saved answers on joining again', async () => {
  const { test } = await launchWithCorruptRow();

  await joinAgain(test.joinCode);

  await pressButton('All tasks');
  expect(screen.getByRole('button', { name: /^Task 1,.* You answered/ })).toBeVisible();
});

it('removes the notice on joining again', async () => {
  const { test } = await launchWithCorruptRow();

  await joinAgain(test.joinCode);

  await screen.findByRole('button', { name: 'All tasks' });
  expect(screen.queryByText(NOTICE_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps the row when its removal is cancelled', async () => {
  const { rowKey } = await launchWithCorruptRow();

  await pressButton('Remove');
  await pressButton('Cancel');

  expect(await AsyncStorage.getItem(rowKey)).not.toBeNull();
});

it('does not report a removed row after a relaunch', async () => {
  const { device } = await launchWithCorruptRow();

  await pressButton('Remove');
  await pressButton('Remove anyway');
  await device.launchApp();

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

it('does not show the notice to another account', async () => {
  const { device } = await launchWithCorruptRow();
  await screen.unmountAsync();

  await device.storeSession(TEACHER_EMAIL);
  await device.launchApp();

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

it('deletes the row with the account', async () => {
  const { device, rowKey } = await launchWithCorruptRow();
  await device.launchApp('/settings');

  await pressButton(/^Delete account/);
  await pressButton('Delete');

  await screen.findByText('Sign in');
  expect(await AsyncStorage.getItem(rowKey)).toBeNull();
});
