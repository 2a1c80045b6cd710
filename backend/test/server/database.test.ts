import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { allTables } from '@cockpit/core/schemas/tables';
import { SAMPLE_PASSWORD, samplePeople } from '@cockpit/core/stand-in/sample/cast';
import { sql, type Kysely } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../../app/app';
import { loadBackupInto, writeBackup } from '../../app/db/backup';
import { migrate, migrations, schemaVersion } from '../../app/db/migrate';
import { createSqlEngine } from '../../app/db/sqlEngine';
import { openSqlite } from '../../app/db/sqlite';
import { readSettings } from '../../app/settings';
import { remoteServer } from '../support/processes';
import { readAllRows } from '../support/rows';
import { manualClock, PASSWORD } from '../support/server';
import { addTask, scratchFolder, taskTitles } from '../support/system';
import { formSprintingTeam } from '../support/teams';

const FIXTURES = new URL('../fixtures/databases/', import.meta.url);

async function serveFile(content?: Buffer) {
  const file = join(scratchFolder(), 'cockpit.sqlite');
  if (content) writeFileSync(file, content);
  const db = openSqlite(file);
  await migrate(db);
  const log: string[] = [];
  const { app, ports } = await buildApp({
    settings: readSettings({ LOG_LEVEL: 'info' }),
    engine: createSqlEngine(db),
    clock: manualClock(),
    logStream: { write: (line) => log.push(line) },
  });
  onTestFinished(() => app.close().then(() => db.destroy()));
  return { file, db, log, ports, server: remoteServer(await app.listen({ port: 0, host: '127.0.0.1' })) };
}

it('answers 503 on a full disk, goes on reading, and takes the same edit once there is room', async () => {
  const { db, server } = await serveFile();
  const { member, sprint } = await formSprintingTeam(server);
  // SQLite raises a cap below the file's size to that size.
  await sql`pragma max_page_count = 1`.execute(db);

  const keys: string[] = [];
  let answer;
  do {
    keys.push(`task ${keys.length}`);
    answer = await addTask(member, sprint.id, keys.at(-1)!);
  } while (answer.status === 201 && keys.length < 500);
  expect(answer).toMatchObject({ status: 503, body: { code: 'disk_full' }, headers: { 'retry-after': '5' } });
  expect(await taskTitles(member, sprint.id)).toEqual(keys.slice(0, -1).sort());

  await sql`pragma max_page_count = 100000`.execute(db);
  expect((await addTask(member, sprint.id, keys.at(-1)!)).status).toBe(201);
  expect(await taskTitles(member, sprint.id)).toEqual(keys.sort());
});

it('acknowledges no edit once its file is gone', async () => {
  const { file, server } = await serveFile();
  const { member, sprint } = await formSprintingTeam(server);
  rmSync(file);
  expect(await addTask(member, sprint.id, 'Lost')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
});

it('answers Today from the backup that another process restored last, whatever the clock says', async () => {
  const { file, db, ports, server } = await serveFile();
  const { member, sprint } = await formSprintingTeam(server);
  const folder = scratchFolder();
  await writeBackup(db, join(folder, 'before'));
  await addTask(member, sprint.id, 'New');
  await writeBackup(db, join(folder, 'after'));

  const other = openSqlite(file);
  onTestFinished(() => other.destroy());
  async function restore(name: string) {
    const options = { overwrite: true, now: ports.clock.now(), scratchFolder: folder };
    await loadBackupInto(other, join(folder, name), options);
    return (await member.call('GET /today')).sprints[0]!.tasks.length;
  }
  expect([await restore('before'), await restore('after'), await restore('before')]).toEqual([0, 1, 0]);
});

it('logs JSON lines with no secret and no team text, also when a failure quotes them', async () => {
  const { log, ports, server } = await serveFile();
  const { lead, team, project } = await formSprintingTeam(server);
  await lead.attempt('GET /projects', { cursor: 'Confidential' });
  ports.engine.transaction = () => Promise.reject(new Error('Bad value\n    at Confidential'));
  expect((await lead.attempt('POST /projects', { name: 'Confidential', key: 'CO' })).status).toBe(500);

  const lines = log.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ status: 201, req: { method: 'POST', route: '/api/teams' } }),
  );
  expect(lines.find(({ err }) => err).err.stack).toContain('database.test.ts');
  for (const text of [
    PASSWORD,
    lead.token!,
    lead.email,
    team.inviteCode!,
    team.name,
    project.name,
    'Confidential',
  ]) {
    expect(log.join()).not.toContain(text);
  }
});

it('has a column for each field of each schema, so that a backup misses nothing', async () => {
  const tables = await (await serveFile()).db.introspection.getTables();
  const fields = (names: string[]) => names.filter((name) => name !== 'teamId').sort();
  expect(
    Object.fromEntries(
      tables.map(({ name, columns }) => [name, fields(columns.map((column) => column.name))]),
    ),
  ).toEqual(
    Object.fromEntries(
      Object.entries(allTables).map(([name, schema]) => [name, fields(Object.keys(schema.shape))]),
    ),
  );
});

it('takes back the whole of a migration that fails half way', async () => {
  const { db } = await serveFile();
  const version = await schemaVersion(db);
  const broken = {
    async up(inner: Kysely<unknown>) {
      await sql`drop table tasks`.execute(inner);
      throw new Error('half way');
    },
  };
  await expect(migrate(db, undefined, { ...migrations, 9999: broken })).rejects.toThrow('half way');
  expect([await schemaVersion(db), await db.selectFrom('tasks').selectAll().execute()]).toEqual([
    version,
    [],
  ]);
});

it.each(readdirSync(FIXTURES))('opens %s, the database of a release', async (name) => {
  const { ports, server } = await serveFile(gunzipSync(readFileSync(new URL(name, FIXTURES))));
  const rows = await readAllRows(ports.engine);
  for (const [table, schema] of Object.entries(allTables))
    schema.array().parse(rows[table as keyof typeof rows]);

  const lead = await server.signIn(samplePeople.maya.email, SAMPLE_PASSWORD);
  const [view] = (await lead.call('GET /today')).sprints;
  expect(view!.burndown.progressPct).toBeGreaterThan(0);
  expect((await addTask(lead, view!.sprint.id, 'After the upgrade')).status).toBe(201);
});
