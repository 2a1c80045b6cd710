import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { loadBackupInto, writeBackup } from '../db/backup';
import { openDatabase, openExistingDatabase, sqliteFile } from '../db/database';
import { systemClock } from '../services/clock';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';

export async function backup(settings: Settings, file: string, force: boolean): Promise<void> {
  if (resolve(file) === sqliteFile(settings))
    throw new SetupError(`${file} is the database itself. Name another file.`);
  if (existsSync(file) && !force) throw new SetupError(`${file} already exists. Add --force to replace it.`);
  const { db } = await openExistingDatabase(settings);
  const rowCount = await writeBackup(db, resolve(file)).finally(() => db.destroy());
  console.log(`Backed up ${rowCount} rows to ${file}`);
}

export async function restore(settings: Settings, file: string, force: boolean): Promise<void> {
  const { db } = await openDatabase(settings);
  const options = { overwrite: force, now: systemClock.now(), scratchFolder: tmpdir() };
  const rowCount = await loadBackupInto(db, file, options).finally(() => db.destroy());
  console.log(`Restored ${rowCount} rows from ${file}`);
}
