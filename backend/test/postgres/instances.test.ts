import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { openPostgres } from '../../app/db/postgres';
import { openSqlite } from '../../app/db/sqlite';
import { connectSocket, nextEvent } from '../support/api';
import { backUpSampleTeam, storedRows } from '../support/backups';
import { createDatabase, startCluster } from '../support/postgres';
import { runCli } from '../support/processes';
import { addTask, scratchFolder, startProcess, taskTitles, writeUntilEnded } from '../support/system';
import { formSprintingTeam, USUAL_SPRINT } from '../support/teams';

// Its own, because one test restarts it.
const cluster = await startCluster();
afterAll(cluster.remove);

/** Two instances that race to migrate an empty database, with a team made through the first. */
async function startPair() {
  const env = { DATABASE_URL: (await createDatabase(cluster.url)).url };
  const [first, second] = await Promise.all([startProcess(env), startProcess(env)]);
  const team = await formSprintingTeam(first);
  return { first, second, ...team, leads: [first, second].map((server) => server.client(team.lead.token)) };
}

const statusesOf = async (answers: Promise<{ status: number }>[]) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();

it('carries events from one instance to the other, long ones too', async () => {
  const { second, lead, member, sprint, project } = await startPair();
  const socket = await connectSocket(second, member);
  const changed = nextEvent(socket, 'changed');
  await addTask(lead, sprint.id, 'Crossing');
  expect(await changed).toMatchObject({ actorId: lead.id });

  await socket.emitWithAck('project:join', { projectId: project.id });
  const message = nextEvent(socket, 'message:new');
  const body = '船'.repeat(4_000);
  await lead.call('POST /messages', { projectId: project.id, body });
  expect(await message).toMatchObject({ body });
});

it('gives racing sprint starts, build numbers and decisions one winner', async () => {
  const { leads, lead, member } = await startPair();
  for (const key of ['AA', 'BB', 'CC', 'DD', 'EE']) {
    const { id: projectId } = await lead.call('POST /projects', { name: key, key });
    const sprints = await Promise.all(
      leads.map((each) => each.call('POST /sprints', { projectId, ...USUAL_SPRINT })),
    );
    const starts = leads.map((each, index) =>
      each.attempt('POST /sprints/:id/start', { id: sprints[index]!.id }),
    );
    expect(await statusesOf(starts)).toEqual([200, 409]);

    const build = { projectId, platform: 'ios', version: '1.2', buildNumber: 7 };
    expect(await statusesOf(leads.map((each) => each.attempt('POST /builds', build)))).toEqual([201, 409]);

    const { id } = await member.call('POST /change-requests', { projectId, title: 'More', pointsDelta: 3 });
    await member.call('POST /change-requests/:id/propose', { id });
    const decisions = leads.map((each, index) =>
      each.attempt('POST /change-requests/:id/decision', { id, decision: index ? 'approved' : 'rejected' }),
    );
    expect(await statusesOf(decisions)).toEqual([200, 409]);
  }
});

it('loses nothing when one instance is killed under load', async () => {
  const { first, second, member, sprint } = await startPair();
  const { acknowledged, unanswered } = await writeUntilEnded(member, sprint.id, 50, () =>
    first.stop('SIGKILL'),
  );
  const survivor = second.client(member.token);
  for (const key of unanswered) expect((await addTask(survivor, sprint.id, key)).status).toBe(201);
  expect(await taskTitles(survivor, sprint.id)).toEqual([...acknowledged, ...unanswered].sort());
});

it('holds sign-in limits and a member’s removal on both', async () => {
  const { first, second, lead, member } = await startPair();
  const guesses = Array.from({ length: 12 }, (_, index) =>
    (index % 2 ? first : second)
      .client()
      .attempt('POST /auth/login', { email: lead.email, password: 'not the one' }),
  );
  const statuses = await statusesOf(guesses);
  expect(statuses.filter((status) => status === 401).length).toBeLessThanOrEqual(10);
  expect(statuses.at(-1)).toBe(429);

  const dropped = nextEvent(await connectSocket(second, member), 'disconnect');
  await lead.call('DELETE /members/:userId', { userId: member.id });
  expect((await second.client(member.token).attempt('GET /today')).status).toBe(403);
  expect(await dropped).toBe('io server disconnect');
});

it('answers 503 while the database is down, and carries on once it is back', async () => {
  const { first, second, leads, lead, member, sprint } = await startPair();
  const toldToRefetch = nextEvent(await connectSocket(second, member), 'disconnect');
  let stopped: Promise<unknown> | undefined;
  const load = await writeUntilEnded(lead, sprint.id, 20, () => (stopped = cluster.stop()));
  await stopped;
  for (const each of leads) {
    expect(await addTask(each, sprint.id, 'Queued')).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  }
  expect((await fetch(`${first.address}/api/health`, { method: 'HEAD' })).status).toBe(503);

  await cluster.start();
  for (const key of ['Queued', ...load.unanswered]) {
    expect(await statusesOf(leads.map((each) => addTask(each, sprint.id, key)))).toEqual([201, 201]);
  }
  expect(await taskTitles(lead, sprint.id)).toEqual(
    ['Queued', ...load.acknowledged, ...load.unanswered].sort(),
  );

  expect(await toldToRefetch).toBe('transport close');
  const changed = nextEvent(await connectSocket(second, member), 'changed');
  await addTask(lead, sprint.id, 'Live again');
  await changed;
  expect([(await first.stop()).code, (await second.stop()).code]).toEqual([0, 0]);
});

it('moves a team from SQLite to PostgreSQL and back, row for row', async () => {
  const { file, rows } = await backUpSampleTeam();
  const DATABASE_URL = (await createDatabase(cluster.url)).url;
  expect(await runCli(['restore', file], { DATABASE_URL })).toMatchObject({ code: 0 });
  expect(await storedRows(openPostgres(DATABASE_URL))).toEqual(rows);

  const DATA_DIR = scratchFolder();
  expect(await runCli(['backup', file, '--force'], { DATABASE_URL })).toMatchObject({ code: 0 });
  await runCli(['restore', file], { DATA_DIR });
  expect(await storedRows(openSqlite(join(DATA_DIR, 'cockpit.sqlite')))).toEqual(rows);
});
