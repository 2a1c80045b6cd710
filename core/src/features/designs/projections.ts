import type { ProjectionsFor } from '../../offline/projection';
import type { designRoutes } from './routes';

export const designProjections: ProjectionsFor<typeof designRoutes> = {};
