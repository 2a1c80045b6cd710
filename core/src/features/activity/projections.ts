import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage, newestFirst } from '../../offline/rowChanges';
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
