const PLATFORMS = ['ios', 'android'];

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = ['@?react-native', '@?expo', 'standard-navigation', 'csv-stringify'];

export default {
  // The first test of a cold run includes transforming every route.
  testTimeout: 300_000,
  projects: PLATFORMS.map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mockLibraries.ts'],
    setupFilesAfterEnv: ['./test/support/configureTests.ts'],
    // The preset's own caller options, plus React Compiler, which the bundles are built with.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    clearMocks: true,
  })),
};
