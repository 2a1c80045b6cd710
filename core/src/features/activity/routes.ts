import { route } from '../../api/route';
import { activityEntrySchema } from '../../schemas/activity';
import { id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { openProjectIds, requireProject } from '../projects/lookup';

export const activityRoutes = {
  'GET /activity': route({
    summary: 'The rollup of change requests, build results and QA findings, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id.optional() }),
    output: pageOf(activityEntrySchema),
    async run(context, { projectId, ...page }) {
      if (projectId) await requireProject(context, projectId, 'projectId');
      const where = { projectId: projectId ?? { in: await openProjectIds(context) } };
      return listPage(context.store.activity, { where, orderBy: NEWEST_FIRST }, page);
    },
  }),
};
