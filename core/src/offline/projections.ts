import type { ReadKey } from '../api/routes';
import { accountProjections } from '../features/accounts/projections';
import { activityProjections } from '../features/activity/projections';
import { buildProjections } from '../features/builds/projections';
import { changeRequestProjections } from '../features/changeRequests/projections';
import { designProjections } from '../features/designs/projections';
import { docProjections } from '../features/docs/projections';
import { eventProjections } from '../features/events/projections';
import { focusProjections } from '../features/focus/projections';
import { historyProjections } from '../features/history/projections';
import { importProjections } from '../features/imports/projections';
import { notificationProjections } from '../features/notifications/projections';
import { projectProjections } from '../features/projects/projections';
import { qaProjections } from '../features/qa/projections';
import { releaseProjections } from '../features/releases/projections';
import { sprintProjections } from '../features/sprints/projections';
import { taskProjections } from '../features/tasks/projections';
import { teamProjections } from '../features/teams/projections';
import { threadProjections } from '../features/threads/projections';
import { todayProjections } from '../features/today/projections';
import type { Projection } from './projection';

export const projections: Record<ReadKey, Projection> = {
  ...accountProjections,
  ...activityProjections,
  ...buildProjections,
  ...changeRequestProjections,
  ...designProjections,
  ...docProjections,
  ...eventProjections,
  ...focusProjections,
  ...historyProjections,
  ...importProjections,
  ...notificationProjections,
  ...projectProjections,
  ...qaProjections,
  ...releaseProjections,
  ...sprintProjections,
  ...taskProjections,
  ...teamProjections,
  ...threadProjections,
  ...todayProjections,
};
