import { resetPassword } from '@cockpit/core/features/accounts/resetPassword';
import type { Ports } from '@cockpit/core/ports/index';
import { openExistingDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { createSqlEngine } from '../db/sqlEngine';
import { systemClock } from '../services/clock';
import { secrets } from '../services/secrets';
import { createSignInPorts } from '../services/signIn/ports';
import type { Settings } from '../settings';

const PASSWORD_LENGTH = 16;

/** The password is made here, so that it never passes through the shell's history. */
export async function printNewPassword(settings: Settings, email: string): Promise<void> {
  const { db } = await openExistingDatabase(settings);
  await migrate(db);
  const ports: Ports = {
    engine: createSqlEngine(db),
    clock: systemClock,
    secrets,
    signIn: createSignInPorts(settings, systemClock),
    // A running server drops the account's sockets at its next check.
    events: { publish: () => undefined, disconnect: () => undefined },
  };
  const password = secrets.token().slice(0, PASSWORD_LENGTH);
  await resetPassword(ports, email, password).finally(() => db.destroy());
  console.log(`New password for ${email}: ${password}`);
}
