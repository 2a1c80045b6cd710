import type { TeamScope } from '../../api/context';
import { dayInZone } from '../../rules/dates';
import { withFigures, type SprintRows } from '../../rules/sprintView';
import type { Sprint } from '../../schemas/sprints';
import type { SprintView } from '../../schemas/sprintView';
import type { Task } from '../../schemas/tasks';
import { SOONEST_FIRST } from '../../store/paging';

// The chart of a sprint that was never closed can run for years, which the size of its rows doesn't show.
const CHART_DAYS_KEPT = 100_000;

// A view lasts no longer than the shared list of its tasks.
let views = new WeakMap<Task[], SprintView>();
let chartDays = 0;

function keep(view: SprintView): SprintView {
  if (chartDays > CHART_DAYS_KEPT) [views, chartDays] = [new WeakMap(), 0];
  chartDays += view.burndown.days.length;
  views.set(view.tasks, view);
  return view;
}

function isMadeOf(view: SprintView, { sprint, ...shared }: SprintRows): boolean {
  return (
    Object.entries(shared).every(([name, rows]) => view[name as keyof typeof shared] === rows) &&
    JSON.stringify(view.sprint) === JSON.stringify(sprint)
  );
}

/** The same for every member, so reads share it, frozen, until its rows change or the sprint's next day. */
export async function readSprintView({ sharedStore, now }: TeamScope, sprint: Sprint): Promise<SprintView> {
  const where = { sprintId: sprint.id };
  const rows = {
    sprint,
    tasks: await sharedStore.tasks.list({ where }),
    spend: await sharedStore.spend.list({ where }),
    events: await sharedStore.events.list({
      where: { ...where, cancelledAt: null },
      orderBy: SOONEST_FIRST,
    }),
    changeRequests: await sharedStore.changeRequests.list({ where }),
    snapshot: sprint.state === 'closed' ? await sharedStore.sprintSnapshots.get(sprint.id) : null,
  };
  const today = dayInZone(now, sprint.timeZone);
  const known = views.get(rows.tasks);
  if (known?.today === today && isMadeOf(known, rows)) return known;
  return keep(Object.freeze(withFigures(rows, today)));
}
