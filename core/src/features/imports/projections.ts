import type { ProjectionsFor } from '../../offline/projection';
import type { importRoutes } from './routes';

export const importProjections: ProjectionsFor<typeof importRoutes> = {
  'GET /sprints/:id/export': { tables: ['sprints', 'tasks', 'spend', 'members'] },
};
