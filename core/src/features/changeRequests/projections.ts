import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage, applyToRow } from '../../offline/rowChanges';
import { newestFirst } from '../../rules/order';
import type { changeRequestRoutes } from './routes';

export const changeRequestProjections: ProjectionsFor<typeof changeRequestRoutes> = {
  'GET /change-requests': {
    tables: ['changeRequests'],
    apply: (page, changes, { projectId, state }) =>
      applyToPage(page, changes, 'changeRequests', {
        belongs: (request) => request.projectId === projectId && (!state || request.state === state),
        compare: newestFirst,
      }),
  },
  'GET /change-requests/:id': {
    tables: ['changeRequests'],
    apply: (request, changes) => applyToRow(request, changes, 'changeRequests'),
  },
  'GET /change-requests/:changeRequestId/comments': {
    tables: ['changeRequestComments'],
    apply: (page, changes, { changeRequestId }) =>
      applyToPage(page, changes, 'changeRequestComments', {
        belongs: (comment) => comment.changeRequestId === changeRequestId,
      }),
  },
};
