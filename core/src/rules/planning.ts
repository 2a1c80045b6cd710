import type { PersonLoad, Velocity } from '../schemas/planning';
import type { Sprint, SprintPlan } from '../schemas/sprints';
import type { Burndown } from '../schemas/sprintView';
import type { Task } from '../schemas/tasks';
import { addDays, daysBetween, eachDay, latest, weekdayOf, type Day } from './dates';
import { limits } from './limits';
import { workingDaysOf, type SprintCalendar } from './workingDays';

export const VELOCITY_SPRINTS = 3;
const FIRST_SPRINT = { days: 14, points: 20 };

export function velocityOf(
  sprint: Sprint,
  { total, remaining }: Pick<Burndown, 'total' | 'remaining'>,
): Velocity {
  return {
    sprintId: sprint.id,
    name: sprint.name,
    donePoints: total - remaining,
    workingDayCount: workingDaysOf(sprint).length,
  };
}

/** The mean of the recent sprints' points per working day, times this sprint's working days. */
export function suggestedCommitment(
  recent: readonly Pick<Velocity, 'donePoints' | 'workingDayCount'>[],
  sprint: SprintCalendar,
): number | null {
  if (recent.length === 0) return null;
  const rates = recent.reduce(
    (sum, { donePoints, workingDayCount }) => sum + donePoints / workingDayCount,
    0,
  );
  return Math.min(Math.round((rates / recent.length) * workingDaysOf(sprint).length), limits.sprintPoints);
}

/** One entry for each assignee, and one with a null id for work that has none. */
export function loadByPerson(tasks: readonly Pick<Task, 'assigneeId' | 'points' | 'status'>[]): PersonLoad[] {
  const loads = new Map<string | null, PersonLoad>();
  for (const { assigneeId, points, status } of tasks) {
    const load = loads.get(assigneeId) ?? { assigneeId, taskCount: 0, points: 0, donePoints: 0 };
    load.taskCount += 1;
    load.points += points;
    if (status === 'done') load.donePoints += points;
    loads.set(assigneeId, load);
  }
  return [...loads.values()];
}

/** `Sprint 14` is followed by `Sprint 15`, and `Launch` by `Launch 2`. */
export function nextSprintName(name: string): string {
  const [, before, digits, after] = /^(.*?)(\d{1,9})(\D*)$/s.exec(name) ?? [];
  const next = digits
    ? `${before}${String(Number(digits) + 1).padStart(digits.length, '0')}${after}`
    : `${name} 2`;
  return next.slice(-limits.name);
}

/** A sprint that runs for so many calendar days, trimmed so that it starts and ends on working days. */
function sprintDatesFrom(
  earliest: Day,
  calendarDays: number,
  workingDays: readonly number[],
): Pick<Sprint, 'startDate' | 'endDate'> {
  const isWorking = (day: Day): boolean => workingDays.includes(weekdayOf(day));
  const startDate = eachDay(earliest, addDays(earliest, 6)).find(isWorking) ?? earliest;
  const lastDay = addDays(startDate, Math.min(calendarDays - 1, limits.sprintDays));
  return { startDate, endDate: eachDay(addDays(startDate, 1), lastDay).reverse().find(isWorking) ?? lastDay };
}

interface Precedent {
  previous: Sprint | null;
  velocity: readonly Velocity[];
  today: Day;
  workingDays: number[];
  /** For a project's first sprint. */
  first: Pick<Sprint, 'name' | 'currency'>;
}

/** The next sprint as its Lead most likely wants it: the same rhythm and budget, right after the last one. */
export function proposeSprint({ previous, velocity, today, workingDays, first }: Precedent): SprintPlan {
  if (!previous) {
    const dates = sprintDatesFrom(today, FIRST_SPRINT.days, workingDays);
    return { ...first, ...dates, committedPoints: FIRST_SPRINT.points, budgetTotal: '0', daysOff: [] };
  }
  const wholeWeeks = Math.max(1, Math.round(daysBetween(previous.startDate, previous.endDate) / 7));
  const closedEarly = previous.state === 'closed' && today < previous.endDate;
  const earliest = closedEarly ? today : latest(today, addDays(previous.endDate, 1));
  const dates = sprintDatesFrom(earliest, wholeWeeks * 7, workingDays);
  return {
    ...dates,
    name: nextSprintName(previous.name),
    committedPoints:
      suggestedCommitment(velocity, { ...dates, workingDays, daysOff: [] }) ?? previous.committedPoints,
    budgetTotal: previous.budgetTotal,
    currency: previous.currency,
    daysOff: [],
  };
}
