import type { ProjectionsFor } from '../../offline/projection';
import { applyToPage } from '../../offline/rowChanges';
import type { teamRoutes } from './routes';

export const teamProjections: ProjectionsFor<typeof teamRoutes> = {
  'GET /members': {
    tables: ['members'],
    apply: (page, changes, { former }) =>
      applyToPage(page, changes, 'members', { belongs: (member) => Boolean(former) || !member.leftAt }),
  },
};
