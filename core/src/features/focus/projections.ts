import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import { openBugStatuses } from '../../rules/bugs';
import { oldestFirst } from '../../rules/order';
import type { focusRoutes } from './routes';

export const focusProjections: ProjectionsFor<typeof focusRoutes> = {
  'GET /focus/bugs': {
    tables: ['bugs', 'projects'],
    apply: (page, changes, _input, { userId }) =>
      applyToPage(page, changes, 'bugs', {
        belongs: (bug) => bug.assigneeId === userId && openBugStatuses.includes(bug.status),
        compare: oldestFirst,
      }),
  },
};
