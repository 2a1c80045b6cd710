import { DAY_MS } from '@cockpit/core/rules/dates';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';

describe('tasks', () => {
  it('are numbered through the project, and a deleted number is never used again', async () => {
    const { lead, member, sprint } = await startSprintingTeam();
    const add = () =>
      member.call('POST /tasks', { sprintId: sprint.id, title: 'Task', points: 5, status: 'done' });
    const first = await add();
    expect((await member.attempt('DELETE /tasks/:id', { id: first.id })).status).toBe(403);
    await lead.call('DELETE /tasks/:id', { id: first.id });
    expect((await member.attempt('PATCH /tasks/:id', { id: first.id, points: 1 })).status).toBe(404);
    expect((await member.call('GET /sprints/:id', { id: sprint.id })).burndown.remaining).toBe(20);
    expect([first.number, (await add()).number]).toEqual([1, 2]);
  });

  it('are blocked with a reason, until they are done', async () => {
    const { member, sprint } = await startSprintingTeam();
    const { id } = await member.call('POST /tasks', { sprintId: sprint.id, title: 'Task', points: 5 });
    const block = (blockedReason: string) => member.attempt('PATCH /tasks/:id', { id, blockedReason });
    expect(await block('  ')).toMatchObject({ status: 422, body: { field: 'blockedReason' } });
    expect((await block('No API key')).body.blockedReason).toBe('No API key');
    expect((await member.call('PATCH /tasks/:id', { id, status: 'done' })).blockedReason).toBeNull();
    expect((await block('Again')).status).toBe(409);
  });
});

describe('the team view', () => {
  it('shows points per person, what is under way or blocked, and the last week’s finishes', async () => {
    const { server, lead, member, sprint } = await startSprintingTeam();
    const add = (
      title: string,
      points: number,
      status: 'todo' | 'doing' | 'done',
      assigneeId: string | null = member.id,
    ) => lead.call('POST /tasks', { sprintId: sprint.id, title, points, status, assigneeId });
    await add('Long ago', 1, 'done');
    server.clock.advance(8 * DAY_MS);
    await add('Lately', 2, 'done');
    await add('Under way', 3, 'doing');
    await add('Waiting', 5, 'todo');
    await lead.call('PATCH /tasks/:id', {
      id: (await add('Stuck', 8, 'todo', null)).id,
      blockedReason: 'Legal',
    });

    const { loads, current, finished } = await member.call('GET /team-work');
    expect(loads).toContainEqual({ assigneeId: member.id, taskCount: 4, points: 11, donePoints: 3 });
    expect(loads).toContainEqual({ assigneeId: null, taskCount: 1, points: 8, donePoints: 0 });
    expect(current.map(({ title }) => title)).toEqual(['Under way', 'Stuck']);
    expect(finished.map(({ title }) => title)).toEqual(['Lately']);
  });
});
