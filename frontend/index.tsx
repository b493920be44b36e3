import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { deviceServices } from './src/services/device/deviceServices';
import { createHttpApiClient } from './src/services/httpApiClient';
import type { Services } from './src/services/services';

// app.config.ts fails the build when either variable is unset.
const services: Services = {
  ...deviceServices,
  apiClient: createHttpApiClient(process.env.EXPO_PUBLIC_API_URL as string),
  installUrl: process.env.EXPO_PUBLIC_INSTALL_URL as string,
};

function ReleaseApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(ReleaseApp);
