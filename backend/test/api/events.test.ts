import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { USUAL_NOW } from '../support/server';
import { formTeam } from '../support/teams';

const DEMO = { kind: 'demo', title: 'Demo', startsAt: '2027-03-12T15:00:00.000Z', durationMin: 30 } as const;

async function startScheduling() {
  const team = await startSprintingTeam();
  const schedule = (plan: object = {}) =>
    team.lead.call('POST /events', { sprintId: team.sprint.id, ...DEMO, ...plan });
  const agenda = async () => (await team.member.call('GET /events')).items.map(({ title }) => title);
  const lookUp = async (...ids: string[]) => (await team.member.call('POST /events/lookup', { ids })).items;
  return { ...team, schedule, agenda, lookUp };
}

describe('scheduling', () => {
  it('stores a time with an offset in UTC, and lists the event with its sprint', async () => {
    const { member, sprint, schedule } = await startScheduling();
    const event = await schedule({ startsAt: '2027-03-12T16:00:00+01:00' });
    expect(event).toMatchObject({ startsAt: DEMO.startsAt, endsAt: '2027-03-12T15:30:00.000Z', revision: 0 });
    expect((await member.call('GET /sprints/:id', { id: sprint.id })).events).toEqual([event]);
  });

  it.each([
    [{ title: ' ' }, 'title'],
    [{ kind: 'party' }, 'kind'],
    [{ startsAt: '2027-03-12 15:00' }, 'startsAt'],
    [{ durationMin: 0 }, 'durationMin'],
  ])('refuses %j at its field', async (bad, field) => {
    const { lead, sprint } = await startScheduling();
    const refusal = await lead.attempt('POST /events', { sprintId: sprint.id, ...DEMO, ...bad });
    expect(refusal).toMatchObject({ status: 422, body: { field } });
  });

  it('is for Leads of that team alone', async () => {
    const { server, member, sprint, schedule } = await startScheduling();
    const { id } = await schedule();
    const stranger = (await formTeam(server, { domain: 'other.example' })).lead;
    for (const route of ['POST /events', 'PATCH /events/:id', 'DELETE /events/:id'] as const) {
      expect((await member.attempt(route, { id, sprintId: sprint.id, ...DEMO })).status).toBe(403);
      expect((await stranger.attempt(route, { id, sprintId: sprint.id, ...DEMO })).status).toBe(404);
    }
    expect((await stranger.call('POST /events/lookup', { ids: [id] })).items).toEqual([]);
  });

  it('raises the revision with each real change, and records moves', async () => {
    const { lead, schedule } = await startScheduling();
    const { id } = await schedule();
    const startsAt = '2027-03-12T16:00:00.000Z';
    expect((await lead.call('PATCH /events/:id', { id, ...DEMO })).revision).toBe(0);
    expect((await lead.call('PATCH /events/:id', { id, durationMin: 60 })).revision).toBe(1);
    expect(await lead.call('PATCH /events/:id', { id, startsAt })).toMatchObject({
      revision: 2,
      endsAt: '2027-03-12T17:00:00.000Z',
    });
    expect((await lead.call('GET /history', { refId: id })).items).toMatchObject([
      { kind: 'event_moved', before: DEMO.startsAt, after: startsAt },
      { kind: 'event_scheduled', after: DEMO.startsAt },
    ]);
  });
});

describe('the agenda', () => {
  it('keeps an event until it ends, while the next demo is one that has not started', async () => {
    const { server, member, schedule, agenda } = await startScheduling();
    await schedule({ title: 'Last' });
    await schedule({ title: 'Review', kind: 'review', startsAt: '2027-03-05T09:00:00Z' });
    await schedule({ title: 'Under way', startsAt: USUAL_NOW });
    expect(await agenda()).toEqual(['Under way', 'Review', 'Last']);
    expect((await member.call('GET /today')).nextDemo?.title).toBe('Last');
    server.clock.advance(30 * 60_000);
    expect(await agenda()).toEqual(['Review', 'Last']);
  });

  it('leaves out a deleted project, without calling its events cancelled', async () => {
    const { lead, project, schedule, agenda, lookUp } = await startScheduling();
    const { id } = await schedule();
    await lead.call('DELETE /projects/:id', { id: project.id });
    expect([await agenda(), await lookUp(id)]).toEqual([[], []]);
  });
});

describe('cancelling', () => {
  it('takes the event off every list, and tells a device that asks', async () => {
    const { lead, member, schedule, agenda, lookUp } = await startScheduling();
    const { id } = await schedule();
    expect((await lead.attempt('DELETE /events/:id', { id })).status).toBe(204);
    expect((await lead.attempt('DELETE /events/:id', { id })).status).toBe(204);

    expect(await agenda()).toEqual([]);
    expect(await member.call('GET /today')).toMatchObject({ nextDemo: null, sprints: [{ events: [] }] });
    expect(await lookUp(id, randomUUID())).toMatchObject([{ id, cancelledAt: USUAL_NOW, revision: 1 }]);
    expect(await lead.attempt('PATCH /events/:id', { id, title: 'Back' })).toMatchObject({
      status: 404,
      body: { message: 'Demo was cancelled' },
    });
  });
});
