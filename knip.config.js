// knip evaluates frontend/app.config.ts, which throws without the release settings.
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
process.env.EXPO_PUBLIC_INSTALL_URL = 'https://example.com/dry-run';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: ['test/benchmarks/*.benchmark.ts'],
      playwright: { config: 'test/*/playwright.config.ts' },
      vitest: { config: ['vitest.config.ts', 'test/*/vitest.config.ts'] },
    },
    frontend: { entry: ['app/**/*.tsx', 'test/**/*.test.tsx'], babel: true },
  },
};
