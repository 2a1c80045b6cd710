import { conflict, forbidden } from '../../api/errors';
import { route } from '../../api/route';
import { latest } from '../../rules/dates';
import { markNextStep } from '../../rules/testRuns';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { newTestRunRequest, stepResultRequest, testRunSchema } from '../../schemas/qa';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { recordActivity } from '../activity/record';
import { requireInProject } from '../projects/lookup';
import { removeRuns } from './removeRuns';

export const testRunRoutes = {
  'GET /test-runs': route({
    summary: 'A test case’s runs, newest first',
    access: 'member',
    input: pageRequest.extend({ testCaseId: id }),
    output: pageOf(testRunSchema),
    async run(context, { testCaseId, ...request }) {
      await requireInProject(context, context.store.testCases, testCaseId, 'testCaseId');
      return listPage(context.store.testRuns, { where: { testCaseId }, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'GET /test-runs/:id': route({
    summary: 'One run',
    access: 'member',
    input: byId,
    output: testRunSchema,
    run: (context, input) => requireInProject(context, context.store.testRuns, input.id),
  }),

  'POST /test-runs': route({
    summary: 'Start a run of a test case',
    access: 'member',
    input: newTestRunRequest,
    output: testRunSchema,
    status: 201,
    async run(context, { id: runId, testCaseId, steps }) {
      const { store, user, stamp } = context;
      const testCase = await requireInProject(context, store.testCases, testCaseId, 'testCaseId');
      return store.testRuns.insert({
        ...stamp(runId),
        projectId: testCase.projectId,
        testCaseId,
        runnerId: user.id,
        title: testCase.title,
        steps: steps ?? testCase.steps,
        results: [],
        finishedAt: null,
      });
    },
  }),

  'POST /test-runs/:id/results': route({
    summary: 'Mark the next step of one’s own run as pass, fail or skip',
    access: 'member',
    input: stepResultRequest,
    output: testRunSchema,
    async run(context, { id: runId, step, result }) {
      const { store, user, editedAt } = context;
      const run = await requireInProject(context, store.testRuns, runId);
      if (run.runnerId !== user.id)
        throw forbidden('not_runner', 'Only the person who started a run marks it');
      if (run.results[step - 1] === result) return run;
      if (run.finishedAt) throw conflict('run_finished', 'This run is finished');
      const next = run.results.length + 1;
      if (step !== next) throw conflict('wrong_step', `This run is at step ${next}`, 'step');

      if (result === 'fail' && !run.results.includes('fail')) {
        await recordActivity(context, {
          type: 'qa_run_failed',
          projectId: run.projectId,
          refId: run.id,
          summary: `Test run failed at step ${step}: ${run.title}`,
        });
      }
      return store.testRuns.update(run, markNextStep(run, result, latest(editedAt, run.createdAt)));
    },
  }),

  'DELETE /test-runs/:id': route({
    summary: 'Delete a run. Bugs logged from it stay',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const run = await requireInProject(context, context.store.testRuns, input.id);
      await removeRuns(context, { projectId: run.projectId, id: run.id });
    },
  }),
};
