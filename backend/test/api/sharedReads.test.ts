import { dispatch } from '@cockpit/core/api/dispatch';
import { routeTable, type RouteKey } from '@cockpit/core/api/routes';
import { runUpkeep } from '@cockpit/core/features/upkeep/upkeep';
import type { Ports } from '@cockpit/core/ports/index';
import { addDays, DAY_MS, shiftInstant } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import type { Engine } from '@cockpit/core/store/engine';
import { Shelves } from '@cockpit/core/store/shelves';
import { teamStore } from '@cockpit/core/store/stores';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startServer, startSprintingTeam } from '../support/api';
import type { Person, TestServer } from '../support/server';
import { formSprintingTeam, joinTeam, USUAL_SPRINT } from '../support/teams';

/** Another server on the same database. Kept reads belong to an engine, so it starts with none. */
const anotherInstance = (ports: Ports, overrides: Partial<Engine> = {}): Ports => ({
  ...ports,
  engine: { ...ports.engine, ...overrides },
});

function ask(ports: Ports, { token }: Person, route: RouteKey, input: object = {}) {
  return dispatch(ports, routeTable.get(route), { route, input, token, clientAddress: 'test' }).then(
    ({ status, body }) => ({ status, body: body && JSON.parse(JSON.stringify(body)) }),
    (error) => (error.status ? { status: error.status as number, body: error.body } : Promise.reject(error)),
  );
}

async function formWorkingTeam(server: TestServer, domain: string) {
  const { lead, member, team, project, sprint } = await formSprintingTeam(server, { domain });
  const other = await lead.call('POST /projects', { name: 'Booking API', key: 'API' });
  const { id } = await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId: other.id });
  await lead.call('POST /sprints/:id/start', { id });
  for (const { id: projectId } of [project, other])
    await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId, name: 'Next' });
  for (const sprintId of [sprint.id, id, sprint.id, id])
    await lead.call('POST /tasks', { sprintId, title: 'Seed', points: 2, assigneeId: member.id });
  const people = [lead, member, await joinTeam(server, lead, `ada@${domain}`)];
  return { lead, people, store: teamStore(server.ports.engine, team.id) };
}

type WorkingTeam = Awaited<ReturnType<typeof formWorkingTeam>>;

/** A request that is often valid, by the Lead or by anyone. A refused one must leave no trace either. */
async function randomWrite(
  { store, lead, people }: WorkingTeam,
  now: string,
  roll: (below: number) => number,
) {
  const pick = <Item>(items: readonly Item[]) => items[roll(items.length || 1)]!;
  const idIn = async (table: keyof typeof store) => pick<{ id: string }>(await store[table].list())?.id;
  const [sprintId, projectId, id] = [await idIn('sprints'), await idIn('projects'), await idIn('tasks')];
  const [person, date, points] = [pick(people), addDays(now.slice(0, 10), -roll(2)), roll(9)];
  const title = `Item ${roll(1e6)}`;
  const rows = Array.from({ length: pick([2, 2, 60]) }, (_, row) => [`${title} ${row}`, 1, 'todo', null, '']);
  const startsAt = shiftInstant(now, roll(DAY_MS));
  const [request, focusItem] = [{ id: await idIn('changeRequests') }, { id: await idIn('focusItems') }];
  const { inviteCode } = (await lead.call('GET /me')).team!;
  return pick<[Person, RouteKey, object]>([
    [person, 'POST /tasks', { sprintId, title, points, assigneeId: person.id }],
    [person, 'PATCH /tasks/:id', { id, status: pick(['todo', 'doing', 'done']) }],
    [person, 'PATCH /tasks/:id', { id, status: 'done', title, points }],
    [person, 'PATCH /tasks/:id', { id, sprintId }],
    [lead, 'PATCH /tasks/:id', { id, sprintId, assigneeId: person.id }],
    [lead, 'DELETE /tasks/:id', { id }],
    [person, 'POST /imports', { sprintId, rows }],
    [lead, 'POST /spend', { sprintId, amount: `${points + 1}` }],
    [lead, 'DELETE /spend/:id', { id: await idIn('spend') }],
    [lead, 'POST /events', { sprintId, kind: 'demo', title, startsAt, durationMin: 30 }],
    [lead, 'DELETE /events/:id', { id: await idIn('events') }],
    [person, 'POST /focus', { date, refType: 'free', text: title }],
    [person, 'POST /focus', { date, refType: 'task', refId: id }],
    [person, 'PATCH /focus/:id', { ...focusItem, done: true }],
    [person, 'POST /change-requests', { projectId, title, pointsDelta: points + 1 }],
    [person, 'POST /change-requests/:id/propose', request],
    [lead, 'POST /change-requests/:id/propose', request],
    [lead, 'POST /change-requests/:id/decision', { ...request, decision: 'approved' }],
    [lead, 'POST /sprints', { ...USUAL_SPRINT, projectId, name: title }],
    [lead, 'PATCH /sprints/:id', { id: sprintId, name: title }],
    [lead, 'POST /sprints/:id/start', { id: sprintId }],
    [lead, 'POST /sprints/:id/close', { id: sprintId, carryToSprintId: await idIn('sprints') }],
    [lead, pick(['DELETE /projects/:id', 'POST /projects/:id/restore'] as const), { id: projectId }],
    [lead, 'POST /projects/:id/restore', { id: projectId }],
    [lead, 'PATCH /members/:userId', { userId: people[2]!.id, role: pick(['lead', 'member']) }],
    [lead, 'DELETE /members/:userId', { userId: people[1]!.id }],
    [people[1]!, 'POST /teams/join', { inviteCode }],
  ]);
}

