import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import type { projectRoutes } from './routes';

export const projectProjections: ProjectionsFor<typeof projectRoutes> = {
  'GET /projects': {
    tables: ['projects', 'sprints', 'bugs'],
    apply: (page, changes, { archived = false }) =>
      applyToPage(page, changes, 'projects', {
        belongs: (project) => project.archived === archived,
        complete: (project) => ({ ...project, activeSprint: null, openBugCount: 0 }),
      }),
  },
};
