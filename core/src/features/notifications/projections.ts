import type { ProjectionsFor } from '../../offline/projection';
import type { notificationRoutes } from './routes';

export const notificationProjections: ProjectionsFor<typeof notificationRoutes> = {
  'GET /notifications': { tables: ['activity', 'members', 'projects'] },
};
