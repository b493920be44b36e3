import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { AppRoot } from './src/AppRoot';
import { deviceServices } from './src/services/device/deviceServices';
import { createHttpApiClient } from './src/services/httpApiClient';
import type { Services } from './src/services/services';

/** Written by app.config.ts at build time. */
const buildSettingsSchema = z.object({ apiUrl: z.string(), installUrl: z.string() });
const { apiUrl, installUrl } = buildSettingsSchema.parse(Constants.expoConfig?.extra);

const services: Services = {
  ...deviceServices,
  apiClient: createHttpApiClient(apiUrl),
  installUrl,
};

function ReleaseApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(ReleaseApp);
