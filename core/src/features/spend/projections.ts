import type { ProjectionsFor } from '../../offline/projection';
import type { spendRoutes } from './routes';

export const spendProjections: ProjectionsFor<typeof spendRoutes> = {};
