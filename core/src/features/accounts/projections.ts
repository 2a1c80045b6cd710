import type { ProjectionsFor } from '../../offline/projection';
import type { accountRoutes } from './routes';

export const accountProjections: ProjectionsFor<typeof accountRoutes> = {
  'GET /me': { tables: ['users', 'teams', 'members'] },
};
