import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage, applyToRow } from '../../offline/rowChanges';
import { newestFirst } from '../../rules/order';
import type { buildRoutes } from './routes';

export const buildProjections: ProjectionsFor<typeof buildRoutes> = {
  'GET /builds': {
    tables: ['builds'],
    apply: (page, changes, { projectId, platform }) =>
      applyToPage(page, changes, 'builds', {
        belongs: (build) => build.projectId === projectId && (!platform || build.platform === platform),
        compare: newestFirst,
      }),
  },
  'GET /builds/:id': { tables: ['builds'], apply: (build, changes) => applyToRow(build, changes, 'builds') },
  'GET /next-build-number': { tables: ['builds'] },
};
