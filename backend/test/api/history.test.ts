import { DIGEST_ENTRIES } from '@cockpit/core/features/history/digest';
import { historyProjections } from '@cockpit/core/features/history/projections';
import type { Viewer } from '@cockpit/core/offline/projection';
import { created } from '@cockpit/core/offline/rowChanges';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { teamStore } from '@cockpit/core/store/stores';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import type { Person } from '../support/server';
import { formTeam, joinTeam } from '../support/teams';

async function startWithTask() {
  const formed = await startSprintingTeam({ now: '2027-03-02T10:00:00Z' });
  const { server, team, project, member, sprint } = formed;
  const add = (title: string, status: 'todo' | 'done' = 'todo') =>
    member.call('POST /tasks', { sprintId: sprint.id, title, points: 5, status });
  return {
    ...formed,
    add,
    task: await add('Seat map'),
    archive: () =>
      teamStore(server.ports.engine, team.id).projects.updateWhere({ id: project.id }, { archived: true }),
  };
}

const news = async (person: Person) =>
  (await person.call('GET /digest')).items.map(({ kind, title }) => `${kind} ${title}`);

describe('history', () => {
  it('lists one item’s changes, newest first, in pages', async () => {
    const { lead, member, task, add } = await startWithTask();
    await add('Other');
    await member.call('PATCH /tasks/:id', { id: task.id, points: 8 });
    await member.call('PATCH /tasks/:id', { id: task.id, status: 'done' });
    const first = await lead.call('GET /history', { refId: task.id, limit: 2 });
    const second = await lead.call('GET /history', { refId: task.id, cursor: first.nextCursor! });
    expect([...first.items, ...second.items]).toMatchObject([
      { kind: 'task_done', points: 8, actorId: member.id },
      { kind: 'task_estimated', before: '5', after: '8' },
      { kind: 'task_created' },
    ]);
  });

  it('lists one day of a sprint by kind, with an offline edit on the day it was made', async () => {
    const { server, lead, member, sprint, task } = await startWithTask();
    server.clock.set('2027-03-04T10:00:00Z');
    await member.call(
      'PATCH /tasks/:id',
      { id: task.id, status: 'done', title: 'Seats' },
      { 'edit-age-ms': String(DAY_MS) },
    );
    await member.call('PATCH /tasks/:id', { id: task.id, status: 'doing' });
    const kindsOn = async (day: string) =>
      (
        await lead.call('GET /history', { sprintId: sprint.id, day, kinds: 'task_done,task_reopened' })
      ).items.map(({ kind }) => kind);
    expect([await kindsOn('2027-03-03'), await kindsOn('2027-03-04')]).toEqual([
      ['task_done'],
      ['task_reopened'],
    ]);
  });

  it('refuses a request with nothing to look up, or an unknown kind', async () => {
    const { lead, task } = await startWithTask();
    expect((await lead.attempt('GET /history')).status).toBe(422);
    expect((await lead.attempt('GET /history', { refId: task.id, kinds: 'nonsense' })).status).toBe(422);
  });

  it('shows nothing of another team or an archived project', async () => {
    const { server, lead, sprint, task, archive } = await startWithTask();
    const { lead: stranger } = await formTeam(server, { domain: 'other.example' });
    const seesNothing = async (person: Person) => {
      expect((await person.call('GET /history', { refId: task.id })).items).toEqual([]);
      expect((await person.attempt('GET /history', { sprintId: sprint.id })).status).toBe(404);
    };
    await seesNothing(stranger);
    await archive();
    await seesNothing(lead);
  });
});

describe('the digest', () => {
  it('tells each person what the others did', async () => {
    const { lead, member, sprint, task, add } = await startWithTask();
    await add('Receipts', 'done');
    await member.call('PATCH /tasks/:id', { id: task.id, blockedReason: 'No deck plan' });
    await lead.call('POST /spend', { sprintId: sprint.id, amount: '20', note: 'Fonts' });
    expect(await news(lead)).toEqual(['task_blocked Seat map', 'task_done Receipts']);
    expect((await member.call('GET /digest')).items).toMatchObject([
      { kind: 'spend_added', after: '20.00 EUR' },
    ]);
  });

  it('dismisses what was shown, for that person alone, and keeps what came after', async () => {
    const { server, lead, add } = await startWithTask();
    const other = await joinTeam(server, lead, 'noor@example.com');
    await add('Shown', 'done');
    const { throughSeq } = await lead.call('GET /digest');
    await add('Later', 'done');
    const before = await lead.call('GET /digest');
    const mark = await lead.call('POST /digest/dismiss', { throughSeq });
    expect(await news(lead)).toEqual(['task_done Later']);
    expect(await news(other)).toHaveLength(2);
    const unsent = historyProjections['GET /digest'].apply!(
      before,
      [created('digestMarks', mark)],
      {},
      {} as Viewer,
    );
    expect(unsent).toEqual(await lead.call('GET /digest'));
  });

  it('is not revived by an older dismissal, nor silenced by one from the future', async () => {
    const { lead, add } = await startWithTask();
    await add('Old', 'done');
    await lead.call('POST /digest/dismiss', { throughSeq: Number.MAX_SAFE_INTEGER });
    await lead.call('POST /digest/dismiss', { throughSeq: 0 });
    await add('New', 'done');
    expect(await news(lead)).toEqual(['task_done New']);
  });

  it('still tells of an offline edit that is dated before the dismissal', async () => {
    const { server, lead, member, task } = await startWithTask();
    server.clock.advance(2 * DAY_MS);
    await lead.call('POST /digest/dismiss', await lead.call('GET /digest'));
    await member.call('PATCH /tasks/:id', { id: task.id, status: 'done' }, { 'edit-age-ms': String(DAY_MS) });
    expect(await news(lead)).toEqual(['task_done Seat map']);
  });

  it('leaves out what came before someone joined, and archived projects', async () => {
    const { server, lead, add, archive } = await startWithTask();
    await add('Early', 'done');
    expect(await news(await joinTeam(server, lead, 'noor@example.com'))).toEqual([]);
    await archive();
    expect(await news(lead)).toEqual([]);
  });

  it('still tells what someone did before they left', async () => {
    const { lead, member, add } = await startWithTask();
    await add('Handover', 'done');
    await lead.call('DELETE /members/:userId', { userId: member.id });
    expect(await news(lead)).toEqual(['task_done Handover']);
  });

  it('keeps to the newest entries, and says that there were more', async () => {
    const { lead, add } = await startWithTask();
    for (let count = 0; count <= DIGEST_ENTRIES; count += 1) await add(`Task ${count}`, 'done');
    const { items, hasMore } = await lead.call('GET /digest');
    expect([items.length, items[0]?.title, hasMore]).toEqual([
      DIGEST_ENTRIES,
      `Task ${DIGEST_ENTRIES}`,
      true,
    ]);
  });
});
