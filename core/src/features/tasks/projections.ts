import type { ProjectionsFor } from '../../offline/projection';
import { applyToRow } from '../../offline/rowChanges';
import type { taskRoutes } from './routes';

export const taskProjections: ProjectionsFor<typeof taskRoutes> = {
  'GET /tasks/:id': { tables: ['tasks'], apply: (task, changes) => applyToRow(task, changes, 'tasks') },
};
