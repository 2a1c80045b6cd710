import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { USUAL_SPRINT } from '../support/teams';

async function startImporting() {
  const team = await startSprintingTeam();
  const { member, sprint } = team;
  const preview = (text: string, sprintId = sprint.id) =>
    member.call('POST /imports/preview', { sprintId, text });
  return {
    ...team,
    preview,
    bringIn: async (text: string) =>
      member.call('POST /imports', { sprintId: sprint.id, rows: (await preview(text)).rows }),
    tasks: async () => (await member.call('GET /sprints/:id', { id: sprint.id })).tasks,
  };
}

const KEYED = 'Issue key,Summary\nOPS-1,Resize avatars\nOPS-2,Cache fares\nOPS-3,Cache fares';
const PASTED = 'Resize avatars\nCache fares\nCache fares';

describe('importing', () => {
  it('adds what the preview showed, and the preview adds nothing', async () => {
    const { member, preview, bringIn, tasks } = await startImporting();
    const text = 'Title,Points,Status,Assignee\nResize avatars,3,In Progress,milo@example.com\nOld,1,Done,';
    expect((await preview(text)).notes).toMatchObject([{ row: 3, outcome: 'skipped' }]);
    expect(await tasks()).toEqual([]);
    await bringIn(text);
    expect(await tasks()).toMatchObject([
      { number: 1, title: 'Resize avatars', points: 3, status: 'doing', assigneeId: member.id },
    ]);
  });

  it('takes a changed mapping, and asks for one when no header is known', async () => {
    const { member, sprint, preview } = await startImporting();
    const text = 'Tehtävä;Pisteet\nKuvat;3';
    expect(await preview(text)).toMatchObject({
      columns: [{ name: 'Tehtävä', example: 'Kuvat' }, { name: 'Pisteet' }],
      rows: [],
    });
    const mapped = await member.call('POST /imports/preview', {
      sprintId: sprint.id,
      text,
      mapping: { title: [0], points: [1] },
    });
    expect(mapped.rows).toEqual([['Kuvat', 3, 'todo', null, '']]);
  });

  it.each([KEYED, PASTED])(
    'Imported twice: adds nothing, also once the tasks are renamed, finished or carried',
    async (text) => {
      const { lead, member, project, sprint, preview, tasks } = await startImporting();
      const { rows } = await preview(text);
      const send = (sprintId: string) => member.call('POST /imports', { sprintId, rows });
      expect(await send(sprint.id)).toEqual({ added: 3, alreadyThere: 0 });
      expect(await send(sprint.id)).toEqual({ added: 0, alreadyThere: 3 });

      await member.call('PATCH /tasks/:id', { id: (await tasks())[0]!.id, title: 'Renamed', status: 'done' });
      const next = await lead.call('POST /sprints', {
        ...USUAL_SPRINT,
        projectId: project.id,
        name: 'Sprint 2',
      });
      await lead.call('POST /sprints/:id/close', { id: sprint.id, carryToSprintId: next.id });
      expect((await send(next.id)).added).toBe(0);
      const again = await preview(text, next.id);
      expect(again.rows).toEqual([]);
      expect(again.notes.map(({ reason }) => reason)).toEqual(
        [1, 2, 3].map((number) => `It is already here as APP-${number}`),
      );
    },
  );

  it('brings a deleted task back, and keeps two sheets with the same row numbers apart', async () => {
    const { lead, bringIn, tasks } = await startImporting();
    await bringIn('ID,Task\n1,Resize avatars');
    await bringIn('ID,Task\n1,Cache fares');
    await lead.call('DELETE /tasks/:id', { id: (await tasks())[0]!.id });
    await bringIn('ID,Task\n1,Resize avatars');
    expect((await tasks()).map(({ title }) => title)).toEqual(['Cache fares', 'Resize avatars']);
  });

  it('adds all rows or none', async () => {
    const { member, sprint, tasks } = await startImporting();
    const good = ['Good', 1, 'todo', null, ''];
    const send = async (bad: unknown[]) =>
      (await member.attempt('POST /imports', { sprintId: sprint.id, rows: [good, bad] })).status;
    expect(await send(['Too big', 41, 'todo', null, ''])).toBe(422);
    expect(await send(['Finished', 1, 'done', null, ''])).toBe(422);
    expect(await send(['Stranger’s', 1, 'todo', randomUUID(), ''])).toBe(404);
    expect(await tasks()).toEqual([]);
  });

  it('takes 5,000 rows in a body that fits a phone’s queue, and says so at 5,001', async () => {
    const { member, sprint, preview } = await startImporting();
    const sheet = (count: number) =>
      [
        'Title\tURL\tAssignees',
        ...Array.from(
          { length: count },
          (_, n) => `${'Word '.repeat(20)}${n}\thttps://github.com/harbour/ferry/issues/${n}\tmilo`,
        ),
      ].join('\n');
    const { rows } = await preview(sheet(5000));
    expect(JSON.stringify(rows).length).toBeLessThan(1_100_000);
    expect((await member.call('POST /imports', { sprintId: sprint.id, rows })).added).toBe(5000);
    const { status, body } = await member.attempt('POST /imports/preview', {
      sprintId: sprint.id,
      text: sheet(5001),
    });
    expect([status, body.field, body.message]).toEqual([422, 'text', expect.stringContaining('5,000 rows')]);
  });
});

