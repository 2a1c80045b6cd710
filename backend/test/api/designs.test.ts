import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startSprintingTeam } from '../support/api';
import { addDesign, download } from '../support/pictures';
import { formTeam } from '../support/teams';

async function startWithDesign() {
  const team = await startSprintingTeam();
  const design = await addDesign(team.server, team.member, team.project.id);
  return { ...team, design, pin: { designItemId: design.id, x: 0.25, y: 0.75, body: 'Too tight' } };
}

describe('designs', () => {
  it('takes its size from the upload, which no other design or team can use', async () => {
    const { server, member, project, design } = await startWithDesign();
    expect(design).toMatchObject({ imageWidth: 128, imageHeight: 64, specDocId: null });
    expect((await member.call('GET /designs', { projectId: project.id })).items).toEqual([design]);

    const again = { projectId: project.id, title: 'Again', imageUrl: design.imageUrl };
    expect((await member.attempt('POST /designs', again)).status).toBe(409);
    const outside = { ...again, imageUrl: 'https://example.com/a.png' };
    expect((await member.attempt('POST /designs', outside)).status).toBe(422);
    const others = await formTeam(server, { domain: 'example.org' });
    const theirs = { ...again, projectId: others.project.id };
    expect((await others.lead.attempt('POST /designs', theirs)).status).toBe(404);
  });

  it('links a spec of its own project, and lets go when that doc is deleted', async () => {
    const { lead, project, design } = await startWithDesign();
    const other = await lead.call('POST /projects', { name: 'API', key: 'API' });
    const write = (projectId: string) => lead.call('POST /docs', { projectId, kind: 'spec', title: 'Spec' });
    const [own, foreign] = [await write(project.id), await write(other.id)];
    const refused = await lead.attempt('PATCH /designs/:id', { id: design.id, specDocId: foreign.id });
    expect([refused.status, refused.body.field]).toEqual([404, 'specDocId']);

    await lead.call('PATCH /designs/:id', { id: design.id, specDocId: own.id });
    await lead.call('DELETE /docs/:id', { id: own.id });
    expect((await lead.call('GET /designs/:id', { id: design.id })).specDocId).toBeNull();
  });

  it('is deleted by a Lead alone, with its image and pins', async () => {
    const { server, lead, member, design, pin } = await startWithDesign();
    const { id } = await member.call('POST /pins', pin);
    expect((await member.attempt('DELETE /designs/:id', { id: design.id })).status).toBe(403);
    await lead.call('DELETE /designs/:id', { id: design.id });
    expect((await download(server, lead, design.imageUrl)).statusCode).toBe(404);
    expect((await lead.attempt('PATCH /pins/:id', { id, resolved: true })).status).toBe(404);
  });
});

describe('pins', () => {
  it('go from one socket to the project’s room, once', async () => {
    const { server, lead, member, project, design, pin } = await startWithDesign();
    const [sender, watcher] = [await connectSocket(server, member), await connectSocket(server, lead)];
    await watcher.emitWithAck('project:join', { projectId: project.id });
    const heard = nextEvent(watcher, 'pin:new');
    expect((await sender.emitWithAck('pin:add', { ...pin, idempotencyKey: 'k1' })).status).toBe(201);
    expect(await heard).toMatchObject({ ...pin, authorId: member.id, resolved: false });

    await member.call('POST /pins', pin, { 'idempotency-key': 'k1' });
    expect((await lead.call('GET /designs/:id', { id: design.id })).pins).toEqual([await heard]);
  });

  it.each([
    ['x', 1.01],
    ['y', -0.01],
    ['body', '  '],
    ['body', 'a'.repeat(2_001)],
  ])('refuse a bad %s', async (field, value) => {
    const { member, pin } = await startWithDesign();
    const { status, body } = await member.attempt('POST /pins', { ...pin, [field]: value });
    expect([status, body.field]).toEqual([422, field]);
  });

  it('are resolved by anyone, and deleted by their author or a Lead', async () => {
    const { lead, member, design, pin } = await startWithDesign();
    const leads = await lead.call('POST /pins', pin);
    const [first, second] = [await member.call('POST /pins', pin), await member.call('POST /pins', pin)];
    await member.call('PATCH /pins/:id', { id: leads.id, resolved: true });
    expect((await member.attempt('DELETE /pins/:id', { id: leads.id })).status).toBe(403);
    await member.call('DELETE /pins/:id', { id: first.id });
    await lead.call('DELETE /pins/:id', { id: second.id });
    const { pins } = await lead.call('GET /designs/:id', { id: design.id });
    expect(pins).toEqual([{ ...leads, resolved: true }]);
  });
});
