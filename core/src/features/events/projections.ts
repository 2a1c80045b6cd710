import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import { compareEvents } from '../../rules/events';
import type { eventRoutes } from './routes';

export const eventProjections: ProjectionsFor<typeof eventRoutes> = {
  'GET /events': {
    tables: ['projects', 'sprints', 'events'],
    apply: (page, changes, _input, { now }) =>
      applyToPage(page, changes, 'events', {
        belongs: (event) => !event.cancelledAt && event.endsAt > now,
        compare: compareEvents,
        complete: (event) => ({ sprintName: '', ...event }),
      }),
  },
};
