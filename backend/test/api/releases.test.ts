import { describe, expect, it } from 'vitest';
import { connectSocket, nextEvent, startSprintingTeam } from '../support/api';
import { USUAL_NOW } from '../support/server';
import { formTeam } from '../support/teams';

async function startReleasing(options?: Parameters<typeof startSprintingTeam>[0]) {
  const team = await startSprintingTeam(options);
  const { lead, member, project } = team;
  const plan = (version: string, targetDate = '2027-03-15', projectId = project.id) =>
    lead.call('POST /releases', { projectId, version, targetDate });
  const move = (id: string, state: 'planned' | 'in_review' | 'shipped') =>
    lead.call('POST /releases/:id/state', { id, state });
  const ship = async (id: string) => (await move(id, 'in_review')) && move(id, 'shipped');
  const versions = async () =>
    (await member.call('GET /releases', { projectId: project.id })).items.map(({ version }) => version);
  return { ...team, plan, move, ship, versions };
}

describe('planning a release', () => {
  it('keeps the target date as typed, in any zone', async () => {
    const { plan } = await startReleasing({ timeZone: 'America/Chicago' });
    expect(await plan(' 2.4 ')).toMatchObject({
      version: '2.4',
      state: 'planned',
      targetDate: '2027-03-15',
      shippedAt: null,
    });
  });

  it('refuses a version that the project has, however it is written', async () => {
    const { lead, project, plan } = await startReleasing();
    const first = await plan('1.2');
    const second = await plan('1.10');
    const refusals = [
      await lead.attempt('POST /releases', {
        projectId: project.id,
        version: 'V1.2.0',
        targetDate: '2027-04-01',
      }),
      await lead.attempt('PATCH /releases/:id', { id: second.id, version: 'v1.2' }),
    ];
    for (const refusal of refusals)
      expect(refusal).toMatchObject({ status: 409, body: { field: 'version' } });

    expect((await lead.call('PATCH /releases/:id', { id: first.id, version: '1.2.0' })).version).toBe(
      '1.2.0',
    );
    const other = await lead.call('POST /projects', { name: 'API', key: 'API' });
    expect((await plan('1.2', '2027-03-15', other.id)).projectId).toBe(other.id);
  });

  it.each([
    [{ version: '  ' }, 'version'],
    [{ version: '1'.repeat(41) }, 'version'],
    [{ targetDate: '2027-02-30' }, 'targetDate'],
  ])('refuses %j at its field', async (bad, field) => {
    const { lead, project } = await startReleasing();
    const input = { projectId: project.id, version: '1', targetDate: '2027-03-15', ...bad };
    expect(await lead.attempt('POST /releases', input)).toMatchObject({ status: 422, body: { field } });
  });

  it('is for Leads of that team alone', async () => {
    const { server, member, project, plan } = await startReleasing();
    const { id } = await plan('1.0');
    const stranger = (await formTeam(server, { domain: 'other.example' })).lead;
    const input = { id, projectId: project.id, version: '2', targetDate: '2027-04-01', state: 'in_review' };
    for (const route of [
      'POST /releases',
      'PATCH /releases/:id',
      'POST /releases/:id/state',
      'DELETE /releases/:id',
    ] as const) {
      expect((await member.attempt(route, input)).status).toBe(403);
      expect((await stranger.attempt(route, input)).status).toBe(404);
    }
    expect((await stranger.attempt('GET /releases/:id', { id })).status).toBe(404);
  });

  it('remembers the first date, and records each move', async () => {
    const { lead, plan } = await startReleasing();
    const { id } = await plan('2.4', '2027-03-12');
    await lead.call('PATCH /releases/:id', { id, targetDate: '2027-03-15' });
    await lead.call('PATCH /releases/:id', { id, targetDate: '2027-03-15', notes: 'Faster' });
    expect(await lead.call('PATCH /releases/:id', { id, targetDate: '2027-03-19' })).toMatchObject({
      firstTargetDate: '2027-03-12',
      targetDate: '2027-03-19',
      notes: 'Faster',
    });
    expect((await lead.call('GET /history', { refId: id })).items).toMatchObject([
      { kind: 'release_moved', before: '2027-03-15', after: '2027-03-19' },
      { kind: 'release_moved', before: '2027-03-12', after: '2027-03-15' },
    ]);
  });
});

