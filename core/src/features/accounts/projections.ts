import type { ProjectionsFor } from '../../offline/projection';
import { applyToRow, changesTo } from '../../offline/rowChanges';
import type { accountRoutes } from './routes';

export const accountProjections: ProjectionsFor<typeof accountRoutes> = {
  'GET /auth/ways': { tables: [] },
  'GET /auth/account': { tables: ['users'] },
  'GET /me': {
    tables: ['users', 'teams', 'members'],
    apply(me, changes) {
      if (changesTo(changes, 'users').length + changesTo(changes, 'teams').length === 0) return me;
      return {
        ...me,
        user: applyToRow(me.user, changes, 'users'),
        team: me.team && applyToRow(me.team, changes, 'teams'),
      };
    },
  },
};
