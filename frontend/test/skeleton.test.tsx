import { render } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { Skeleton } from '../src/components/ui/Skeleton';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const withRepeat = jest.spyOn(require('react-native-reanimated'), 'withRepeat');

function renderSkeleton({ isFocused }: { isFocused: boolean }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  render(<Skeleton blockHeights={[88]} />);
}

it('starts its animation on a focused screen', () => {
  renderSkeleton({ isFocused: true });

  expect(withRepeat).toHaveBeenCalled();
});

it('does not start its animation on an unfocused screen', () => {
  renderSkeleton({ isFocused: false });

  expect(withRepeat).not.toHaveBeenCalled();
});
