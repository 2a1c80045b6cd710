import { defineConfig, type TestUserConfig } from 'vitest/config';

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

const folderSuite = (name: string, timeout = 300_000) => ({
  test: { name, include: [`backend/test/${name}/**/*.test.ts`], testTimeout: timeout, hookTimeout: timeout },
});

const BUILD_SERVER = 'backend/test/support/buildSetup.ts';

// These need more than Node, or take minutes, so each has a script of its own that picks it by `--mode`.
const suitesByMode: Record<string, TestUserConfig> = {
  postgres: {
    globalSetup: [BUILD_SERVER, 'backend/test/support/postgresSetup.ts'],
    projects: [apiSuite('postgres'), { test: { ...folderSuite('postgres').test, name: 'instances' } }],
  },
  system: { globalSetup: [BUILD_SERVER], projects: [folderSuite('system')] },
  package: { projects: [folderSuite('package', 1_800_000)] },
};

export default defineConfig(({ mode }) => ({
  test: suitesByMode[mode] ?? {
    projects: [
      ...['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'].map(rulesIn),
      ...['memory', 'sqlite'].map(apiSuite),
      {
        test: {
          ...patience,
          name: 'node',
          include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'frontend/test/node/**/*.test.ts'],
          exclude: ['core/test/rules/**', 'backend/test/{api,package,postgres,system}/**'],
        },
      },
    ],
  },
}));
