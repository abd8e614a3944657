import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/**/*.test.ts'] } },
      { extends: true, test: { name: 'config', include: ['test/config/**/*.test.ts', 'dev/scripts/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps,dev,test}/server/**/*.test.ts', 'test/sync/**/*.test.ts'],
          globalSetup: 'test/server/global-setup.ts',
        },
      },
    ],
  },
});
