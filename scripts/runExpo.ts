import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { projectRoot } from './staleness';

/** Runs Expo's command line in the app's folder, with no telemetry and no calls to Expo's servers. */
export function runExpo(args: string[], quiet = false): void {
  const cwd = join(projectRoot, 'frontend');
  execFileSync(
    process.execPath,
    [createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli'), ...args],
    {
      cwd,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['inherit', quiet ? 'ignore' : 'inherit', 'inherit'],
    },
  );
}
