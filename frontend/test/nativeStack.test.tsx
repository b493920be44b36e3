import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DARK_COLORS } from '../constants/colors';
import { renderApp } from './support/renderApp';

/** Returns the value of `propName` on the last component that has it, which is the top screen's. */
function getStackProp(propName: string) {
  return screen.UNSAFE_root.findAll(node => node.props[propName] !== undefined).at(-1)?.props[
    propName
  ];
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
