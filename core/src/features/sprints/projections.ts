import type { ProjectionsFor } from '../../offline/projection';
import { applyToList, applyToPage, changesTo } from '../../offline/rowChanges';
import { latestStartFirst, sprintStatesOf } from '../../rules/sprints';
import { withFigures } from '../../rules/sprintView';
import type { sprintRoutes } from './routes';
import { applyToSprintView, sprintViewTables } from './viewProjection';

export const sprintProjections: ProjectionsFor<typeof sprintRoutes> = {
  'GET /sprints': {
    tables: ['projects', 'sprints'],
    apply: (page, changes, { projectId, state }) =>
      applyToPage(page, changes, 'sprints', {
        belongs: (sprint) =>
          (!projectId || sprint.projectId === projectId) && sprintStatesOf(state).includes(sprint.state),
        compare: latestStartFirst,
        complete: (sprint) => ({ ...sprint, outcome: null }),
      }),
  },
  'GET /sprints/:id': {
    tables: sprintViewTables,
    seed(changes, { id }, viewer) {
      const sprint = changesTo(changes, 'sprints').find(
        ({ kind, row }) => kind === 'create' && row.id === id,
      )?.row;
      if (!sprint) return undefined;
      const rows = { sprint, tasks: [], spend: [], events: [], changeRequests: [], snapshot: null };
      return withFigures(rows, viewer.dayIn(sprint.timeZone));
    },
    apply: (view, changes, _input, viewer) => applyToSprintView(view, changes, viewer),
  },
  'GET /projects/:id/planning': {
    tables: ['projects', 'sprints', 'tasks', 'changeRequests'],
    seed: (changes, { id }) =>
      changesTo(changes, 'projects').some(({ kind, row }) => kind === 'create' && row.id === id)
        ? { velocity: [], latestSprint: null, uncountedRequests: [], leftovers: [] }
        : undefined,
    apply(planning, changes) {
      const closedIds = new Set(planning.leftovers.map(({ sprintId }) => sprintId));
      const leftovers = applyToList(planning.leftovers, changes, 'tasks', {
        belongs: (task) => closedIds.has(task.sprintId) && task.status !== 'done',
      });
      return leftovers === planning.leftovers ? planning : { ...planning, leftovers };
    },
  },
};