describe('exporting', () => {
  it('keeps formulas as text, and reads back as the same tasks', async () => {
    const { lead, member, sprint, preview } = await startImporting();
    const titles = ['=SUM(A1:A9)', 'Ship, then "tag";=1+1', '-2 days', 'Größe 日本'];
    for (const title of titles)
      await member.call('POST /tasks', { sprintId: sprint.id, title, points: 2, assigneeId: member.id });
    const { fileName, csv } = await member.call('GET /sprints/:id/export', { id: sprint.id, list: 'tasks' });
    expect(fileName).toBe('APP-Sprint-1-tasks.csv');
    expect(csv).toMatch(/^\uFEFF"Key","Title".*\r\n"APP-1","'=SUM\(A1:A9\)",2,"To do"/);
    expect(csv).toContain('"Ship, then ""tag"";=1+1"');
    expect((await preview(csv)).rows).toEqual([]);

    const other = await lead.call('POST /projects', { name: 'Booking API', key: 'API' });
    const empty = await lead.call('POST /sprints', { ...USUAL_SPRINT, projectId: other.id });
    expect((await preview(csv, empty.id)).rows.map((row) => row.slice(0, 4))).toEqual(
      titles.map((title) => [title, 2, 'todo', member.id]),
    );
  });

  it('names people, even those who have left', async () => {
    const { lead, member, sprint } = await startImporting();
    const task = { sprintId: sprint.id, points: 2 };
    await member.call('POST /tasks', { ...task, title: 'Handover', status: 'done', assigneeId: member.id });
    await member.call('POST /tasks', { ...task, title: 'Unassigned' });
    await lead.call('POST /spend', { sprintId: sprint.id, amount: '5', note: 'Cake' });
    await lead.call('DELETE /members/:userId', { userId: member.id });
    const exported = async (list: 'tasks' | 'spend') =>
      (await lead.call('GET /sprints/:id/export', { id: sprint.id, list })).csv;
    expect(await exported('tasks')).toMatch(/"Handover",2,"Done","Milo",.*\r\n.*"Unassigned",2,"To do",,/);
    expect(await exported('spend')).toContain('"Cake","Lena"');
  });

  it('writes spend by date, with exact amounts', async () => {
    const { lead, sprint } = await startImporting();
    await lead.call('POST /spend', {
      sprintId: sprint.id,
      amount: '12.4',
      note: '@taxi',
      date: '2027-03-03',
    });
    await lead.call('POST /spend', {
      sprintId: sprint.id,
      amount: '790',
      note: 'Devices',
      date: '2027-03-01',
    });
    const { csv } = await lead.call('GET /sprints/:id/export', { id: sprint.id, list: 'spend' });
    expect(csv).toMatch(
      /\r\n"2027-03-01","790.00","EUR","Devices",.*\r\n"2027-03-03","12.40","EUR","'@taxi",/,
    );
  });
});
