import type { ProjectionsFor } from '../../offline/projection';
import { applyToList, applyToPage } from '../../offline/rowChanges';
import { latestStartFirst, sprintStatesOf } from '../../rules/sprints';
import type { sprintRoutes } from './routes';
import { applyToSprintView, sprintViewTables } from './viewProjection';

export const sprintProjections: ProjectionsFor<typeof sprintRoutes> = {
  'GET /sprints': {
    tables: ['projects', 'sprints'],
    apply: (page, changes, { projectId, state }) =>
      applyToPage(page, changes, 'sprints', {
        belongs: (sprint) => (!projectId || sprint.projectId === projectId) && sprintStatesOf(state).includes(sprint.state),
        compare: latestStartFirst,
        complete: (sprint) => ({ ...sprint, outcome: null }),
      }),
  },
  'GET /sprints/:id': {
    tables: sprintViewTables,
    apply: (view, changes, _input, viewer) => applyToSprintView(view, changes, viewer),
  },
  'GET /projects/:id/planning': {
    tables: ['sprints', 'tasks', 'changeRequests'],
    apply(planning, changes) {
      const closedIds = new Set(planning.leftovers.map(({ sprintId }) => sprintId));
      const leftovers = applyToList(planning.leftovers, changes, 'tasks', {
        belongs: (task) => closedIds.has(task.sprintId) && task.status !== 'done',
      });
      return leftovers === planning.leftovers ? planning : { ...planning, leftovers };
    },
  },
};
