import { DAY_MS } from '@cockpit/core/rules/dates';
import { teamStore } from '@cockpit/core/store/stores';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { USUAL_SPRINT } from '../support/teams';

const SECOND_SPRINT = { ...USUAL_SPRINT, name: 'Sprint 2', startDate: '2027-03-15', endDate: '2027-03-26' };

/** The usual sprint on its last day, with 12 points done and 8 not, and the next sprint planned. */
async function reachLastDay() {
  const team = await startSprintingTeam();
  const { server, lead, member, project, sprint } = team;
  const done = await member.call('POST /tasks', {
    sprintId: sprint.id,
    title: 'Done',
    points: 12,
    status: 'done',
  });
  const open = await member.call('POST /tasks', {
    sprintId: sprint.id,
    title: 'Open',
    points: 8,
    status: 'doing',
  });
  const next = await lead.call('POST /sprints', { ...SECOND_SPRINT, projectId: project.id });
  server.clock.set('2027-03-12T17:00:00Z');
  return { ...team, done, open, next, view: (id: string) => member.call('GET /sprints/:id', { id }) };
}

describe('editing a sprint', () => {
  it.each([
    [{ endDate: '2027-03-01' }, 422],
    [{ startDate: '2027-03-13' }, 422],
    [{ endDate: '2027-03-02' }, 200],
    [{ endDate: '2027-04-26' }, 200],
    [{ endDate: '2027-04-27' }, 422],
  ])('checks the length on every save: %j is %i', async (changes, status) => {
    const { lead, sprint } = await startSprintingTeam();
    expect((await lead.attempt('PATCH /sprints/:id', { id: sprint.id, ...changes })).status).toBe(status);
  });

  it('keeps days off in order and inside the dates, and flattens the ideal line on them', async () => {
    const {
      lead,
      sprint: { id },
    } = await startSprintingTeam();
    const daysOff = ['2027-03-12', '2027-03-02', '2027-03-02'];
    expect((await lead.call('PATCH /sprints/:id', { id, daysOff })).daysOff).toEqual([
      '2027-03-02',
      '2027-03-12',
    ]);
    const { days } = (await lead.call('GET /sprints/:id', { id })).burndown;
    expect(days.slice(0, 3).map(({ ideal }) => ideal)).toEqual([17.5, 17.5, 15]);
    expect((await lead.call('PATCH /sprints/:id', { id, endDate: '2027-03-10' })).daysOff).toEqual([
      '2027-03-02',
    ]);
  });

  it('rewrites the budget for a new currency, until there is spend', async () => {
    const {
      lead,
      sprint: { id },
    } = await startSprintingTeam({ sprint: { budgetTotal: '1000.50' } });
    expect((await lead.attempt('PATCH /sprints/:id', { id, currency: 'JPY' })).body.field).toBe(
      'budgetTotal',
    );
    expect((await lead.call('PATCH /sprints/:id', { id, currency: 'kwd' })).budgetTotal).toBe('1000.500');
    await lead.call('POST /spend', { sprintId: id, amount: '5', note: '', date: '2027-03-04' });
    expect(await lead.attempt('PATCH /sprints/:id', { id, currency: 'EUR' })).toMatchObject({
      status: 409,
      body: { field: 'currency' },
    });
    expect((await lead.attempt('PATCH /sprints/:id', { id, currency: 'KWD', name: 'Same' })).status).toBe(
      200,
    );
  });
});

