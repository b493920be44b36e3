import { renderAsync, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import {
  createFakeApi,
  type FakeApi,
  type FakeApiOptions,
} from '../../../dev/fakeApi/createFakeApi';
import { AppRoot } from '../../src/AppRoot';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { startSession } from '../../src/features/session/sessionStore';
import type { Services } from '../../src/services/services';
import {
  createFakeNetworkStatus,
  createFakeTokenStore,
  FakeDateTimePicker,
  FakeScannerView,
} from './fakeServices';
import { resetStores } from './resettableStores';
import { createSqlJsDatabase } from './sqlJsDatabase';

interface DeviceOptions {
  /** Replaces the default test doubles. */
  services?: Partial<Services>;
  /** Creates the API, which follows the device's network status. Defaults to an empty fake. */
  createApi?: (options: Pick<FakeApiOptions, 'isReachable'>) => FakeApi;
  isConnected?: boolean;
}

function createTestServices({
  services,
  createApi = createFakeApi,
  isConnected = true,
}: DeviceOptions) {
  const networkStatus = createFakeNetworkStatus(isConnected);
  const testDoubles = {
    apiClient: createApi({ isReachable: networkStatus.isConnected }),
    database: createSqlJsDatabase(),
    DateTimePicker: FakeDateTimePicker,
    deleteExportFiles: jest.fn(),
    documentPrinter: { printDocument: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    installUrl: 'https://example.com/dry-run',
    networkStatus,
    qrScanner: { requestPermission: jest.fn(async () => 'granted'), ScannerView: FakeScannerView },
    shareSheet: { shareText: jest.fn(async () => {}), shareCsvFile: jest.fn(async () => {}) },
    tokenStore: createFakeTokenStore(),
  };
  return Object.assign(testDoubles, services);
}

/** The router reads the launch URL from expo-linking on iOS, and from React Native on Android. */
function setLaunchUrl(pathOrUrl: string) {
  const url = pathOrUrl.replace(/^\//, 'dryrun://');
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Creates a device on which the app is installed but not running, so that a test can add data. */
export async function createDevice(options: DeviceOptions = {}) {
  const services = createTestServices(options);
  let runningApp: Awaited<ReturnType<typeof renderAsync>> | undefined;
  resetStores();
  await migrateDatabase(services.database);

  return {
    ...services,

    /** Stores a session for `email`, as a completed sign-in does. Call it before `launchApp`. */
    async storeSession(email: string) {
      const session = services.apiClient.createSession(email);
      await startSession(services.tokenStore, { userId: session.userId, email }, session.token);
      return session;
    },

    /** Kills the app if it is running, keeping only its storage, and waits for the first screen. */
    async launchApp(initialUrl = '/') {
      await runningApp?.unmountAsync();
      resetStores();
      setLaunchUrl(initialUrl);
      runningApp = await renderAsync(<AppRoot services={services} />);
      await screen.findAllByText(/./);
    },
  };
}

/** Launches the app on a new device. `initialUrl` is a route's path or a dryrun:// link. */
export async function renderApp({
  initialUrl,
  ...options
}: DeviceOptions & { initialUrl?: string } = {}) {
  const device = await createDevice(options);
  await device.launchApp(initialUrl);
  return device;
}
