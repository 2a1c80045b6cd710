import type { ProjectionsFor } from '../../offline/projection';
import type { assistantRoutes } from './routes';

export const assistantProjections: ProjectionsFor<typeof assistantRoutes> = {};
