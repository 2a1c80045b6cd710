import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { openSqlite } from '../../app/db/sqlite';
import { connectSocket, nextEvent } from '../support/api';
import { backUpSampleTeam, storedRows } from '../support/backups';
import { runCli } from '../support/processes';
import { addTask, scratchFolder, startProcess, taskTitles, writeUntilEnded } from '../support/system';
import { formSprintingTeam } from '../support/teams';

it('loses no acknowledged write to kill -9, and doubles none that is sent again, over 20 rounds', async () => {
  const env = { DATA_DIR: scratchFolder() };
  let server = await startProcess(env);
  const { member, sprint } = await formSprintingTeam(server);
  const sent: string[] = [];

  for (let round = 0; round < 20; round += 1) {
    const { stop } = server;
    const load = await writeUntilEnded(server.client(member.token), sprint.id, 20 + round, () =>
      stop('SIGKILL'),
    );
    await server.ended;
    server = await startProcess(env);
    const client = server.client(member.token);
    for (const key of load.unanswered) expect((await addTask(client, sprint.id, key)).status).toBe(201);
    sent.push(...load.acknowledged, ...load.unanswered);
    expect(await taskTitles(client, sprint.id)).toEqual(sent.sort());
  }
});

it('shuts down cleanly under load with sockets open, and has everything after a restart', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await startProcess(env);
  const { member, sprint } = await formSprintingTeam(server);
  const dropped = nextEvent(await connectSocket(server, member), 'disconnect');

  const { acknowledged } = await writeUntilEnded(member, sprint.id, 30, server.stop);
  expect((await server.ended).code).toBe(0);
  // The one reason after which a device reconnects by itself.
  expect(await dropped).toBe('transport close');
  expect(readdirSync(env.DATA_DIR)).toEqual(['cockpit.sqlite']);
  expect(await taskTitles((await startProcess(env)).client(member.token), sprint.id)).toEqual(
    acknowledged.sort(),
  );
});

it('backs up one whole moment while the server takes writes', async () => {
  const [source, target] = [scratchFolder(), scratchFolder()];
  const server = await startProcess({ DATA_DIR: source });
  const { member, sprint } = await formSprintingTeam(server);
  await addTask(member, sprint.id, 'first');

  let isDone = false;
  const backup = runCli(['backup', join(source, 'copy')], { DATA_DIR: source }).finally(
    () => (isDone = true),
  );
  for (let count = 0; !isDone && count < 9_000; count += 1) {
    expect((await addTask(member, sprint.id, `task ${count}`)).status).toBe(201);
  }
  expect((await backup).code).toBe(0);
  await runCli(['restore', join(source, 'copy')], { DATA_DIR: target });
  const { tasks, projects, receipts } = await storedRows(openSqlite(join(target, 'cockpit.sqlite')));
  expect([tasks.length, receipts.length]).toEqual([projects[0]!.lastTaskNumber, projects[0]!.lastTaskNumber]);
});

it('restores row for row, images included, and overwrites nothing unasked', async () => {
  const { file, rows } = await backUpSampleTeam();
  const env = { DATA_DIR: scratchFolder() };
  const stored = () => storedRows(openSqlite(join(env.DATA_DIR, 'cockpit.sqlite')));
  const server = await startProcess(env);
  await formSprintingTeam(server);
  await server.stop();
  const existing = await stored();

  const damaged = `${file}.part`;
  writeFileSync(damaged, readFileSync(file).subarray(0, 100_000));
  expect((await runCli(['restore', damaged, '--force'], env)).stderr).toMatch(/damaged/);
  expect((await runCli(['restore', file], env)).stderr).toMatch(/already holds data/);
  expect((await runCli(['backup', file], env)).stderr).toMatch(/already exists/);
  expect(await stored()).toEqual(existing);

  expect((await runCli(['restore', file, '--force'], env)).code).toBe(0);
  expect(await stored()).toEqual(rows);
});
