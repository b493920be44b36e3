import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Browser tests share one bundle, so each stores the port of its own backend. */
function getBackendPort(): string | undefined {
  const storedPort = Platform.OS === 'web' ? localStorage.getItem('backendPort') : null;
  return storedPort ?? process.env.EXPO_PUBLIC_BACKEND_PORT;
}

/** A phone cannot reach `localhost`: the backend runs on the host that serves the bundle. */
function getBundleHostname(): string {
  return Platform.OS === 'web'
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

/** Returns null when no backend was started. */
export function getBackendUrl(): string | null {
  const port = getBackendPort();
  return port ? `http://${getBundleHostname()}:${port}` : null;
}
