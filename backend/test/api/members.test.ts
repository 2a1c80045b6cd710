import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startSprintingTeam } from '../support/api';
import { PASSWORD } from '../support/server';
import { refusal } from '../support/signIn';
import { joinTeam } from '../support/teams';

describe('invite codes', () => {
  it('go to Leads alone, and are taken in any case with stray spaces', async () => {
    const { server, member, team } = await startSprintingTeam();
    expect(team.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    expect((await member.call('GET /me')).team!.inviteCode).toBeNull();
    const nora = await server.signIn('nora@example.com');
    const inviteCode = team.inviteCode!.toLowerCase().replace(/^.../, ' $& ');
    expect(await nora.call('POST /teams/join', { inviteCode })).toMatchObject({
      id: team.id,
      inviteCode: null,
    });
    expect(refusal(await nora.attempt('POST /teams', { name: 'Second' }))).toEqual([409, 'already_in_team']);
  });

  it('stop working once replaced', async () => {
    const { server, lead, member, team } = await startSprintingTeam();
    expect((await member.attempt('POST /team/invite-code')).status).toBe(403);
    const { inviteCode } = await lead.call('POST /team/invite-code');
    const nora = await server.signIn('nora@example.com');
    expect((await nora.attempt('POST /teams/join', { inviteCode: team.inviteCode })).status).toBe(404);
    expect((await nora.attempt('POST /teams/join', { inviteCode })).status).toBe(200);
  });
});

describe('Leads', () => {
  it('can’t step down or leave until there is another', async () => {
    const { lead, member } = await startSprintingTeam();
    const stepDown = () => lead.attempt('PATCH /members/:userId', { userId: lead.id, role: 'member' });
    expect(refusal(await stepDown())).toEqual([409, 'last_lead']);
    expect(refusal(await lead.attempt('DELETE /members/:userId', { userId: lead.id }))).toEqual([
      409,
      'last_lead',
    ]);
    await lead.call('PATCH /members/:userId', { userId: member.id, role: 'lead' });
    expect((await stepDown()).body.role).toBe('member');
    expect((await lead.attempt('DELETE /members/:userId', { userId: member.id })).status).toBe(403);
  });

  it('who demote each other at once leave one', async () => {
    const { lead, member } = await startSprintingTeam();
    await lead.call('PATCH /members/:userId', { userId: member.id, role: 'lead' });
    await Promise.all([
      lead.attempt('PATCH /members/:userId', { userId: member.id, role: 'member' }),
      member.attempt('PATCH /members/:userId', { userId: lead.id, role: 'member' }),
    ]);
    expect((await lead.call('GET /members')).items.map(({ role }) => role).sort()).toEqual([
      'lead',
      'member',
    ]);
  });

  it('can leave a team that has nobody else', async () => {
    const { lead, member } = await startSprintingTeam();
    for (const person of [member, lead]) await person.call('DELETE /members/:userId', { userId: person.id });
    expect(await lead.call('GET /me')).toMatchObject({ team: null, role: null });
  });
});

describe('removal', () => {
  it('takes effect at once, on open sockets too, and replaces the invite code', async () => {
    const { server, lead, member, team } = await startSprintingTeam();
    const dropped = nextEvent(await connectSocket(server, member), 'disconnect');
    await lead.call('DELETE /members/:userId', { userId: member.id });
    await dropped;
    expect(refusal(await member.attempt('GET /projects'))).toEqual([403, 'no_team']);
    expect((await member.attempt('POST /teams/join', { inviteCode: team.inviteCode })).status).toBe(404);
    expect((await lead.attempt('PATCH /members/:userId', { userId: member.id, role: 'lead' })).status).toBe(
      404,
    );
    expect((await lead.call('GET /members')).items).toHaveLength(1);
    expect((await lead.call('GET /members', { former: true })).items[1]!.displayName).toBe('Milo');
  });

  it('unassigns open work and returns builds, and keeps what was finished', async () => {
    const { lead, member, sprint, project } = await startSprintingTeam();
    const [projectId, assigneeId] = [project.id, member.id];
    for (const status of ['doing', 'done'] as const) {
      await lead.call('POST /tasks', { sprintId: sprint.id, title: status, points: 1, assigneeId, status });
    }
    await lead.call('POST /bugs', { projectId, title: 'Crash', severity: 'low', steps: '', assigneeId });
    const build = {
      projectId,
      platform: 'ios',
      version: '1.0',
      buildNumber: 1,
      signed: true,
      artifactNote: '',
    } as const;
    const { id } = await lead.call('POST /builds', build);
    await lead.call('POST /builds/:id/reviewer', { id, reviewerId: member.id });

    await lead.call('DELETE /members/:userId', { userId: member.id });
    const { tasks } = await lead.call('GET /sprints/:id', { id: sprint.id });
    expect(tasks).toMatchObject([{ assigneeId: null }, { assigneeId }]);
    expect((await lead.call('GET /bugs', { projectId })).items).toMatchObject([{ assigneeId: null }]);
    expect((await lead.call('GET /builds', { projectId })).items).toMatchObject([
      { status: 'uploaded', reviewerId: null },
    ]);
  });

  it('unassigns their finished work when it is reopened', async () => {
    const { lead, member, sprint, project } = await startSprintingTeam();
    const theirs = { title: 'Seat map', assigneeId: member.id };
    const task = await lead.call('POST /tasks', {
      ...theirs,
      sprintId: sprint.id,
      points: 1,
      status: 'done',
    });
    const bug = await lead.call('POST /bugs', {
      ...theirs,
      projectId: project.id,
      severity: 'low',
      status: 'fixed',
    });
    await lead.call('DELETE /members/:userId', { userId: member.id });

    expect((await lead.call('PATCH /bugs/:id', { id: bug.id, status: 'closed' })).assigneeId).toBe(member.id);
    expect((await lead.call('PATCH /bugs/:id', { id: bug.id, status: 'open' })).assigneeId).toBeNull();
    expect((await lead.call('PATCH /tasks/:id', { id: task.id, status: 'doing' })).assigneeId).toBeNull();
  });

  it('leaves no trace of a deleted account’s name in Activity', async () => {
    const { lead, member, project } = await startSprintingTeam();
    await member.call('POST /bugs', { projectId: project.id, title: 'Crash', severity: 'critical' });
    await member.call('POST /auth/delete-account', { currentPassword: PASSWORD });
    expect((await lead.call('GET /activity')).items).toMatchObject([{ summary: 'New critical bug: Crash' }]);
  });

  it('works when their open task is in an archived project', async () => {
    const { lead, member, sprint, project } = await startSprintingTeam();
    await lead.call('POST /tasks', {
      sprintId: sprint.id,
      title: 'Shelved',
      points: 1,
      assigneeId: member.id,
    });
    await lead.call('DELETE /projects/:id', { id: project.id });
    expect((await lead.attempt('DELETE /members/:userId', { userId: member.id })).status).toBe(204);
  });

  it('lets a former Lead back in only as a Member', async () => {
    const { server, lead, member } = await startSprintingTeam();
    await lead.call('PATCH /members/:userId', { userId: member.id, role: 'lead' });
    await lead.call('DELETE /members/:userId', { userId: member.id });
    expect((await (await joinTeam(server, lead, member.email)).call('GET /me')).role).toBe('member');
  });
});

describe('settings', () => {
  it('change the team’s zone and working days, but not a started sprint’s', async () => {
    const { lead, member, sprint } = await startSprintingTeam();
    const changes = { timeZone: 'Asia/Jerusalem', workingDays: [7, 1, 2, 3, 4, 4] };
    expect((await member.attempt('PATCH /team', changes)).status).toBe(403);
    expect((await lead.attempt('PATCH /team', { timeZone: 'Mars/Olympus' })).body.field).toBe('timeZone');
    expect((await lead.attempt('PATCH /team', { workingDays: [] })).body.field).toBe('workingDays');
    expect(await lead.call('PATCH /team', changes)).toMatchObject({
      name: 'Harbour',
      workingDays: [1, 2, 3, 4, 7],
    });
    expect((await lead.call('GET /sprints/:id', { id: sprint.id })).sprint.timeZone).toBe('UTC');
  });

  it('show a new name to the team', async () => {
    const { lead, member } = await startSprintingTeam();
    await member.call('PATCH /me', { displayName: '  Milo Reyes ' });
    expect((await lead.call('GET /members')).items[1]!.displayName).toBe('Milo Reyes');
  });
});
