import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage, applyToRow } from '../../offline/rowChanges';
import { isOpenBug } from '../../rules/bugs';
import { newestFirst } from '../../rules/order';
import type { qaRoutes } from './routes';

export const qaProjections: ProjectionsFor<typeof qaRoutes> = {
  'GET /bugs': {
    tables: ['bugs', 'projects'],
    apply: (page, changes, { projectId, open }) =>
      applyToPage(page, changes, 'bugs', {
        belongs: (bug) =>
          (!projectId || bug.projectId === projectId) && (open === undefined || isOpenBug(bug) === open),
        compare: newestFirst,
      }),
  },
  'GET /bugs/:id': { tables: ['bugs'], apply: (bug, changes) => applyToRow(bug, changes, 'bugs') },
  'GET /test-cases': {
    tables: ['testCases'],
    apply: (page, changes, { projectId }) =>
      applyToPage(page, changes, 'testCases', {
        belongs: (testCase) => testCase.projectId === projectId,
        compare: newestFirst,
      }),
  },
  'GET /test-cases/:id': {
    tables: ['testCases'],
    apply: (testCase, changes) => applyToRow(testCase, changes, 'testCases'),
  },
  'GET /test-runs': {
    tables: ['testRuns', 'testCases'],
    apply: (page, changes, { testCaseId }) =>
      applyToPage(page, changes, 'testRuns', {
        belongs: (run) => run.testCaseId === testCaseId,
        compare: newestFirst,
      }),
  },
  'GET /test-runs/:id': {
    tables: ['testRuns'],
    apply: (run, changes) => applyToRow(run, changes, 'testRuns'),
  },
};
