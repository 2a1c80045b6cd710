import { expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { formTeam } from '../support/teams';

it('lists open bugs worst first, and no other team’s', async () => {
  const { server, member, project } = await startSprintingTeam();
  const log = (title: string, severity: 'low' | 'critical') =>
    member.call('POST /bugs', { projectId: project.id, title, severity, steps: '' });
  await log('Typo', 'low');
  await log('Crash', 'critical');
  await member.call('PATCH /bugs/:id', { id: (await log('Gone', 'critical')).id, status: 'fixed' });

  expect(await member.call('POST /assistant/query', { text: 'Any OPEN BUGS?' })).toMatchObject({
    intent: 'open_bugs',
    text: '2 open bugs, worst first.',
    items: [
      { title: 'Crash', severity: 'critical' },
      { title: 'Typo', severity: 'low' },
    ],
  });
  const { lead: stranger } = await formTeam(server, { domain: 'other.example' });
  expect((await stranger.call('POST /assistant/query', { text: 'open bugs' })).items).toEqual([]);
});

it('tells what changed from a day of the team’s own zone', async () => {
  const { server, lead, member, project, sprint } = await startSprintingTeam({
    now: '2027-03-01T17:00:00Z',
    timeZone: 'America/Los_Angeles',
  });
  const finish = (title: string) =>
    member.call('POST /tasks', { sprintId: sprint.id, title, points: 3, status: 'done' });
  const logBug = (title: string) =>
    member.call('POST /bugs', { projectId: project.id, title, severity: 'high', steps: '' });
  server.clock.set('2027-03-03T02:00:00Z');
  await Promise.all([finish('Tuesday evening'), logBug('Tuesday’s bug')]);
  server.clock.set('2027-03-04T02:00:00Z');
  const [task, bug] = [await finish('Wednesday evening'), await logBug('Wednesday’s bug')];

  const answer = await lead.call('POST /assistant/query', { text: 'what changed since 3 March' });
  expect(answer.text).toBe('2 changes since 3 March 2027.');
  expect(answer.items).toMatchObject([
    { type: 'bug', id: bug.id },
    { type: 'task', id: task.id, detail: 'Finished by Milo · 3 March 2027' },
  ]);
  expect((await lead.call('POST /assistant/query', { text: 'what changed since 3/4' })).text).toMatch(
    /which past day/,
  );
});

it('gives the sprint’s status, its budget and the caller’s reviews', async () => {
  const { lead, member, project, sprint } = await startSprintingTeam();
  await member.call('POST /tasks', { sprintId: sprint.id, title: 'Done', points: 3, status: 'done' });
  await lead.call('POST /spend', { sprintId: sprint.id, amount: '810', note: 'Devices', date: '2027-03-02' });
  const { id } = await member.call('POST /change-requests', {
    projectId: project.id,
    title: 'More',
    description: '',
    pointsDelta: 3,
  });
  await member.call('POST /change-requests/:id/propose', { id });
  const ask = async (text: string, person = lead) =>
    (await person.call('POST /assistant/query', { text })).items;

  expect(await ask('sprint status')).toMatchObject([
    { detail: '3 points behind · 15% done · 17 of 20 points left · 7 working days left' },
  ]);
  expect(await ask('budget')).toMatchObject([{ detail: '810.00 of 1000.00 EUR spent (81%) · 190.00 left' }]);
  expect(await ask('my reviews')).toMatchObject([{ type: 'change_request', id }]);
  expect(await ask('my reviews', member)).toEqual([]);
});

it('answers anything else with the five questions', async () => {
  const { member } = await startSprintingTeam();
  const { intent, text } = await member.call('POST /assistant/query', { text: 'write me a poem' });
  expect(intent).toBeNull();
  for (const phrase of ['what changed since', 'open bugs', 'my reviews', 'sprint status', 'budget'])
    expect(text).toContain(phrase);
});
