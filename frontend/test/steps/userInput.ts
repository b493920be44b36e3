import { fireEventAsync, screen } from '@testing-library/react-native';

export async function openTab(name: string) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
