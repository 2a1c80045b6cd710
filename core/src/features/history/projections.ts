import type { ProjectionsFor } from '../../offline/projection';
import type { historyRoutes } from './routes';

export const historyProjections: ProjectionsFor<typeof historyRoutes> = {
  'GET /history': { tables: ['history'] },
};
