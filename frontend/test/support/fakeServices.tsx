import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import type { ScannerViewProps } from '../../src/services/qrScanner';

export function createFakeNetworkStatus(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: () => isConnected,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    async setConnected(isNowConnected: boolean) {
      isConnected = isNowConnected;
      await act(async () => listeners.forEach(listener => listener(isConnected)));
    },
  };
}

export function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

export function FakeScannerView(props: ScannerViewProps) {
  return <View testID="qr-scanner" {...props} />;
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
