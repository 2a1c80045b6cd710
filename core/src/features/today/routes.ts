import * as z from 'zod';
import { route } from '../../api/route';
import { dayInZone } from '../../rules/dates';
import { day } from '../../schemas/fields';
import { todaySchema } from '../../schemas/today';
import { readNextDemo } from '../events/nextDemo';
import { readFocusList } from '../focus/list';
import { openProjectIds } from '../projects/lookup';
import { readReviewQueue } from '../reviews/queue';
import { readSprintView } from '../sprints/view';

export const todayRoutes = {
  'GET /today': route({
    summary: 'The caller’s focus list and review queue, the next demo and every active sprint',
    access: 'member',
    input: z.object({ date: day.optional() }),
    output: todaySchema,
    async run(context, { date = dayInZone(context.now, context.team.timeZone) }) {
      const shared = { ...context, store: context.sharedStore };
      const projectIds = await openProjectIds(shared);
      const active = await shared.store.sprints.list({
        where: { state: 'active', projectId: { in: projectIds } },
      });
      return {
        ...(await readFocusList(shared, date)),
        // Its query holds the time, so no two reads could share it.
        nextDemo: await readNextDemo(context, projectIds),
        reviewQueue: await readReviewQueue(shared, projectIds),
        sprints: await Promise.all(active.map((sprint) => readSprintView(context, sprint))),
      };
    },
  }),
};
