import { DAY_MS } from '@cockpit/core/rules/dates';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';

describe('projects', () => {
  it('are renamed by a Lead, and keep their keys apart', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    await lead.call('POST /projects', { name: 'Booking API', key: 'API' });
    const { id } = project;
    expect((await member.attempt('PATCH /projects/:id', { id, name: 'Mine' })).status).toBe(403);
    expect(await lead.attempt('PATCH /projects/:id', { id, key: ' api ' })).toMatchObject({
      status: 409,
      body: { field: 'key' },
    });
    await lead.call('PATCH /projects/:id', { id, name: ' Ferries ', key: 'app' });
    expect(await member.call('GET /projects/:id', { id })).toMatchObject({
      name: 'Ferries',
      key: 'APP',
      activeSprint: { id: sprint.id },
    });
  });

  it('go out of reach when deleted, and come back whole', async () => {
    const { lead, member, project, sprint } = await startSprintingTeam();
    const task = await member.call('POST /tasks', { sprintId: sprint.id, title: 'Keep me', points: 3 });
    expect((await lead.attempt('DELETE /projects/:id', { id: project.id })).status).toBe(204);

    expect((await member.call('GET /projects')).items).toEqual([]);
    expect((await member.call('GET /sprints')).items).toEqual([]);
    expect((await member.call('GET /today')).sprints).toEqual([]);
    expect((await member.attempt('PATCH /tasks/:id', { id: task.id, points: 5 })).status).toBe(404);
    expect((await lead.call('GET /projects', { archived: true })).items).toHaveLength(1);
    expect((await lead.attempt('POST /projects', { name: 'Again', key: 'APP' })).body.message).toMatch(
      /deleted project/,
    );

    await lead.call('POST /projects/:id/restore', { id: project.id });
    expect((await member.call('GET /today')).sprints[0]!.tasks).toEqual([task]);
  });

  it('can’t be restored after 30 days', async () => {
    const { server, lead, project } = await startSprintingTeam();
    await lead.call('DELETE /projects/:id', { id: project.id });
    server.clock.advance(30 * DAY_MS);
    expect((await lead.attempt('POST /projects/:id/restore', { id: project.id })).status).toBe(409);
  });
});

describe('a project’s Workflow', () => {
  it('counts what is open for all, and what waits for each person', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const projectId = project.id;
    const build = await lead.call('POST /builds', {
      projectId,
      platform: 'ios',
      version: '1.0',
      buildNumber: 1,
      signed: true,
      artifactNote: '',
    });
    await lead.call('POST /builds/:id/reviewer', { id: build.id, reviewerId: member.id });
    const request = { projectId, title: 'Pets', description: '', pointsDelta: 3 };
    await member.call('POST /change-requests', request);
    await member.call('POST /change-requests/:id/propose', {
      id: (await member.call('POST /change-requests', request)).id,
    });
    await member.call('POST /bugs', { projectId, title: 'Crash', severity: 'low', steps: '' });
    await lead.call('POST /releases', { projectId, version: '1.0', targetDate: '2027-03-15' });

    expect(await lead.call('GET /projects/:id/workflow', { id: projectId })).toMatchObject({
      designs: { total: 0, open: 0, waiting: 0 },
      builds: { open: 1, waiting: 0 },
      qa: { open: 1, waiting: 0 },
      changeRequests: { total: 1, open: 1, waiting: 1 },
      releases: { open: 1 },
    });
    expect(await member.call('GET /projects/:id/workflow', { id: projectId })).toMatchObject({
      builds: { waiting: 1 },
      changeRequests: { waiting: 0 },
    });
  });
});
