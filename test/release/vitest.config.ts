import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/release/*.test.ts'], hookTimeout: 900_000, testTimeout: 60_000 },
});
