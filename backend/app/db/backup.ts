import { createReadStream } from 'node:fs';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql, type Kysely } from 'kysely';
import { reasonOf, SetupError } from '../setupError';
import type { Schema } from './conditions';
import { copyRows, tablesOf } from './copy';
import { migrate, schemaVersion } from './migrate';
import { openSqlite } from './sqlite';

async function withScratchFile<Result>(
  parent: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(parent, '.sprint-cockpit-')).catch((error: unknown) => {
    throw new SetupError(`Can’t write to ${parent} (${reasonOf(error)}).`);
  });
  try {
    return await work(join(folder, 'scratch.sqlite'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function withSqlite<Result>(
  file: string,
  work: (db: Kysely<Schema>) => Promise<Result>,
): Promise<Result> {
  const db = openSqlite(file);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Writes the database as it was at one moment into a SQLite file, which appears only once it is whole. */
export async function writeBackup(source: Kysely<Schema>, file: string): Promise<number> {
  const version = await schemaVersion(source);
  if (!version) throw new SetupError('This database is empty, so there is nothing to back up.');
  return withScratchFile(dirname(file), async (scratch) => {
    await writeFile(scratch, '', { mode: 0o600 });
    const rowCount = await withSqlite(scratch, async (backup) => {
      await migrate(backup, version);
      const tables = await tablesOf(backup);
      const snapshot = source.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
      const copied = await snapshot.execute((from) =>
        backup.transaction().execute((to) => copyRows(tables, from, to)),
      );
      await sql`pragma journal_mode = delete`.execute(backup);
      return copied;
    });
    await rename(scratch, file);
    return rowCount;
  });
}

async function checkIsWholeBackup(scratch: string, file: string): Promise<void> {
  const isWhole = await withSqlite(scratch, async (backup) => {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(backup);
    return rows[0]?.quick_check === 'ok' && Boolean(await schemaVersion(backup));
  }).catch(() => false);
  if (!isWhole) throw new SetupError(`${file} is damaged or is not a backup. Nothing was changed.`);
}

/**
 * Past every revision that a device or a running server has seen, which makes their caches stale. The clock
 * stands in for the revisions of a database that was lost.
 */
async function unusedRevision(db: Kysely<Schema>, now: Date): Promise<number> {
  const top = await db.selectFrom('teams').select('revision').orderBy('revision', 'desc').limit(1).execute();
  return Math.max(Number(top[0]?.revision ?? 0) + 1, Math.floor(now.getTime() / 1000));
}

export interface RestoreOptions {
  overwrite: boolean;
  now: Date;
  /** Where the backup is copied, to be brought up to this release without changing the original. */
  scratchFolder: string;
}

/** Replaces everything in `target`, in one transaction. */
export function loadBackupInto(
  target: Kysely<Schema>,
  file: string,
  { overwrite, now, scratchFolder }: RestoreOptions,
): Promise<number> {
  return withScratchFile(scratchFolder, async (scratch) => {
    await writeFile(scratch, createReadStream(file)).catch((error: unknown) => {
      throw new SetupError(`Can’t read ${file} (${reasonOf(error)}).`);
    });
    await checkIsWholeBackup(scratch, file);
    return withSqlite(scratch, async (backup) => {
      await migrate(backup);
      await migrate(target);
      const tables = await tablesOf(backup);
      return target.transaction().execute(async (to) => {
        if (!overwrite && (await to.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
          throw new SetupError('This database already holds data. Add --force to replace all of it.');
        }
        const revision = await unusedRevision(to, now);
        for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();
        const rowCount = await copyRows(tables, backup, to);
        await to.updateTable('teams').set({ revision }).where('revision', '<', revision).execute();
        return rowCount;
      });
    });
  });
}
