import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import { markNextStep } from '@cockpit/core/rules/testRuns';
import type { StepResult, TestCase, TestCaseFields, TestRun } from '@cockpit/core/schemas/qa';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';
import { useKnownRow } from './useKnownRow';
import { useRead, type Read } from './useRead';

export function useTestCase(id: string): Read<TestCase> {
  return useRead(
    'GET /test-cases/:id',
    { id },
    { fallback: useKnownRow('testCases', 'GET /test-cases', id) },
  );
}

export function useTestRun(id: string): Read<TestRun> {
  return useRead('GET /test-runs/:id', { id }, { fallback: useKnownRow('testRuns', 'GET /test-runs', id) });
}

export function addTestCase(projectId: string, fields: TestCaseFields): Promise<unknown> {
  const testCase = { ...unsentStamp(), ...fields, projectId, createdBy: currentWorkspace().userId };
  const details = { label: t('qa.edits.addCase', fields), changes: [created('testCases', testCase)] };
  return saveEdit('POST /test-cases', { id: testCase.id, projectId, ...fields }, details);
}

export function changeTestCase(testCase: TestCase, changes: Partial<TestCaseFields>): Promise<unknown> {
  return saveEdit(
    'PATCH /test-cases/:id',
    { id: testCase.id, ...changes },
    { label: t('qa.edits.changeCase', testCase), changes: [updated('testCases', testCase, changes)] },
  );
}

export function deleteTestCase(testCase: TestCase): void {
  const details = { label: t('qa.edits.deleteCase', testCase), changes: [removed('testCases', testCase)] };
  queueEdit('DELETE /test-cases/:id', { id: testCase.id }, details);
}

/** Answers the run's id. */
export function startRun({ id: testCaseId, projectId, title, steps }: TestCase): string {
  const runnerId = currentWorkspace().userId;
  const run = {
    ...unsentStamp(),
    projectId,
    testCaseId,
    runnerId,
    title,
    steps,
    results: [],
    finishedAt: null,
  };
  const details = { label: t('qa.edits.startRun', { title }), changes: [created('testRuns', run)] };
  queueEdit('POST /test-runs', { id: run.id, testCaseId, steps }, details);
  return run.id;
}

export function markStep(run: TestRun, result: StepResult): void {
  const step = run.results.length + 1;
  queueEdit(
    'POST /test-runs/:id/results',
    { id: run.id, step, result },
    {
      label: t('qa.edits.markStep', { step, title: run.title }),
      changes: [updated('testRuns', run, markNextStep(run, result, currentInstant()))],
    },
  );
}

export function deleteRun(run: TestRun): void {
  const details = { label: t('qa.edits.deleteRun', run), changes: [removed('testRuns', run)] };
  queueEdit('DELETE /test-runs/:id', { id: run.id }, details);
}
