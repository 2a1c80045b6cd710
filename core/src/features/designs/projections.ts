import type { ProjectionsFor } from '../../offline/projection';
import { applyToList, applyToPage, applyToRow } from '../../offline/rowChanges';
import { newestFirst, oldestFirst } from '../../rules/order';
import type { designRoutes } from './routes';

export const designProjections: ProjectionsFor<typeof designRoutes> = {
  'GET /designs': {
    tables: ['designs'],
    apply: (page, changes, { projectId }) =>
      applyToPage(page, changes, 'designs', {
        belongs: (design) => design.projectId === projectId,
        compare: newestFirst,
      }),
  },
  'GET /designs/:id': {
    tables: ['designs', 'pins'],
    apply(view, changes) {
      const design = applyToRow(view, changes, 'designs');
      const pins = applyToList(view.pins, changes, 'pins', {
        belongs: (pin) => pin.designItemId === view.id,
        compare: oldestFirst,
      });
      return pins === view.pins ? design : { ...design, pins };
    },
  },
};
