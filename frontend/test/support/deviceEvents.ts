import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

/** Calls the listeners that a mocked `addEventListener` has received and that are not removed. */
async function emitEvent(addEventListener: unknown, eventName: string, payload: unknown) {
  const { calls, results } = (addEventListener as jest.Mock).mock;
  const activeCalls = calls.filter(
    ([name], index) => name === eventName && results[index].value.remove.mock.calls.length === 0
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(payload)));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await emitEvent(AppState.addEventListener, 'change', state);
}

/** Delivers a link to the running app. */
export async function openLink(url: string) {
  await emitEvent(Linking.addEventListener, 'url', { url });
}

/** Delivers one camera frame that contains `text` to the open scanner. */
export async function scanQrCode(text: string) {
  const scanner = await screen.findByTestId('qr-scanner', { includeHiddenElements: true });
  await act(async () => fireEvent(scanner, 'scan', text));
}

/** Confirms `date` in the open date and time picker. */
export async function pickDateTime(date: Date) {
  const picker = await screen.findByTestId('date-time-picker', { includeHiddenElements: true });
  await act(async () => fireEvent(picker, 'confirm', date));
}
