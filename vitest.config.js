import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/{shared,server},dev}/**/__tests__/*.test.js'],
    maxWorkers: '100%',
    testTimeout: 20_000,
  },
});
