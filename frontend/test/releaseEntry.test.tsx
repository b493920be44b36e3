import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlJsDatabase } from './support/sqlJsDatabase';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('shows Home on the device services', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_INSTALL_URL = 'https://example.com/dry-run';
  Constants.expoConfig = require('../app.config').default;
  const { runTransaction, ...reader } = createSqlJsDatabase();
  const connection = {
    ...reader,
    execAsync: jest.fn(),
    withExclusiveTransactionAsync: runTransaction,
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);

  require('../index');
  const [ReleaseApp] = jest.mocked(registerRootComponent).mock.calls[0];
  await renderAsync(<ReleaseApp />);

  expect(await screen.findByText('No attempts yet — start practice')).toBeVisible();
});
