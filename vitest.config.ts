import { defineConfig } from 'vitest/config';

// Limits that only a hang reaches: no test measures time.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

const apiSuite = (engine: string) => ({
  test: {
    ...patience,
    name: engine,
    include: ['backend/test/api/**/*.test.ts'],
    env: { TEST_ENGINE: engine },
  },
});

// The rules must not depend on the zone of the process that runs them.
const rulesIn = (zone: string) => ({
  test: { ...patience, name: `rules ${zone}`, include: ['core/test/rules/**/*.test.ts'], env: { TZ: zone } },
});

export default defineConfig({
  test: {
    projects: [
      ...['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'].map(rulesIn),
      ...['memory', 'sqlite'].map(apiSuite),
      {
        test: {
          ...patience,
          name: 'node',
          include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'frontend/test/node/**/*.test.ts'],
          exclude: ['core/test/rules/**', 'backend/test/{api,postgres,system}/**'],
        },
      },
    ],
  },
});
