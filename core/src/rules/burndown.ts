import type { ChangeRequest } from '../schemas/changeRequests';
import type { Sprint } from '../schemas/sprints';
import type { Burndown } from '../schemas/sprintView';
import type { Task } from '../schemas/tasks';
import { eachDay, latest, type Day } from './dates';
import { workingDaysOf, type SprintCalendar } from './workingDays';

export interface BurndownFacts {
  sprint: SprintCalendar & Pick<Sprint, 'committedPoints' | 'state'>;
  tasks: readonly Pick<Task, 'points' | 'doneOn'>[];
  changeRequests: readonly Pick<ChangeRequest, 'state' | 'pointsDelta' | 'decidedOn'>[];
}

/** Rounded half up, but never 100 while work is left. Null when there is no total to measure against. */
export function progressPercent(total: number, remaining: number): number | null {
  if (total <= 0) return null;
  const rounded = Math.floor(((total - remaining) * 200 + total) / (total * 2));
  return remaining > 0 ? Math.min(rounded, 99) : rounded;
}

/** Points by the day they count on. Anything before the first day counts on the first day. */
class DailyPoints {
  private readonly byDay = new Map<Day, number>();
  total = 0;

  constructor(private readonly firstDay: Day) {}

  add(day: Day, points: number): void {
    const countedOn = latest(day, this.firstDay);
    this.byDay.set(countedOn, this.on(countedOn) + points);
    this.total += points;
  }

  on(day: Day): number {
    return this.byDay.get(day) ?? 0;
  }
}

export function computeBurndown({ sprint, tasks, changeRequests }: BurndownFacts, today: Day): Burndown {
  const done = new DailyPoints(sprint.startDate);
  for (const task of tasks) if (task.doneOn) done.add(task.doneOn, task.points);
  const scope = new DailyPoints(sprint.startDate);
  for (const request of changeRequests) {
    if (request.state === 'approved' && request.decidedOn) scope.add(request.decidedOn, request.pointsDelta);
  }

  const workingDays = new Set(workingDaysOf(sprint));
  const lastDay = sprint.state === 'active' ? latest(sprint.endDate, today) : sprint.endDate;
  let workingDaysLeft = workingDays.size;
  let totalSoFar = sprint.committedPoints;
  let doneSoFar = 0;
  const days = eachDay(sprint.startDate, lastDay).map((date) => {
    if (workingDays.has(date)) workingDaysLeft -= 1;
    totalSoFar += scope.on(date);
    doneSoFar += done.on(date);
    return {
      date,
      ideal: (sprint.committedPoints * workingDaysLeft) / workingDays.size,
      remaining: date > today ? null : totalSoFar - doneSoFar,
      total: totalSoFar,
    };
  });

  const total = sprint.committedPoints + scope.total;
  const remaining = total - done.total;
  return { total, remaining, progressPct: progressPercent(total, remaining), days };
}
