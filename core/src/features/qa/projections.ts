import type { ProjectionsFor } from '../../offline/projection';
import type { qaRoutes } from './routes';

export const qaProjections: ProjectionsFor<typeof qaRoutes> = {};
