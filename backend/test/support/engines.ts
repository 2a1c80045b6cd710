import { createMemoryEngine } from '@cockpit/core/stand-in/memoryEngine';
import { migrate } from '../../app/db/migrate';
import { createSqlEngine } from '../../app/db/sqlEngine';
import { openSqlite } from '../../app/db/sqlite';

/** A fresh, empty store of the kind that TEST_ENGINE names. */
export async function openTestEngine(kind = process.env.TEST_ENGINE ?? 'sqlite') {
  if (kind === 'memory') return { engine: createMemoryEngine(), close: async () => undefined };
  const db = openSqlite(':memory:');
  await migrate(db);
  return { engine: createSqlEngine(db), close: () => db.destroy() };
}
