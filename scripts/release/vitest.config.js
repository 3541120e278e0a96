import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['scripts/release/*.check.js'],
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 30 * MINUTE_MS,
    hookTimeout: 2 * MINUTE_MS,
    expect: { poll: { timeout: MINUTE_MS } },
  },
});
