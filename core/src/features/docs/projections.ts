import type { ProjectionsFor } from '../../offline/projection';
import type { docRoutes } from './routes';

export const docProjections: ProjectionsFor<typeof docRoutes> = {};
