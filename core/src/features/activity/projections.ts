import type { ProjectionsFor } from '../../offline/projection';
import type { activityRoutes } from './routes';

export const activityProjections: ProjectionsFor<typeof activityRoutes> = { 'GET /activity': { tables: ['activity', 'projects'] } };
