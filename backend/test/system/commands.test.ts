import { chmodSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { openSqlite } from '../../app/db/sqlite';
import { version } from '../../app/version';
import { connectSocket, nextEvent } from '../support/api';
import { CLI, runCli } from '../support/processes';
import { eventually, scratchFolder, startProcess } from '../support/system';
import { formTeam } from '../support/teams';

const oneLine = (pattern: RegExp) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${pattern.source}.*\n$`)),
});

/** Node's option to run this code before the server's own. */
const preload = (code: string) => `--import=data:text/javascript,${encodeURIComponent(code)}`;

it('says what it is and how to use it', async () => {
  expect((await runCli(['--version'])).stdout).toBe(`${version}\n`);
  expect((await runCli(['--help'])).stdout).toMatch(/serve[^]+demo[^]+backup[^]+restore[^]+reset-password/);
  expect(await runCli(['serf'])).toEqual(oneLine(/no command called serf/));
  expect(await runCli(['backup'])).toEqual(oneLine(/backup FILE/));
  expect(await runCli(['serve', '--prot'])).toEqual(oneLine(/--prot/));
});

it('gives one line for a busy port, a data folder that can’t be made, and a missing database', async () => {
  const DATA_DIR = scratchFolder();
  const PORT = new URL((await startProcess({ DATA_DIR })).address).port;
  expect(await runCli(['serve'], { DATA_DIR, PORT })).toEqual(oneLine(/Port \d+ is in use/));
  expect(await runCli(['serve'], { DATA_DIR: join(DATA_DIR, 'cockpit.sqlite', 'data') })).toEqual(
    oneLine(/DATA_DIR/),
  );
  expect(await runCli(['serve'], { DATA_DIR, PORT: 'eighty' })).toEqual(oneLine(/PORT must be/));
  expect(await runCli(['backup', 'x'], { DATA_DIR: join(DATA_DIR, 'typo') })).toEqual(oneLine(/no database/));
});

it('gives one line for a data folder that belongs to someone else', async () => {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const DATA_DIR = join(folder, 'data');
  mkdirSync(DATA_DIR, { mode: 0o555 });
  // Permissions don't stop root, so the server gives up root as soon as it has loaded its code.
  const dropRoot = `import fs from 'node:fs'; import { syncBuiltinESMExports } from 'node:module';
    const { mkdirSync } = fs;
    fs.mkdirSync = (...args) => { if (process.getuid() === 0) process.setuid('nobody'); return mkdirSync(...args); };
    syncBuiltinESMExports();`;
  const NODE_OPTIONS = preload(dropRoot);
  expect(await runCli(['serve'], { DATA_DIR, NODE_OPTIONS })).toEqual(oneLine(/EACCES.*DATA_DIR/));
});

it('refuses a database from a newer release, and leaves it as it was', async () => {
  const DATA_DIR = scratchFolder();
  const file = join(DATA_DIR, 'cockpit.sqlite');
  await (await startProcess({ DATA_DIR })).stop();
  const db = openSqlite(file);
  await sql`insert into kysely_migration values ('9999', '2099-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  const bytes = readFileSync(file);
  expect(await runCli(['serve'], { DATA_DIR })).toEqual(oneLine(/newer release/));
  expect(await runCli(['backup', join(DATA_DIR, 'copy')], { DATA_DIR })).toEqual(oneLine(/newer release/));
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

it('prints two sign-ins that work for the demo, and keeps it out of the real data folder', async () => {
  const DATA_DIR = join(scratchFolder(), 'data');
  const demo = await startProcess({ DATA_DIR }, [process.execPath, CLI, 'demo']);
  for (const role of ['Lead', 'Member']) {
    const pattern = new RegExp(`${role}: +(\\S+) +password (\\S+)`);
    await eventually(async () => expect(demo.output.stdout).toMatch(pattern));
    const [, email, password] = pattern.exec(demo.output.stdout)!;
    const person = await demo.signIn(email!, password);
    expect((await person.call('GET /me')).role).toBe(role.toLowerCase());
    expect((await person.call('GET /today')).sprints).not.toHaveLength(0);
  }
  expect(existsSync(DATA_DIR)).toBe(false);
});

it('opens no connection of its own under default settings', async () => {
  const NODE_OPTIONS = preload(`import { subscribe } from 'node:diagnostics_channel';
    for (const name of ['net.client.socket', 'udp.socket', 'undici:request:create']) subscribe(name, () => console.error(name));`);
  const server = await startProcess({ DATA_DIR: scratchFolder(), NODE_OPTIONS });
  const { member } = await formTeam(server);
  await connectSocket(server, member);
  await server.client().call('POST /auth/code', { email: member.email });
  await member.call('GET /today');
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});

it('resets a password while the server runs, and signs that person out', async () => {
  const DATA_DIR = scratchFolder();
  const server = await startProcess({ DATA_DIR });
  const { member } = await formTeam(server);
  const dropped = nextEvent(await connectSocket(server, member), 'disconnect');

  expect(await runCli(['reset-password', 'nobody@example.com'], { DATA_DIR })).toEqual(oneLine(/No account/));
  const { stdout } = await runCli(['reset-password', member.email.toUpperCase()], { DATA_DIR });
  expect((await member.attempt('GET /me')).status).toBe(401);
  expect((await server.signIn(member.email, stdout.trim().split(' ').at(-1))).id).toBe(member.id);
  expect(await dropped).toBe('io server disconnect');
});
