import { screen, userEvent } from '@testing-library/react-native';

import { openLink } from './support/deviceEvents';
import { renderApp } from './support/renderApp';

it('opens the route of the link that launched the app', async () => {
  await renderApp({ initialUrl: 'dryrun://languages' });

  expect(await screen.findByRole('heading', { name: 'Languages' })).toBeVisible();
});

it('opens the route of a link that arrives while the app runs', async () => {
  await renderApp();

  await openLink('dryrun://languages');

  expect(await screen.findByRole('heading', { name: 'Languages' })).toBeVisible();
});

it('keeps saved settings after the app is killed', async () => {
  const device = await renderApp({ initialUrl: '/languages' });
  await userEvent.press(await screen.findByRole('checkbox', { name: /Java/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Your rating');

  await device.launchApp('/languages');

  expect(await screen.findByRole('checkbox', { name: /Java/ })).toBeChecked();
});
