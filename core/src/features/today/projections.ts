import type { ProjectionsFor } from '../../offline/projection';
import { applyToFocusList } from '../focus/listProjection';
import { applyToReviewQueue } from '../reviews/queueProjection';
import { applyToSprintView, sprintViewTables } from '../sprints/viewProjection';
import type { todayRoutes } from './routes';

export const todayProjections: ProjectionsFor<typeof todayRoutes> = {
  'GET /today': {
    tables: [...sprintViewTables, 'focusItems', 'builds', 'members'],
    apply: (today, changes, _input, viewer) => ({
      ...today,
      ...applyToFocusList(today, changes, viewer),
      reviewQueue: applyToReviewQueue(today.reviewQueue, changes),
      sprints: today.sprints.map((view) => applyToSprintView(view, changes, viewer)),
    }),
  },
};
