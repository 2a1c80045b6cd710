import type { ProjectionsFor } from '../../offline/projection';
import type { threadRoutes } from './routes';

export const threadProjections: ProjectionsFor<typeof threadRoutes> = {};
