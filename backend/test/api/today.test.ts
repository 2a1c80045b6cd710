import { computePace } from '@cockpit/core/rules/pace';
import { describe, expect, it } from 'vitest';
import { startServer, startSprintingTeam } from '../support/api';
import { formTeam, USUAL_SPRINT } from '../support/teams';

async function startWorking(options: Parameters<typeof startSprintingTeam>[0] = {}) {
  const formed = await startSprintingTeam({ now: '2027-02-26T10:00:00Z', ...options });
  const { server, lead, member, sprint } = formed;
  return {
    ...formed,
    async finish(points: number, at: string) {
      server.clock.set(at);
      const { id } = await member.call('POST /tasks', { sprintId: sprint.id, title: 'Work', points });
      return member.call('PATCH /tasks/:id', { id, status: 'done' });
    },
    async seenAt(at: string) {
      server.clock.set(at);
      const view = (await lead.call('GET /today')).sprints[0]!;
      const on = (date: string) => view.burndown.days.find((day) => day.date === `2027-${date}`)!;
      return { ...view, ...view.burndown, on };
    },
  };
}

describe('Today', () => {
  it('is empty for a new team', async () => {
    const { lead } = await formTeam(await startServer());
    expect(await lead.call('GET /today')).toMatchObject({
      focus: [],
      waiting: [],
      nextDemo: null,
      reviewQueue: [],
      sprints: [],
    });
  });

  it('has each active sprint with a budget of its own, and no planned one', async () => {
    const { lead, project, sprint } = await startSprintingTeam();
    await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId: project.id, name: 'Next' });
    const api = await lead.call('POST /projects', { name: 'Booking API', key: 'API' });
    const { id } = await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId: api.id, currency: 'JPY' });
    await lead.call('POST /sprints/:id/start', { id });
    await lead.call('POST /spend', { sprintId: id, amount: '500' });
    expect((await lead.call('GET /today')).sprints).toMatchObject([
      { sprint: { id: sprint.id }, budget: { spent: '0.00' } },
      { sprint: { id }, budget: { spent: '500' } },
    ]);
  });
});

describe('Today over HTTP', () => {
  it('has the headers of any other answer, and the length of its bytes', async () => {
    const { server, lead, sprint } = await startSprintingTeam();
    await lead.call('POST /tasks', { sprintId: sprint.id, title: 'Ship 🚢', points: 1 });
    await lead.call('POST /focus', { date: '2027-03-04', refType: 'free', text: 'Café ☕' });
    const address = await server.listen();
    const get = (path: string, method = 'GET') =>
      fetch(`${address}/api/${path}`, { method, headers: { authorization: `Bearer ${lead.token}` } });
    const [today, me, head] = [await get('today'), await get('me'), await get('today', 'HEAD')];
    expect([...today.headers.keys()]).toEqual([...me.headers.keys()]);
    expect(await today.json()).toEqual(await lead.call('GET /today'));
    expect([head.status, head.headers.get('content-length')]).toEqual([
      200,
      today.headers.get('content-length'),
    ]);
  });
});

describe('Today’s burndown', () => {
  it('shows 15 left and 25% after a 5-point task, and follows a new estimate and a reopening', async () => {
    const { member, finish, seenAt } = await startWorking();
    const now = '2027-03-02T10:00:00Z';
    const { id } = await finish(5, now);
    expect(await seenAt(now)).toMatchObject({ remaining: 15, progressPct: 25 });
    await member.call('PATCH /tasks/:id', { id, points: 8 });
    expect(await seenAt(now)).toMatchObject({ total: 20, remaining: 12, progressPct: 40 });
    expect((await member.call('PATCH /tasks/:id', { id, status: 'doing' })).doneAt).toBeNull();
    expect(await seenAt(now)).toMatchObject({ remaining: 20, progressPct: 0 });
  });

  it('cuts today in the team’s zone', async () => {
    const { seenAt } = await startWorking({ timeZone: 'America/Los_Angeles' });
    const { today, on } = await seenAt('2027-03-04T02:00:00Z');
    expect([today, on('03-03').ideal, on('03-04').remaining]).toEqual(['2027-03-03', 14, null]);
  });

  it('keeps work done in the first hour of the first day', async () => {
    const { finish, seenAt } = await startWorking({ timeZone: 'Europe/Paris' });
    expect((await finish(3, '2027-02-28T23:30:00Z')).doneOn).toBe('2027-03-01');
    expect((await seenAt('2027-03-01T09:00:00Z')).on('03-01')).toMatchObject({ total: 20, remaining: 17 });
  });

  it('counts weekend work under a flat ideal that ends at zero', async () => {
    const { finish, seenAt } = await startWorking();
    await finish(3, '2027-03-06T10:00:00Z');
    const { days, on } = await seenAt('2027-03-08T10:00:00Z');
    expect(days.map(({ ideal }) => ideal)).toEqual([18, 16, 14, 12, 10, 10, 10, 8, 6, 4, 2, 0]);
    expect(on('03-06').remaining).toBe(17);
  });

  it('has twelve dates and ten working days across a clock change', async () => {
    const sprint = { startDate: '2027-03-22', endDate: '2027-04-02' };
    const view = await (
      await startWorking({ timeZone: 'Europe/Berlin', sprint })
    ).seenAt('2027-03-29T10:00:00Z');
    expect([view.days.length, computePace(view).workingDaysInSprint]).toEqual([12, 10]);
  });

  it('extends past the end while the sprint is active', async () => {
    const { finish, seenAt } = await startWorking();
    await finish(5, '2027-03-15T10:00:00Z');
    const { on } = await seenAt('2027-03-15T11:00:00Z');
    expect([on('03-12').remaining, on('03-15').remaining, on('03-15').ideal]).toEqual([20, 15, 0]);
  });

  it('gives the pace all that it needs', async () => {
    const { finish, seenAt } = await startWorking();
    await finish(3, '2027-03-02T10:00:00Z');
    expect(computePace(await seenAt('2027-03-04T10:00:00Z'))).toMatchObject({
      verdict: 'behind',
      gap: 3,
      workingDaysLeft: 7,
      forecast: { pointsPerDay: 1, finishDay: '2027-03-26' },
    });
  });
});
