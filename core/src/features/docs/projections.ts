import type { ProjectionsFor } from '../../offline/projection';
import { applyToList, applyToPage, applyToRow } from '../../offline/rowChanges';
import { newestFirst } from '../../rules/order';
import type { docRoutes } from './routes';

export const docProjections: ProjectionsFor<typeof docRoutes> = {
  'GET /docs': {
    tables: ['docs'],
    apply: (page, changes, { projectId, kind }) =>
      applyToPage(page, changes, 'docs', {
        belongs: (doc) => doc.projectId === projectId && (!kind || doc.kind === kind),
        compare: (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || newestFirst(a, b),
      }),
  },
  'GET /docs/:id': {
    tables: ['docs'],
    apply(view, changes) {
      const doc = applyToRow(view, changes, 'docs');
      const conflictedCopies = applyToList(view.conflictedCopies, changes, 'docs', {
        belongs: (copy) => copy.conflictOfId === view.id,
      });
      return conflictedCopies === view.conflictedCopies ? doc : { ...doc, conflictedCopies };
    },
  },
};
