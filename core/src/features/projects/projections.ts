import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage, applyToRow, changesTo, type RowChange } from '../../offline/rowChanges';
import type { Project, ProjectSummary } from '../../schemas/projects';
import type { projectRoutes } from './routes';

const withoutWork = (project: Project): ProjectSummary => ({
  ...project,
  activeSprint: null,
  openBugCount: 0,
});

function applyToActiveSprint(project: ProjectSummary, changes: readonly RowChange[]): ProjectSummary {
  const before = project.activeSprint;
  if (!before) return project;
  const isDeleted = changesTo(changes, 'sprints').some(
    ({ kind, row }) => kind === 'remove' && row.id === before.id,
  );
  const activeSprint = isDeleted ? null : applyToRow(before, changes, 'sprints');
  return activeSprint === before ? project : { ...project, activeSprint };
}

export const projectProjections: ProjectionsFor<typeof projectRoutes> = {
  'GET /projects': {
    tables: ['projects', 'sprints', 'bugs'],
    apply(page, changes, { archived = false }) {
      const listed = applyToPage(page, changes, 'projects', {
        belongs: (project) => project.archived === archived,
        complete: withoutWork,
      });
      if (changesTo(changes, 'sprints').length === 0) return listed;
      return { ...listed, items: listed.items.map((project) => applyToActiveSprint(project, changes)) };
    },
  },
  'GET /projects/:id': {
    tables: ['projects', 'sprints', 'bugs'],
    apply: (project, changes) => applyToActiveSprint(applyToRow(project, changes, 'projects'), changes),
  },
  'GET /projects/:id/workflow': {
    tables: [
      'designs',
      'pins',
      'builds',
      'docs',
      'bugs',
      'testCases',
      'changeRequests',
      'releases',
      'members',
    ],
  },
};
