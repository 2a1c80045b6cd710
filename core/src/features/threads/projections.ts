import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import { newestFirst } from '../../rules/order';
import type { threadRoutes } from './routes';

export const threadProjections: ProjectionsFor<typeof threadRoutes> = {
  'GET /threads': { tables: ['projects', 'messages'] },
  'GET /messages': {
    tables: ['projects', 'messages'],
    apply: (page, changes, { projectId }) =>
      applyToPage(page, changes, 'messages', {
        belongs: (message) => message.projectId === projectId,
        compare: newestFirst,
      }),
  },
  'GET /link-targets': {
    tables: ['tasks', 'bugs', 'changeRequests', 'builds', 'releases', 'docs', 'designs', 'testCases'],
  },
};
