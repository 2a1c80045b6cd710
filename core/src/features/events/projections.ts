import type { ProjectionsFor } from '../../offline/projection';
import type { eventRoutes } from './routes';

export const eventProjections: ProjectionsFor<typeof eventRoutes> = {};
