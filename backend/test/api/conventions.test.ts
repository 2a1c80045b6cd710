import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startSprintingTeam } from '../support/api';
import { formTeam } from '../support/teams';

describe('idempotency keys', () => {
  it('answers a repeat with the first success and does nothing twice', async () => {
    const { member, sprint } = await startSprintingTeam();
    const add = () =>
      member.attempt(
        'POST /tasks',
        { sprintId: sprint.id, title: 'Once', points: 3 },
        { 'idempotency-key': 'k1' },
      );
    const [first, second] = await Promise.all([add(), add()]);
    expect([second.status, second.body]).toEqual([201, first.body]);
    expect((await member.call('GET /sprints/:id', { id: sprint.id })).tasks).toHaveLength(1);
  });

  it('refuses the same key with another body, and never records a refusal', async () => {
    const { member, sprint } = await startSprintingTeam();
    const add = (title: string, sprintId = sprint.id) =>
      member.attempt('POST /tasks', { sprintId, title, points: 3 }, { 'idempotency-key': 'k1' });
    expect((await add('One', randomUUID())).status).toBe(404);
    expect((await add('One')).status).toBe(201);
    expect((await add('Two')).status).toBe(422);
  });

  it('keeps each user’s keys apart', async () => {
    const { lead, member, sprint } = await startSprintingTeam();
    const task = { sprintId: sprint.id, title: 'Same', points: 1 };
    const first = await lead.call('POST /tasks', task, { 'idempotency-key': 'k1' });
    const second = await member.call('POST /tasks', task, { 'idempotency-key': 'k1' });
    expect(second.id).not.toBe(first.id);
  });
});

describe('edits that waited offline', () => {
  it('count on the day they were made, but never before the row existed', async () => {
    const { server, member, sprint } = await startSprintingTeam({ now: '2027-03-02T10:00:00Z' });
    const add = (title: string) => member.call('POST /tasks', { sprintId: sprint.id, title, points: 3 });
    const [late, early] = [await add('Late'), await add('Early')];
    server.clock.set('2027-03-05T10:00:00Z');
    const finish = (id: string, days: number) =>
      member.call('PATCH /tasks/:id', { id, status: 'done' }, { 'edit-age-ms': String(days * DAY_MS) });
    expect((await finish(late.id, 2)).doneOn).toBe('2027-03-03');
    expect((await finish(early.id, 30)).doneOn).toBe('2027-03-02');
  });
});

describe('teams', () => {
  it('can’t see each other’s rows, in a path or in a body', async () => {
    const { server, sprint } = await startSprintingTeam();
    const { lead: stranger } = await formTeam(server, { domain: 'other.example' });
    expect((await stranger.attempt('GET /sprints/:id', { id: sprint.id })).status).toBe(404);
    const refusal = await stranger.attempt('POST /tasks', { sprintId: sprint.id, title: 'Sneak', points: 1 });
    expect([refusal.status, refusal.body.field]).toEqual([404, 'sprintId']);
  });

  it('hear of a teammate’s write, with the tables that it touched', async () => {
    const { server, lead, member, sprint } = await startSprintingTeam();
    const changed = nextEvent(await connectSocket(server, lead), 'changed');
    await member.call('POST /tasks', { sprintId: sprint.id, title: 'Live', points: 1 });
    expect(await changed).toMatchObject({ actorId: member.id, tables: expect.arrayContaining(['tasks']) });
  });
});

describe('lists and ids', () => {
  it('pages by cursor, and refuses a cursor from elsewhere', async () => {
    const { lead } = await startSprintingTeam();
    for (const key of ['BB', 'CC']) await lead.call('POST /projects', { name: key, key });
    const first = await lead.call('GET /projects', { limit: 2 });
    const second = await lead.call('GET /projects', { limit: 2, cursor: first.nextCursor! });
    expect([...first.items, ...second.items].map(({ key }) => key)).toEqual(['APP', 'BB', 'CC']);
    expect(second.nextCursor).toBeNull();
    expect((await lead.attempt('GET /projects', { cursor: 'nonsense' })).status).toBe(422);
  });

  it('refuses an id that is taken', async () => {
    const { lead, project } = await startSprintingTeam();
    expect((await lead.attempt('POST /projects', { id: project.id, name: 'Twin', key: 'TW' })).status).toBe(
      409,
    );
  });
});
