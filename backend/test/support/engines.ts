import { createMemoryEngine } from '@cockpit/core/stand-in/memoryEngine';
import { migrate } from '../../app/db/migrate';
import { createSqlEngine } from '../../app/db/sqlEngine';
import { openSqlite } from '../../app/db/sqlite';

async function openTestPostgres() {
  const { openPostgres } = await import('../../app/db/postgres');
  const { createDatabase, MIGRATED } = await import('./postgres');
  const database = await createDatabase(process.env.TEST_POSTGRES_URL!, MIGRATED);
  const db = openPostgres(database.url);
  return { engine: createSqlEngine(db), close: () => db.destroy().then(database.drop) };
}

/** A fresh, empty store of the kind that TEST_ENGINE names. */
export async function openTestEngine(kind = process.env.TEST_ENGINE ?? 'sqlite') {
  if (kind === 'memory') return { engine: createMemoryEngine(), close: async () => undefined };
  if (kind === 'postgres') return openTestPostgres();
  const db = openSqlite(':memory:');
  await migrate(db);
  return { engine: createSqlEngine(db), close: () => db.destroy() };
}
