import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, it } from 'vitest';

let infoPlist: Record<string, unknown>;
let permissions: { granted: string[]; removed: string[] };

// Introspection runs the config plugins as a build would, with no platform SDK and without writing anything.
beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const declared: Record<string, string>[] = android.manifest.manifest['uses-permission'].map(
    ({ $ }: { $: object }) => $,
  );
  const names = (isRemoved: boolean) =>
    declared
      .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission['android:name']!.replace('android.permission.', ''));
  infoPlist = ios.infoPlist;
  permissions = { granted: names(false), removed: names(true) };
});

it('tells iPhone users why it wants the calendar, and asks for no camera or microphone', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const calendar =
    'Adds your team’s sprint reviews and demos to your calendar, and updates them when they move.';
  const reminders = expect.stringContaining('never reads or changes your reminders');
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
    NSPhotoLibraryUsageDescription: expect.stringContaining('mockups'),
    NSLocalNetworkUsageDescription: expect.stringContaining('your team’s server'),
  });
});

it('has Android’s calendar permissions, and strips those that libraries add and the app doesn’t use', () => {
  expect(permissions.granted).toEqual(expect.arrayContaining(['READ_CALENDAR', 'WRITE_CALENDAR']));
  for (const name of ['CAMERA', 'RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM', 'FOREGROUND_SERVICE']) {
    expect(permissions.removed).toContain(name);
    expect(permissions.granted).not.toContain(name);
  }
});
