import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts', 'frontend/src/**/*.test.ts', 'dev/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
