import type { ProjectionsFor } from '../../offline/projection';
import type { releaseRoutes } from './routes';

export const releaseProjections: ProjectionsFor<typeof releaseRoutes> = {};
