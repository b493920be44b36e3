jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// Animations finish at once. The library's mock lacks useReducedMotion.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));

// Metro resolves this entry to its source. In the CommonJS build, Babel misses some worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);

// FlashList renders no rows until it has measured a native layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./FakeFlashList').FakeFlashList }));

// The library's mock returns zeros and undefined.
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = require('node:crypto');
  return { getRandomValues, randomUUID };
});

jest.mock('zustand/vanilla', () => require('./resettableStores'));

// Only Metro implements require.context.
jest.mock('../../src/routeContext', () => {
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  return { routeContext: getMockContext(require('node:path').resolve(__dirname, '../../app')) };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `dryrun://${path}`,
  getLinkingURL: jest.fn(() => null),
}));