describe('a release’s state', () => {
  it('check 12: shipping sets shippedAt, and the backward move is blocked', async () => {
    const { lead, plan, ship } = await startReleasing();
    const { id } = await plan('2.4');
    expect(await ship(id)).toMatchObject({ state: 'shipped', shippedAt: USUAL_NOW });
    for (const state of ['planned', 'in_review']) {
      expect(await lead.attempt('POST /releases/:id/state', { id, state })).toMatchObject({
        status: 409,
        body: { message: 'A shipped release can’t move backward' },
      });
    }
    expect((await lead.attempt('PATCH /releases/:id', { id, targetDate: '2027-05-01' })).status).toBe(409);
  });

  it('goes back from review, but never skips it', async () => {
    const { lead, plan, move } = await startReleasing();
    const { id } = await plan('2.4');
    await move(id, 'in_review');
    expect((await move(id, 'planned')).state).toBe('planned');
    expect((await lead.attempt('POST /releases/:id/state', { id, state: 'shipped' })).status).toBe(409);
  });

  it('ships once, at the server’s time, on the team’s day', async () => {
    const now = '2027-03-04T02:00:00.000Z';
    const { server, lead, plan, move } = await startReleasing({ now, timeZone: 'America/Los_Angeles' });
    const { id } = await plan('2.4');
    await move(id, 'in_review');
    await lead.call('POST /releases/:id/state', { id, state: 'shipped' }, { 'edit-age-ms': '86400000' });
    server.clock.set('2027-03-09T10:00:00Z');
    expect(await move(id, 'shipped')).toMatchObject({ shippedAt: now, shippedOn: '2027-03-03' });
    expect((await lead.call('GET /history', { refId: id })).items).toMatchObject([
      { kind: 'release_state', title: '2.4', before: 'in_review', after: 'shipped', createdAt: now },
      { kind: 'release_state', before: 'planned', after: 'in_review' },
    ]);
  });

  it('reaches teammates live', async () => {
    const { server, member, plan, move } = await startReleasing();
    const { id } = await plan('2.4');
    const changed = nextEvent(await connectSocket(server, member), 'changed');
    await move(id, 'in_review');
    expect((await changed).tables).toContain('releases');
  });
});

describe('the timeline', () => {
  it('sorts by target date, and then by version as a number', async () => {
    const { plan, versions } = await startReleasing();
    for (const version of ['1.10', '1.2', '1.9', '1.9-rc.1']) await plan(version);
    await plan('3.0', '2027-03-14');
    expect(await versions()).toEqual(['3.0', '1.2', '1.9-rc.1', '1.9', '1.10']);
  });

  it('puts the newest shipped first, whichever was made first', async () => {
    const { server, plan, move, ship, versions } = await startReleasing();
    await plan('2.3', '2027-03-01');
    await move((await plan('2.2')).id, 'in_review');
    const [minor, patch] = [await plan('2.1'), await plan('2.0.1')];
    server.clock.set('2027-03-05T10:00:00Z');
    await ship(patch.id);
    server.clock.set('2027-03-10T10:00:00Z');
    await ship(minor.id);
    expect(await versions()).toEqual(['2.1', '2.0.1', '2.2', '2.3']);
  });

  it('pages across its groups without losing or repeating one', async () => {
    const { member, project, plan, ship, versions } = await startReleasing();
    for (const version of ['1.1', '1.2']) await ship((await plan(version)).id);
    for (const version of ['1.11', '出航'.repeat(20), '1.3', 'Spring launch']) await plan(version);
    const paged = [];
    let cursor: string | undefined;
    do {
      const page = await member.call('GET /releases', { projectId: project.id, limit: 1, cursor });
      paged.push(...page.items.map(({ version }) => version));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(paged).toEqual(await versions());
    expect(
      await member.call('GET /releases', { projectId: project.id, state: 'shipped', limit: 1 }),
    ).toMatchObject({
      items: [{ version: '1.2' }],
      total: 2,
    });
  });
});

describe('the next release', () => {
  it('is the unshipped one due first, in a project that is not deleted', async () => {
    const { lead, member, project, plan, ship } = await startReleasing();
    const next = async (projectId?: string) =>
      (await member.call('GET /next-release', { projectId })).release?.version;
    expect(await next()).toBeUndefined();

    const api = await lead.call('POST /projects', { name: 'API', key: 'API' });
    await ship((await plan('2.3', '2027-03-01')).id);
    await plan('2.4');
    await plan('1.8', '2027-03-02', api.id);
    expect([await next(), await next(project.id)]).toEqual(['1.8', '2.4']);

    await lead.call('DELETE /projects/:id', { id: api.id });
    expect(await next()).toBe('2.4');
  });
});
