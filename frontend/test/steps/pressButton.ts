import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export function acceptsTouches(element) {
  return (
    element === null ||
    (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' &&
      acceptsTouches(element.parent))
  );
}

/** Waits until the button is enabled and no DoubleTapGuard blocks it. */
export function findPressableButton(name: string | RegExp) {
  return waitFor(() => {
    const button = screen.getByRole('button', { name, disabled: false });
    expect(acceptsTouches(button)).toBe(true);
    return button;
  });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findPressableButton(name));
}
