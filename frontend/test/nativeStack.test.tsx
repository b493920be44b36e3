import { screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';

import { DARK_COLORS } from '../constants/colors';
import { createDefaultSettings } from '../src/features/shared-tests/initialSettings';
import { createDevice, renderApp } from './support/renderApp';

/** Returns the value of `propName` on the last component that has it, which is the top screen's. */
function getStackProp(propName: string) {
  return screen.UNSAFE_root.findAll(node => node.props[propName] !== undefined).at(-1)?.props[
    propName
  ];
}

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

afterEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
});

it('gives the stack container the dark background in dark mode', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await renderApp();

  expect(getStackProp('nativeContainerStyle')).toEqual({ backgroundColor: DARK_COLORS.background });
});

it('limits the back swipe to the edge of the screen', async () => {
  await renderApp({ initialUrl: '/terms' });

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});

it('locks a phone to portrait', async () => {
  setWindowSize(390, 844);

  await renderApp();

  expect(getStackProp('screenOrientation')).toBe('portrait_up');
});

it('lets a tablet rotate', async () => {
  setWindowSize(768, 1024);

  await renderApp();

  expect(getStackProp('screenOrientation')).toBe('default');
});

it('lets the full-screen join code rotate on a phone', async () => {
  setWindowSize(390, 844);
  const device = await createDevice();
  const { token } = await device.storeSession('teacher@example.com');
  const test = await device.apiClient.createTest(token, {
    ...createDefaultSettings(['py']),
    title: 'Loops',
    topics: ['for-loop'],
  });

  await device.launchApp(`/tests/${test.id}/code`);
  await screen.findByRole('button', { name: 'Exit full screen' });

  expect(getStackProp('screenOrientation')).toBe('default');
});
