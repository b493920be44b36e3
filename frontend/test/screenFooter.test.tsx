import { renderAsync, screen } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FIXED_BAR_FONT_SCALE } from '../constants/typography';
import { Notice } from '../src/components/ui/Notice';
import { ScreenFooter } from '../src/components/ui/ScreenFooter';

async function renderFooter(keyboardHeight: number, children?) {
  jest
    .mocked(useReanimatedKeyboardAnimation)
    .mockReturnValue({ height: { get: () => -keyboardHeight } });
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <ScreenFooter>{children}</ScreenFooter>
    </SafeAreaInsetsContext>
  );
}

it('rises with the keyboard, which covers all but 8 points of the bottom inset', async () => {
  await renderFooter(300);

  expect(screen.root).toHaveStyle({ transform: [{ translateY: -274 }] });
});

it('does not move for a keyboard of zero height', async () => {
  await renderFooter(0);

  expect(screen.root).toHaveStyle({ transform: [{ translateY: 0 }] });
});

it('limits the text size of a notice', async () => {
  await renderFooter(0, <Notice title="Not saved" />);

  expect(screen.getByText('Not saved')).toHaveProp('maxFontSizeMultiplier', FIXED_BAR_FONT_SCALE);
});
