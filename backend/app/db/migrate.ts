import { DEFAULT_MIGRATION_TABLE, Migrator, type Kysely, type Migration } from 'kysely';
import { SetupError } from '../setupError';
import type { Schema } from './conditions';
import { firstRelease } from './migrations/0001';

/** A released migration never changes. Add the next one here. */
export const migrations: Record<string, Migration> = { '0001': firstRelease };

/** The last migration that a database has had, or undefined when it has had none. */
export async function schemaVersion(db: Kysely<Schema>): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const last = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirst();
  return last?.name as string | undefined;
}

/** Applies what is missing, up to `version` if given, in one transaction. Instances that race take turns. */
export async function migrate(db: Kysely<Schema>, version?: string, known = migrations): Promise<void> {
  const found = (await schemaVersion(db)) ?? version;
  if (found && !(found in known)) {
    throw new SetupError(
      'This database is from a newer release, so it was left untouched. Upgrade sprint-cockpit.',
    );
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => known } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
}
