import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import { teamStore } from '@cockpit/core/store/stores';
import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startServer, startSprintingTeam } from '../support/api';
import { draftRequest, proposeRequest } from '../support/reviews';
import { formTeam, joinTeam } from '../support/teams';

const DECIDE = 'POST /change-requests/:id/decision';
const COMMENT = 'POST /change-requests/:changeRequestId/comments';
const COMMENTS = 'GET /change-requests/:changeRequestId/comments';

describe('a draft', () => {
  it('is its proposer’s alone on every route, even against a Lead', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id } = await draftRequest(member, project.id, { reviewerId: lead.id });
    const note = await member.call(COMMENT, { changeRequestId: id, body: 'Note to self' });
    const answers = await Promise.all([
      lead.attempt('GET /change-requests/:id', { id }),
      lead.attempt('PATCH /change-requests/:id', { id, releaseId: null }),
      lead.attempt('POST /change-requests/:id/propose', { id }),
      lead.attempt(DECIDE, { id, decision: 'approved' }),
      lead.attempt('DELETE /change-requests/:id', { id }),
      lead.attempt(COMMENTS, { changeRequestId: id }),
      lead.attempt(COMMENT, { changeRequestId: id, body: 'Hello' }),
      lead.attempt('DELETE /change-request-comments/:id', { id: note.id }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(404));
    for (const state of [undefined, 'draft'] as const) {
      expect((await lead.call('GET /change-requests', { projectId: project.id, state })).items).toEqual([]);
      expect(
        (await member.call('GET /change-requests', { projectId: project.id, state })).items,
      ).toHaveLength(1);
    }
    expect((await lead.call('GET /today')).reviewQueue).toEqual([]);
    expect((await lead.call('GET /activity')).items).toEqual([]);
  });

  it('pages in one order with the proposed requests', async () => {
    const { lead, member, project } = await startSprintingTeam();
    for (const title of 'ABCDE') {
      await (title < 'C' || title === 'D' ? draftRequest : proposeRequest)(member, project.id, { title });
      await draftRequest(lead, project.id, { title: 'Hidden' });
    }
    const first = await member.call('GET /change-requests', { projectId: project.id, limit: 3 });
    const rest = await member.call('GET /change-requests', {
      projectId: project.id,
      limit: 3,
      cursor: first.nextCursor!,
    });
    expect([...first.items, ...rest.items].map(({ title }) => title).join('')).toBe('EDCBA');
    expect(rest.nextCursor).toBeNull();
  });
});

describe('approving', () => {
  it('stops at a sprint’s limit, and leaves the request to be decided', async () => {
    const { server, team, lead, member, project } = await startSprintingTeam();
    const first = await proposeRequest(member, project.id);
    const approved = await lead.call(DECIDE, { id: first.id, decision: 'approved' });
    await teamStore(server.ports.engine, team.id).changeRequests.insertAll(
      Array.from({ length: limits.sprintApprovals - 2 }, () => ({ ...approved, id: randomUUID() })),
    );
    const last = await proposeRequest(member, project.id);
    await lead.call(DECIDE, { id: last.id, decision: 'approved' });

    const { id } = await proposeRequest(member, project.id);
    const { status, body } = await lead.attempt(DECIDE, { id, decision: 'approved' });
    expect([status, body.code]).toEqual([409, 'too_many']);
    expect(await lead.call(DECIDE, { id, decision: 'rejected' })).toMatchObject({ state: 'rejected' });
  });

  it('locks the request, raises the total and tells the members', async () => {
    const { server, lead, member, project, sprint } = await startSprintingTeam();
    const { id } = await proposeRequest(member, project.id);
    const socket = await connectSocket(server, member);
    const heard = nextEvent(socket, 'activity:new');
    await lead.call(DECIDE, { id, decision: 'approved' });

    expect(await heard).toMatchObject({
      type: 'cr_decided',
      refId: id,
      summary: 'Change approved: Dark mode (+3 points)',
    });
    expect((await member.call('GET /sprints/:id', { id: sprint.id })).burndown.total).toBe(23);
    const answers = await Promise.all([
      member.attempt('PATCH /change-requests/:id', { id, pointsDelta: 8 }),
      member.attempt('POST /change-requests/:id/propose', { id }),
      member.attempt(COMMENT, { changeRequestId: id, body: 'Late' }),
      lead.attempt(DECIDE, { id, decision: 'rejected' }),
    ]);
    expect(answers.map(({ status, body }) => [status, body.code])).toEqual(
      Array(4).fill([409, 'request_locked']),
    );
  });

  it('Scope backdated: counts on the day of the approval, however long that waited offline', async () => {
    const { server, lead, member, project, sprint } = await startSprintingTeam({
      now: '2027-03-02T10:00:00.000Z',
    });
    const { id } = await proposeRequest(member, project.id);
    server.clock.advance(2 * DAY_MS);
    await lead.call(DECIDE, { id, decision: 'approved' }, { 'edit-age-ms': String(DAY_MS) });

    const { days } = (await lead.call('GET /sprints/:id', { id: sprint.id })).burndown;
    expect(days.slice(0, 4).map(({ remaining }) => remaining)).toEqual([20, 20, 20, 23]);
    expect(days[0]!.ideal).toBe(18);
    const history = await lead.call('GET /history', { refId: id });
    expect(history.items).toMatchObject([{ kind: 'scope_approved', day: '2027-03-04', points: 3 }]);
  });

  it('cuts the day in the sprint’s zone', async () => {
    const { lead, member, project } = await startSprintingTeam({
      timeZone: 'America/Los_Angeles',
      now: '2027-03-04T02:00:00.000Z',
    });
    const { id } = await proposeRequest(member, project.id);
    expect((await lead.call(DECIDE, { id, decision: 'approved' })).decidedOn).toBe('2027-03-03');
  });

  it('adds the task and the note in the same step, or nothing at all', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    const { id } = await proposeRequest(member, project.id, { pointsDelta: 50 });
    const refused = await lead.attempt(DECIDE, { id, decision: 'approved', note: 'Yes', task: {} });
    expect([refused.status, refused.body.field]).toEqual([422, 'task.points']);
    expect((await lead.call('GET /activity')).items).toHaveLength(1);

    const { taskId } = await lead.call(DECIDE, {
      id,
      decision: 'approved',
      note: 'Yes',
      task: { points: 8, assigneeId: member.id },
    });
    const { tasks, burndown } = await lead.call('GET /sprints/:id', { id: sprint.id });
    expect(tasks).toMatchObject([{ id: taskId, title: 'Dark mode', points: 8, assigneeId: member.id }]);
    expect(burndown.total).toBe(70);
    expect((await member.call(COMMENTS, { changeRequestId: id })).items).toMatchObject([
      { body: 'Yes', authorId: lead.id },
    ]);
  });

  it('counts nowhere while no sprint is active', async () => {
    const { lead, member, project } = await formTeam(await startServer());
    const { id } = await proposeRequest(member, project.id);
    expect((await lead.attempt(DECIDE, { id, decision: 'approved', task: {} })).body.code).toBe(
      'no_active_sprint',
    );
    expect(await lead.call(DECIDE, { id, decision: 'approved' })).toMatchObject({
      state: 'approved',
      sprintId: null,
    });
  });
});

