// Runs Expo's command line in the app's folder, with no telemetry and no calls to Expo's servers.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { inApp } from './staleness';

execFileSync(
  process.execPath,
  [createRequire(inApp('package.json')).resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: inApp(),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
