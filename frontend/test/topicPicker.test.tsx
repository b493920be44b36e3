import { screen, userEvent } from '@testing-library/react-native';

import { preferencesStore } from '../src/features/preferences/preferencesStore';
import { pressButton } from './steps/pressButton';
import { createDevice } from './support/renderApp';

async function openPicker({ langs = ['py'], topicNames = [] } = {}) {
  const device = await createDevice();
  await preferencesStore.updateState(preferences => ({ ...preferences, langs }));
  await device.launchApp('/practice');
  for (const name of topicNames) {
    await userEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${name}`) }));
  }
  return device;
}

it('cannot start without a topic', async () => {
  await openPicker();

  expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
});

it('starts the chosen number of tasks', async () => {
  await openPicker({ topicNames: ['For loop'] });

  await pressButton('More tasks');
  await pressButton('Start');

  expect(await screen.findByRole('progressbar', { name: 'Task 1 of 11' })).toBeVisible();
});

it('remembers its choices after the app is killed', async () => {
  const device = await openPicker({ topicNames: ['Functions'] });

  await device.launchApp('/practice');

  expect(await screen.findByRole('checkbox', { name: /^Functions/ })).toBeChecked();
});

it('names the topics that have no task in the chosen languages', async () => {
  await openPicker({ langs: ['pas'], topicNames: ['Recursion', 'For loop'] });

  expect(screen.getByText('No Pascal tasks yet for Recursion')).toBeVisible();
});

it('refuses to start when no chosen topic has a task in the chosen languages', async () => {
  await openPicker({ langs: ['pas'], topicNames: ['Recursion'] });

  await pressButton('Start');

  expect(screen.getByText('Pascal tasks are not yet available for these topics')).toBeVisible();
});
