import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import { newestFirst } from '../../rules/order';
import type { activityRoutes } from './routes';

export const activityProjections: ProjectionsFor<typeof activityRoutes> = {
  'GET /activity': {
    tables: ['activity', 'projects'],
    apply: (page, changes, { projectId }) =>
      applyToPage(page, changes, 'activity', {
        belongs: (entry) => !projectId || entry.projectId === projectId,
        compare: newestFirst,
      }),
  },
};
