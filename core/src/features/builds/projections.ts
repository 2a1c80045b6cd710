import type { ProjectionsFor } from '../../offline/projection';
import type { buildRoutes } from './routes';

export const buildProjections: ProjectionsFor<typeof buildRoutes> = {};
