import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import type { Person } from '../support/server';

const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';
const MONDAY = '2027-03-08';

async function plan(person: Person, date: string, texts: string[]) {
  const items = [];
  for (const text of texts) items.push(await person.call('POST /focus', { date, refType: 'free', text }));
  return items;
}

async function listOn(person: Person, date: string) {
  const { focus, waiting } = await person.call('GET /today', { date });
  return { focus: focus.map(({ text }) => text), waiting: waiting.map(({ text }) => text) };
}

const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Item ${index + 1}`);

async function withTaskInFocus() {
  const team = await startSprintingTeam();
  const task = await team.member.call('POST /tasks', {
    sprintId: team.sprint.id,
    title: 'Wallet',
    points: 5,
  });
  const draft = { date: THURSDAY, refType: 'task', refId: task.id, text: task.title } as const;
  const item = await team.member.call('POST /focus', draft);
  const readTask = () => team.member.call('GET /tasks/:id', { id: task.id });
  return { ...team, task, draft, item, readTask };
}

describe('adding', () => {
  it('refuses a 13th item, counting done ones, even when several race for the last place', async () => {
    const { member } = await startSprintingTeam();
    const [first] = await plan(member, THURSDAY, numbered(11));
    await member.call('PATCH /focus/:id', { id: first!.id, done: true });
    const answers = await Promise.all(
      ['A', 'B', 'C'].map((text) => member.attempt('POST /focus', { date: THURSDAY, refType: 'free', text })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(answers.find(({ status }) => status === 409)!.body).toMatchObject({
      code: 'focus_full',
      field: 'text',
    });
  });

  it.each([
    [{ text: '   ' }, 422, 'text'],
    [{ text: 'x'.repeat(201) }, 422, 'text'],
    [{ date: '2027-02-30' }, 422, 'date'],
    [{ refType: 'task' }, 422, 'refId'],
    [{ refType: 'bug', refId: randomUUID() }, 404, 'refId'],
  ])('names the field that is wrong (%#)', async (fields, status, field) => {
    const { member } = await startSprintingTeam();
    const answer = await member.attempt('POST /focus', {
      date: THURSDAY,
      refType: 'free',
      text: 'A',
      ...fields,
    });
    expect([answer.status, answer.body.field]).toEqual([status, field]);
  });

  it('keeps one open item for a task, for each user and across days', async () => {
    const { lead, member, draft, item } = await withTaskInFocus();
    expect((await member.attempt('POST /focus', { ...draft, date: FRIDAY })).body.code).toBe(
      'already_in_focus',
    );
    await lead.call('POST /focus', draft);
    await member.call('PATCH /focus/:id', { id: item.id, done: true, itemOnly: true });
    await member.call('POST /focus', { ...draft, date: FRIDAY });
    expect((await member.attempt('PATCH /focus/:id', { id: item.id, done: false })).status).toBe(409);
  });

  it('keeps a list from teammates, Leads too', async () => {
    const { lead, member, item } = await withTaskInFocus();
    expect((await listOn(lead, THURSDAY)).focus).toEqual([]);
    expect((await lead.attempt('PATCH /focus/:id', { id: item.id, done: true })).status).toBe(404);
    expect((await lead.attempt('DELETE /focus/:id', { id: item.id })).status).toBe(404);
    await lead.call('POST /focus/restore', {
      date: THURSDAY,
      items: [],
      backToWaiting: [{ ...item, date: '2027-03-01' }],
    });
    expect((await listOn(member, THURSDAY)).focus).toEqual(['Wallet']);
  });
});

describe('ticking a task’s item', () => {
  it('completes the task, moves the burndown and ticks a teammate’s item', async () => {
    const { lead, member, draft, item } = await withTaskInFocus();
    await lead.call('POST /focus', draft);
    await member.call('PATCH /focus/:id', { id: item.id, done: true });
    const today = await lead.call('GET /today', { date: THURSDAY });
    expect([today.sprints[0]!.burndown.remaining, today.focus[0]!.done]).toEqual([15, true]);
  });

  it('leaves the task alone for “Done for today”', async () => {
    const { member, item, readTask } = await withTaskInFocus();
    expect((await member.call('PATCH /focus/:id', { id: item.id, done: true, itemOnly: true })).done).toBe(
      true,
    );
    expect((await readTask()).status).toBe('todo');
  });

  it('is undone to the task as it was', async () => {
    const { member, item, readTask } = await withTaskInFocus();
    const reopenAs = { status: 'todo', blockedReason: 'Waiting for keys' } as const;
    await member.call('PATCH /focus/:id', { id: item.id, done: true });
    await member.call('PATCH /focus/:id', { id: item.id, done: false, reopenAs });
    expect(await readTask()).toMatchObject({ ...reopenAs, doneAt: null });
  });
});

describe('rollover', () => {
  it('brings Friday’s two open items to Monday, in order and once', async () => {
    const { member } = await startSprintingTeam();
    const [a, b, c] = await plan(member, FRIDAY, ['A', 'B', 'C']);
    await member.call('PATCH /focus/:id', { id: b!.id, done: true });
    await Promise.all([1, 2].map(() => member.call('POST /focus/rollover', { date: MONDAY })));
    expect((await member.call('GET /today', { date: MONDAY })).focus.map(({ id }) => id)).toEqual([
      a!.id,
      c!.id,
    ]);
  });

  it('never moves an item back for a device whose date is earlier', async () => {
    const { member } = await startSprintingTeam();
    await plan(member, FRIDAY, ['A']);
    await member.call('POST /focus/rollover', { date: THURSDAY });
    expect((await listOn(member, FRIDAY)).focus).toEqual(['A']);
  });

  it('keeps what doesn’t fit waiting, lets it in when there is room, and lets Undo send it back', async () => {
    const { member } = await startSprintingTeam();
    const [, b] = await plan(member, FRIDAY, ['C', 'D']).then(() => plan(member, THURSDAY, ['A', 'B']));
    const [first, second] = await plan(member, MONDAY, numbered(11));
    await member.call('POST /focus/rollover', { date: MONDAY });
    const full = await listOn(member, MONDAY);
    expect(full).toEqual({ focus: [...numbered(11), 'A'], waiting: ['B', 'C', 'D'] });

    await member.call('DELETE /focus/:id', { id: first!.id });
    expect((await listOn(member, MONDAY)).waiting).toEqual(['C', 'D']);
    await member.call('POST /focus/restore', { date: MONDAY, items: [first!], backToWaiting: [b!] });
    expect(await listOn(member, MONDAY)).toEqual(full);

    await member.call('PATCH /focus/:id', { id: second!.id, done: true });
    await member.call('POST /focus/clear-done', { date: MONDAY });
    expect((await listOn(member, MONDAY)).waiting).toEqual(['C', 'D']);
  });
});

describe('arranging', () => {
  it('keeps an order through a later tick, and an item that another device added', async () => {
    const { member } = await startSprintingTeam();
    const [a, b, c] = await plan(member, THURSDAY, ['A', 'B', 'C', 'D']);
    await member.call('POST /focus/reorder', { date: THURSDAY, ids: [c!.id, a!.id, randomUUID(), b!.id] });
    await member.call('PATCH /focus/:id', { id: a!.id, done: true });
    expect((await listOn(member, THURSDAY)).focus).toEqual(['C', 'A', 'B', 'D']);
  });

  it('clears only the named items that are still done', async () => {
    const { member } = await startSprintingTeam();
    const [a, b, c] = await plan(member, THURSDAY, ['A', 'B', 'C']);
    for (const { id } of [a!, b!]) await member.call('PATCH /focus/:id', { id, done: true });
    await member.call('POST /focus/clear-done', { date: THURSDAY, ids: [a!.id, c!.id] });
    expect((await listOn(member, THURSDAY)).focus).toEqual(['B', 'C']);
  });
});
