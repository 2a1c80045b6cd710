import { route } from '../../api/route';
import { historyEntrySchema, historyRequest } from '../../schemas/history';
import { pageOf } from '../../schemas/pages';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { openProjectIds, requireInProject } from '../projects/lookup';

export const historyRoutes = {
  'GET /history': route({
    summary: 'What happened to one item, or in a sprint or on one of its days, newest first',
    access: 'member',
    input: historyRequest,
    output: pageOf(historyEntrySchema),
    async run(context, { refId, sprintId, day, kinds, ...request }) {
      const { store } = context;
      if (sprintId) await requireInProject(context, store.sprints, sprintId, 'sprintId');
      const projectId = sprintId ? undefined : { in: await openProjectIds(context) };
      const where = { refId, sprintId, day, projectId, kind: kinds && { in: kinds } };
      return listPage(store.history, { where, orderBy: NEWEST_FIRST }, request);
    },
  }),
};
