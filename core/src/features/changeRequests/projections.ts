import type { ProjectionsFor } from '../../offline/projection';
import type { changeRequestRoutes } from './routes';

export const changeRequestProjections: ProjectionsFor<typeof changeRequestRoutes> = {};
