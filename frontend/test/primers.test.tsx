import { screen, userEvent } from '@testing-library/react-native';

import { preferencesStore } from '../src/features/preferences/preferencesStore';
import { createDevice } from './support/renderApp';

async function launchWithLanguages(path, langs) {
  const device = await createDevice();
  await preferencesStore.updateState(preferences => ({ ...preferences, langs }));
  await device.launchApp(path);
}

it('opens a primer from the topic picker in the selected language', async () => {
  await launchWithLanguages('/practice', ['pas']);

  await userEvent.press(await screen.findByRole('button', { name: 'Primer: For loop' }));

  expect(await screen.findByText(/Both ends are included/)).toBeVisible();
});

it('has no language switch when one language is selected', async () => {
  await launchWithLanguages('/primers/math', ['java']);
  await screen.findByLabelText('Java listing');

  expect(screen.queryByRole('radio')).toBeNull();
});

it('switches the text and the example between the selected languages', async () => {
  await launchWithLanguages('/primers/math', ['py', 'pas']);

  await userEvent.press(await screen.findByRole('radio', { name: 'Pascal' }));

  expect(screen.getByText('17 div 5')).toBeVisible();
  expect(screen.getByText('a := n div 10;')).toBeVisible();
});

it('opens the example in the player, in the language on display', async () => {
  await launchWithLanguages('/primers/math', ['py', 'cpp']);
  await userEvent.press(await screen.findByRole('radio', { name: 'C++' }));

  await userEvent.press(screen.getByRole('button', { name: 'Step through the example' }));

  expect(await screen.findByText('Step 1 of 4')).toBeVisible();
  expect(screen.getByLabelText(/current line$/)).toHaveTextContent('int n = 47;');
});

it('explains recursion in Pascal and says that it has no Pascal tasks', async () => {
  await launchWithLanguages('/primers/recursion', ['pas']);

  expect(await screen.findByText('f := n * f(n - 1);')).toBeVisible();
  expect(screen.getByText('No Pascal tasks on this topic yet')).toBeVisible();
});

it.each(['/primers/pointers', '/primers/constructor', '/primers/math/rust'])(
  'shows a not-found state for %s',
  async path => {
    await launchWithLanguages(path, ['py']);

    expect(await screen.findByText('There is no such primer')).toBeVisible();
  }
);
