import type { ProjectionsFor } from '../../offline/projection';
import type { focusRoutes } from './routes';

export const focusProjections: ProjectionsFor<typeof focusRoutes> = {};
