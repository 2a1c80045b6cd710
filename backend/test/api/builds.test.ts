import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { iosBuild, proposeRequest } from '../support/reviews';
import { joinTeam } from '../support/teams';

describe('build numbers', () => {
  it('rise within a platform and version, however the version is written', async () => {
    const { member, project } = await startSprintingTeam();
    await member.call('POST /builds', iosBuild(project.id, '1.2', 7));
    for (const [version, number] of [
      ['1.2', 6],
      ['1.2', 7],
      [' V1.2.0 ', 7],
    ] as const) {
      const { status, body } = await member.attempt('POST /builds', iosBuild(project.id, version, number));
      expect([status, body.field, body.message]).toEqual([
        409,
        'buildNumber',
        'Build number must be higher than 7: iOS 1.2 (7) already exists',
      ]);
    }
    await member.call('POST /builds', iosBuild(project.id, '1.20', 1));
    await member.call('POST /builds', { ...iosBuild(project.id, '1.2', 1), platform: 'api' });
  });

  it('stay used after a delete, and suggest the next', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const next = async (version: string) =>
      (await member.call('GET /next-build-number', { projectId: project.id, platform: 'ios', version }))
        .buildNumber;
    expect(await next('1.2')).toBe(1);
    const { id } = await member.call('POST /builds', iosBuild(project.id, '1.2', 202703041000));
    await lead.call('DELETE /builds/:id', { id });

    expect((await member.attempt('GET /builds/:id', { id })).status).toBe(404);
    expect((await member.call('GET /builds', { projectId: project.id })).items).toEqual([]);
    expect((await member.attempt('POST /builds', iosBuild(project.id, '1.2', 9))).body.message).toContain(
      'stays used',
    );
    expect([await next('v1.2'), await next('1.3')]).toEqual([202703041001, 202703041001]);
  });

  it('go to one of two people who add the same at once', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const answers = await Promise.all(
      [lead, member].map((person) => person.attempt('POST /builds', iosBuild(project.id, '1.2', 7))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('Silent refusal: a queued build that a teammate overtook is refused with its reason, and blocks nothing', async () => {
    const { lead, member, project } = await startSprintingTeam();
    await lead.call('POST /builds', iosBuild(project.id, '2.4', 10));
    const queued = { 'idempotency-key': 'queued', 'edit-age-ms': '3600000' };
    const { status, body } = await member.attempt('POST /builds', iosBuild(project.id, '2.4', 9), queued);
    expect([status, body.code]).toEqual([409, 'build_number']);
    expect(body.message).toContain('iOS 2.4 (10)');
    await member.call('POST /builds', iosBuild(project.id, '2.4', 11), queued);
  });
});

describe('reviewing a build', () => {
  it('is for its current reviewer alone, once', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id } = await lead.call('POST /builds', iosBuild(project.id, '1.2', 7));
    const pass = { id, result: 'passed', note: 'Fine' };
    expect((await lead.attempt('POST /builds/:id/result', pass)).status).toBe(409);
    await lead.call('POST /builds/:id/reviewer', { id, reviewerId: lead.id });
    await lead.call('POST /builds/:id/reviewer', { id, reviewerId: member.id });
    expect((await lead.attempt('POST /builds/:id/result', pass)).status).toBe(403);

    expect((await member.attempt('POST /builds/:id/result', pass)).body).toMatchObject({
      status: 'passed',
      reviewNote: 'Fine',
    });
    expect((await member.attempt('POST /builds/:id/result', { id, result: 'failed' })).status).toBe(409);
    expect((await lead.attempt('POST /builds/:id/reviewer', { id, reviewerId: lead.id })).status).toBe(409);
    expect((await lead.call('GET /activity')).items).toMatchObject([
      { type: 'build_result', refId: id, summary: 'Build passed: iOS 1.2 (7)' },
    ]);
  });

  it('marks a failed build as superseded for as long as a later one exists', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id } = await lead.call('POST /builds', {
      ...iosBuild(project.id, '1.2', 7),
      reviewerId: member.id,
    });
    const supersededBy = async () => (await lead.call('GET /builds/:id', { id })).supersededById;
    await member.call('POST /builds/:id/result', { id, result: 'failed', note: 'Crashes' });
    await lead.call('POST /builds', iosBuild(project.id, '1.3', 8));
    expect(await supersededBy()).toBeNull();
    const later = await lead.call('POST /builds', iosBuild(project.id, '1.2.0', 8));
    expect(await supersededBy()).toBe(later.id);
    await lead.call('DELETE /builds/:id', { id: later.id });
    expect(await supersededBy()).toBeNull();
  });
});

describe('the review queue', () => {
  it('lists what waits for each person, longest wait first, until it is settled', async () => {
    const { server, lead, member, project } = await startSprintingTeam();
    const named = await joinTeam(server, lead, 'noor@example.com');
    const build = await member.call('POST /builds', iosBuild(project.id, '1.2', 7));
    const request = await proposeRequest(member, project.id, { reviewerId: named.id });
    server.clock.advance(60_000);
    await member.call('POST /builds/:id/reviewer', { id: build.id, reviewerId: lead.id });
    const queues = () =>
      Promise.all(
        [lead, named, member].map(async (person) =>
          (await person.call('GET /today')).reviewQueue.map(({ id }) => id),
        ),
      );

    expect(await queues()).toEqual([[request.id, build.id], [request.id], []]);
    await lead.call('POST /change-requests/:id/decision', { id: request.id, decision: 'rejected' });
    await lead.call('POST /builds/:id/result', { id: build.id, result: 'passed' });
    expect(await queues()).toEqual([[], [], []]);
  });
});

describe('the rollup', () => {
  it('pages newest first, and leaves out a deleted project', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const ids = [];
    for (const title of 'ABC') ids.unshift((await proposeRequest(member, project.id, { title })).id);
    const first = await lead.call('GET /activity', { limit: 2 });
    const rest = await lead.call('GET /activity', { cursor: first.nextCursor! });
    expect([...first.items, ...rest.items].map(({ refId }) => refId)).toEqual(ids);

    await lead.call('DELETE /projects/:id', { id: project.id });
    expect((await lead.call('GET /activity')).items).toEqual([]);
    expect((await lead.call('GET /today')).reviewQueue).toEqual([]);
  });
});
