import { openGates } from '@cockpit/core/rules/releaseReadiness';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';

async function startPath() {
  const team = await startSprintingTeam();
  const { lead, member, project } = team;
  const projectId = project.id;
  const { id: releaseId } = await lead.call('POST /releases', {
    projectId,
    version: '2.4',
    targetDate: '2027-03-15',
  });

  /** The release's page, which must agree with its entry on the timeline. */
  async function view(reader = lead) {
    const release = await reader.call('GET /releases/:id', { id: releaseId });
    expect((await reader.call('GET /releases', { projectId })).items[0]!.tally).toEqual(release.tally);
    return release;
  }
  async function addBuild(buildNumber: number, result: 'passed' | 'failed' | null, fields: object = {}) {
    const build = {
      projectId,
      platform: 'ios',
      version: 'v2.4.0',
      buildNumber,
      signed: true,
      reviewerId: lead.id,
    } as const;
    const { id } = await member.call('POST /builds', { ...build, ...fields });
    if (result) await lead.call('POST /builds/:id/result', { id, result, note: 'Checked' });
    return id;
  }
  return {
    ...team,
    tied: { projectId, releaseId },
    view,
    addBuild,
    open: async () => openGates((await view()).tally),
  };
}

describe('a release’s path', () => {
  it('opens each gate until its work is done, from idea to ready', async () => {
    const { lead, member, sprint, tied, view, addBuild, open } = await startPath();
    await member.call('POST /docs', { ...tied, kind: 'spec', title: 'Wallet spec' });
    const change = await member.call('POST /change-requests', {
      ...tied,
      title: 'Add passes',
      pointsDelta: 3,
    });
    await member.call('POST /change-requests/:id/propose', { id: change.id });
    const work = { sprintId: sprint.id, releaseId: tied.releaseId };
    await member.call('POST /tasks', { ...work, title: 'Done', points: 3, status: 'done' });
    const task = await member.call('POST /tasks', { ...work, title: 'Open', points: 5 });
    await member.call('POST /tasks', { sprintId: sprint.id, title: 'Not tied', points: 8 });
    const bug = await member.call('POST /bugs', { ...tied, title: 'Crash', severity: 'critical' });
    await member.call('POST /bugs', { ...tied, title: 'Typo', severity: 'medium' });

    expect(await view()).toMatchObject({
      tally: { points: 8, pointsDone: 3, seriousBugs: 1 },
      path: { docs: [{ title: 'Wallet spec' }], tasks: [{ title: 'Done' }, { title: 'Open' }] },
    });
    expect(await open()).toEqual(['scope', 'work', 'builds', 'bugs']);
    await lead.call('POST /change-requests/:id/decision', { id: change.id, decision: 'approved' });
    await member.call('PATCH /tasks/:id', { id: task.id, status: 'done' });
    expect(await open()).toEqual(['builds', 'bugs']);
    await addBuild(1, 'passed');
    await member.call('PATCH /bugs/:id', { id: bug.id, status: 'fixed' });
    expect(await open()).toEqual([]);
  });

  it('judges the newest build of each platform, of this version alone', async () => {
    const { lead, view, addBuild, open } = await startPath();
    await addBuild(1, 'failed');
    await addBuild(2, 'passed');
    await addBuild(9, 'failed', { version: '2.40' });
    expect(await open()).toEqual([]);

    const unsigned = await addBuild(1, 'passed', { platform: 'api', signed: false });
    expect((await view()).path.builds).toMatchObject([
      { platform: 'ios', buildNumber: 2 },
      { platform: 'api' },
    ]);
    expect(await open()).toEqual(['builds']);
    await lead.call('DELETE /builds/:id', { id: unsigned });
    expect(await open()).toEqual([]);
    await addBuild(3, null);
    expect(await open()).toEqual(['builds']);
  });

  it('shows a draft to its proposer alone, and never counts it', async () => {
    const { lead, member, tied, view } = await startPath();
    await member.call('POST /change-requests', { ...tied, title: 'Half an idea', pointsDelta: 3 });
    expect(await view(member)).toMatchObject({
      tally: { changesUndecided: 0 },
      path: { changeRequests: [{ state: 'draft' }] },
    });
    expect(JSON.stringify([await view(lead), await lead.call('GET /next-release')])).not.toContain(
      'Half an idea',
    );
  });

  it('does not block shipping', async () => {
    const { lead, member, tied } = await startPath();
    await member.call('POST /bugs', { ...tied, title: 'Crash', severity: 'critical' });
    await lead.call('POST /releases/:id/state', { id: tied.releaseId, state: 'in_review' });
    expect(
      (await lead.attempt('POST /releases/:id/state', { id: tied.releaseId, state: 'shipped' })).status,
    ).toBe(200);
  });

  it('stays, untied, when the release is deleted', async () => {
    const { lead, member, sprint, tied } = await startPath();
    const task = await member.call('POST /tasks', {
      sprintId: sprint.id,
      releaseId: tied.releaseId,
      title: 'T',
      points: 1,
    });
    const doc = await member.call('POST /docs', { ...tied, kind: 'spec', title: 'Spec' });
    await lead.call('DELETE /releases/:id', { id: tied.releaseId });
    expect(await member.call('GET /tasks/:id', { id: task.id })).toMatchObject({ releaseId: null });
    expect(await member.call('GET /docs/:id', { id: doc.id })).toMatchObject({ releaseId: null });
    expect((await member.attempt('GET /releases/:id', { id: tied.releaseId })).status).toBe(404);
  });
});
