import { defineConfig } from 'vitest/config';

const serverTests = (name, env) => ({
  extends: true,
  test: { name, env, include: ['server/**/*.test.ts'] },
});

const postgresUrl = process.env.TEST_POSTGRES_URL;

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    setupFiles: ['domain/testing/seed.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['domain/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'project', include: ['scripts/**/*.test.js'] },
      },
      serverTests('sqlite', { TEST_POSTGRES_URL: '' }),
      ...(postgresUrl ? [serverTests('postgres', {})] : []),
    ],
  },
});
