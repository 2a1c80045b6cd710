import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startSprintingTeam } from '../support/api';

describe('threads', () => {
  it('carry a message from one socket to the project’s room, once, however often it is sent', async () => {
    const { server, lead, member, project } = await startSprintingTeam();
    const [reader, writer] = [await connectSocket(server, lead), await connectSocket(server, member)];
    await reader.emitWithAck('project:join', { projectId: project.id });
    const arrival = nextEvent(reader, 'message:new');
    const message = { id: randomUUID(), projectId: project.id, body: ' Ahoy ' };

    const first = await writer.emitWithAck('message:send', { ...message, idempotencyKey: 'k' });
    const overHttp = await member.attempt('POST /messages', message, { 'idempotency-key': 'k' });

    expect([first.status, overHttp.status, overHttp.body]).toEqual([201, 201, first.body]);
    expect(await arrival).toMatchObject({ id: message.id, body: 'Ahoy', authorId: member.id });
    expect((await lead.call('GET /messages', { projectId: project.id })).items).toHaveLength(1);
    expect((await lead.call('GET /threads')).items).toMatchObject([
      { name: 'Ferry app', lastMessage: { body: 'Ahoy' } },
    ]);
  });

  it('stop at 4,000 characters', async () => {
    const { member, project } = await startSprintingTeam();
    const post = (length: number) =>
      member.attempt('POST /messages', { projectId: project.id, body: 'x'.repeat(length) });
    expect((await post(4_000)).status).toBe(201);
    expect((await post(4_001)).body).toMatchObject({
      field: 'body',
      message: 'Use 4,000 characters or fewer',
    });
  });

  it('link items of the project, but never a draft', async () => {
    const { member, project, sprint } = await startSprintingTeam();
    const projectId = project.id;
    const task = await member.call('POST /tasks', { sprintId: sprint.id, title: 'Seat map', points: 3 });
    const draft = await member.call('POST /change-requests', {
      projectId,
      title: 'Secret',
      description: '',
      pointsDelta: 1,
    });

    const linked = await member.call('POST /messages', {
      projectId,
      body: 'See',
      linkType: 'task',
      linkId: task.id,
    });
    const refused = await member.attempt('POST /messages', {
      projectId,
      body: 'See',
      linkType: 'change_request',
      linkId: draft.id,
    });

    expect(linked.linkTitle).toBe('Seat map');
    expect([refused.status, refused.body.field]).toEqual([404, 'linkId']);
    expect((await member.call('GET /link-targets', { projectId, type: 'change_request' })).items).toEqual([]);
  });

  it('lose the link, and keep the text, when the item is deleted', async () => {
    const { lead, project, sprint } = await startSprintingTeam();
    const projectId = project.id;
    const task = await lead.call('POST /tasks', { sprintId: sprint.id, title: 'Seat map', points: 3 });
    const release = await lead.call('POST /releases', {
      projectId,
      version: '1.0',
      targetDate: '2027-03-15',
    });
    await lead.call('POST /messages', { projectId, body: 'See', linkType: 'task', linkId: task.id });
    await lead.call('POST /messages', { projectId, body: 'See', linkType: 'release', linkId: release.id });

    await lead.call('DELETE /tasks/:id', { id: task.id });
    await lead.call('DELETE /releases/:id', { id: release.id });

    const unlinked = { body: 'See', linkType: null, linkId: null, linkTitle: null };
    expect((await lead.call('GET /messages', { projectId })).items).toMatchObject([unlinked, unlinked]);
  });

  it('let authors and Leads delete, and nobody else', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const post = (author: typeof lead) =>
      author.call('POST /messages', { projectId: project.id, body: 'Hello' });
    const remove = async (person: typeof lead, { id }: { id: string }) =>
      (await person.attempt('DELETE /messages/:id', { id })).status;
    expect(await remove(member, await post(lead))).toBe(403);
    expect(await remove(member, await post(member))).toBe(204);
    expect(await remove(lead, await post(member))).toBe(204);
  });
});

describe('notifications', () => {
  it('go to teammates whose toggles ask for them', async () => {
    const { server, lead, member, project } = await startSprintingTeam();
    const logBug = (title: string) =>
      member.call('POST /bugs', { projectId: project.id, title, severity: 'high', steps: '' });
    const firstHeard = nextEvent(await connectSocket(server, lead), 'notification:new');

    await lead.call('PATCH /notification-toggles', { type: 'qa_bug', enabled: false });
    await logBug('Muted');
    expect((await lead.call('GET /notifications')).items).toEqual([]);

    await lead.call('PATCH /notification-toggles', { type: 'qa_bug', enabled: true });
    const bug = await logBug('Heard');
    expect((await firstHeard).refId).toBe(bug.id);
    expect((await member.call('GET /notifications')).items).toEqual([]);
  });
});
