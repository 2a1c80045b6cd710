import type { Clock, Ports } from '@cockpit/core/ports/index';
import { buildApp } from '../../app/app';
import { openDataFile, sqliteFile } from '../../app/db/database';
import { migrate } from '../../app/db/migrate';
import { createSqlEngine } from '../../app/db/sqlEngine';
import { readSettings } from '../../app/settings';

/** Fills the SQLite database of a data folder through the use cases, in one transaction. */
export async function seedDatabase<Result>(
  DATA_DIR: string,
  clock: Clock,
  fill: (ports: Ports) => Promise<Result>,
) {
  const settings = readSettings({ DATA_DIR });
  const db = openDataFile(sqliteFile(settings));
  await migrate(db);
  const { ports } = await buildApp({ settings, engine: createSqlEngine(db), clock });
  return ports.engine.transaction((engine) => fill({ ...ports, engine })).finally(() => db.destroy());
}