// Thousands of queries, which take minutes on a busy PostgreSQL.
describe('shared reads', { timeout: 600_000 }, () => {
  it.each([1, 2, 3])('equal fresh ones after random writes on two instances, seed %i', async (seed) => {
    const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
    const roll = (below: number) => rolls.pop()! % below;
    const server = await startServer();
    const { ports, clock } = server;
    const second = anotherInstance(ports);
    const teams = [
      await formWorkingTeam(server, 'example.com'),
      await formWorkingTeam(server, 'example.org'),
    ];

    async function compare({ people, store }: WorkingTeam) {
      const sprints = await store.sprints.list();
      const id = sprints[roll(sprints.length || 1)]?.id ?? ports.secrets.uuid();
      const reads = people.map((person): [Person, RouteKey, object] => [person, 'GET /today', {}]);
      for (const [person, route, input] of [...reads, [people[0]!, 'GET /sprints/:id', { id }] as const]) {
        const fresh = await ask(anotherInstance(ports), person, route, input);
        expect(await person.attempt(route, input)).toMatchObject(fresh);
        expect(await ask(roll(4) ? ports : second, person, route, input)).toEqual(fresh);
      }
    }

    let accepted = 0;
    for (let step = 0; step < 200; step += 1) {
      const team = teams[Number(roll(5) === 0)]!;
      const write = await randomWrite(team, clock.now().toISOString(), roll);
      const [{ status }] = await Promise.all([
        ask(roll(8) ? ports : second, ...write),
        roll(4) === 0 && ask(ports, team.lead, 'GET /today'),
      ]);
      accepted += Number(status < 300);
      if (roll(10) === 0) clock.advance(roll(DAY_MS));
      if (roll(3) === 0) await compare(team);
    }
    expect(accepted).toBeGreaterThan(40);

    const [team] = teams as [WorkingTeam];
    await team.lead.attempt('DELETE /projects/:id', { id: (await team.store.projects.list())[0]!.id });
    await compare(team);
    const later = { now: () => new Date(clock.now().getTime() + (limits.archiveDays + 1) * DAY_MS) };
    await runUpkeep({ ...ports, clock: later });
    expect(await team.store.projects.count({ archived: true })).toBe(0);
    for (const each of teams) await compare(each);
  });

  it('read only the task that was written', async () => {
    const { server, lead, sprint } = await startSprintingTeam();
    const addTask = () => lead.call('POST /tasks', { sprintId: sprint.id, title: 'Work', points: 1 });
    const [{ id }] = [await addTask(), await addTask()];
    let tasksRead = 0;
    const ports = anotherInstance(server.ports, {
      async select(table, selection) {
        const rows = await server.ports.engine.select(table, selection);
        if (table === 'tasks') tasksRead += rows.length;
        return rows;
      },
    });
    await ask(ports, lead, 'GET /today');
    await ask(ports, lead, 'PATCH /tasks/:id', { id, points: 5 });
    tasksRead = 0;
    expect((await ask(ports, lead, 'GET /today')).body.sprints[0].tasks).toMatchObject([{ points: 5 }, {}]);
    expect(tasksRead).toBe(1);
  });

  it('keep nothing that a write overtook', async () => {
    const { server, lead, sprint } = await startSprintingTeam();
    const writes = [{ sprintId: sprint.id, title: 'Meanwhile', points: 1 }];
    const ports: Ports = anotherInstance(server.ports, {
      async select(table, selection) {
        const rows = await server.ports.engine.select(table, selection);
        if (table === 'tasks' && writes.length > 0) await ask(ports, lead, 'POST /tasks', writes.pop());
        return rows;
      },
    });
    expect((await ask(ports, lead, 'GET /today')).body.sprints[0].tasks).toEqual([]);
    expect((await ask(ports, lead, 'GET /today')).body.sprints[0].tasks).toHaveLength(1);
  });

  it('stay within their size, by dropping the team that was active longest ago', () => {
    const shelves = new Shelves(30_000);
    const open = (id: string) => shelves.open({ id, createdAt: '', revision: 1 });
    const rows = [{ title: 'x'.repeat(10_000) }];
    for (const id of 'abac')
      shelves.put(open(id), 'list', { table: 'tasks', rows, canMend: true, staleIds: [] });
    expect([...'abc'].map((id) => open(id).reads.size)).toEqual([1, 0, 1]);
  });
});
