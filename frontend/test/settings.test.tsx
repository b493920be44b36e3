import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { storePractice } from './fixtures/practiceHistory';
import { pressButton } from './steps/pressButton';
import { enterText, openTab } from './steps/userInput';
import { createDevice, renderApp } from './support/renderApp';

it('stores the display name without surplus spaces', async () => {
  const device = await renderApp({ initialUrl: '/settings' });

  await userEvent.paste(await screen.findByLabelText('Display name'), '  Student   01 ');
  await device.launchApp('/settings');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Student 01');
});

it('names the limit of a display name that is too long', async () => {
  await renderApp({ initialUrl: '/settings' });

  await userEvent.paste(await screen.findByLabelText('Display name'), 'x'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer')).toBeVisible();
});

it.each([
  ['empty', ['Stu', 'S', '']],
  ['too long', ['x'.repeat(40), 'x'.repeat(41)]],
])('keeps the previous display name when an edit ends %s', async (_description, texts) => {
  const device = await renderApp({ initialUrl: '/settings' });
  await enterText('Display name', 'Student 01');
  await device.launchApp('/settings');

  for (const text of texts) {
    await enterText('Display name', text);
  }
  await device.launchApp('/settings');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Student 01');
});

it('retries a failed save of the display name when editing ends', async () => {
  const device = await renderApp({ initialUrl: '/settings' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  await enterText('Display name', 'Student 01');
  await screen.findByText('Your name was not saved');

  await fireEventAsync(screen.getByLabelText('Display name'), 'blur');
  await device.launchApp('/settings');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Student 01');
});

it('stores the code size', async () => {
  const device = await renderApp({ initialUrl: '/settings' });

  await fireEventAsync(await screen.findByLabelText('Code size'), 'valueChange', 22);
  await device.launchApp('/settings');

  expect(await screen.findByText('22 pt')).toBeVisible();
});

it('resets progress after a confirmation', async () => {
  const device = await createDevice();
  await storePractice(device.database);
  await device.launchApp('/settings');

  await pressButton(/Reset progress/);
  await pressButton('Reset');
  await screen.findByText('Your progress was reset');
  await openTab('Home');

  expect(await screen.findByText('No attempts yet — start practice')).toBeVisible();
});

it('shows the attribution notice with the install link in Terms of use', async () => {
  const device = await renderApp({ initialUrl: '/settings' });

  await pressButton('Terms of use');

  expect(await screen.findByText(device.installUrl, { exact: false })).toBeVisible();
});

it('selects every language with the All switch', async () => {
  await renderApp({ initialUrl: '/languages' });

  await userEvent.press(await screen.findByRole('switch', { name: 'All' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

it('reports languages that could not be stored', async () => {
  await renderApp({ initialUrl: '/languages' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Save');

  expect(await screen.findByText('Your languages were not saved')).toBeVisible();
});
