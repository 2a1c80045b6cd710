import type { TeamScope } from '../../api/context';
import { dayInZone } from '../../rules/dates';
import { withFigures } from '../../rules/sprintView';
import type { Sprint } from '../../schemas/sprints';
import type { SprintView } from '../../schemas/sprintView';

export async function readSprintView({ store, now }: TeamScope, sprint: Sprint): Promise<SprintView> {
  const where = { sprintId: sprint.id };
  const rows = {
    sprint,
    tasks: await store.tasks.list({ where }),
    spend: await store.spend.list({ where }),
    events: await store.events.list({
      where: { ...where, cancelledAt: null },
      orderBy: [
        ['startsAt', 'asc'],
        ['seq', 'asc'],
      ],
    }),
    changeRequests: await store.changeRequests.list({ where }),
    snapshot: sprint.state === 'closed' ? await store.sprintSnapshots.get(sprint.id) : null,
  };
  return withFigures(rows, dayInZone(now, sprint.timeZone));
}