describe('starting', () => {
  it('lets one of two racing sprints through', async () => {
    const { lead, project, sprint, next } = await reachLastDay();
    const other = await lead.call('POST /sprints', { ...SECOND_SPRINT, projectId: project.id });
    expect((await lead.attempt('POST /sprints/:id/start', { id: next.id })).status).toBe(409);
    await lead.call('POST /sprints/:id/close', { id: sprint.id });
    const answers = await Promise.all(
      [next, other].map(({ id }) => lead.attempt('POST /sprints/:id/start', { id })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('closing', () => {
  it('keeps the closed sprint at 20, 8 left and 60% when the carried work is finished', async () => {
    const { server, lead, member, sprint, next, open, view } = await reachLastDay();
    await lead.call('POST /sprints/:id/close', { id: sprint.id, carryToSprintId: next.id });
    const atClose = await view(sprint.id);
    server.clock.set('2027-03-16T10:00:00Z');
    await lead.call('POST /sprints/:id/start', { id: next.id });
    await member.call('PATCH /tasks/:id', { id: open.id, status: 'done' });

    const closed = await view(sprint.id);
    expect(closed.burndown).toMatchObject({ total: 20, remaining: 8, progressPct: 60 });
    expect(closed.burndown).toEqual(atClose.burndown);
    expect(closed.snapshot).toMatchObject({ unfinished: [{ id: open.id }], carriedToSprintId: next.id });
    expect((await view(next.id)).burndown.remaining).toBe(12);
  });

  it('locks the sprint and its done tasks, and keeps its chart when one is deleted', async () => {
    const { lead, member, sprint, next, done, view } = await reachLastDay();
    const { id } = sprint;
    await lead.call('POST /sprints/:id/close', { id });
    const refusals = [
      await lead.attempt('POST /sprints/:id/close', { id }),
      await lead.attempt('POST /sprints/:id/start', { id }),
      await lead.attempt('PATCH /sprints/:id', { id, committedPoints: 12 }),
      await member.attempt('POST /tasks', { sprintId: id, title: 'Late', points: 1 }),
      await member.attempt('PATCH /tasks/:id', { id: done.id, status: 'doing' }),
      await member.attempt('PATCH /tasks/:id', { id: done.id, sprintId: next.id }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([409, 409, 409, 409, 409, 409]);
    await lead.call('DELETE /tasks/:id', { id: done.id });
    expect(await view(id)).toMatchObject({
      burndown: { remaining: 8 },
      snapshot: { done: [{ title: 'Done' }] },
    });
  });

  it.each([true, false])('takes a completion that arrives after it (carried: %s)', async (isCarried) => {
    const { server, lead, member, sprint, next, open, view } = await reachLastDay();
    await lead.call('POST /sprints/:id/close', {
      id: sprint.id,
      carryToSprintId: isCarried ? next.id : null,
    });
    server.clock.set('2027-03-15T10:00:00Z');
    const late = await member.call(
      'PATCH /tasks/:id',
      { id: open.id, status: 'done' },
      { 'edit-age-ms': String(4 * DAY_MS) },
    );
    expect(late).toMatchObject({ doneOn: '2027-03-11', sprintId: isCarried ? next.id : sprint.id });
    expect((await view(sprint.id)).burndown.remaining).toBe(8);
    expect((await view(next.id)).burndown.days[0]!.remaining).toBe(isCarried ? 12 : 20);
  });

  it('carries only to a planned sprint of the same project, and changes nothing otherwise', async () => {
    const { lead, sprint, view } = await reachLastDay();
    const api = await lead.call('POST /projects', { name: 'API', key: 'API' });
    const elsewhere = await lead.call('POST /sprints', { ...SECOND_SPRINT, projectId: api.id });
    const close = (carryToSprintId: string) =>
      lead.attempt('POST /sprints/:id/close', { id: sprint.id, carryToSprintId });
    expect(await close(elsewhere.id)).toMatchObject({ status: 404, body: { field: 'carryToSprintId' } });
    expect(await close(sprint.id)).toMatchObject({ status: 409, body: { field: 'carryToSprintId' } });
    expect(await view(sprint.id)).toMatchObject({ sprint: { state: 'active' }, tasks: { length: 2 } });
  });

  it('keeps the days that an overrun added to the chart', async () => {
    const { server, lead, member, sprint, open, view } = await reachLastDay();
    server.clock.set('2027-03-15T10:00:00Z');
    await member.call('PATCH /tasks/:id', { id: open.id, status: 'done' });
    await lead.call('POST /sprints/:id/close', { id: sprint.id });
    server.clock.set('2027-03-20T10:00:00Z');
    expect((await view(sprint.id)).burndown.days.at(-1)).toMatchObject({ date: '2027-03-15', remaining: 0 });
  });
});

describe('planning', () => {
  it('lists sprints with their outcome, and offers velocity and what was left behind', async () => {
    const { lead, member, project, sprint, next, open } = await reachLastDay();
    await lead.call('POST /sprints/:id/close', { id: sprint.id });
    expect((await member.call('GET /sprints', { projectId: project.id })).items).toMatchObject([
      { id: next.id, outcome: null },
      { id: sprint.id, outcome: { total: 20, remaining: 8, progressPct: 60 } },
    ]);
    expect((await member.call('GET /sprints', { state: 'open' })).items).toMatchObject([{ id: next.id }]);

    const planning = () => member.call('GET /projects/:id/planning', { id: project.id });
    expect(await planning()).toMatchObject({
      velocity: [{ sprintId: sprint.id, donePoints: 12, workingDayCount: 10 }],
      latestSprint: { id: next.id },
      leftovers: [{ id: open.id }],
    });
    await member.call('PATCH /tasks/:id', { id: open.id, sprintId: next.id });
    expect((await planning()).leftovers).toEqual([]);
  });
});

it('lists a change that was approved between sprints, until the next one starts', async () => {
  const { server, lead, member, project, sprint, next } = await reachLastDay();
  await lead.call('POST /sprints/:id/close', { id: sprint.id });
  const { id } = await member.call('POST /change-requests', {
    projectId: project.id,
    title: 'Pets',
    description: '',
    pointsDelta: 3,
  });
  await member.call('POST /change-requests/:id/propose', { id });
  await lead.call('POST /change-requests/:id/decision', { id, decision: 'approved' });
  const uncounted = async () =>
    (await lead.call('GET /projects/:id/planning', { id: project.id })).uncountedRequests;
  expect(await uncounted()).toMatchObject([{ id }]);

  server.clock.advance(DAY_MS);
  await lead.call('POST /sprints/:id/start', { id: next.id });
  expect(await uncounted()).toEqual([]);
  expect((await lead.call('GET /sprints/:id', { id: next.id })).burndown.total).toBe(20);
});

describe('deleting a sprint', () => {
  it('takes its tasks and spend, cancels its events and frees what pointed at them', async () => {
    const { server, lead, member, team, sprint, next, open, done } = await reachLastDay();
    const sprintId = sprint.id;
    const date = '2027-03-12';
    await lead.call('POST /spend', { sprintId, amount: '5', note: '', date });
    const demo = await lead.call('POST /events', {
      sprintId,
      kind: 'demo',
      title: 'Demo',
      startsAt: '2027-03-13T15:00:00Z',
      durationMin: 30,
    });
    await member.call('POST /focus', { date, refType: 'task', refId: open.id, text: 'Open' });
    await member.call('PATCH /tasks/:id', { id: done.id, sprintId: next.id });
    await lead.call('DELETE /sprints/:id', { id: sprintId });

    expect(await member.call('GET /today', { date })).toMatchObject({
      sprints: [],
      nextDemo: null,
      focus: [{ text: 'Open', refType: 'free', refId: null }],
    });
    const store = teamStore(server.ports.engine, team.id);
    expect(await store.events.get(demo.id)).toMatchObject({
      cancelledAt: expect.any(String),
      revision: demo.revision + 1,
    });
    for (const table of [store.tasks, store.spend, store.history])
      expect(await table.count({ sprintId })).toBe(0);
    expect(await store.history.count({ refId: done.id })).toBe(3);
    expect((await lead.attempt('POST /sprints/:id/start', { id: next.id })).status).toBe(200);
  });
});
