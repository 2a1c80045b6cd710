import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import type { Person } from '../support/server';
import { formTeam } from '../support/teams';

const rollup = async (person: Person) => (await person.call('GET /activity')).items;

async function startWithRun() {
  const team = await startSprintingTeam();
  const steps = ['Buy a ticket', 'Go offline', 'Open the ticket'];
  const projectId = team.project.id;
  const testCase = await team.lead.call('POST /test-cases', { projectId, title: 'Boarding', steps });
  const run = await team.member.call('POST /test-runs', { testCaseId: testCase.id });
  const mark = (step: number, result: string, person = team.member) =>
    person.attempt('POST /test-runs/:id/results', { id: run.id, step, result });
  return { ...team, projectId, testCase, run, mark };
}

describe('bugs', () => {
  it('enter the rollup when created as, or raised to, high or critical', async () => {
    const { member, project } = await startSprintingTeam();
    const { id } = await member.call('POST /bugs', {
      projectId: project.id,
      title: 'Blank',
      severity: 'low',
    });
    const counts = [];
    for (const severity of ['medium', 'high', 'high', 'critical', 'high'] as const) {
      await member.call('PATCH /bugs/:id', { id, severity });
      counts.push((await rollup(member)).length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);

    const crash = await member.call('POST /bugs', {
      projectId: project.id,
      title: 'Crash',
      severity: 'critical',
    });
    expect((await rollup(member))[0]).toMatchObject({ type: 'qa_bug', refId: crash.id });
  });

  it('are listed as open until fixed or closed, and counted on their project', async () => {
    const { member, project } = await startSprintingTeam();
    for (const status of ['open', 'in_progress', 'fixed', 'closed'] as const) {
      await member.call('POST /bugs', { projectId: project.id, title: status, severity: 'low', status });
    }
    const titles = async (query: object) =>
      (await member.call('GET /bugs', query)).items.map((bug) => bug.title);
    expect(await titles({ open: true })).toEqual(['in_progress', 'open']);
    expect(await titles({ projectId: project.id, open: false })).toEqual(['closed', 'fixed']);
    expect((await member.call('GET /projects')).items[0]!.openBugCount).toBe(2);
  });

  it('are out of reach of another team, and in a deleted project', async () => {
    const { server, lead, project } = await startSprintingTeam();
    const others = await formTeam(server, { domain: 'example.org' });
    const { id } = await lead.call('POST /bugs', { projectId: project.id, title: 'Ours', severity: 'low' });
    expect((await others.lead.attempt('GET /bugs/:id', { id })).status).toBe(404);
    expect((await lead.attempt('PATCH /bugs/:id', { id, assigneeId: others.lead.id })).status).toBe(404);
    await lead.call('DELETE /projects/:id', { id: project.id });
    expect((await lead.call('GET /bugs')).items).toEqual([]);
  });

  it('are deleted by a Lead alone, leaving their focus item as free text', async () => {
    const { lead, member, project } = await startSprintingTeam();
    const { id } = await member.call('POST /bugs', {
      projectId: project.id,
      title: 'Crash',
      severity: 'high',
    });
    await member.call('POST /focus', { date: '2027-03-04', refType: 'bug', refId: id, text: 'Crash' });
    expect((await member.attempt('DELETE /bugs/:id', { id })).status).toBe(403);
    await lead.call('DELETE /bugs/:id', { id });
    expect((await member.call('GET /today')).focus).toMatchObject([{ refType: 'free', refId: null }]);
    expect(await rollup(member)).toEqual([]);
  });
});

describe('test runs', () => {
  it('write one failed-run entry, at the first failed step', async () => {
    const { lead, run, mark } = await startWithRun();
    await mark(1, 'pass');
    expect(await rollup(lead)).toEqual([]);
    expect((await mark(2, 'fail')).body.finishedAt).toBeNull();
    const entry = { type: 'qa_run_failed', refId: run.id, summary: expect.stringContaining('step 2') };
    expect(await rollup(lead)).toMatchObject([entry]);

    await mark(2, 'fail');
    const { body } = await mark(3, 'fail');
    expect(body).toMatchObject({ results: ['pass', 'fail', 'fail'], finishedAt: expect.any(String) });
    expect(await rollup(lead)).toHaveLength(1);
  });

  it('go one step at a time, by their runner alone', async () => {
    const { lead, mark } = await startWithRun();
    expect((await mark(1, 'pass', lead)).status).toBe(403);
    expect((await mark(2, 'pass')).body.code).toBe('wrong_step');
    for (const step of [1, 2, 3]) await mark(step, 'skip');
    expect((await mark(4, 'pass')).body.code).toBe('run_finished');
  });

  it('keep their steps when the case is edited', async () => {
    const { lead, member, testCase, run } = await startWithRun();
    await lead.call('PATCH /test-cases/:id', { id: testCase.id, steps: ['Only one'] });
    const late = await member.call('POST /test-runs', { testCaseId: testCase.id, steps: testCase.steps });
    expect((await lead.call('GET /test-runs', { testCaseId: testCase.id })).items).toEqual([late, run]);
    expect([late.steps, run.steps]).toEqual([testCase.steps, testCase.steps]);
  });

  it('go with their case, and leave the bugs that were logged from them', async () => {
    const { lead, projectId, testCase, run, mark } = await startWithRun();
    await mark(1, 'fail');
    const bug = await lead.call('POST /bugs', {
      projectId,
      title: 'Blank',
      severity: 'low',
      sourceRunId: run.id,
    });
    await lead.call('DELETE /test-cases/:id', { id: testCase.id });
    expect((await lead.attempt('GET /test-runs/:id', { id: run.id })).status).toBe(404);
    expect((await lead.call('GET /bugs/:id', { id: bug.id })).sourceRunId).toBeNull();
    expect(await rollup(lead)).toEqual([]);
  });
});
