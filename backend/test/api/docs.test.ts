import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import type { Person } from '../support/server';

async function startWithDoc() {
  const team = await startSprintingTeam();
  const projectId = team.project.id;
  const doc = await team.lead.call('POST /docs', {
    projectId,
    kind: 'spec',
    title: 'Tickets',
    body: 'First',
  });
  const save = (person: Person, body: string, more = {}) =>
    person.call('PATCH /docs/:id', { id: doc.id, body, baseRevision: doc.revision, ...more });
  async function bodies() {
    const { body, conflictedCopies } = await team.lead.call('GET /docs/:id', { id: doc.id });
    const copies = await Promise.all(
      conflictedCopies.map(({ id }) => team.lead.call('GET /docs/:id', { id })),
    );
    return [body, ...copies.map((copy) => copy.body)];
  }
  return { ...team, projectId, doc, save, bodies };
}

describe('docs', () => {
  it('lists by kind, last updated first, without bodies', async () => {
    const { server, member, projectId, doc, save } = await startWithDoc();
    const note = await member.call('POST /docs', {
      projectId,
      kind: 'note',
      title: 'Call',
      body: '  kept\n',
    });
    expect(note.body).toBe('  kept\n');
    server.clock.advance(1_000);
    await save(member, 'Second');

    const first = await member.call('GET /docs', { projectId, limit: 1 });
    const second = await member.call('GET /docs', { projectId, cursor: first.nextCursor! });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([doc.id, note.id]);
    expect(first.items[0]).not.toHaveProperty('body');
    expect((await member.call('GET /docs', { projectId, kind: 'note' })).items).toMatchObject([
      { id: note.id },
    ]);
  });

  it('gives a status and a date to decisions alone', async () => {
    const { member, doc } = await startWithDoc();
    const change = (fields: object) => member.call('PATCH /docs/:id', { id: doc.id, ...fields });
    expect(await change({ kind: 'decision' })).toMatchObject({ decisionStatus: 'proposed', decidedAt: null });
    const decided = { decisionStatus: 'accepted', decidedAt: '2027-03-04' };
    expect(await change(decided)).toMatchObject(decided);
    expect(await change({ kind: 'note' })).toMatchObject({ decisionStatus: null, decidedAt: null });
  });

  it('refuses a body that names no revision', async () => {
    const { member, doc } = await startWithDoc();
    const { status, body } = await member.attempt('PATCH /docs/:id', { id: doc.id, body: 'Blind' });
    expect([status, body.field]).toEqual([422, 'baseRevision']);
  });
});

describe('doc conflicts', () => {
  it('keep the server’s body, and the other as a linked copy', async () => {
    const { lead, member, doc, save, bodies } = await startWithDoc();
    await save(lead, 'Lena’s');
    const answer = await save(member, 'Milo’s', { title: 'Renamed' });
    expect(answer).toMatchObject({ body: 'Lena’s', title: 'Renamed' });
    expect(await bodies()).toEqual(['Lena’s', 'Milo’s']);
    const copy = await lead.call('GET /docs/:id', { id: answer.conflictedCopyId! });
    expect(copy).toMatchObject({ conflictOfId: doc.id, createdBy: member.id });
  });

  it('never arise between one person’s successive saves', async () => {
    const { member, save, bodies } = await startWithDoc();
    for (const body of ['One', 'Two', 'Three']) await save(member, body);
    expect(await bodies()).toEqual(['Three']);
  });

  it('put one person’s successive late saves in one copy', async () => {
    const { lead, member, save, bodies } = await startWithDoc();
    await save(lead, 'Lena’s');
    for (const body of ['One', 'Two']) await save(member, body);
    expect(await bodies()).toEqual(['Lena’s', 'Two']);
  });

  it('protect a teammate’s text that lies under one’s own later save', async () => {
    const { lead, member, save, bodies } = await startWithDoc();
    const { revision } = await save(lead, 'Lena’s');
    await save(member, 'Lena’s, then Milo’s', { baseRevision: revision });
    await save(member, 'Milo’s from before');
    expect(await bodies()).toEqual(['Lena’s, then Milo’s', 'Milo’s from before']);
  });

  it('keep both texts that one person wrote on two devices', async () => {
    const { member, save, bodies } = await startWithDoc();
    await save(member, 'Laptop', { deviceId: randomUUID() });
    await save(member, 'Phone', { deviceId: randomUUID() });
    expect(await bodies()).toEqual(['Laptop', 'Phone']);
  });

  it('don’t arise from a change of title, or from the same text', async () => {
    const { lead, member, doc, save, bodies } = await startWithDoc();
    await lead.call('PATCH /docs/:id', { id: doc.id, title: 'Renamed' });
    await save(member, 'Same');
    await save(lead, 'Same');
    expect(await bodies()).toEqual(['Same']);
  });

  it('leave a copy that its author may discard, and that outlives the first doc', async () => {
    const { lead, member, doc, save } = await startWithDoc();
    await save(lead, 'Lena’s');
    const discarded = await save(member, 'Milo’s');
    expect((await member.attempt('DELETE /docs/:id', { id: doc.id })).status).toBe(403);
    await member.call('DELETE /docs/:id', { id: discarded.conflictedCopyId! });

    const kept = await save(member, 'Milo’s again');
    await lead.call('DELETE /docs/:id', { id: doc.id });
    const copy = await member.call('GET /docs/:id', { id: kept.conflictedCopyId! });
    expect(copy).toMatchObject({ body: 'Milo’s again', conflictOfId: null });
  });
});
