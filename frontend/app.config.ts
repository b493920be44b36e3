import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dryrun.mobile';

function parseHttpsUrl(variableName: string, value = ''): string {
  if (!/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`${variableName} must be set to an https:// URL, received "${value}"`);
  }
  return value;
}

const config: ExpoConfig = {
  name: 'Dry Run',
  slug: 'dry-run',
  scheme: 'dryrun',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#3B57E3',
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  // Metro would inline these into cached modules, so a build could get an earlier build's values.
  extra: {
    apiUrl: parseHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    installUrl: parseHttpsUrl('EXPO_PUBLIC_INSTALL_URL', process.env.EXPO_PUBLIC_INSTALL_URL),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Dry Run uses the camera only to scan the QR code of a test.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
