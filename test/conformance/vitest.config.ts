import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/conformance/*.test.ts'],
    testTimeout: 900_000,
    // Each running test holds one compiler process, so these two settings bound the memory.
    fileParallelism: false,
    maxConcurrency: Math.min(availableParallelism(), 4),
  },
});
