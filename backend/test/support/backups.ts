import { readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import { expect } from 'vitest';
import type { Schema } from '../../app/db/conditions';
import { createSqlEngine } from '../../app/db/sqlEngine';
import { openSqlite } from '../../app/db/sqlite';
import { CLI, runCli } from './processes';
import { readAllRows } from './rows';
import { scratchFolder, startProcess } from './system';

/** Every row but the teams' revisions, which a restore raises on purpose. Closes the database. */
export async function storedRows(db: Kysely<Schema>) {
  const rows = await readAllRows(createSqlEngine(db)).finally(() => db.destroy());
  return { ...rows, teams: rows.teams.map(({ revision: _revision, ...team }) => team) };
}

/** A backup of the sample team, made by the command, with the rows that it should hold. */
export async function backUpSampleTeam() {
  const folder = scratchFolder();
  await (await startProcess({ DATA_DIR: join(folder, 'data') }, [process.execPath, CLI, 'demo'])).stop();
  const source = join(folder, 'data-demo');
  const database = join(source, 'cockpit.sqlite');
  renameSync(join(source, readdirSync(source)[0]!), database);

  const file = join(folder, 'team.backup');
  expect(await runCli(['backup', file], { DATA_DIR: source })).toMatchObject({ code: 0, stderr: '' });
  const rows = await storedRows(openSqlite(database));
  expect(rows.images.length).toBeGreaterThan(0);
  return { file, rows };
}
