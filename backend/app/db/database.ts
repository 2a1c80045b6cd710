import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Kysely } from 'kysely';
import type { SocketRelay } from '../services/sockets';
import type { Settings } from '../settings';
import { reasonOf, SetupError } from '../setupError';
import type { Schema } from './conditions';
import { openSqlite } from './sqlite';

export interface Database {
  db: Kysely<Schema>;
  /** Set when other instances can share the database. */
  relay?: SocketRelay;
}

export function sqliteFile({ DATA_DIR }: Settings): string {
  return resolve(DATA_DIR, 'cockpit.sqlite');
}

export function openDataFile(file: string): Kysely<Schema> {
  const folder = dirname(file);
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
    if (existsSync(file)) accessSync(file, constants.W_OK);
    return openSqlite(file);
  } catch (error) {
    throw new SetupError(
      `Can’t write to the data folder ${folder} (${reasonOf(error)}). Set DATA_DIR to another.`,
    );
  }
}

/** The database that the settings name, not yet migrated. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const url = settings.DATABASE_URL;
  if (!url) return { db: openDataFile(sqliteFile(settings)) };

  const { openPostgres, postgresRelay } = await import('./postgres');
  const db = openPostgres(url);
  await db
    .connection()
    .execute(async () => undefined)
    .catch((error: unknown) => {
      throw new SetupError(`Can’t connect to the database in DATABASE_URL (${reasonOf(error)}).`);
    });
  return { db, relay: postgresRelay(url) };
}

/** For the commands that have no use for a new, empty database. */
export function openExistingDatabase(settings: Settings): Promise<Database> {
  const file = sqliteFile(settings);
  if (!settings.DATABASE_URL && !existsSync(file)) {
    throw new SetupError(`There is no database at ${file}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  return openDatabase(settings);
}
