import type { TeamScope } from '../../api/context';
import { dayInZone, type Day } from '../../rules/dates';
import { withFigures } from '../../rules/sprintView';
import type { Sprint } from '../../schemas/sprints';
import type { SprintView } from '../../schemas/sprintView';
import { SOONEST_FIRST } from '../../store/paging';

async function buildView({ store }: TeamScope, sprint: Sprint, today: Day): Promise<SprintView> {
  const where = { sprintId: sprint.id };
  const rows = {
    sprint,
    tasks: await store.tasks.list({ where }),
    spend: await store.spend.list({ where }),
    events: await store.events.list({
      where: { ...where, cancelledAt: null },
      orderBy: SOONEST_FIRST,
    }),
    changeRequests: await store.changeRequests.list({ where }),
    snapshot: sprint.state === 'closed' ? await store.sprintSnapshots.get(sprint.id) : null,
  };
  return withFigures(rows, today);
}

/** The same for every member, so reads share it until the team's next write or the sprint's next day. */
export function readSprintView(scope: TeamScope, sprint: Sprint): Promise<SprintView> {
  const today = dayInZone(scope.now, sprint.timeZone);
  return scope.sharedRead(
    `${sprint.id} ${today}`,
    () => buildView(scope, sprint, today),
    ({ tasks, spend, burndown }) => tasks.length + spend.length + burndown.days.length,
  );
}
