import '@expo/metro-runtime';

import { AppRoot } from '@dry-run/frontend/src/AppRoot';
import { deviceServices } from '@dry-run/frontend/src/services/device/deviceServices';
import { createHttpApiClient } from '@dry-run/frontend/src/services/httpApiClient';
import type { Services } from '@dry-run/frontend/src/services/services';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { browserServices } from './browser/browserServices';
import './browser/preview.css';
import { createSampleApi } from './fakeApi/sampleClass';
import { getBackendUrl } from './getBackendUrl';

const backendUrl = getBackendUrl();

const services: Services = {
  ...(Platform.OS === 'web' ? browserServices : deviceServices),
  apiClient: backendUrl === null ? createSampleApi() : createHttpApiClient(backendUrl),
  installUrl: 'https://example.com/dry-run',
};

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
