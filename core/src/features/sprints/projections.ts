import type { ProjectionsFor } from '../../offline/projection';
import type { sprintRoutes } from './routes';
import { applyToSprintView, sprintViewTables } from './viewProjection';

export const sprintProjections: ProjectionsFor<typeof sprintRoutes> = {
  'GET /sprints/:id': {
    tables: sprintViewTables,
    apply: (view, changes, _input, viewer) => applyToSprintView(view, changes, viewer),
  },
};