describe('who decides', () => {
  it('is never a Member, and a Lead for their own request only while they are the only Lead', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id } = await proposeRequest(lead, project.id, { reviewerId: member.id });
    expect((await member.attempt(DECIDE, { id, decision: 'approved' })).status).toBe(403);

    await lead.call('PATCH /members/:userId', { userId: member.id, role: 'lead' });
    const own = await lead.attempt(DECIDE, { id, decision: 'approved' });
    expect([own.status, own.body.code]).toEqual([403, 'own_request']);
    expect((await lead.call('GET /today')).reviewQueue).toEqual([]);

    await lead.call('PATCH /members/:userId', { userId: member.id, role: 'member' });
    expect((await lead.call(DECIDE, { id, decision: 'approved' })).decidedBy).toBe(lead.id);
  });

  it('is the first of two Leads who answer at once', async () => {
    const { server, lead, member, project } = await startSprintingTeam();
    const other = await joinTeam(server, lead, 'noor@example.com');
    await lead.call('PATCH /members/:userId', { userId: other.id, role: 'lead' });
    const { id } = await proposeRequest(member, project.id);
    const answers = await Promise.all([
      lead.attempt(DECIDE, { id, decision: 'approved' }),
      other.attempt(DECIDE, { id, decision: 'rejected' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('must have read the latest text, which only the proposer edits', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    const { id, revision } = await proposeRequest(member, project.id);
    expect((await lead.attempt('PATCH /change-requests/:id', { id, pointsDelta: 1 })).status).toBe(403);
    expect(
      (await member.call('PATCH /change-requests/:id', { id, pointsDelta: 3, reviewerId: lead.id })).revision,
    ).toBe(revision);
    const edited = await member.call('PATCH /change-requests/:id', { id, pointsDelta: 13 });

    const stale = await lead.attempt(DECIDE, { id, decision: 'approved', revision });
    expect([stale.status, stale.body.code]).toEqual([409, 'request_changed']);
    await lead.call(DECIDE, { id, decision: 'rejected', revision: edited.revision });
    expect((await lead.call('GET /sprints/:id', { id: sprint.id })).burndown.total).toBe(20);
  });
});

describe('the discussion', () => {
  it('stops at 2,000 characters, and lets authors and Leads delete', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id: changeRequestId } = await proposeRequest(member, project.id);
    const long = await member.attempt(COMMENT, { changeRequestId, body: 'x'.repeat(2001) });
    expect([long.status, long.body.field]).toEqual([422, 'body']);

    const leads = await lead.call(COMMENT, { changeRequestId, body: 'x'.repeat(2000) });
    const first = await member.call(COMMENT, { changeRequestId, body: 'One' });
    const second = await member.call(COMMENT, { changeRequestId, body: 'Two' });
    expect((await member.attempt('DELETE /change-request-comments/:id', { id: leads.id })).status).toBe(403);
    await member.call('DELETE /change-request-comments/:id', { id: first.id });
    await lead.call('DELETE /change-request-comments/:id', { id: second.id });
    expect((await member.call(COMMENTS, { changeRequestId })).items).toEqual([leads]);
  });
});

describe('deleting an approved request', () => {
  it('is for Leads, takes its points and updates away, and keeps its task', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    const { id } = await proposeRequest(member, project.id);
    await lead.call(DECIDE, { id, decision: 'approved', task: {} });
    expect((await member.attempt('DELETE /change-requests/:id', { id })).status).toBe(403);
    await lead.call('DELETE /change-requests/:id', { id });

    const { burndown, tasks } = await lead.call('GET /sprints/:id', { id: sprint.id });
    expect([burndown.total, tasks.length]).toEqual([20, 1]);
    expect((await lead.call('GET /activity')).items).toEqual([]);
  });

  it('leaves a closed sprint’s chart as it was', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    const { id } = await proposeRequest(member, project.id);
    await lead.call(DECIDE, { id, decision: 'approved' });
    await lead.call('POST /sprints/:id/close', { id: sprint.id });
    await lead.call('DELETE /change-requests/:id', { id });
    expect((await lead.call('GET /sprints/:id', { id: sprint.id })).burndown.total).toBe(23);
  });
});
