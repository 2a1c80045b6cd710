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

// Both teams use these, and bring a deleted entry back by its id.
const REUSED_IDS = ['1', '2'].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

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
    [lead, 'POST /spend', { id: pick(REUSED_IDS), sprintId, amount: `${points + 1}` }],
    [lead, 'DELETE /spend/:id', { id: pick(REUSED_IDS) }],
    [lead, 'PATCH /spend/:id', { id: await idIn('spend'), amount: `${points + 1}` }],
    [lead, 'POST /events', { sprintId, kind: 'demo', title, startsAt, durationMin: 30 }],
    [lead, 'DELETE /events/:id', { id: await idIn('events') }],
    [person, 'POST /focus', { date, refType: 'free', text: title }],
    [person, 'POST /focus', { date, refType: 'task', refId: id }],
    [person, 'PATCH /focus/:id', { ...focusItem, done: true }],
    [
      person,
      'POST /builds',
      { projectId, platform: 'ios', version: title, buildNumber: 1, reviewerId: lead.id },
    ],
    [lead, 'POST /builds/:id/result', { id: await idIn('builds'), result: 'passed' }],
    [person, 'POST /change-requests', { projectId, title, pointsDelta: points + 1 }],
    [person, 'POST /change-requests/:id/propose', request],
    [lead, 'POST /change-requests/:id/propose', request],
    [lead, 'POST /change-requests/:id/decision', { ...request, decision: 'approved' }],
    [lead, 'DELETE /change-requests/:id', request],
    [lead, 'PATCH /team', { timeZone: pick(['Pacific/Kiritimati', 'America/Los_Angeles']) }],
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
      const rival = roll(4) === 0 && (await randomWrite(team, clock.now().toISOString(), roll));
      const [{ status }] = await Promise.all([
        ask(roll(8) ? ports : second, ...write),
        rival && ask(roll(4) ? ports : second, ...rival),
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

  it('show each write once it is answered, among other writes, refusals and reads', async () => {
    const { server, lead, sprint } = await startSprintingTeam();
    const instances = [server.ports, anotherInstance(server.ports)];
    async function work(title: string, writer: Ports) {
      const task = { sprintId: sprint.id, title, points: 0 };
      const { id } = await lead.call('POST /tasks', task);
      for (let points = 1; points <= 15; points += 1) {
        await Promise.all([
          ask(writer, lead, 'PATCH /tasks/:id', { id, points }),
          ask(writer, lead, 'POST /tasks', { ...task, id }),
          ask(writer, lead, 'GET /today'),
        ]);
        for (const reader of instances) {
          const { tasks } = (await ask(reader, lead, 'GET /today')).body.sprints[0];
          expect(tasks).toContainEqual(expect.objectContaining({ id, points }));
        }
      }
    }
    await Promise.all([...'ABCD'].map((title) => work(title, instances[Number(title === 'D')]!)));
  });

  it('follow a project, a spend entry and a focus item that are deleted and brought back', async () => {
    const { lead, project, sprint } = await startSprintingTeam();
    const date = '2027-03-04';
    const entry = await lead.call('POST /spend', { sprintId: sprint.id, amount: '100' });
    const item = await lead.call('POST /focus', { date, refType: 'free', text: 'Call the harbour' });
    async function today() {
      const { sprints, focus } = await lead.call('GET /today');
      return [sprints.map(({ budget }) => budget?.spent), focus.length];
    }
    expect(await today()).toEqual([['100.00'], 1]);

    await lead.call('DELETE /spend/:id', { id: entry.id });
    await lead.call('DELETE /focus/:id', { id: item.id });
    expect(await today()).toEqual([['0.00'], 0]);
    await lead.call('POST /spend', { id: entry.id, sprintId: sprint.id, amount: '100' });
    await lead.call('POST /focus/restore', { date, items: [item] });
    await lead.call('DELETE /projects/:id', { id: project.id });
    expect(await today()).toEqual([[], 1]);
    await lead.call('POST /projects/:id/restore', { id: project.id });
    expect(await today()).toEqual([['100.00'], 1]);
  });

  it.each([true, false])('are right after a write whose commit fails, stored: %s', async (isStored) => {
    const { server, lead, sprint } = await startSprintingTeam();
    const { engine } = server.ports;
    const lost = new Error('connection lost');
    const ports = anotherInstance(server.ports, {
      async transaction(work) {
        await engine.transaction((inner) => work(inner).then(() => isStored || Promise.reject(lost)));
        throw lost;
      },
    });
    const task = { sprintId: sprint.id, title: 'Work', points: 5, status: 'done' };
    await ask(ports, lead, 'GET /today');
    await expect(ask(ports, lead, 'POST /tasks', task)).rejects.toBe(lost);
    expect((await ask(ports, lead, 'GET /today')).body.sprints[0].burndown.remaining).toBe(
      isStored ? 15 : 20,
    );
  });

  it('turn to the next day at midnight in the sprint’s zone, whatever the team’s has become', async () => {
    const { server, lead, member, sprint } = await startSprintingTeam({ timeZone: 'Asia/Tokyo' });
    const view = async () => (await lead.call('GET /today')).sprints[0]!;
    await lead.call('PATCH /team', { timeZone: 'America/Los_Angeles' });
    server.clock.set('2027-03-04T14:59:59.999Z');
    expect((await view()).today).toBe('2027-03-04');
    server.clock.advance(1);
    expect((await view()).today).toBe('2027-03-05');
    expect(await view()).toEqual(await member.call('GET /sprints/:id', { id: sprint.id }));
  });

  it('keep only so many days of charts, which run from a sprint’s start to today', async () => {
    const { server, lead } = await startSprintingTeam();
    const route = 'GET /sprints/:id';
    const view = async (id: string) => {
      const request = { route, input: { id }, token: lead.token, clientAddress: 'test' };
      return (await dispatch(server.ports, routeTable.get(route), request)).body;
    };
    const ids = [];
    for (const letter of 'ABCDEFGHIJKL') {
      const { id: projectId } = await lead.call('POST /projects', { name: letter, key: `X${letter}` });
      const dates = { startDate: '2000-01-03', endDate: '2000-01-14' };
      const { id } = await lead.call('POST /sprints', { ...USUAL_SPRINT, ...dates, projectId });
      ids.push((await lead.call('POST /sprints/:id/start', { id })).id);
    }
    const first = await view(ids[0]!);
    expect((await view(ids[0]!)) === first).toBe(true);
    for (const id of ids) await view(id);
    expect((await view(ids[0]!)) === first).toBe(false);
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
