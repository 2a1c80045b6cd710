import * as z from 'zod';
import { route } from '../../api/route';
import { mutedTypesWith, wantedTypes } from '../../rules/notifications';
import { activityEntrySchema, activityType } from '../../schemas/activity';
import { pageOf, pageRequest } from '../../schemas/pages';
import { memberSchema } from '../../schemas/teams';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { openProjectIds } from '../projects/lookup';

export const notificationRoutes = {
  'GET /notifications': route({
    summary: 'The rollup entries that the caller’s toggles ask for, newest first',
    access: 'member',
    input: pageRequest,
    output: pageOf(activityEntrySchema),
    async run(context, request) {
      const { store, member } = context;
      const where = {
        type: { in: wantedTypes(member) },
        actorId: { not: member.userId },
        projectId: { in: await openProjectIds(context) },
      };
      return listPage(store.activity, { where, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'PATCH /notification-toggles': route({
    summary: 'Turn one type of notification on or off for the caller',
    access: 'member',
    input: z.object({ type: activityType, enabled: z.boolean('Use true or false') }),
    output: memberSchema,
    run: ({ store, member }, { type, enabled }) =>
      store.members.update(member, { mutedTypes: mutedTypesWith(member, type, enabled) }),
  }),
};
