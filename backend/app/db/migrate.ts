import { Migrator, type Kysely, type Migration } from 'kysely';
import type { Schema } from './conditions';
import { firstRelease } from './migrations/0001';

const migrations: Record<string, Migration> = { '0001': firstRelease };

export async function migrate(db: Kysely<Schema>): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
