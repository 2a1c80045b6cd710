import type { ProjectionsFor } from '../../offline/projection';
import { applyToRow, changesTo, type RowChange } from '../../offline/rowChanges';
import type { Sprint } from '../../schemas/sprints';
import { applyToFocusList } from '../focus/listProjection';
import { applyToReviewQueue } from '../reviews/queueProjection';
import { applyToSprintView, sprintViewTables } from '../sprints/viewProjection';
import type { todayRoutes } from './routes';

function isDeleted({ id, projectId }: Sprint, changes: readonly RowChange[]): boolean {
  return (
    changesTo(changes, 'sprints').some(({ kind, row }) => kind === 'remove' && row.id === id) ||
    applyToRow({ id: projectId, archived: false }, changes, 'projects').archived
  );
}

export const todayProjections: ProjectionsFor<typeof todayRoutes> = {
  'GET /today': {
    tables: [...sprintViewTables, 'focusItems', 'builds', 'members'],
    apply: (today, changes, _input, viewer) => ({
      ...today,
      ...applyToFocusList(today, changes, viewer),
      reviewQueue: applyToReviewQueue(today.reviewQueue, changes),
      sprints: today.sprints
        .filter(({ sprint }) => !isDeleted(sprint, changes))
        .map((view) => applyToSprintView(view, changes, viewer)),
    }),
  },
};
